import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@assets/tokens";
import Button from "@components/Button";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useFooterInset } from "@hooks/useFooterInset";
import { useThemedStyles } from "@hooks/useTheme";

/**
 * Holds the search `controls` and a list (`children`). With two panes it stands beside the map.
 * Otherwise the controls float over the map, and a list covers it.
 */
const MapPanel = ({ controls, onControlsLayout, onShowMap, children }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const footerInset = useFooterInset();
  const { hasTwoPanes } = useBreakpoint();

  return (
    <View
      style={[
        hasTwoPanes ? styles.sidePane : styles.overlay,
        children && styles.opaque,
      ]}
    >
      <View
        onLayout={(event) => onControlsLayout(event.nativeEvent.layout.height)}
        style={[styles.controls, { paddingTop: insets.top + spacing.md }]}
      >
        {controls}
      </View>
      {children}
      {onShowMap && (
        <Button
          isCompact
          label={t("map.showMap")}
          icon={MapIcon}
          onPress={onShowMap}
          style={[styles.mapButton, { bottom: footerInset + spacing.md }]}
        />
      )}
    </View>
  );
};

export default MapPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    overlay: {
      position: "absolute",
      inset: 0,
      zIndex: 1,
      pointerEvents: "box-none",
    },
    sidePane: {
      width: sizes.listPaneWidth,
      borderRightWidth: 1,
      borderRightColor: colors.border,
    },
    opaque: { backgroundColor: colors.background, pointerEvents: "auto" },
    controls: {
      gap: spacing.md,
      paddingBottom: spacing.md,
      pointerEvents: "box-none",
    },
    mapButton: { position: "absolute", alignSelf: "center" },
  });
