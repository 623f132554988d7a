export const apiPaths = {
  stars: "/stars",
  starEvents: "/stars/events",
  companion: "/companion",
  checkIns: "/check-ins",
  receipts: "/receipts",
  placeRewards: (placeId) => `/places/${placeId}/rewards`,
  placeReceipt: (placeId, receiptId) =>
    `/places/${placeId}/receipts/${receiptId}`,
  priceReport: (placeId) => `/places/${placeId}/price-report`,
  referralCode: (code) => `/referral-codes/${code}`,
};

export const queryKeys = {
  stars: ["stars"],
  starSummary: ["stars", "summary"],
  starEvents: ["stars", "events"],
  receipts: ["stars", "receipts"],
  placeRewards: (placeId) => ["stars", "places", placeId],
  receiptUploadProgress: ["receiptUploadProgress"],
  referralCode: (code) => ["referralCodes", code],
};

export const routeNames = {
  STAR_HISTORY: "StarHistory",
  RECEIPTS: "Receipts",
  STAGE_CELEBRATION: "StageCelebration",
};
