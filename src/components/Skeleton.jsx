import { View } from "react-native";
import { radii } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";

/** One grey block of a loading layout. */
const Skeleton = ({ width = "100%", height, radius = "sm", style }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        {
          width,
          height,
          borderRadius: radii[radius],
          backgroundColor: colors.border,
        },
        style,
      ]}
    />
  );
};

export default Skeleton;
