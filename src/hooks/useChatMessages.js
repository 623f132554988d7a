import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listMessages } from "@api/services/chatService";

const MAX_CACHED_PAGE_COUNT = 5;
const UNANSWERED_POLL_INTERVAL_MS = 5000;

const listOldestFirst = ({ pages }) =>
  pages.flatMap((page) => page.items).reverse();

const hasUnansweredMessage = (data) =>
  data?.pages[0].items.some((message) => message.status === "sending");

/**
 * Queries a sliding window of the thread; the data is its messages, oldest first.
 *
 * The "next" page is the older one. The API pages in that direction only, so a page parameter is
 * the list of all cursors that lead to the page, and removing its last gives the newer page.
 */
export const useChatMessages = () =>
  useInfiniteQuery({
    queryKey: QUERY_KEYS.chatMessages,
    queryFn: ({ pageParam: cursors }) => listMessages(cursors.at(-1)),
    initialPageParam: [],
    getNextPageParam: (page, _pages, cursors) =>
      page.nextCursor === null ? null : [...cursors, page.nextCursor],
    getPreviousPageParam: (_page, _pages, cursors) =>
      cursors.length === 0 ? null : cursors.slice(0, -1),
    maxPages: MAX_CACHED_PAGE_COUNT,
    select: listOldestFirst,
    // After a restart, no request is waiting for the outcome of a turn in progress.
    refetchInterval: (query) =>
      hasUnansweredMessage(query.state.data) && UNANSWERED_POLL_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });

/** Returns a function that moves the window back to the newest page. */
export const useResetChatMessages = () => {
  const queryClient = useQueryClient();
  return () => queryClient.resetQueries({ queryKey: QUERY_KEYS.chatMessages });
};
