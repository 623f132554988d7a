import { useWindowDimensions } from "react-native";

export const useBreakpoint = () => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < 360,
    isShort: height < 700,
    isLandscapePhone: height < 500,
    isTablet: width >= 700,
    hasTwoPanes: width >= 1000,
    hasLargeText: fontScale > 1.3,
  };
};
