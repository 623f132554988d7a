import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useBackHandler } from "./useBackHandler";
import { useBreakpoint } from "./useBreakpoint";
import { useHasOpenSheet } from "./useHasOpenSheet";

/**
 * Keeps the detail of a `SplitView` when the window narrows to one pane. `isDetailOpen` is then
 * true until `closeDetail` or Android's back action. `hasDetail` is whether there is one to keep.
 */
export const useDetailPane = (hasDetail) => {
  const { hasTwoPanes } = useBreakpoint();
  const isFocused = useIsFocused();
  const hasOpenSheet = useHasOpenSheet();
  const [wasDetailShown, setWasDetailShown] = useState(false);
  const isDetailShown = hasDetail && (hasTwoPanes || wasDetailShown);
  if (isDetailShown !== wasDetailShown) {
    setWasDetailShown(isDetailShown);
  }

  const isDetailOpen = isDetailShown && !hasTwoPanes;
  const closeDetail = () => setWasDetailShown(false);
  useBackHandler(closeDetail, isDetailOpen && isFocused && !hasOpenSheet);

  return { isDetailOpen, closeDetail };
};
