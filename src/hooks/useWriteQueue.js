import { useMutation } from "@tanstack/react-query";
import { useContext, useMemo, useSyncExternalStore } from "react";
import { WriteQueueContext } from "@context/WriteQueueProvider";

export const useWriteQueue = () => useContext(WriteQueueContext);

/** Returns all entries of the write queue, refused ones included. */
export const useWriteEntries = () => {
  const writeQueue = useWriteQueue();
  return useSyncExternalStore(writeQueue.subscribe, writeQueue.getEntries);
};

/** Returns the writes that the server has not answered yet, oldest first. */
export const usePendingWrites = () => {
  const entries = useWriteEntries();
  return useMemo(() => entries.filter((entry) => !entry.error), [entries]);
};

/** Returns a mutation for one of `WRITE_DEFINITIONS`. Its data is `{ isQueued, result }`. */
export const useQueuedWrite = (kind) => {
  const writeQueue = useWriteQueue();
  return useMutation({
    mutationFn: (payload) => writeQueue.submit(kind, payload),
  });
};
