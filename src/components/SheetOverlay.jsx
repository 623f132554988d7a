import { useEffect, useRef } from "react";
import { AccessibilityInfo, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "@assets/colors";
import { spacing } from "@assets/tokens";
import { useBackHandler } from "@hooks/useBackHandler";

/** Dims the app, takes the screen reader's focus, and keeps `children` above the keyboard. */
const SheetOverlay = ({ label, isCentered, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const overlayRef = useRef(null);
  useBackHandler(onClose);

  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(overlayRef.current, "focus");
  }, []);

  return (
    <View
      ref={overlayRef}
      collapsable={false}
      role="dialog"
      aria-label={label}
      style={styles.overlay}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          isCentered && styles.centered,
          {
            paddingTop: insets.top + spacing.xl,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};

export default SheetOverlay;

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: "hidden" },
  scrim: { position: "absolute", inset: 0, backgroundColor: fixedColors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center" },
});
