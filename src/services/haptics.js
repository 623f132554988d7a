import { trigger } from "react-native-haptic-feedback";

export const haptics = {
  // A missed turn has a cost, so a device without a haptic engine vibrates instead.
  signalTurn: () => trigger("impactHeavy", { enableVibrateFallback: true }),
  signalAward: () => trigger("notificationSuccess"),
  signalDragStart: () => trigger("impactLight"),
};
