import { Pressable, StyleSheet } from "react-native";
import { motion } from "@assets/tokens";

/** A `Pressable` with the app's pressed state. */
const Touchable = ({ role = "button", style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressScale }] },
});
