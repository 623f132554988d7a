import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "@assets/tokens";
import LogoMark from "@components/LogoMark";
import ThemedText from "@components/ThemedText";
import MessageCard from "./MessageCard";

const AssistantMessage = ({ message }) => {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.row}>
        <LogoMark size={iconSizes.lg} />
        <ThemedText
          selectable
          aria-label={t("chat.message.fromAssistant", { text: message.text })}
          style={styles.text}
        >
          {message.text}
        </ThemedText>
      </View>
      {message.cards.map((card, index) => (
        // The message's id keeps a recycled row from inheriting another card's state.
        <MessageCard key={`${message.id}-${index}`} card={card} />
      ))}
    </>
  );
};

export default memo(AssistantMessage);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
});
