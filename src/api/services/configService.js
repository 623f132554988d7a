import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").ConfigRead>} */
export const getConfig = async () => {
  const response = await httpClient.get(API_PATHS.config);
  return response.data;
};
