import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { contentColumn, spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePullToRefresh } from "@hooks/usePullToRefresh";
import { useTheme } from "@hooks/useTheme";

/** Scrolls the focused field into view, and keeps `footer` above the keyboard and the home bar. */
const FormLayout = ({
  footer,
  footerStyle,
  contentStyle,
  onRefresh,
  children,
  ...scrollProps
}) => {
  const { colors } = useTheme();
  const bottomPadding = Math.max(useFooterInset(), spacing.lg);
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  // Above the keyboard, a phone in landscape has room for the field only.
  const isFooterSticky = !useBreakpoint().isLandscapePhone;

  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={(isFooterSticky ? footerHeight : 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.sm : bottomPadding },
          contentStyle,
        ]}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottomPadding - spacing.md }}
        >
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              {
                paddingBottom: bottomPadding,
                backgroundColor: colors.background,
              },
              footerStyle,
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
};

export default FormLayout;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.md },
});
