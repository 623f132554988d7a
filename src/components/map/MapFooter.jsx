import List from "lucide-react-native/icons/list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useFooterInset } from "@hooks/useFooterInset";
import { useTheme } from "@hooks/useTheme";
import { SIDE_CARD_WIDTH } from "./cameraPadding";
import MapAttribution from "./MapAttribution";
import RecenterButton from "./RecenterButton";

/** The controls along the bottom of the map, above or beside an optional card (`children`). */
const MapFooter = ({ onShowList, onLocate, children }) => {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const { isLandscapePhone, isNarrow, hasLargeText } = useBreakpoint();
  const hasListLabel =
    !isNarrow && !hasLargeText && !(isLandscapePhone && children);
  const paddingBottom = Math.max(useFooterInset(), spacing.md);
  const listButtonProps = {
    label: t("map.showList"),
    icon: List,
    variant: "surface",
    onPress: onShowList,
    style: elevation.floating,
  };

  return (
    <View
      style={[styles.footer, isLandscapePhone && styles.row, { paddingBottom }]}
    >
      <View style={[styles.controls, isLandscapePhone && styles.sideControls]}>
        <MapAttribution style={styles.attribution} />
        {onShowList &&
          (hasListLabel ? (
            <Button isCompact {...listButtonProps} />
          ) : (
            <IconButton {...listButtonProps} />
          ))}
        <RecenterButton onLocate={onLocate} />
      </View>
      {children && (
        <View style={isLandscapePhone ? styles.sideCard : styles.card}>
          {children}
        </View>
      )}
    </View>
  );
};

export default MapFooter;

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    marginTop: "auto",
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  controls: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
  row: { flexDirection: "row-reverse", alignItems: "flex-end" },
  sideControls: {
    flex: 1,
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
  },
  sideCard: { width: SIDE_CARD_WIDTH },
  attribution: { marginRight: "auto" },
  card: { alignSelf: "center", width: "100%", maxWidth: sizes.dialogWidth },
});
