import { Text } from "react-native";
import { typography } from "@assets/typography";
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
      maxFontSizeMultiplier={2}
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
