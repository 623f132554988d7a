import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

// On a slow roaming connection, a photo would never upload within the default timeout.
const UPLOAD_TIMEOUT_MS = 60_000;

/** @returns {Promise<import("@api/schema").StarsRead>} */
export const getStars = async () => {
  const response = await httpClient.get(API_PATHS.stars);
  return response.data;
};

/** @returns {Promise<import("@api/schema").StarEventPage>} */
export const listStarEvents = async (cursor) => {
  const response = await httpClient.get(API_PATHS.starEvents, {
    params: { cursor },
  });
  return response.data;
};

/**
 * @param {import("@api/schema").CompanionUpdate} changes
 * @returns {Promise<import("@api/schema").CompanionRead>}
 */
export const updateCompanion = async (changes) => {
  const response = await httpClient.patch(API_PATHS.companion, changes);
  return response.data;
};

/** @returns {Promise<import("@api/schema").CelebrationRead>} */
export const claimCelebration = async ({ stage }) => {
  const response = await httpClient.post(API_PATHS.celebrations, { stage });
  return response.data;
};

/**
 * @param {import("@api/schema").CheckInCreate} checkIn
 * @returns {Promise<import("@api/schema").CheckInRead>}
 */
export const createCheckIn = async (checkIn) => {
  const response = await httpClient.post(API_PATHS.checkIns, checkIn);
  return response.data;
};

/** @returns {Promise<import("@api/schema").PlaceRewardsRead>} */
export const getPlaceRewards = async (placeId) => {
  const response = await httpClient.get(API_PATHS.placeRewards(placeId));
  return response.data;
};

export const savePriceReport = async ({ placeId, priceLevel }) => {
  await httpClient.put(API_PATHS.priceReport(placeId), { priceLevel });
};

/** @returns {Promise<import("@api/schema").ReceiptRead>} */
export const uploadReceipt = async ({ id, placeId, imagePart, onProgress }) => {
  const form = new FormData();
  form.append("image", imagePart);
  const response = await httpClient.putForm(
    API_PATHS.placeReceipt(placeId, id),
    form,
    {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
  return response.data;
};

/** @returns {Promise<import("@api/schema").ReceiptPage>} */
export const listReceipts = async (cursor) => {
  const response = await httpClient.get(API_PATHS.receipts, {
    params: { cursor },
  });
  return response.data;
};

/** @returns {Promise<import("@api/schema").ReferralCodeRead>} */
export const checkReferralCode = async (code) => {
  const response = await httpClient.get(API_PATHS.referralCode(code));
  return response.data;
};
