import { StyleSheet, Text } from "react-native";
import { fontFamilies } from "@assets/fonts";
import ThemedText from "@components/ThemedText";
import { useTheme } from "@hooks/useTheme";

const PLACEHOLDER_PATTERN = /(\[(?:email|phone|card)\])/;

/** Shows `text` with the server's masking placeholders on the colour `highlight`. */
const MaskedText = ({ text, highlight, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <ThemedText {...textProps}>
      {text.split(PLACEHOLDER_PATTERN).map((part, index) =>
        PLACEHOLDER_PATTERN.test(part) ? (
          <Text
            key={index}
            style={[styles.placeholder, { backgroundColor: colors[highlight] }]}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </ThemedText>
  );
};

export default MaskedText;

const styles = StyleSheet.create({
  placeholder: { fontFamily: fontFamilies.bold },
});
