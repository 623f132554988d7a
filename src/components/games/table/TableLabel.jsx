import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import TableText from "./TableText";

/** A fact shown on the table, such as the number of tiles left to draw. */
const TableLabel = ({ icon, text, isEmphasized = false }) => {
  const color = isEmphasized ? "black" : "textOnGameTable";
  return (
    <View style={[styles.label, isEmphasized && styles.emphasized]}>
      <Icon source={icon} size="sm" color={color} />
      <TableText
        variant="captionStrong"
        color={color}
        numberOfLines={2}
        style={styles.text}
      >
        {text}
      </TableText>
    </View>
  );
};

export default TableLabel;

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.tight,
    maxWidth: "100%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: fixedColors.gameTableInset,
  },
  emphasized: { backgroundColor: fixedColors.star },
  text: { flexShrink: 1 },
});
