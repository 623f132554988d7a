export const apiPaths = {
  callingCodes: "/auth/calling-codes",
  phoneCodes: "/auth/phone-codes",
  nonces: "/auth/nonces",
  platformSessions: "/auth/platform-sessions",
  subscriptions: "/subscriptions",
  placeSources: "/place-sources",
  events: "/events",
};

export const queryKeys = {
  callingCodes: ["callingCodes"],
  placeSources: ["placeSources"],
  subscriptionPrices: ["subscriptionPrices"],
};

export const routeNames = {
  PHONE_SIGN_IN: "PhoneSignIn",
};
