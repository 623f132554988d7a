import CircleCheck from "lucide-react-native/icons/circle-check";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { tones } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Card from "@components/Card";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import { useTheme } from "@hooks/useTheme";
import PointsLabel from "./PointsLabel";

const RewardTile = ({
  title,
  message,
  icon,
  points,
  tone,
  isBusy = false,
  onPress,
}) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isEarned = tone === "success";

  return (
    <Card
      fill={background}
      aria-label={`${title}, ${message}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.header}>
        {isBusy ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Icon
            source={isEarned ? CircleCheck : icon}
            color={isEarned ? foreground : "text"}
          />
        )}
        <PointsLabel points={points} />
      </View>
      <ThemedText variant="bodyStrong">{title}</ThemedText>
      <ThemedText variant="caption" color={foreground}>
        {message}
      </ThemedText>
    </Card>
  );
};

export default RewardTile;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, borderRadius: radii.md },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: spacing.sm,
  },
});
