import { StyleSheet } from "react-native";
import { iconSizes } from "@assets/tokens";
import { useTheme } from "@hooks/useTheme";

/** Draws the Lucide component `source`. It is decorative: the enclosing control has the label. */
const Icon = ({
  source: LucideIcon,
  size = "md",
  color = "text",
  fill = "transparent",
}) => {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      size={iconSizes[size]}
      color={colors[color]}
      fill={colors[fill]}
      style={styles.icon}
    />
  );
};

export default Icon;

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
