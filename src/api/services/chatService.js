import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @returns {Promise<import("@api/schema").MessagePage>} */
export const listMessages = async (before) => {
  const response = await httpClient.get(API_PATHS.chatMessages, {
    params: { before },
  });
  return response.data;
};

/**
 * @param {import("@api/schema").MessageCreate} message
 * @returns {Promise<import("@api/schema").ChatTurnRead>}
 */
export const sendMessage = async (message) => {
  const response = await httpClient.post(API_PATHS.chatMessages, message);
  return response.data;
};

/** @returns {Promise<import("@api/schema").MessagePreviewRead>} */
export const previewMessage = async (text) => {
  const response = await httpClient.post(API_PATHS.chatPreview, { text });
  return response.data;
};

/** @returns {Promise<import("@api/schema").ChatUsageRead>} */
export const getChatUsage = async () => {
  const response = await httpClient.get(API_PATHS.chatUsage);
  return response.data;
};
