import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import SyncBanners from "@components/offline/SyncBanners";
import { useNow } from "@hooks/useNow";
import { clampDay } from "@utils/plans/planDates";
import { selectCurrentDay } from "@utils/plans/summaries";
import DayChips from "./DayChips";
import DayMap from "./DayMap";
import DaySchedule from "./DaySchedule";
import PlanHeading from "./PlanHeading";

const CLOCK_INTERVAL_MS = 30_000;

/**
 * A Plan's heading and one of its days: `initialDay`, or else the day in progress.
 * `scrollRef` is the animated ref of the enclosing scroll view.
 */
const PlanContent = ({ plan, initialDay, scrollRef }) => {
  const { t } = useTranslation();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const [selectedDay, setSelectedDay] = useState(
    () => Number(initialDay) || selectCurrentDay(plan, nowMs).day,
  );
  const day = plan.days[clampDay(selectedDay, plan.days.length) - 1];

  return (
    <View style={styles.content}>
      <PlanHeading plan={plan} />
      <SyncBanners offlineMessage={t("plans.detail.offline")} />
      <DayChips plan={plan} value={day.day} onChange={setSelectedDay} />
      <DaySchedule
        plan={plan}
        day={day}
        nowMs={nowMs}
        scrollRef={scrollRef}
        onSelectDay={setSelectedDay}
      />
      <DayMap plan={plan} day={day} />
    </View>
  );
};

export default PlanContent;

const styles = StyleSheet.create({ content: { gap: spacing.md } });
