export const apiPaths = {};

export const queryKeys = {};

export const routeNames = {};
