import { Text } from "react-native";
import { MAX_FONT_SCALE, typography } from "@assets/typography";
import { useTheme } from "@hooks/useTheme";

/** `variant` names an entry of `typography`, and `color` one of the theme's colours. */
const ThemedText = ({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
};

export default ThemedText;
