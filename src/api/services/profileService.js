import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").ProfileRead>} */
export const getProfile = async () => {
  const response = await httpClient.get(API_PATHS.profile);
  return response.data;
};

/**
 * @param {import("@api/schema").ProfileUpdate} changes
 * @returns {Promise<import("@api/schema").ProfileRead>}
 */
export const updateProfile = async (changes) => {
  const response = await httpClient.patch(API_PATHS.profile, changes);
  return response.data;
};

/**
 * @param {import("@api/schema").OnboardingCreate} answers
 * @returns {Promise<import("@api/schema").ProfileRead>}
 */
export const completeOnboarding = async (answers) => {
  const response = await httpClient.post(API_PATHS.onboarding, answers);
  return response.data;
};

/** @returns {Promise<import("@api/schema").CurrencyRead[]>} */
export const listCurrencies = async () => {
  const response = await httpClient.get(API_PATHS.currencies);
  return response.data;
};

/** @returns {Promise<import("@api/schema").ProfileRead>} */
export const activateSubscription = async (proof) => {
  const response = await httpClient.post(API_PATHS.subscriptions, { proof });
  return response.data;
};

export const deleteAccount = () => httpClient.delete(API_PATHS.profile);
