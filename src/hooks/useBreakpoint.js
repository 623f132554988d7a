import { useWindowDimensions } from "react-native";

export const useBreakpoint = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < 360,
    isShort: height < 700,
    // Half of an upright Android phone, in split screen, is as short but has no room for columns.
    isLandscapePhone: height < 500 && width >= 500,
    isTablet: width >= 700,
    isPortraitTablet: width >= 700 && height > width,
    hasTwoPanes: width >= 1000,
    hasLargeText: fontScale > 1.3,
  };
};
