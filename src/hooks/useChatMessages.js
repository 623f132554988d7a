import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listMessages } from "@api/services/chatService";

const RETAINED_PAGE_COUNT = 3;
const UNANSWERED_POLL_INTERVAL_MS = 5000;

const listOldestFirst = ({ pages }) =>
  pages.flatMap((page) => page.items).reverse();

const hasUnansweredMessage = (data) =>
  data?.pages[0].items.some((message) => message.status === "sending");

/** Queries the thread. The data is its loaded messages, oldest first; the next page is older. */
export const useChatMessages = () =>
  useInfiniteQuery({
    queryKey: QUERY_KEYS.chatMessages,
    queryFn: ({ pageParam }) => listMessages(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listOldestFirst,
    // After a restart, no request is waiting for the outcome of a turn in progress.
    refetchInterval: (query) =>
      hasUnansweredMessage(query.state.data) && UNANSWERED_POLL_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });

/**
 * Returns a function that drops all but the newest pages from the cache.
 *
 * The `maxPages` option would drop the newest pages instead, which are the ones needed offline,
 * and FlashList loses its position when rows are replaced without a change in their count.
 */
export const useDropOldMessages = () => {
  const queryClient = useQueryClient();
  return () =>
    queryClient.setQueryData(QUERY_KEYS.chatMessages, (data) =>
      data?.pages.length > RETAINED_PAGE_COUNT
        ? {
            pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
          }
        : undefined,
    );
};
