import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const INITIAL_WINDOW = Dimensions.get("window");

/**
 * Sets the window's `{ width, height, fontScale }` until the end of the test. The preset's default
 * is 750 × 1334 with `fontScale` 2: a tablet with large text.
 */
export const resizeWindow = (size) =>
  act(async () => Dimensions.set({ window: { ...INITIAL_WINDOW, ...size } }));

afterEach(() => resizeWindow(INITIAL_WINDOW));
