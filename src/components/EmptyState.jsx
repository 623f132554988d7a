import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import Heading from "./Heading";
import Illustration from "./Illustration";
import ThemedText from "./ThemedText";

/** An illustration, a title and one sentence. `children` are the actions. */
const EmptyState = ({ illustration, title, message, style, children }) => {
  const { isDark } = useTheme();
  const { hasLargeText, isShort, isLandscapePhone } = useBreakpoint();
  const illustrationWidth = hasLargeText || isShort ? 180 : 290;

  return (
    <View style={[styles.container, isLandscapePhone && styles.row, style]}>
      <View style={styles.illustration}>
        <Illustration
          name={illustration}
          palette={isDark ? "dimmed" : "day"}
          width={illustrationWidth}
          height={illustrationWidth * 0.75}
        />
      </View>
      <View style={[styles.text, isLandscapePhone && styles.fill]}>
        <Heading variant="title2" align="center">
          {title}
        </Heading>
        <ThemedText color="textSecondary" align="center">
          {message}
        </ThemedText>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
};

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    width: "100%",
    maxWidth: 400,
    paddingVertical: spacing.lg,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xl,
    maxWidth: 560,
  },
  fill: { flex: 1 },
  text: { gap: spacing.sm },
  illustration: { alignItems: "center", marginBottom: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
