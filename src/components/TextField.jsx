import { useLayoutEffect, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import { MAX_FONT_SCALE, typography } from "@assets/typography";
import { useTheme } from "@hooks/useTheme";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

const TextField = ({
  label,
  value,
  hint,
  error,
  leading,
  trailing,
  disabled = false,
  onChangeText,
  onFocus,
  onBlur,
  style,
  frameStyle,
  ...inputProps
}) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Through `SheetPortal`, `value` arrives one render late. Without `typedText` for that render,
  // the native input would be reset, which moves the caret and ends IME composition.
  const [typedText, setTypedText] = useState(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);

  const handleChangeText = (text) => {
    setTypedText(text);
    onChangeText(text);
  };
  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <FieldFrame
        isFocused={isFocused}
        hasError={Boolean(error)}
        disabled={disabled}
        style={frameStyle}
      >
        {leading}
        <TextInput
          aria-label={label}
          value={typedText ?? value}
          editable={!disabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </FieldFrame>
    </Field>
  );
};

export default TextField;

const styles = StyleSheet.create({
  // A line height would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 96, textAlignVertical: "top" },
});
