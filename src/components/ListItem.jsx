import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

/** A row. With `onPress` it is a button, and ends in a chevron unless `trailing` is given. */
const ListItem = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = "text",
  numberOfLines,
  onPress,
  style,
  ...rowProps
}) => {
  const Row = onPress ? Touchable : View;

  return (
    <Row onPress={onPress} style={[styles.row, style]} {...rowProps}>
      {icon ? <Icon source={icon} color={color} /> : leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        titleColor={color}
        numberOfLines={numberOfLines}
      />
      {Boolean(value) && (
        <ThemedText
          variant="bodySmall"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </ThemedText>
      )}
      {trailing ??
        (onPress && <Icon source={ChevronRight} color="textSecondary" />)}
    </Row>
  );
};

export default ListItem;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.tight,
  },
  value: { maxWidth: "45%" },
});
