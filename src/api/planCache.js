/** Puts the result of a write into every query that shows the Plan, before any refetch. */
import {
  getPlanPeriod,
  PLAN_PERIODS,
  summarizePlan,
} from "@utils/plans/summaries";
import { QUERY_KEYS } from "./queryKeys";

const replaceSummary = (summaries, planId, replacements) => [
  ...replacements,
  ...summaries.filter((summary) => summary.id !== planId),
];

/** Stores `plan`, which is null if the user no longer has the Plan `planId`. */
export const storePlan = async (queryClient, planId, plan) => {
  const listReplacements = (period) =>
    plan && getPlanPeriod(plan, Date.now()) === period
      ? [summarizePlan(plan)]
      : [];
  const replaceInPage = (period) => (page, pageIndex) => ({
    ...page,
    items: replaceSummary(
      page.items,
      planId,
      pageIndex === 0 ? listReplacements(period) : [],
    ),
  });

  // A response that was requested before the write must not overwrite its result.
  await queryClient.cancelQueries({ queryKey: QUERY_KEYS.plan(planId) });
  queryClient.setQueryData(QUERY_KEYS.plan(planId), plan);

  for (const period of PLAN_PERIODS) {
    queryClient.setQueryData(
      QUERY_KEYS.planList(period),
      (list) =>
        list && { ...list, pages: list.pages.map(replaceInPage(period)) },
    );
  }
  queryClient.setQueryData(
    QUERY_KEYS.today,
    (today) =>
      today && {
        ...today,
        plans: replaceSummary(
          today.plans,
          planId,
          listReplacements("upcoming"),
        ),
      },
  );
};

/** Returns the stored `PlaceDetail` of a place in a current or upcoming Plan, if there is one. */
export const findStoredPlace = (queryClient, placeId) =>
  queryClient
    .getQueriesData({ queryKey: QUERY_KEYS.allPlanPlaces })
    .flatMap(([, places]) => places ?? [])
    .find((place) => place.id === placeId);
