import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { radii } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";

const MIN_HEIGHT = 4;

/** One bar of the microphone's level meter. `level` is a shared value from 0 to 1. */
const LevelBar = ({ level, maxHeight }) => {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => ({
    height: MIN_HEIGHT + (maxHeight - MIN_HEIGHT) * level.get(),
  }));

  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: colors.link }, heightStyle]}
    />
  );
};

export default LevelBar;

const styles = StyleSheet.create({
  bar: { width: 3, borderRadius: radii.full },
});
