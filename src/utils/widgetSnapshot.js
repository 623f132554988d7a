/**
 * Builds what the Home Screen widget shows, as finished text. The widget shows the item of the
 * first period that has not ended, so it advances without running the app.
 */
import i18n from "@i18n";
import { formatCalendarDate } from "@utils/dates";
import { joinFacts } from "@utils/placeText";
import { getItemTitle } from "@utils/plans/itemText";

/** The medium widget shows `label` and `headline`; the small one has room for `summary` only. */
const describeEntry = ({ item }, dateText) => {
  const headline = item.time ?? i18n.t("plans.item.anyTime");
  return {
    label: dateText ?? i18n.t("today.upNext"),
    headline,
    summary: joinFacts([dateText, headline]),
    title: getItemTitle(item),
  };
};

const getDisplayEndMs = (entry) =>
  entry.item.time ? entry.startMs : entry.endMs;

// An untimed item ends when the next timed item starts, and must not hide that item.
const compareEntries = (first, second) =>
  getDisplayEndMs(first) - getDisplayEndMs(second) ||
  second.startMs - first.startMs;

const listEntryPeriods = (entry) => [
  {
    endMs: entry.dayStartMs,
    item: describeEntry(entry, formatCalendarDate(entry.date)),
  },
  { endMs: getDisplayEndMs(entry), item: describeEntry(entry, null) },
];

const buildPlanPeriod = (plan) => ({
  endMs: Date.parse(plan.endsAt),
  item: {
    label: i18n.t("today.upNext"),
    headline: i18n.t("stars.widget.freeTime"),
    summary: i18n.t("stars.widget.freeTime"),
    title: plan.title,
  },
});

/** Drops each period that the ones before it cover, so that `endMs` strictly increases. */
const selectVisiblePeriods = (periods, nowMs) => {
  const visiblePeriods = [];
  for (const period of periods) {
    if (period.endMs > (visiblePeriods.at(-1)?.endMs ?? nowMs)) {
      visiblePeriods.push(period);
    }
  }
  return visiblePeriods;
};

/** WidgetSnapshot.swift and WidgetSnapshot.kt decode the result. */
export const buildWidgetSnapshot = ({ stars, agenda, nowMs }) => ({
  companion: {
    stage: stars.companion.stage,
    name: stars.companion.name,
    balanceText: i18n.t("stars.widget.balance", { points: stars.balance }),
    balanceLabel: i18n.t("stars.balance", { points: stars.balance }),
  },
  periods: selectVisiblePeriods(
    [
      ...[...agenda.entries].sort(compareEntries).flatMap(listEntryPeriods),
      ...agenda.plans.map(buildPlanPeriod),
    ],
    nowMs,
  ),
  fallbackItem: {
    label: i18n.t("today.upNext"),
    headline: i18n.t("stars.widget.whereTo"),
    summary: i18n.t("stars.widget.whereTo"),
    title: i18n.t("today.empty.title"),
  },
});
