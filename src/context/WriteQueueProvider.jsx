import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { createContext, useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import { getApiSession } from "@api/httpClient";
import { WriteQueue } from "@api/WriteQueue";
import { WRITE_DEFINITIONS } from "@api/writes";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import { useServices } from "@hooks/useServices";

export const WriteQueueContext = createContext(null);

const sendEntry = async ({ kind, payload }, { services, queryClient }) => {
  const { send, updateCache } = WRITE_DEFINITIONS[kind];
  const session = getApiSession();
  const result = await send(payload, { services, queryClient });
  // A result that arrives after sign-out must not enter the next user's cache.
  if (session === getApiSession()) {
    await updateCache(queryClient, result, payload);
  }
  return result;
};

const WriteQueueProvider = ({ children }) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const userId = useSelector((state) => state.session.userId);
  const writeQueue = useMemo(
    () =>
      new WriteQueue({
        storage: services.storage,
        storageKey: PERSISTENCE_KEYS.writeQueue(userId),
        sendEntry: (entry) => sendEntry(entry, { services, queryClient }),
        onRemove: ({ kind, payload }) =>
          WRITE_DEFINITIONS[kind].cleanUp?.(payload, services),
        isOnline: () => onlineManager.isOnline(),
      }),
    [queryClient, services, userId],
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
