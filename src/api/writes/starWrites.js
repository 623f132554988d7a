export const starWrites = {};
