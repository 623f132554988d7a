import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").ConsentRead[]>} */
export const listConsents = async () => {
  const response = await httpClient.get(API_PATHS.consents);
  return response.data;
};

/** @returns {Promise<import("@api/schema").ConsentRead>} */
export const grantConsent = async (recipient) => {
  const response = await httpClient.post(API_PATHS.consents, { recipient });
  return response.data;
};

export const revokeConsent = async (consentId) => {
  await httpClient.delete(API_PATHS.consent(consentId));
};
