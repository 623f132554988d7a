import { useInfiniteQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { listMessages } from "@api/services/chatService";

const MAX_PAGE_COUNT = 3;
const UNANSWERED_POLL_INTERVAL_MS = 5000;

const listOldestFirst = ({ pages }) =>
  pages.flatMap((page) => page.items).reverse();

const hasUnansweredMessage = (data) =>
  data?.pages[0].items.some((message) => message.status === "sending");

/** Queries the newest pages of the thread. The data is their messages, oldest first. */
export const useChatMessages = () =>
  useInfiniteQuery({
    queryKey: QUERY_KEYS.chatMessages,
    queryFn: ({ pageParam }) => listMessages(pageParam),
    initialPageParam: null,
    getNextPageParam: (page, pages) =>
      pages.length < MAX_PAGE_COUNT ? page.nextCursor : null,
    select: listOldestFirst,
    // After a restart, no request is waiting for the outcome of a turn in progress.
    refetchInterval: (query) =>
      hasUnansweredMessage(query.state.data) && UNANSWERED_POLL_INTERVAL_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
