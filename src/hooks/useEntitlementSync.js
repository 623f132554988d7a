export const useEntitlementSync = () => {};
