import { Vibration } from "react-native";
import { haptics } from "@services/haptics";

test("the turn signal is one short vibration", () => {
  haptics.signalTurn();

  expect(Vibration.vibrate.mock.calls).toEqual([[60]]);
});
