import { Vibration } from "react-native";

// iOS ignores the duration.
const TURN_VIBRATION_MS = 60;

export const haptics = {
  signalTurn: () => Vibration.vibrate(TURN_VIBRATION_MS),
};
