import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Button from "@components/Button";
import OptionRow from "@components/OptionRow";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { formatDateRange } from "@utils/dates";
import PlanCover from "./PlanCover";

const COLLAPSED_PLAN_COUNT = 3;

/** Selects one of `plans`. `onLoadMore` is given while the server has further pages. */
const PlanOptions = ({
  plans,
  selectedPlanId,
  onSelect,
  onCreate,
  onLoadMore,
}) => {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePlans = plans.filter(
    (plan, index) =>
      isExpanded || index < COLLAPSED_PLAN_COUNT || plan.id === selectedPlanId,
  );
  const showMore =
    visiblePlans.length < plans.length ? () => setIsExpanded(true) : onLoadMore;

  return (
    <View style={styles.list}>
      {visiblePlans.map((plan) => (
        <OptionRow
          key={plan.id}
          title={plan.title}
          subtitle={formatDateRange(plan.startDate, plan.endDate)}
          trailing={
            !isNarrow &&
            !hasLargeText && <PlanCover plan={plan} style={styles.cover} />
          }
          isSelected={plan.id === selectedPlanId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
      <View style={styles.actions}>
        <Button
          label={t("plans.newPlan")}
          icon={Plus}
          variant="text"
          isCompact
          onPress={onCreate}
        />
        {showMore && (
          <Button
            label={t("plans.add.morePlans")}
            variant="text"
            isCompact
            onPress={() => showMore()}
          />
        )}
      </View>
    </View>
  );
};

export default PlanOptions;

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  cover: { width: 60, height: 40, borderRadius: radii.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
