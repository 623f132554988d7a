import { renderHook } from "@testing-library/react-native";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { resizeWindow } from "../support/window";

test.each([
  ["the smallest rotated phone", true, { width: 568, height: 320 }],
  ["half of an upright phone", false, { width: 412, height: 400 }],
])("for %s, isLandscapePhone is %s", async (_, expectedValue, windowSize) => {
  await resizeWindow(windowSize);

  const { result } = renderHook(useBreakpoint);

  expect(result.current.isLandscapePhone).toBe(expectedValue);
});
