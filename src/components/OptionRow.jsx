import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { iconSizes, radii, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import Icon from "./Icon";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

const OptionRow = ({
  title,
  subtitle,
  trailing,
  isSelected,
  disabled = false,
  ...touchableProps
}) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      style={[
        styles.row,
        isSelected && styles.selectedRow,
        disabled && styles.disabledRow,
      ]}
      {...touchableProps}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Icon source={Check} size="sm" color="onPrimary" />}
      </View>
      <TitleBlock title={title} subtitle={subtitle} />
      {trailing}
    </Touchable>
  );
};

export default OptionRow;

const createStyles = ({ colors, elevation }) =>
  StyleSheet.create({
    row: {
      ...elevation.flat,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: 60,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.md,
    },
    // The padding shrinks by the added border width, so selecting a row moves nothing.
    selectedRow: {
      paddingHorizontal: spacing.lg - 1,
      paddingVertical: spacing.md - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.accentSubtle,
    },
    disabledRow: { opacity: 0.5 },
    indicator: {
      alignItems: "center",
      justifyContent: "center",
      width: iconSizes.lg,
      height: iconSizes.lg,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: colors.borderStrong,
    },
    selectedIndicator: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
  });
