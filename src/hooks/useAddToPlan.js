import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { formatCalendarDate } from "@utils/dates";
import { displayToast } from "@utils/displayToast";
import {
  addCalendarDays,
  clampDay,
  countDays,
  getDayNumber,
} from "@utils/plans/planDates";
import { getDayNumberAt } from "@utils/plans/summaries";
import { usePlanList } from "./usePlans";
import { usePlanWrite } from "./usePlanWrite";

const includesDate = (plan, date) =>
  plan.startDate <= date && date <= plan.endDate;

const suggestPlan = (plans, { cityId, date }) => {
  const cityPlans = plans.filter((plan) => cityId && plan.city?.id === cityId);
  const candidates = cityPlans.length > 0 ? cityPlans : plans;
  return candidates.find((plan) => includesDate(plan, date)) ?? candidates[0];
};

const suggestDay = (plan, date) =>
  includesDate(plan, date)
    ? getDayNumber(plan.startDate, date)
    : clampDay(getDayNumberAt(plan, Date.now()), countDays(plan));

/** Holds the Plan and day that an item goes to. They start as the best fit for `cityId` and `date`. */
export const useAddToPlan = ({ cityId, date, onAdded }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plansQuery = usePlanList("upcoming");
  const [selection, setSelection] = useState({});

  const plans = (plansQuery.data ?? []).filter(({ isOwner }) => isOwner);
  const plan =
    plans.find(({ id }) => id === selection.planId) ??
    suggestPlan(plans, { cityId, date });
  const day = plan && (selection.day ?? suggestDay(plan, date));
  const dayDate = plan && addCalendarDays(plan.startDate, day - 1);

  const confirmAddition = ({ isQueued }) => {
    const openPlan = () =>
      navigation.navigate(ROUTE_NAMES.PLAN_DETAIL, { planId: plan.id, day });
    onAdded();
    displayToast(
      t(isQueued ? "plans.add.queued" : "plans.add.done", {
        title: plan.title,
        date: formatCalendarDate(dayDate),
      }),
      { action: { label: t("plans.add.view"), onPress: openPlan } },
    );
  };
  const addition = usePlanWrite("addPlanItem", plan, {
    onSuccess: confirmAddition,
  });

  return {
    plansQuery,
    plans,
    plan,
    day,
    dayDate,
    addition,
    selectPlan: (planId) => setSelection({ planId }),
    selectDay: (nextDay) => setSelection({ planId: plan.id, day: nextDay }),
  };
};
