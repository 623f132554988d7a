import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { API_PATHS } from "@api/apiPaths";
import { openSocket } from "@api/socketClient";

const PING_INTERVAL_MS = 25_000;

/** Refetches the queries that the server reports as changed. */
export const useLiveUpdates = () => {
  const queryClient = useQueryClient();

  useEffect(() => {
    const invalidateTopics = ({ topics = [] }) =>
      topics.forEach((topic) =>
        queryClient.invalidateQueries({ queryKey: [topic] }),
      );

    const socket = openSocket({
      path: API_PATHS.liveUpdates,
      pingIntervalMs: PING_INTERVAL_MS,
      onMessage: invalidateTopics,
    });
    return socket.close;
  }, [queryClient]);
};
