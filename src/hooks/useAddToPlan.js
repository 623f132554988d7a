import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatCalendarDate } from "@utils/dates";
import { displayToast } from "@utils/displayToast";
import {
  addCalendarDays,
  clampDay,
  countDays,
  getDayNumber,
  includesDate,
} from "@utils/plans/planDates";
import { getDayNumberAt } from "@utils/plans/summaries";
import { useOpenPlan } from "./useOpenPlan";
import { usePlanList } from "./usePlans";
import { usePlanWrite } from "./usePlanWrite";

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
  const openPlan = useOpenPlan();
  const plansQuery = usePlanList("upcoming");
  const [selection, setSelection] = useState({});

  const plans = (plansQuery.data ?? []).filter(({ isOwner }) => isOwner);
  const plan =
    plans.find(({ id }) => id === selection.planId) ??
    suggestPlan(plans, { cityId, date });
  const day = plan && (selection.day ?? suggestDay(plan, date));
  const dayDate = plan && addCalendarDays(plan.startDate, day - 1);

  const confirmAddition = ({ isQueued }) => {
    onAdded();
    displayToast(
      t(isQueued ? "plans.add.queued" : "plans.add.done", {
        title: plan.title,
        date: formatCalendarDate(dayDate),
      }),
      {
        action: {
          label: t("plans.add.view"),
          onPress: () => openPlan(plan.id, day),
        },
      },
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
