import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, spacing } from "@assets/tokens";
import Button from "@components/Button";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useFooterInset } from "@hooks/useFooterInset";
import { useThemedStyles } from "@hooks/useTheme";

/** The bottom padding that keeps a list's last row clear of the floating button. */
export const MAP_BUTTON_CLEARANCE = 88;

/**
 * Holds the search `controls` and a list (`children`). With two panes it stands beside the map.
 * Otherwise the controls float over the map, and a list covers it.
 */
const MapPanel = ({ controls, onControlsLayout, onShowMap, children }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const footerInset = useFooterInset();
  const { hasTwoPanes, isLandscapePhone } = useBreakpoint();
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: hasTwoPanes ? 0 : insets.right,
  };

  return (
    <View
      style={[
        hasTwoPanes ? styles.sidePane : styles.overlay,
        children && styles.opaque,
        insetStyle,
      ]}
    >
      <View
        onLayout={(event) => onControlsLayout(event.nativeEvent.layout.height)}
        style={[
          styles.controls,
          isLandscapePhone && styles.controlsRow,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        {controls}
      </View>
      {children && (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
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
        </KeyboardAvoidingView>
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
    controlsRow: { flexDirection: "row", alignItems: "center", gap: 0 },
    fill: { flex: 1 },
    mapButton: { position: "absolute", alignSelf: "center" },
  });
