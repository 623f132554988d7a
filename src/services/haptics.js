export const haptics = {};
