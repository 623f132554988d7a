import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import { useBreakpoint } from "@hooks/useBreakpoint";

/** A button in the action row of a `PlayerPanel`. */
const PanelButton = (buttonProps) => {
  const { isShort, isTablet } = useBreakpoint();
  return (
    <Button
      isCompact={isShort || !isTablet}
      style={styles.button}
      {...buttonProps}
    />
  );
};

export default PanelButton;

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
