export const apiPaths = {
  esimStore: "/esim-store",
  esimDestinations: "/esim-destinations",
  esimDestination: (destinationId) => `/esim-destinations/${destinationId}`,
  esimCheckout: (packageId) => `/esim-packages/${packageId}/checkout`,
  esimOrders: "/esim-orders",
  esimUsageRefresh: "/esim-orders/usage-refresh",
  esimCancellation: (orderId) => `/esim-orders/${orderId}/cancellation`,
  esimInstallation: (orderId) => `/esim-orders/${orderId}/installation`,
};

export const queryKeys = {
  esimOrders: ["esims"],
  esimStore: (currency) => ["esimStore", currency],
  esimSearch: (currency, query) => ["esimStore", currency, "search", query],
  esimDestination: (currency, id) => ["esimStore", currency, "destination", id],
  esimCheckout: (packageId) => ["esimCheckout", packageId],
  esimCapabilities: ["esimCapabilities"],
  walletAvailability: ["walletAvailability"],
};

export const routeNames = {
  ESIM_PACKAGES: "EsimPackages",
  ESIM_ORDER: "EsimOrder",
};
