import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "@hooks/useServices";

/** Plays `source` once, centred on its parent. With Reduce Motion it renders nothing. */
const LottieEffect = ({ source, size }) => {
  const { LottieView } = useServices();
  const isMotionReduced = useReducedMotion();
  const dimensions = { width: size, height: size };

  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={styles.layer}>
      <View style={dimensions}>
        <LottieView
          testID={source.nm}
          source={source}
          autoPlay
          loop={false}
          style={dimensions}
        />
      </View>
    </View>
  );
};

export default LottieEffect;

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
