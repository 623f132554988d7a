import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").TripDraftRead>} */
export const getTripDraft = async (draftId) => {
  const response = await httpClient.get(API_PATHS.tripDraft(draftId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").TripDraftRead>} */
export const saveTripDraft = async (draftId) => {
  const response = await httpClient.post(API_PATHS.tripDraftSave(draftId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").TripDraftRead>} */
export const applyTripDraft = async (draftId) => {
  const response = await httpClient.post(API_PATHS.tripDraftApply(draftId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").TidyResultRead>} */
export const tidyPlanDay = async (planId, day) => {
  const response = await httpClient.post(API_PATHS.planDayTidy(planId, day));
  return response.data;
};
