import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";
import Touchable from "./Touchable";

/** A rounded surface. `fill` names a colour that replaces the border; `onPress` makes it a button. */
const Card = ({
  elevation = "flat",
  fill,
  isPadded = false,
  onPress,
  style,
  ...viewProps
}) => {
  const theme = useTheme();
  const Surface = onPress ? Touchable : View;

  return (
    <Surface
      onPress={onPress}
      style={[
        styles.card,
        !fill && theme.elevation[elevation],
        { backgroundColor: theme.colors[fill ?? "surface"] },
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
};

export default Card;

const styles = StyleSheet.create({
  card: { borderRadius: radii.lg, overflow: "hidden" },
  padded: { padding: spacing.lg },
});
