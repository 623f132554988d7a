import { trigger } from "react-native-haptic-feedback";
import { haptics } from "@services/haptics";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

test("the turn signal falls back to a vibration", () => {
  haptics.signalTurn();

  expect(trigger).toHaveBeenLastCalledWith("impactHeavy", {
    enableVibrateFallback: true,
  });
});

test.each([
  ["signalAward", "notificationSuccess"],
  ["signalDragStart", "impactLight"],
])("%s plays %s", (methodName, expectedType) => {
  haptics[methodName]();

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
