import { FlashList } from "@shopify/flash-list";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import ErrorBanner from "@components/ErrorBanner";
import IconButton from "@components/IconButton";
import { useThemedStyles } from "@hooks/useTheme";
import { useThreadScroll } from "@hooks/useThreadScroll";
import { useThreadWindow } from "@hooks/useThreadWindow";
import { getSeparatorDate, hasUsableSuggestions } from "@utils/chatThread";
import AssistantMessage from "./AssistantMessage";
import DaySeparator from "./DaySeparator";
import SuggestionChips from "./SuggestionChips";
import UserMessage from "./UserMessage";

const CONTENT_POSITION = { startRenderingFromBottom: true };

const getMessageKey = (message) => message.id;
const getMessageType = (message) => message.cards[0]?.type ?? message.role;

/** `recentMessages` is not empty. `query` is the paged query that they come from. */
const MessageThread = ({ recentMessages, query, canSend, onSend, onRetry }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const thread = useThreadWindow(recentMessages, query);
  const { messages } = thread;
  const newestMessage = recentMessages.at(-1);
  const { canJumpToLatest, jumpToLatest, listProps } = useThreadScroll(
    thread,
    newestMessage,
  );

  const renderMessage = ({ item: message, index }) => {
    const separatorDate = getSeparatorDate(message, messages[index - 1]);
    const isNewest = message === newestMessage;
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
      {thread.error && (
        <View style={styles.row}>
          <ErrorBanner error={thread.error} onRetry={thread.retry} />
        </View>
      )}
      <FlashList
        data={messages}
        keyExtractor={getMessageKey}
        getItemType={getMessageType}
        renderItem={renderMessage}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={thread.loadOlder}
        onStartReachedThreshold={1}
        onEndReached={thread.loadNewer}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
      {canJumpToLatest && (
        <IconButton
          label={t("chat.jumpToLatest")}
          icon={ArrowDown}
          variant="surface"
          onPress={jumpToLatest}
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
