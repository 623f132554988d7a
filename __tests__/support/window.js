import { act } from "@testing-library/react-native";
import { Dimensions } from "react-native";

const PHONE_WINDOW = Dimensions.get("window");

/** Sets the window's `{ width, height, fontScale }` until the end of the test. */
export const resizeWindow = (size) =>
  act(async () => Dimensions.set({ window: { ...PHONE_WINDOW, ...size } }));

afterEach(() => resizeWindow(PHONE_WINDOW));
