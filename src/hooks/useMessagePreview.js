import { skipToken, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { previewMessage } from "@api/services/chatService";

/** Queries the masked copy of `text`. The key holds raw text, so it is dropped once unused. */
export const useMessagePreview = (text) =>
  useQuery({
    queryKey: QUERY_KEYS.messagePreview(text),
    queryFn: text ? () => previewMessage(text) : skipToken,
    networkMode: "always",
    gcTime: 0,
  });
