import { useWindowDimensions, View } from "react-native";
import { iconSizes } from "@assets/tokens";
import { MAX_FONT_SCALE } from "@assets/typography";
import Icon from "./Icon";

/** An `Icon` centred on the first line of adjacent text whose unscaled line height is `size`. */
const FirstLineIcon = ({ size = "md", ...iconProps }) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View style={{ marginTop: (iconSizes[size] * (fontScale - 1)) / 2 }}>
      <Icon size={size} {...iconProps} />
    </View>
  );
};

export default FirstLineIcon;
