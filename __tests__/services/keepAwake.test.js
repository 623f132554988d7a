import NativeKeepAwake from "@sayem314/react-native-keep-awake/NativeKCKeepAwake";
import { keepAwake } from "@services/keepAwake";

jest.mock("@sayem314/react-native-keep-awake/NativeKCKeepAwake", () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));

test.each([
  ["preventSleep", "activate"],
  ["allowSleep", "deactivate"],
])("%s calls the native module's %s", (methodName, nativeMethodName) => {
  keepAwake[methodName]();

  expect(NativeKeepAwake[nativeMethodName]).toHaveBeenCalledTimes(1);
});
