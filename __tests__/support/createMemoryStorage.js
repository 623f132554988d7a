export const createMemoryStorage = () => {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => items.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  };
};
