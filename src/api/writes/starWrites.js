import { QUERY_KEYS } from "@api/queryKeys";
import {
  claimCelebration,
  createCheckIn,
  savePriceReport,
  updateCompanion,
  uploadReceipt,
} from "@api/services/starService";
import i18n from "@i18n";

/** Shows `changes` at once, and refetches whatever else the write has changed. */
const mergeAndRefetch = (queryClient, queryKey, changes) => {
  queryClient.setQueryData(queryKey, (data) => data && { ...data, ...changes });
  queryClient.invalidateQueries({ queryKey: QUERY_KEYS.stars });
};

const sendReceipt = async ({ id, placeId }, { services, queryClient }) => {
  const onProgress = (fraction) =>
    queryClient.setQueryData(QUERY_KEYS.receiptUploadProgress, fraction);
  try {
    const imagePart = await services.photos.getUploadPart(id);
    return await uploadReceipt({ id, placeId, imagePart, onProgress });
  } finally {
    onProgress(0);
  }
};

export const starWrites = {
  createCheckIn: {
    send: ({ checkIn }) => createCheckIn(checkIn),
    updateCache: (queryClient, { nextCheckInAt }, { placeId }) => {
      mergeAndRefetch(queryClient, QUERY_KEYS.placeRewards(placeId), {
        nextCheckInAt,
      });
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.profile });
    },
    describe: ({ placeName }) => ({
      title: i18n.t("stars.checkIn.writeTitle", { placeName }),
    }),
  },
  uploadReceipt: {
    send: sendReceipt,
    updateCache: (queryClient, latestReceipt, { placeId }) =>
      mergeAndRefetch(queryClient, QUERY_KEYS.placeRewards(placeId), {
        latestReceipt,
      }),
    cleanUp: ({ id }, services) => services.photos.deletePhoto(id),
    describe: ({ placeName }) => ({
      title: i18n.t("stars.receipts.writeTitle", { placeName }),
    }),
  },
  savePriceReport: {
    send: savePriceReport,
    updateCache: (queryClient, result, { placeId, priceLevel }) => {
      mergeAndRefetch(queryClient, QUERY_KEYS.placeRewards(placeId), {
        ownPriceLevel: priceLevel,
      });
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.place(placeId) });
    },
    describe: ({ placeName }) => ({
      title: i18n.t("stars.price.writeTitle", { placeName }),
    }),
  },
  updateCompanion: {
    send: updateCompanion,
    updateCache: (queryClient, companion) =>
      mergeAndRefetch(queryClient, QUERY_KEYS.starSummary, { companion }),
    describe: ({ name }) => ({
      title: i18n.t("stars.companion.writeTitle"),
      text: name,
    }),
  },
  claimCelebration: {
    send: claimCelebration,
    updateCache: (queryClient, { companion }) =>
      mergeAndRefetch(queryClient, QUERY_KEYS.starSummary, { companion }),
    describe: () => ({ title: i18n.t("stars.companion.writeTitle") }),
  },
};
