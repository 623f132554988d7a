import ScanText from "lucide-react-native/icons/scan-text";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import IconTile from "@components/IconTile";
import ThemedText from "@components/ThemedText";

const PREVIEW_HEIGHT_FRACTION = 0.32;

/** The selected photo or, before there is one, advice on taking it. */
const ReceiptPreview = ({ photo, points }) => {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  if (photo) {
    return (
      <Card fill="surfaceMuted">
        <Image
          accessible
          aria-label={t("stars.receipts.preview")}
          source={photo}
          resizeMode="contain"
          style={{ height: height * PREVIEW_HEIGHT_FRACTION }}
        />
      </Card>
    );
  }
  return (
    <Card fill="accentSubtle" style={styles.advice}>
      <IconTile icon={ScanText} tone="surface" />
      <ThemedText variant="title3" align="center">
        {t("stars.receipts.adviceTitle", { points })}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textOnAccent" align="center">
        {t("stars.receipts.adviceMessage")}
      </ThemedText>
    </Card>
  );
};

export default ReceiptPreview;

const styles = StyleSheet.create({
  advice: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
});
