export const billingControls = [];

export const createFakeBilling = (device) => ({ device });
