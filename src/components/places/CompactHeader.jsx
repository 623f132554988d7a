import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";
import PlaceOverview from "./PlaceOverview";
import PlaceThumbnail from "./PlaceThumbnail";

/** The top of a compact `PlaceCard`. */
const CompactHeader = ({ place, palette, onPress, onClose }) => {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useBreakpoint();

  return (
    <View style={styles.header}>
      <Touchable onPress={onPress} style={styles.row}>
        {!isNarrow && !hasLargeText && (
          <PlaceThumbnail place={place} palette={palette} size={76} />
        )}
        <PlaceOverview
          place={place}
          headingStyle={onClose && styles.headingBesideButton}
          style={styles.text}
        />
      </Touchable>
      {onClose && (
        <IconButton
          label={t("common.close")}
          icon={X}
          variant="subtle"
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </View>
  );
};

export default CompactHeader;

const styles = StyleSheet.create({
  header: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  text: { flex: 1 },
  headingBesideButton: { paddingRight: spacing.xl },
  closeButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
