import { Switch } from "react-native";
import { useTheme } from "@hooks/useTheme";

const Toggle = ({ label, ...switchProps }) => {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike `View`, the native `Switch` does not map `aria-label`.
      accessibilityLabel={label}
      thumbColor={colors.white}
      trackColor={{ false: colors.borderStrong, true: colors.link }}
      {...switchProps}
    />
  );
};

export default Toggle;
