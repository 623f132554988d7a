import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const INITIAL_WINDOW = Dimensions.get("window");

/** Sets the window's `{ width, height }` until the end of the test. */
export const resizeWindow = (size) =>
  act(async () => Dimensions.set({ window: { ...INITIAL_WINDOW, ...size } }));

afterEach(() => resizeWindow(INITIAL_WINDOW));
