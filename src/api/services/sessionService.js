import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").ChallengeRead>} */
export const requestEmailCode = async (email) => {
  const response = await httpClient.post(API_PATHS.emailCodes, { email });
  return response.data;
};

/**
 * @param {import("@api/schema").SessionCreate} credentials
 * @returns {Promise<import("@api/schema").SessionRead>}
 */
export const createSession = async (credentials) => {
  const response = await httpClient.post(API_PATHS.sessions, credentials);
  return response.data;
};

export const revokeSession = () => httpClient.delete(API_PATHS.currentSession);

/**
 * @param {import("@api/schema").PhoneCodeCreate} phone
 * @returns {Promise<import("@api/schema").ChallengeRead>}
 */
export const requestPhoneCode = async (phone) => {
  const response = await httpClient.post(API_PATHS.phoneCodes, phone);
  return response.data;
};

/** @returns {Promise<import("@api/schema").CallingCodeRead[]>} */
export const listCallingCodes = async () => {
  const response = await httpClient.get(API_PATHS.callingCodes);
  return response.data;
};

/** @returns {Promise<string>} */
export const createNonce = async () => {
  const response = await httpClient.post(API_PATHS.nonces);
  return response.data.nonce;
};

/**
 * @param {import("@api/schema").PlatformSessionCreate} credentials
 * @returns {Promise<import("@api/schema").SessionRead>}
 */
export const createPlatformSession = async (credentials) => {
  const response = await httpClient.post(
    API_PATHS.platformSessions,
    credentials,
  );
  return response.data;
};
