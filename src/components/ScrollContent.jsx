import { RefreshControl, ScrollView, StyleSheet } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import { useFooterInset } from "@hooks/useFooterInset";
import { usePullToRefresh } from "@hooks/usePullToRefresh";

/** The scrolling column of a `Screen`. `onRefresh` enables pull to refresh. */
const ScrollContent = ({ onRefresh, scrollRef, style, children }) => {
  const footerInset = useFooterInset();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <ScrollView
      ref={scrollRef}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: footerInset + spacing.gutter },
        style,
      ]}
    >
      {children}
    </ScrollView>
  );
};

export default ScrollContent;

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
});
