import { useQueries, useQueryClient } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { QUERY_KEYS } from "@api/queryKeys";
import { listMessages } from "@api/services/chatService";

const MAX_OLDER_PAGE_COUNT = 4;
const NO_CURSORS = [];

const combinePages = (results) => ({
  messages: results.flatMap(({ data }) => data?.items ?? []).reverse(),
  isComplete: results.every(({ data }) => data),
  isNewestPageMissing: results.length > 1 && !results[0].data,
  nextCursor: results.at(-1)?.data?.nextCursor,
  failedPage: results.find((result) => result.isLoadingError),
});

/**
 * Extends `recentMessages`, which `recentQuery` stores on the phone, with a sliding window of
 * older pages that are only in memory. While the window `isDetached`, it omits the recent messages.
 *
 * An infinite query's `maxPages` would evict the recent pages, which are the ones needed offline.
 * It also replaces rows without changing their count, and FlashList then loses its position.
 */
export const useThreadWindow = (recentMessages, recentQuery) => {
  const queryClient = useQueryClient();
  const newestId = recentMessages.at(-1).id;
  const [history, setHistory] = useState(null);
  // The cursors of all pages scrolled through, newest first. A new message discards them.
  const cursors = history?.newestId === newestId ? history.cursors : NO_CURSORS;
  const setCursors = (nextCursors) =>
    setHistory({ newestId, cursors: nextCursors });

  const older = useQueries({
    queries: cursors.slice(-MAX_OLDER_PAGE_COUNT).map((cursor) => ({
      queryKey: QUERY_KEYS.olderChatMessages(cursor),
      queryFn: () => listMessages(cursor),
      gcTime: 0,
    })),
    combine: combinePages,
  });
  const isDetached =
    cursors.length > MAX_OLDER_PAGE_COUNT || older.isNewestPageMissing;
  const messages = useMemo(
    () => [...older.messages, ...(isDetached ? [] : recentMessages)],
    [isDetached, older.messages, recentMessages],
  );

  const getNextCursor = () =>
    cursors.length > 0
      ? older.nextCursor
      : queryClient.getQueryData(QUERY_KEYS.chatMessages)?.pages.at(-1)
          .nextCursor;

  const loadOlder = () => {
    if (recentQuery.hasNextPage) {
      recentQuery.fetchNextPage({
        cancelRefetch: !recentQuery.isFetchingNextPage,
      });
    } else if (older.isComplete && getNextCursor()) {
      setCursors([...cursors, getNextCursor()]);
    }
  };

  const loadNewer = () => {
    if (isDetached && older.isComplete) {
      setCursors(cursors.slice(0, -1));
    }
  };

  return {
    messages,
    isDetached,
    error: recentQuery.isFetchNextPageError
      ? recentQuery.error
      : older.failedPage?.error,
    retry: older.failedPage?.refetch ?? loadOlder,
    loadOlder,
    loadNewer,
    showRecent: () => setHistory(null),
  };
};
