import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Heading from "./Heading";
import IconButton from "./IconButton";
import ThemedText from "./ThemedText";

const SheetHeader = ({ title, subtitle, leading, onClose }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Heading variant="title2">{title}</Heading>
        {Boolean(subtitle) && (
          <ThemedText
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={2}
          >
            {subtitle}
          </ThemedText>
        )}
      </View>
      <IconButton label={t("common.close")} icon={X} onPress={onClose} />
    </View>
  );
};

export default SheetHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  titles: { flex: 1 },
});
