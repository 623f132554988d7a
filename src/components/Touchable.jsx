import { use, useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { motion } from "@assets/tokens";
import { RecordPressContext } from "@context/SheetContext";

/** A `Pressable` with the app's pressed state. */
const Touchable = ({ role = "button", style, onPress, ...pressableProps }) => {
  const controlRef = useRef(null);
  const recordPress = use(RecordPressContext);

  const handlePress = (event) => {
    recordPress(controlRef);
    onPress?.(event);
  };

  return (
    <Pressable
      ref={controlRef}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressScale }] },
});
