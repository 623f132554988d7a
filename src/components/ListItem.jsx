import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import TitleBlock from "./TitleBlock";
import Touchable from "./Touchable";

/**
 * A row. With `onPress` it is a button, and ends in a chevron unless `trailing` is given.
 * `value` and `accessory`, such as a badge or a link, move below the title with large text.
 */
const ListItem = ({
  title,
  subtitle,
  value,
  accessory,
  icon,
  leading,
  trailing,
  color = "text",
  numberOfLines,
  onPress,
  style,
  ...rowProps
}) => {
  const { hasLargeText } = useBreakpoint();
  const Row = onPress ? Touchable : View;
  const details = (
    <>
      {Boolean(value) && (
        <ThemedText
          variant="bodySmall"
          color="textSecondary"
          style={!hasLargeText && styles.value}
        >
          {value}
        </ThemedText>
      )}
      {accessory}
    </>
  );

  return (
    <Row onPress={onPress} style={[styles.row, style]} {...rowProps}>
      {icon ? <Icon source={icon} color={color} /> : leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        titleColor={color}
        numberOfLines={numberOfLines}
      >
        {hasLargeText && <View style={styles.stackedDetails}>{details}</View>}
      </TitleBlock>
      {!hasLargeText && details}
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
  value: { maxWidth: "45%", textAlign: "right" },
  stackedDetails: { alignItems: "flex-start" },
});
