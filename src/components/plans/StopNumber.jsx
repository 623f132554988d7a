import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import ThemedText from "@components/ThemedText";
import { useThemedStyles } from "@hooks/useTheme";

/** The number of a stop's pin on the day map, over the corner of its thumbnail. */
const StopNumber = ({ number }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <View aria-hidden style={styles.circle}>
      <ThemedText
        variant="captionStrong"
        color="onPrimary"
        align="center"
        allowFontScaling={false}
      >
        {number}
      </ThemedText>
    </View>
  );
};

export default StopNumber;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      position: "absolute",
      top: -spacing.tight,
      left: -spacing.tight,
      minWidth: 20,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.background,
      backgroundColor: colors.primary,
    },
  });
