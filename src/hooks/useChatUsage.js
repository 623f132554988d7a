import { useQuery } from "@tanstack/react-query";
import { PERSISTED_QUERY_OPTIONS } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { getChatUsage } from "@api/services/chatService";

export const useChatUsage = () =>
  useQuery({
    queryKey: QUERY_KEYS.chatUsage,
    queryFn: getChatUsage,
    ...PERSISTED_QUERY_OPTIONS,
  });
