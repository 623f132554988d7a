import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import { useCopyText } from "@hooks/useCopyText";

const CodeRow = ({ label, code }) => {
  const { t } = useTranslation();
  const copyText = useCopyText();

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ThemedText variant="caption" color="textSecondary">
          {label}
        </ThemedText>
        <ThemedText variant="bodyStrong" selectable>
          {code}
        </ThemedText>
      </View>
      <IconButton
        label={t("esims.install.copy", { label })}
        icon={Copy}
        onPress={() => copyText(code)}
      />
    </View>
  );
};

export default CodeRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.tight,
  },
  text: { flex: 1 },
});
