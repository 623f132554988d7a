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
