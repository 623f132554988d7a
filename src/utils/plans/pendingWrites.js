/**
 * Shows queued writes at once, by applying them over the server's data. A refetch can already
 * contain a write that is still queued, so applying one twice changes nothing more.
 */
import { addItem, deleteItem, updateItem } from "./itemEdits";
import {
  addCalendarDays,
  changeDates,
  listDates,
  replaceDays,
} from "./planDates";
import { summarizePlan } from "./summaries";

const buildEmptyDays = ({ city, ...range }) =>
  listDates(range).map((date, index) => ({
    day: index + 1,
    date,
    title: null,
    city,
    startsAt: `${date}T00:00:00`,
    endsAt: `${addCalendarDays(date, 1)}T00:00:00`,
    items: [],
  }));

const buildUnsavedPlan = ({ planId, ownerName, fields }) =>
  replaceDays(
    {
      id: planId,
      title: fields.title,
      ownerName,
      isOwner: true,
      rsvp: null,
      shareUrl: null,
      guests: [],
    },
    buildEmptyDays(fields),
  );

/** Sets the city of `day` and of the following days, up to the next change of city. */
const changeCity = (plan, { day: firstDay, city }) => {
  const previousCityId = plan.days[firstDay - 1]?.city?.id;
  const endDay =
    plan.days.find(
      (day) => day.day > firstDay && day.city?.id !== previousCityId,
    )?.day ?? Infinity;
  return replaceDays(
    plan,
    plan.days.map((day) =>
      day.day >= firstDay && day.day < endDay ? { ...day, city } : day,
    ),
  );
};

const updatePlan = (plan, { changes }) => {
  const { title, startDate, endDate } = { ...plan, ...changes };
  const changedPlan = changeDates({ ...plan, title }, { startDate, endDate });
  return changes.city
    ? changeCity(changedPlan, { day: 1, city: changes.city })
    : changedPlan;
};

const inviteGuest = (plan, { guest }) =>
  plan.guests.some(({ id }) => id === guest.id)
    ? plan
    : {
        ...plan,
        guests: [
          ...plan.guests,
          {
            ...guest,
            rsvp: "invited",
            isInvitedByName: true,
            invitationUrl: null,
            isPending: true,
          },
        ],
      };

/** Removing a guest who has joined replaces the Plan's link, so the old one must not be shared. */
const removeGuest = (plan, { guestId }) => {
  const hasJoined = plan.guests.some(
    ({ id, rsvp }) => id === guestId && rsvp !== "invited",
  );
  return {
    ...plan,
    shareUrl: hasJoined ? null : plan.shareUrl,
    guests: plan.guests.filter(({ id }) => id !== guestId),
  };
};

const updateRsvp = (plan, { rsvp }) => ({
  ...plan,
  rsvp,
  guests: plan.guests.map((guest) =>
    guest.isViewer ? { ...guest, rsvp, isPending: true } : guest,
  ),
});

const REDUCERS_BY_KIND = {
  createPlan: (plan) => plan,
  updatePlan,
  changePlanCity: changeCity,
  deletePlan: () => null,
  addPlanItem: addItem,
  updatePlanItem: updateItem,
  deletePlanItem: deleteItem,
  inviteGuest,
  removeGuest,
  updateRsvp,
  leavePlan: () => null,
};

const listPlanWrites = (writes, planId) =>
  writes.filter(
    ({ kind, payload }) =>
      kind in REDUCERS_BY_KIND && payload.planId === planId,
  );

/** Returns whether the server may not have the Plan `planId` yet. */
export const isPlanUnsaved = (writes, planId) =>
  listPlanWrites(writes, planId).some(({ kind }) => kind === "createPlan");

const applyWrite = (storedPlan, { kind, payload }) => {
  const plan =
    kind === "createPlan"
      ? (storedPlan ?? buildUnsavedPlan(payload))
      : storedPlan;
  const changedPlan = plan && REDUCERS_BY_KIND[kind](plan, payload);
  return changedPlan && { ...changedPlan, isPending: true };
};

/** Returns the changed `PlanDetail`: null if the Plan is gone, undefined if it has not loaded. */
export const applyWritesToPlan = (plan, planId, writes) =>
  listPlanWrites(writes, planId).reduce(applyWrite, plan);

/** Returns the changed summaries. `findStoredPlan(planId)` supplies a Plan's items, if stored. */
export const applyWritesToSummaries = (summaries, writes, findStoredPlan) => {
  const unsavedSummaries = writes
    .filter(({ kind }) => kind === "createPlan")
    .map(({ payload }) => summarizePlan(buildUnsavedPlan(payload)));

  return [...unsavedSummaries, ...summaries].flatMap((summary) => {
    if (listPlanWrites(writes, summary.id).length === 0) {
      return [summary];
    }
    const storedPlan = findStoredPlan(summary.id) ?? {
      ...summary,
      days: buildEmptyDays(summary),
      guests: [],
    };
    const plan = applyWritesToPlan(storedPlan, summary.id, writes);
    return plan ? [summarizePlan(plan)] : [];
  });
};
