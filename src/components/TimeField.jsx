import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { parseTime } from "@utils/parseTime";
import Icon from "./Icon";
import TextField from "./TextField";

const MAX_TEXT_LENGTH = 12;
// Android's numeric keypad has no colon, but "930" and "9.30" are valid times.
const KEYBOARD_TYPE = Platform.select({
  android: "numeric",
  default: "numbers-and-punctuation",
});

/** A time as people type it. `value` is the text, which becomes "HH:mm" on blur if it is valid. */
const TimeField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <TextField
      value={value}
      placeholder={t("plans.time.placeholder")}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      onChangeText={onChange}
      onBlur={() => onChange(parseTime(value) ?? value)}
      trailing={
        <View style={styles.icon}>
          <Icon source={Clock} color="textSecondary" />
        </View>
      }
      {...fieldProps}
    />
  );
};

export default TimeField;

const styles = StyleSheet.create({ icon: { marginRight: spacing.md } });
