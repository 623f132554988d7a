import { FlashList } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import ErrorBanner from "@components/ErrorBanner";
import IconButton from "@components/IconButton";
import { useDropOldMessages } from "@hooks/useChatMessages";
import { useThemedStyles } from "@hooks/useTheme";
import { useThreadScroll } from "@hooks/useThreadScroll";
import { getSeparatorDate, hasUsableSuggestions } from "@utils/chatThread";
import AssistantMessage from "./AssistantMessage";
import DaySeparator from "./DaySeparator";
import SuggestionChips from "./SuggestionChips";
import UserMessage from "./UserMessage";

const CONTENT_POSITION = { startRenderingFromBottom: true };

const getMessageKey = (message) => message.id;
const getMessageType = (message) => message.cards[0]?.type ?? message.role;

/** `messages` is not empty. `query` is the paged query that they come from. */
const MessageThread = ({ messages, query, canSend, onSend, onRetry }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dropOldMessages = useDropOldMessages();
  const { isFarFromEnd, scrollToEnd, listProps } = useThreadScroll(messages);

  const loadOlderMessages = () =>
    query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();

  const renderMessage = ({ item: message, index }) => {
    const separatorDate = getSeparatorDate(message, messages[index - 1]);
    const isNewest = index === messages.length - 1;
    return (
      <View style={styles.row}>
        {separatorDate && <DaySeparator date={separatorDate} />}
        {message.role === "user" ? (
          <UserMessage message={message} canRetry={canSend} onRetry={onRetry} />
        ) : (
          <AssistantMessage message={message} />
        )}
        {isNewest && hasUsableSuggestions(message) && (
          <SuggestionChips
            message={message}
            disabled={!canSend}
            onSelect={onSend}
          />
        )}
      </View>
    );
  };

  return (
    <View style={styles.thread}>
      {query.isFetchNextPageError && (
        <View style={styles.row}>
          <ErrorBanner error={query.error} onRetry={loadOlderMessages} />
        </View>
      )}
      <FlashList
        data={messages}
        keyExtractor={getMessageKey}
        getItemType={getMessageType}
        renderItem={renderMessage}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onEndReached={dropOldMessages}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {isFarFromEnd && (
        <IconButton
          label={t("chat.jumpToLatest")}
          icon={ArrowDown}
          variant="surface"
          onPress={scrollToEnd}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
};

export default MessageThread;

const createStyles = ({ elevation }) =>
  StyleSheet.create({
    thread: { flex: 1 },
    row: { ...contentColumn, gap: spacing.md, paddingVertical: spacing.tight },
    jumpButton: {
      ...elevation.floating,
      position: "absolute",
      alignSelf: "center",
      bottom: spacing.sm,
    },
  });
