export const planWrites = {};
