import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import Field from "./Field";
import ThemedText from "./ThemedText";

/** One cell per character, over a single transparent input that receives typing and autofill. */
const CodeInput = ({ label, length, value, error, ...inputProps }) => {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  return (
    <Field error={error}>
      <View style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.cell,
              index < value.length && styles.filledCell,
              index === activeIndex && styles.activeCell,
              Boolean(error) && styles.invalidCell,
            ]}
          >
            <ThemedText variant="title1" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </ThemedText>
          </View>
        ))}
        <TextInput
          aria-label={label}
          value={value}
          autoCorrect={false}
          caretHidden
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
};

export default CodeInput;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    cells: { flexDirection: "row", gap: spacing.sm },
    cell: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      height: 64,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.borderStrong,
    },
    filledCell: { backgroundColor: colors.accentSubtle },
    activeCell: { borderWidth: 2, borderColor: colors.text },
    invalidCell: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is below 0.01.
    input: {
      position: "absolute",
      width: "100%",
      height: "100%",
      color: colors.transparent,
      opacity: 0.02,
    },
  });
