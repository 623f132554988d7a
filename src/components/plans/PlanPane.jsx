import { StyleSheet, View } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radii, spacing } from "@assets/tokens";
import ScrollContent from "@components/ScrollContent";
import { usePlan } from "@hooks/usePlans";
import PlanBoundary from "./PlanBoundary";
import PlanContent from "./PlanContent";
import PlanCover from "./PlanCover";
import PlanMenuButton from "./PlanMenuButton";

/** A Plan beside the Plans list, in a window with two panes. */
const PlanPane = ({ planId, palette }) => {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef();
  const planQuery = usePlan(planId);

  return (
    <View style={[styles.pane, { paddingTop: insets.top }]}>
      <ScrollContent
        scrollRef={scrollRef}
        onRefresh={planQuery.refetch}
        style={styles.content}
      >
        <PlanBoundary query={planQuery}>
          {(plan) => (
            <>
              <PlanCover plan={plan} palette={palette} style={styles.cover}>
                <View style={styles.menu}>
                  <PlanMenuButton plan={plan} />
                </View>
              </PlanCover>
              <PlanContent plan={plan} scrollRef={scrollRef} />
            </>
          )}
        </PlanBoundary>
      </ScrollContent>
    </View>
  );
};

export default PlanPane;

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.md },
  cover: { width: "100%", aspectRatio: 2.4, borderRadius: radii.lg },
  menu: { alignSelf: "flex-end", margin: spacing.md },
});
