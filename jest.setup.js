import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";

jest.useFakeTimers();

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
