import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "@assets/colors";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import Heading from "./Heading";
import IconButton from "./IconButton";
import SheetPanel from "./SheetPanel";
import ThemedText from "./ThemedText";

/**
 * A modal sheet, shown while it is mounted; on a tablet, a centred dialog.
 *
 * `title` adds a header with a close button; a sheet without one passes `label`. `children` scroll
 * above `footer`, unless `isFullHeight` gives them a fixed area for a list of their own.
 * iOS presents one modal per parent, so render a second sheet inside the first, not beside it.
 * A sheet covers toasts: confirm an action inside it, or close it first.
 */
const BottomSheet = ({
  title,
  subtitle,
  leading,
  label = title,
  footer,
  isFullHeight = false,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTablet } = useBreakpoint();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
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
            isTablet && styles.centered,
            { paddingTop: insets.top + spacing.xl },
          ]}
        >
          <SheetPanel
            isDialog={isTablet}
            isFullHeight={isFullHeight}
            onClose={onClose}
          >
            {Boolean(title) && (
              <View style={styles.header}>
                {leading}
                <View style={styles.fill}>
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
                <IconButton
                  label={t("common.close")}
                  icon={X}
                  onPress={onClose}
                />
              </View>
            )}
            {isFullHeight ? (
              <View style={[styles.fill, styles.content]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

export default BottomSheet;

const styles = StyleSheet.create({
  scrim: { position: "absolute", inset: 0, backgroundColor: fixedColors.scrim },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center" },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
});
