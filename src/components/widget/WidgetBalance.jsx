import { StyleSheet, View } from "react-native";
import { iconSizes, spacing } from "@assets/tokens";
import Illustration from "@components/Illustration";
import WidgetText from "./WidgetText";

const WidgetBalance = ({ text, isCompact = false, style }) => (
  <View style={[styles.balance, style]}>
    <Illustration
      name="widget-star"
      width={isCompact ? iconSizes.sm : iconSizes.md}
    />
    <WidgetText variant={isCompact ? "label" : "title3"}>{text}</WidgetText>
  </View>
);

export default WidgetBalance;

const styles = StyleSheet.create({
  balance: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
