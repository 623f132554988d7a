/** Android has no Apple Pay, so checkout offers only the card page. */
export const wallet = { canPay: async () => false };
