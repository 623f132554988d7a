import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

const backHandlers = new Set();

jest
  .spyOn(BackHandler, "addEventListener")
  .mockImplementation((eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });

export const pressAndroidBack = () => act(() => [...backHandlers].at(-1)());
