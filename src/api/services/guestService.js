import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @typedef {import("@api/schema").PlanDetail} PlanDetail */

/**
 * @param {import("@api/schema").GuestCreate} guest
 * @returns {Promise<PlanDetail>}
 */
export const inviteGuest = async (planId, guest) => {
  const response = await httpClient.post(API_PATHS.planGuests(planId), guest);
  return response.data;
};

/** @returns {Promise<PlanDetail>} */
export const removeGuest = async (planId, guestId) => {
  const path = API_PATHS.planGuest(planId, guestId);
  const response = await httpClient.delete(path);
  return response.data;
};

/** @returns {Promise<PlanDetail>} */
export const regeneratePlanLinks = async (planId) => {
  const response = await httpClient.post(API_PATHS.planLinks(planId));
  return response.data;
};

/** @returns {Promise<PlanDetail>} */
export const updateRsvp = async (planId, rsvp) => {
  const path = API_PATHS.planMembership(planId);
  const response = await httpClient.put(path, { rsvp });
  return response.data;
};

export const leavePlan = async (planId) => {
  await httpClient.delete(API_PATHS.planMembership(planId));
};

/** @returns {Promise<import("@api/schema").InvitationRead>} */
export const getInvitation = async (token) => {
  const response = await httpClient.get(API_PATHS.invitation(token));
  return response.data;
};

/**
 * @param {import("@api/schema").InvitationAnswer} answer
 * @returns {Promise<PlanDetail>}
 */
export const answerInvitation = async (token, answer) => {
  const path = API_PATHS.invitationAnswer(token);
  const response = await httpClient.put(path, answer);
  return response.data;
};
