import { StyleSheet } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { selectPalette } from "@assets/illustrations";
import BackButton from "@components/BackButton";
import FullBleedScreen from "@components/FullBleedScreen";
import FullBleedSkeleton from "@components/FullBleedSkeleton";
import PlanContent from "@components/plans/PlanContent";
import PlanCover from "@components/plans/PlanCover";
import PlanFallbackScreen from "@components/plans/PlanFallbackScreen";
import PlanMenuButton from "@components/plans/PlanMenuButton";
import { usePlan } from "@hooks/usePlans";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

const COVER_FRACTION = 0.3;

const PlanDetailScreen = ({ navigation, route }) => {
  const { planId, day, palette = selectPalette(planId) } = route.params;
  const scrollRef = useAnimatedRef();
  const planQuery = usePlan(planId);
  const plan = planQuery.data;

  if (!plan && planQuery.isLoading) {
    return <FullBleedSkeleton coverFraction={COVER_FRACTION} />;
  }
  if (!plan) {
    return <PlanFallbackScreen query={planQuery} />;
  }
  return (
    <FullBleedScreen
      key={`${planId}/${day}`}
      title={plan.title}
      scrollRef={scrollRef}
      cover={<PlanCover plan={plan} palette={palette} style={styles.cover} />}
      coverFraction={COVER_FRACTION}
      isTopAligned
      hasDarkCover={palette === "night"}
      leading={<BackButton variant="onCover" />}
      trailing={
        <PlanMenuButton
          plan={plan}
          onRemoved={() => openTab(navigation, ROUTE_NAMES.PLANS)}
        />
      }
      onRefresh={planQuery.refetch}
    >
      <PlanContent plan={plan} initialDay={day} scrollRef={scrollRef} />
    </FullBleedScreen>
  );
};

export default PlanDetailScreen;

const styles = StyleSheet.create({ cover: { flex: 1 } });
