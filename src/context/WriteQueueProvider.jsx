import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { getApiSession } from "@api/httpClient";
import { WriteQueue } from "@api/WriteQueue";
import { WRITE_DEFINITIONS } from "@api/writes";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import { useServices } from "@hooks/useServices";

export const WriteQueueContext = createContext(null);

const sendEntry = async (queryClient, { kind, payload }) => {
  const { send, updateCache } = WRITE_DEFINITIONS[kind];
  const session = getApiSession();
  const result = await send(payload);
  // A result that arrives after sign-out must not enter the next user's cache.
  if (session === getApiSession()) {
    await updateCache(queryClient, result, payload);
  }
  return result;
};

const WriteQueueProvider = ({ children }) => {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const userId = useSelector((state) => state.session.userId);
  const writeQueue = useMemo(
    () =>
      new WriteQueue({
        storage,
        storageKey: PERSISTENCE_KEYS.writeQueue(userId),
        sendEntry: (entry) => sendEntry(queryClient, entry),
        isOnline: () => onlineManager.isOnline(),
      }),
    [queryClient, storage, userId],
  );

  useEffect(() => {
    writeQueue.start();
    const unsubscribe = onlineManager.subscribe(() => writeQueue.replay());
    return () => {
      unsubscribe();
      writeQueue.stop();
    };
  }, [writeQueue]);

  return <WriteQueueContext value={writeQueue}>{children}</WriteQueueContext>;
};

export default WriteQueueProvider;
