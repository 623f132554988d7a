import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Skeleton from "./Skeleton";

const SkeletonRows = ({ rowCount = 4 }) =>
  Array.from({ length: rowCount }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={sizes.control} height={sizes.control} />
      <View style={styles.lines}>
        <Skeleton width="70%" height={16} />
        <Skeleton width="45%" height={12} />
      </View>
    </View>
  ));

export default SkeletonRows;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
