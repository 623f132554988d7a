import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @typedef {import("@api/schema").EsimOrderRead} EsimOrderRead */

/** @returns {Promise<import("@api/schema").EsimStoreRead>} */
export const getEsimStore = async () => {
  const response = await httpClient.get(API_PATHS.esimStore);
  return response.data;
};

/** @returns {Promise<import("@api/schema").EsimDestinationSummary[]>} */
export const searchEsimDestinations = async (query) => {
  const response = await httpClient.get(API_PATHS.esimDestinations, {
    params: { query },
  });
  return response.data;
};

/** @returns {Promise<import("@api/schema").EsimDestinationDetail>} */
export const getEsimDestination = async (destinationId) => {
  const response = await httpClient.get(
    API_PATHS.esimDestination(destinationId),
  );
  return response.data;
};

/** @returns {Promise<import("@api/schema").EsimCheckoutRead>} */
export const getEsimCheckout = async (packageId) => {
  const response = await httpClient.get(API_PATHS.esimCheckout(packageId));
  return response.data;
};

/**
 * @param {import("@api/schema").EsimOrderCreate} order
 * @returns {Promise<EsimOrderRead>}
 */
export const submitEsimOrder = async (order) => {
  const response = await httpClient.post(API_PATHS.esimOrders, order);
  return response.data;
};

/** @returns {Promise<EsimOrderRead[]>} */
export const listEsimOrders = async () => {
  const response = await httpClient.get(API_PATHS.esimOrders);
  return response.data;
};

export const refreshEsimUsage = async () => {
  await httpClient.post(API_PATHS.esimUsageRefresh);
};

/** @returns {Promise<EsimOrderRead>} */
export const cancelEsimPayment = async (orderId) => {
  const response = await httpClient.post(API_PATHS.esimCancellation(orderId));
  return response.data;
};

/** @returns {Promise<EsimOrderRead>} */
export const confirmEsimInstallation = async (orderId) => {
  const response = await httpClient.post(API_PATHS.esimInstallation(orderId));
  return response.data;
};
