import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** Confirms an action for four seconds. `action` is an optional `{ label, onPress }`. */
export const displayToast = (message, { tone = "success", action } = {}) => {
  Toast.show({ type: "message", text1: message, props: { tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
};
