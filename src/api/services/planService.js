import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @typedef {import("@api/schema").PlanDetail} PlanDetail */

/** @returns {Promise<import("@api/schema").TodayRead>} */
export const getToday = async () => {
  const response = await httpClient.get(API_PATHS.today);
  return response.data;
};

/** @returns {Promise<import("@api/schema").PlanPage>} */
export const listPlans = async ({ period, offset }) => {
  const params = { period, offset };
  const response = await httpClient.get(API_PATHS.plans, { params });
  return response.data;
};

/** @returns {Promise<PlanDetail>} */
export const getPlan = async (planId) => {
  const response = await httpClient.get(API_PATHS.plan(planId));
  return response.data;
};

/** @returns {Promise<import("@api/schema").PlaceDetail[]>} */
export const listPlanPlaces = async (planId) => {
  const response = await httpClient.get(API_PATHS.planPlaces(planId));
  return response.data;
};

/** @returns {Promise<string>} The text of an iCalendar file. */
export const exportPlanCalendar = async (planId) => {
  const response = await httpClient.get(API_PATHS.planCalendar(planId));
  return response.data;
};

/**
 * @param {import("@api/schema").PlanCreate} plan
 * @returns {Promise<PlanDetail>}
 */
export const createPlan = async (plan) => {
  const response = await httpClient.post(API_PATHS.plans, plan);
  return response.data;
};

/**
 * @param {import("@api/schema").PlanUpdate} changes
 * @returns {Promise<PlanDetail>}
 */
export const updatePlan = async (planId, changes) => {
  const response = await httpClient.patch(API_PATHS.plan(planId), changes);
  return response.data;
};

export const deletePlan = async (planId) => {
  await httpClient.delete(API_PATHS.plan(planId));
};

/**
 * @param {import("@api/schema").PlanDayUpdate} changes
 * @returns {Promise<PlanDetail>}
 */
export const updatePlanDay = async (planId, day, changes) => {
  const path = API_PATHS.planDay(planId, day);
  const response = await httpClient.patch(path, changes);
  return response.data;
};

/**
 * @param {import("@api/schema").PlanItemCreate} item
 * @returns {Promise<PlanDetail>}
 */
export const addPlanItem = async (planId, item) => {
  const response = await httpClient.post(API_PATHS.planItems(planId), item);
  return response.data;
};

/**
 * @param {import("@api/schema").PlanItemUpdate} changes
 * @returns {Promise<PlanDetail>}
 */
export const updatePlanItem = async (planId, itemId, changes) => {
  const path = API_PATHS.planItem(planId, itemId);
  const response = await httpClient.patch(path, changes);
  return response.data;
};

/** @returns {Promise<PlanDetail>} */
export const deletePlanItem = async (planId, itemId) => {
  const response = await httpClient.delete(API_PATHS.planItem(planId, itemId));
  return response.data;
};
