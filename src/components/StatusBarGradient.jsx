import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { fixedColors } from "@assets/colors";

/** Keeps a dark status bar legible over a full-bleed cover. */
const StatusBarGradient = () => {
  const gradientId = useId();

  return (
    <Svg aria-hidden width="100%" height={84} style={styles.gradient}>
      <Defs>
        <LinearGradient id={gradientId} x2="0" y2="1">
          <Stop offset="0" stopColor={fixedColors.white} stopOpacity={0.85} />
          <Stop offset="1" stopColor={fixedColors.white} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default StatusBarGradient;

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, pointerEvents: "none" },
});
