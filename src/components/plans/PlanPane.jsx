import { StyleSheet, View } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, radii, spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
import ScrollContent from "@components/ScrollContent";
import { usePlan } from "@hooks/usePlans";
import PlanBoundary from "./PlanBoundary";
import PlanContent from "./PlanContent";
import PlanCover from "./PlanCover";
import PlanMenuButton from "./PlanMenuButton";

/** A Plan in the Plans tab. `onClose` is given while it covers the list, and adds a back button. */
const PlanPane = ({ planId, palette, onClose }) => {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef();
  const planQuery = usePlan(planId);

  return (
    <View style={[styles.pane, { paddingTop: insets.top }]}>
      {onClose && (
        <View style={styles.header}>
          <BackButton onPress={onClose} />
        </View>
      )}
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
                  <PlanMenuButton plan={plan} onRemoved={onClose} />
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
  header: { ...contentColumn, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, paddingTop: spacing.md },
  cover: { width: "100%", aspectRatio: 2, borderRadius: radii.lg },
  menu: { alignSelf: "flex-end", margin: spacing.md },
});
