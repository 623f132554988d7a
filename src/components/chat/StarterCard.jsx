import { StyleSheet, useWindowDimensions, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import Cover from "@components/Cover";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** A first-run suggestion. A row has two; four in landscape, and one with large text. */
const StarterCard = ({ title, text, scene, palette, disabled, onPress }) => {
  const { hasLargeText, isLandscapePhone, isPortraitTablet, isShort } =
    useBreakpoint();
  const isWiderThanPhone = useWindowDimensions().width > sizes.dialogWidth;
  const hasWideCover =
    hasLargeText || isShort || (isWiderThanPhone && !isPortraitTablet);

  const sharedWidth = isLandscapePhone ? styles.quarterWidth : styles.halfWidth;
  return (
    <Card
      aria-label={`${title}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        hasLargeText ? styles.fullWidth : sharedWidth,
        disabled && styles.disabled,
      ]}
    >
      <Cover
        scene={scene}
        palette={palette}
        style={hasWideCover ? styles.wideCover : styles.cover}
      />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {text}
        </ThemedText>
      </View>
    </Card>
  );
};

export default StarterCard;

const styles = StyleSheet.create({
  quarterWidth: { flexBasis: "20%", flexGrow: 1 },
  halfWidth: { flexBasis: "40%", flexGrow: 1 },
  fullWidth: { width: "100%" },
  disabled: { opacity: 0.5 },
  cover: { aspectRatio: 1.5 },
  wideCover: { aspectRatio: 2 },
  text: { paddingHorizontal: spacing.md, paddingVertical: 10 },
});
