import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Note from "@components/Note";
import { useThemedStyles } from "@hooks/useTheme";
import MaskedText from "./MaskedText";
import ReplyIndicator from "./ReplyIndicator";

const UserMessage = ({ message, canRetry, onRetry }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <View style={styles.bubble}>
        <MaskedText
          selectable
          aria-label={t("chat.message.fromUser", { text: message.text })}
          text={message.text}
          highlight="accentSubtle"
        />
      </View>
      {message.status === "sending" && <ReplyIndicator />}
      {message.status === "failed" && (
        <View style={styles.failure}>
          <Note tone="danger" text={t("chat.message.notSent")} />
          <Button
            isCompact
            label={t("common.retry")}
            icon={RotateCw}
            variant="muted"
            disabled={!canRetry}
            onPress={() => onRetry(message)}
          />
        </View>
      )}
    </>
  );
};

export default UserMessage;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: {
      alignSelf: "flex-end",
      maxWidth: "85%",
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderRadius: radii.lg,
      borderBottomRightRadius: spacing.tight,
      backgroundColor: colors.accent,
    },
    failure: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "flex-end",
      gap: spacing.sm,
    },
  });
