import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useBreakpoint } from "@hooks/useBreakpoint";

export const THUMBNAIL_SIZE = 48;

const ExpandableRow = ({ thumbnail, title, subtitle, isExpanded, onPress }) => {
  const { hasLargeText } = useBreakpoint();

  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {!hasLargeText && thumbnail}
      <View style={styles.text}>
        <ThemedText variant="bodyStrong">{title}</ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary">
          {subtitle}
        </ThemedText>
      </View>
      <Icon
        source={isExpanded ? ChevronUp : ChevronDown}
        color="textSecondary"
      />
    </Touchable>
  );
};

export default ExpandableRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.tight,
  },
  text: { flex: 1 },
});
