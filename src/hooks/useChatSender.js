import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { QUERY_KEYS } from "@api/queryKeys";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { createId } from "@utils/createId";
import { useChatUsage } from "./useChatUsage";
import { useConfig } from "./useConfig";
import { useHasConsent } from "./useConsents";
import { useMessageDelivery } from "./useMessageDelivery";

const isLimitReached = (usage) =>
  usage?.remaining === 0 && Date.parse(usage.resetsAt) > Date.now();

/**
 * Takes a message through the daily limit and the consent sheet to the server. The server checks
 * both again; a message that it refuses returns to the composer behind `composerRef`.
 */
export const useChatSender = (composerRef) => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { data: config } = useConfig();
  const { data: usage } = useChatUsage();
  const hasConsent = useHasConsent(config?.aiRecipient);
  /** `{ message }` while the sheet is open. `message` is null if nothing waits to be sent. */
  const [consentRequest, setConsentRequest] = useState(null);

  const openPaywall = () =>
    navigation.navigate(ROUTE_NAMES.PAYWALL, { reason: "limit" });

  const handleRefusal = (error, message) => {
    const isConsentError = error.code === "consent_required";
    const isLimitError = error.code === "chat_limit_reached";
    if (!message.isRetry) {
      const textError = isConsentError || isLimitError ? null : error;
      composerRef.current?.restoreText(message.text, textError);
    }
    if (isConsentError) {
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.config });
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.consents });
      setConsentRequest({ message });
    } else if (isLimitError) {
      queryClient.invalidateQueries({ queryKey: QUERY_KEYS.chatUsage });
      openPaywall();
    }
  };

  const { deliver, isDelivering, unconfirmedMessages } = useMessageDelivery({
    onRefusal: handleRefusal,
  });

  const sendNow = (message) => {
    composerRef.current.removeText(message.text);
    deliver(message);
  };

  const submit = (message) => {
    if (isLimitReached(usage)) {
      openPaywall();
    } else if (hasConsent === false) {
      setConsentRequest({ message });
    } else {
      sendNow(message);
    }
  };

  const continueWithConsent = () => {
    setConsentRequest(null);
    if (consentRequest.message) {
      sendNow(consentRequest.message);
    }
  };

  return {
    consentRequest,
    hasConsent,
    isDelivering,
    unconfirmedMessages,
    sendText: (text) => submit({ id: createId(), text, isRetry: false }),
    retryMessage: ({ id, text }) => submit({ id, text, isRetry: true }),
    requestConsent: () => setConsentRequest({ message: null }),
    continueWithConsent,
    dismissConsent: () => setConsentRequest(null),
  };
};
