import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** A field that shows `valueText` and opens a picker when pressed. */
const PickerField = ({
  label,
  valueText,
  placeholder,
  hint,
  error,
  icon = ChevronDown,
  disabled,
  onPress,
  style,
}) => (
  <Field label={label} hint={hint} error={error} style={style}>
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      disabled={disabled}
      onPress={onPress}
    >
      <FieldFrame
        hasError={Boolean(error)}
        disabled={disabled}
        style={styles.frame}
      >
        <ThemedText
          color={valueText ? "text" : "textSecondary"}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </ThemedText>
        <Icon source={icon} color="textSecondary" />
      </FieldFrame>
    </Touchable>
  </Field>
);

export default PickerField;

const styles = StyleSheet.create({
  frame: { paddingRight: spacing.lg },
  value: { flex: 1, paddingVertical: spacing.xs },
});
