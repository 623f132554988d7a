export const PERSISTENCE_KEYS = {
  preferences: "roamlark.preferences",
  queryCache: "roamlark.queryCache",
  writeQueue: (userId) => `roamlark.writeQueue.${userId}`,
};
