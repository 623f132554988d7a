import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";

/** The loading layout of a card with a cover, above `rowCount` rows. */
const CoverCardSkeleton = ({ rowCount = 0 }) => (
  <>
    <Card>
      <Skeleton height={200} style={styles.cover} />
      <View style={styles.lines}>
        <Skeleton width="50%" height={18} />
        <Skeleton width="70%" height={14} />
      </View>
    </Card>
    <SkeletonRows rowCount={rowCount} />
  </>
);

export default CoverCardSkeleton;

const styles = StyleSheet.create({
  cover: { borderRadius: 0 },
  lines: { gap: spacing.sm, padding: spacing.lg },
});
