import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useThemedStyles } from "@hooks/useTheme";
import { formatPrice } from "@utils/placeText";

const PlacePrice = ({ place }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.row}>
      <View style={[styles.tag, !place.price && styles.unknownTag]}>
        <ThemedText
          variant={place.price ? "label" : "caption"}
          color={place.price ? "text" : "textSecondary"}
        >
          {formatPrice(place)}
        </ThemedText>
      </View>
      {place.price?.isReported && (
        <ThemedText variant="caption" color="textSecondary" style={styles.note}>
          {t("places.price.reported")}
        </ThemedText>
      )}
    </View>
  );
};

export default PlacePrice;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.tight,
      maxWidth: "100%",
    },
    tag: {
      flexShrink: 1,
      justifyContent: "center",
      minHeight: 24,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.xs,
      backgroundColor: colors.warningSubtle,
    },
    unknownTag: { backgroundColor: colors.surfaceMuted },
    note: { flexShrink: 1 },
  });
