import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WRITE_DEFINITIONS } from "@api/writes";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import Card from "@components/Card";
import CopyButton from "@components/CopyButton";
import ErrorBanner from "@components/ErrorBanner";
import ThemedText from "@components/ThemedText";

/** What was refused and why, with the text that the user had typed. */
const RefusedWriteCard = ({ entry, onRetry, onDiscard }) => {
  const { t } = useTranslation();
  const { title, text } = WRITE_DEFINITIONS[entry.kind].describe(entry.payload);

  return (
    <Card isPadded style={styles.card}>
      <ThemedText variant="bodyStrong">{title}</ThemedText>
      <ErrorBanner error={entry.error} onRetry={onRetry} />
      {Boolean(text) && (
        <Card isPadded fill="surfaceMuted">
          <ThemedText selectable>{text}</ThemedText>
        </Card>
      )}
      <ButtonRow>
        {Boolean(text) && (
          <CopyButton label={t("plans.refused.copy")} text={text} />
        )}
        <Button
          label={t("plans.refused.discard")}
          variant="outline"
          isCompact
          onPress={onDiscard}
        />
      </ButtonRow>
    </Card>
  );
};

export default RefusedWriteCard;

const styles = StyleSheet.create({ card: { gap: spacing.md } });
