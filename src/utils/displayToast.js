import Toast from "react-native-toast-message";
import { announceText } from "./announceText";

/** Confirms an action for four seconds. `action` is an optional `{ label, onPress }`. */
export const displayToast = (message, { tone = "success", action } = {}) => {
  Toast.show({ type: "message", text1: message, props: { tone, action } });
  announceText(message);
};
