import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import { createChunkedStorage } from "./createChunkedStorage";
import { QUERY_KEYS } from "./queryKeys";

/** Spread into a query's options to keep its data on the phone for offline use. */
export const PERSISTED_QUERY_OPTIONS = {
  gcTime: Infinity,
  meta: { isPersisted: true },
};

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // A timeout is not retried, so the user sees Retry after 15 seconds.
        retry: (failureCount, error) =>
          failureCount < 1 && error.code === "network",
      },
      // Offline, a mutation fails at once. Writes that must wait use the write queue.
      mutations: { networkMode: "always" },
    },
  });

export const createPersistOptions = (storage) => ({
  persister: createAsyncStoragePersister({
    storage: createChunkedStorage(storage),
    key: PERSISTENCE_KEYS.queryCache,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // The default would drop cached data whose latest refetch failed.
    shouldDehydrateQuery: ({ meta, state: { data } }) =>
      data !== undefined && (meta?.isPersisted || meta?.shouldPersist?.(data)),
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
});

/** Removes the signed-in user's data from memory and from `storage`. */
export const clearUserData = (queryClient, storage) => {
  // The configuration is public, and Sign-in may already be observing it.
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== QUERY_KEYS.config[0],
  });
  queryClient.getMutationCache().clear();
  return createChunkedStorage(storage).removeItem(PERSISTENCE_KEYS.queryCache);
};
