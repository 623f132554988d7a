import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text`. VoiceOver first finishes what it is saying. */
export const announceText = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
