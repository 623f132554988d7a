import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";
import Card from "./Card";

/** A card with a divider between its rows. */
const ListGroup = ({ children }) => {
  const styles = useThemedStyles(createStyles);

  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View
          key={child.key}
          style={[styles.row, index > 0 && styles.dividedRow]}
        >
          {child}
        </View>
      ))}
    </Card>
  );
};

export default ListGroup;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  });
