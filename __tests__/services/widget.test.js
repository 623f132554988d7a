import { NativeModules } from "react-native";
import { widget } from "@services/widget";

beforeEach(() => {
  NativeModules.HomeWidget = {
    saveSnapshot: jest.fn(),
    clearSnapshot: jest.fn(),
    requestPin: jest.fn(),
  };
});

test("a snapshot reaches the native module unchanged", () => {
  widget.saveSnapshot('{"periods":[]}');

  expect(NativeModules.HomeWidget.saveSnapshot).toHaveBeenCalledWith(
    '{"periods":[]}',
  );
});

test("clearing reaches the native module", () => {
  widget.clearSnapshot();

  expect(NativeModules.HomeWidget.clearSnapshot).toHaveBeenCalled();
});

test("a launcher's refusal to pin resolves to false", async () => {
  NativeModules.HomeWidget.requestPin.mockResolvedValue(false);

  await expect(widget.requestPin()).resolves.toBe(false);
});
