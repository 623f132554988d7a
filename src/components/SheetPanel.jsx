import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { motion, radii, sizes, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";

const ENTRY_OFFSET = 160;
const DISMISS_DRAG_DISTANCE = 80;
const SPRING = { ...motion.spring, overshootClamping: true };

/** The surface of a `BottomSheet`. Dragging its handle down calls `onClose`. */
const SheetPanel = ({ isDialog, isFullHeight, isWide, onClose, children }) => {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(isDialog ? motion.enterOffset : ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withSpring(0, SPRING));
  }, [offset]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      offset.set(withSpring(0, SPRING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isDialog
          ? styles.dialog
          : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
        isFullHeight && styles.fullHeight,
        isWide && styles.wide,
        offsetStyle,
      ]}
    >
      {!isDialog && (
        <GestureDetector gesture={dragGesture}>
          <View style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      )}
      {children}
    </Animated.View>
  );
};

export default SheetPanel;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    dialog: {
      alignSelf: "center",
      width: sizes.dialogWidth,
      marginBottom: spacing.xl,
      paddingVertical: spacing.xl,
      borderRadius: radii.xl,
    },
    fullHeight: { height: 720 },
    wide: { width: "100%", maxWidth: 720 },
    handleArea: {
      alignItems: "center",
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
    handle: {
      width: 36,
      height: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong,
      opacity: 0.5,
    },
  });
