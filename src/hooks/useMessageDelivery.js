import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QUERY_KEYS } from "@api/queryKeys";
import { sendMessage } from "@api/services/chatService";
import { announceText } from "@utils/announceText";
import { addTurnToPages } from "@utils/chatThread";
import { useMessageLocation } from "./useMessageLocation";

// The server stored nothing, and the same request would be refused again.
const isRefusal = (error) =>
  ["consent_required", "chat_limit_reached"].includes(error.code) ||
  [413, 422].includes(error.status);

const storeTurn = async (queryClient, turn) => {
  const queryKey = QUERY_KEYS.chatMessages;
  queryClient.setQueryData(QUERY_KEYS.chatUsage, turn.usage);
  // A fetch that began before the turn would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  const data = queryClient.getQueryData(queryKey);
  if (!data) {
    await queryClient.refetchQueries({ queryKey });
    return;
  }
  queryClient.setQueryData(queryKey, addTurnToPages(data, turn));
  // A revised trip supersedes an earlier card.
  if (turn.reply?.cards.some((card) => card.type === "trip")) {
    queryClient.invalidateQueries({ queryKey });
  }
};

/**
 * Sends `{ id, text, isRetry }`. Until the server returns its masked copy, a message is in
 * `unconfirmedMessages`, which stay in memory so that raw text never reaches the phone's storage.
 */
export const useMessageDelivery = ({ onRefusal }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const readLocation = useMessageLocation();
  const [unconfirmedMessages, setUnconfirmedMessages] = useState([]);

  const removeUnconfirmed = ({ id }) =>
    setUnconfirmedMessages((messages) =>
      messages.filter((message) => message.id !== id),
    );

  const setUnconfirmed = ({ id, text }, status) => {
    const createdAt = new Date().toISOString();
    removeUnconfirmed({ id });
    setUnconfirmedMessages((messages) => [
      ...messages,
      { id, role: "user", status, text, cards: [], suggestions: [], createdAt },
    ]);
  };

  const { mutate: deliver, isPending } = useMutation({
    mutationFn: async ({ id, text }) =>
      sendMessage({ id, text, ...(await readLocation()) }),
    onMutate: (message) => setUnconfirmed(message, "sending"),
    onSuccess: async (turn, message) => {
      await storeTurn(queryClient, turn);
      removeUnconfirmed(message);
      announceText(turn.reply?.text ?? t("chat.message.notSent"));
    },
    onError: (error, message) => {
      setUnconfirmed(message, "failed");
      if (isRefusal(error)) {
        if (!message.isRetry) {
          removeUnconfirmed(message);
        }
        onRefusal(error, message);
        return;
      }
      announceText(t("chat.message.notSent"));
      // The server may have answered although its response was lost.
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.chatMessages });
    },
  });

  return { deliver, isDelivering: isPending, unconfirmedMessages };
};
