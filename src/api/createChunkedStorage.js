// Android cannot read an AsyncStorage row over 2 MB, and a character takes up to 3 bytes.
const CHUNK_LENGTH = 400_000;

const listChunkKeys = (key, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => `${key}.${index}`);

/** Wraps `storage` for values of any size. The row at `key` holds the number of chunks. */
export const createChunkedStorage = (storage) => {
  const readChunkKeys = async (key) =>
    listChunkKeys(key, Number(await storage.getItem(key)));

  return {
    getItem: async (key) => {
      const chunkKeys = await readChunkKeys(key);
      const chunksByKey = await storage.getMany(chunkKeys);
      return (
        chunkKeys
          .map((chunkKey) => JSON.parse(chunksByKey[chunkKey]))
          .join("") || null
      );
    },

    setItem: async (key, value) => {
      const previousChunkKeys = await readChunkKeys(key);
      // JSON encoding keeps a surrogate pair intact when a chunk boundary splits it.
      const chunks = listChunkKeys(
        key,
        Math.ceil(value.length / CHUNK_LENGTH),
      ).map((chunkKey, index) => [
        chunkKey,
        JSON.stringify(
          value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
        ),
      ]);
      await storage.setMany({
        ...Object.fromEntries(chunks),
        [key]: String(chunks.length),
      });
      await storage.removeMany(previousChunkKeys.slice(chunks.length));
    },

    removeItem: async (key) =>
      storage.removeMany([key, ...(await readChunkKeys(key))]),
  };
};
