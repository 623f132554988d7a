import { useReducedMotion } from "react-native-reanimated";

/** Returns a stack's `screenOptions`. With Reduce Motion, screens fade instead of sliding. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useReducedMotion() ? "fade" : "default",
});
