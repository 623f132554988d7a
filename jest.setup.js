import "@shopify/flash-list/jestSetup";
import { Dimensions } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";

setUpTests();
jest.useFakeTimers();
// A phone. The preset's window is a tablet with large text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
