import { StyleSheet } from "react-native";
import Skeleton from "@components/Skeleton";

const ThreadSkeleton = () => (
  <>
    <Skeleton width="65%" height={42} radius="lg" style={styles.question} />
    <Skeleton width="80%" height={18} />
    <Skeleton width="88%" height={220} radius="lg" />
  </>
);

export default ThreadSkeleton;

const styles = StyleSheet.create({
  question: { alignSelf: "flex-end", marginTop: "auto" },
});
