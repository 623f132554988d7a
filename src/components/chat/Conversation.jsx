import { useNavigation, useRoute } from "@react-navigation/native";
import ShieldOff from "lucide-react-native/icons/shield-off";
import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import { useChatSender } from "@hooks/useChatSender";
import { useFooterInset } from "@hooks/useFooterInset";
import { useIsOnline } from "@hooks/useIsOnline";
import { mergeMessages } from "@utils/chatThread";
import AiConsentSheet from "./AiConsentSheet";
import ChatWelcome from "./ChatWelcome";
import Composer from "./Composer";
import MessageThread from "./MessageThread";
import ThreadSkeleton from "./ThreadSkeleton";

/** Moves the route's `text` into the composer. A link must never send a message. */
const useRouteText = (composerRef) => {
  const navigation = useNavigation();
  const text = useRoute().params?.text;

  useEffect(() => {
    if (typeof text === "string") {
      composerRef.current.replaceText(text);
      navigation.setParams({ text: undefined });
    }
  }, [composerRef, navigation, text]);
};

/** The thread and the composer. `query` is the result of `useChatMessages`. */
const Conversation = ({ query }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const footerInset = useFooterInset();
  const composerRef = useRef(null);
  const sender = useChatSender(composerRef);
  useRouteText(composerRef);

  const messages = useMemo(
    () => mergeMessages(query.data ?? [], sender.unconfirmedMessages),
    [query.data, sender.unconfirmedMessages],
  );
  // A stored message shows that consent was given once: it was revoked or the recipient changed.
  const isPaused = sender.hasConsent === false && query.data?.length > 0;
  const canSend = isOnline && !isPaused && !sender.isDelivering;

  return (
    <>
      <View style={contentColumn}>
        <OfflineBanner style={styles.offlineBanner} />
      </View>
      {messages.length > 0 ? (
        <MessageThread
          recentMessages={messages}
          query={query}
          canSend={canSend}
          onSend={sender.sendText}
          onRetry={sender.retryMessage}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyThread}
        >
          <QueryBoundary
            query={query}
            skeleton={<ThreadSkeleton />}
            errorTitle={t("chat.loadFailed")}
            fallbackStyle={styles.fallback}
          >
            {() => <ChatWelcome canSend={canSend} onSend={sender.sendText} />}
          </QueryBoundary>
        </ScrollView>
      )}
      <View
        style={[styles.footer, { paddingBottom: footerInset + spacing.sm }]}
      >
        {isPaused && (
          <Banner
            icon={ShieldOff}
            title={t("chat.paused.title")}
            message={t("chat.paused.message")}
            action={{
              label: t("chat.paused.action"),
              disabled: !isOnline,
              onPress: sender.requestConsent,
            }}
          />
        )}
        <Composer
          ref={composerRef}
          canSend={canSend}
          onSend={sender.sendText}
        />
      </View>
      {sender.consentRequest && (
        <AiConsentSheet
          text={sender.consentRequest.message?.text}
          onGranted={sender.continueWithConsent}
          onClose={sender.dismissConsent}
        />
      )}
    </>
  );
};

export default Conversation;

const styles = StyleSheet.create({
  offlineBanner: { marginVertical: spacing.sm },
  emptyThread: { ...contentColumn, flexGrow: 1, paddingVertical: spacing.sm },
  fallback: { flexGrow: 1 },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
