import { StyleSheet, View } from "react-native";
import { contentColumn, sizes, spacing } from "@assets/tokens";
import BackButton from "./BackButton";
import Heading from "./Heading";
import ThemedText from "./ThemedText";

/** A tab's large title or, with `hasBackButton`, a detail screen's centred one. */
const ScreenHeader = ({
  title,
  overline,
  hasBackButton = false,
  trailing,
  style,
}) => (
  <View style={[styles.header, style]}>
    {hasBackButton && <BackButton />}
    <View style={styles.titles}>
      {Boolean(overline) && (
        <ThemedText variant="bodySmall" color="textSecondary">
          {overline}
        </ThemedText>
      )}
      {Boolean(title) && (
        <Heading
          variant={hasBackButton ? "title3" : "title1"}
          align={hasBackButton ? "center" : "left"}
          numberOfLines={1}
        >
          {title}
        </Heading>
      )}
    </View>
    <View style={styles.trailing}>{trailing}</View>
  </View>
);

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: "65%",
  },
});
