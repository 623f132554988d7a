import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import CoverCardSkeleton from "@components/plans/CoverCardSkeleton";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";
import TodayColumns from "./TodayColumns";

const TodaySkeleton = () => (
  <TodayColumns main={<CoverCardSkeleton />}>
    <Skeleton width={84} height={20} style={styles.heading} />
    <SkeletonRows rowCount={3} />
    <Skeleton height={76} radius="lg" />
  </TodayColumns>
);

export default TodaySkeleton;

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
