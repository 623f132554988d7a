/** A live update invalidates every key whose first element equals its topic. */
export const QUERY_KEYS = {
  config: ["config"],
  currencies: ["currencies"],
  profile: ["profile"],
  locationPermission: ["location", "permission"],
  position: ["location", "position"],
  callingCodes: ["callingCodes"],
  subscriptionPrices: ["subscriptionPrices"],

  chatMessages: ["chat", "messages"],
  olderChatMessages: (cursor) => ["chat", "messages", cursor],
  chatUsage: ["chat", "usage"],
  messagePreview: (text) => ["messagePreview", text],
  consents: ["consents"],

  place: (placeId) => ["places", "detail", placeId],
  placeSearch: (params) => ["places", "search", params],
  placePins: (params) => ["places", "pins", params],
  placeSources: ["places", "sources"],
  citySearch: (query) => ["cities", "search", query],
  coveredCities: (center) => ["cities", "covered", center],
  nearestCity: (center) => ["cities", "nearest", center],

  today: ["today"],
  plans: ["plans"],
  planList: (period) => ["plans", "list", period],
  planDetails: ["plans", "detail"],
  plan: (planId) => ["plans", "detail", planId],
  allPlanPlaces: ["planPlaces"],
  planPlaces: (planId) => ["planPlaces", planId],
  invitation: (token) => ["invitations", token],

  tripDraft: (draftId) => ["chat", "tripDrafts", draftId],

  ride: (rideId) => ["rides", rideId],
  rideDrivers: (rideId) => ["rides", rideId, "drivers"],
  rideLocations: (rideId, query) => ["rides", rideId, "locations", query],

  games: ["games"],
  draftCheck: (draft) => ["draftCheck", draft],

  stars: ["stars"],
  starSummary: ["stars", "summary"],
  starEvents: ["stars", "events"],
  receipts: ["stars", "receipts"],
  placeRewards: (placeId) => ["stars", "places", placeId],
  receiptUploadProgress: ["receiptUploadProgress"],
  referralCode: (code) => ["referralCodes", code],

  esimOrders: ["esims"],
  esimStore: (currency) => ["esimStore", currency],
  esimSearch: (currency, query) => ["esimStore", currency, "search", query],
  esimDestination: (currency, id) => ["esimStore", currency, "destination", id],
  esimCheckout: (packageId) => ["esimCheckout", packageId],
  esimCapabilities: ["esimCapabilities"],
  walletAvailability: ["walletAvailability"],
};
