import { storePlan } from "@api/planCache";
import { ignoreMissingPlan } from "@api/planQueries";
import * as guestService from "@api/services/guestService";
import * as planService from "@api/services/planService";
import i18n from "@i18n";
import { getItemTitle } from "@utils/plans/itemText";

const convertCityToId = ({ city, ...fields }) => ({
  ...fields,
  cityId: city?.id,
});

const convertToItemCreate = ({ item, day, index }) => ({
  id: item.id,
  day,
  index,
  kind: item.kind,
  placeId: item.place?.id,
  rideId: item.ride?.id,
  time: item.time,
  durationMinutes: item.durationMinutes,
  note: item.note,
});

/** Each payload has `planId` and `planTitle`. `send` resolves to the Plan, unless it is gone. */
const DEFINITIONS = {
  createPlan: {
    send: ({ planId, fields }) =>
      planService.createPlan({ id: planId, ...convertCityToId(fields) }),
    getText: ({ fields }) => fields.title,
  },
  updatePlan: {
    send: ({ planId, changes }) =>
      planService.updatePlan(planId, convertCityToId(changes)),
    getText: ({ changes }) => changes.title,
  },
  changePlanCity: {
    send: ({ planId, day, city }) =>
      planService.updatePlanDay(planId, day, { cityId: city.id }),
  },
  deletePlan: {
    send: ({ planId }) => ignoreMissingPlan(planService.deletePlan(planId)),
  },
  addPlanItem: {
    send: (payload) =>
      planService.addPlanItem(payload.planId, convertToItemCreate(payload)),
    getText: ({ item }) =>
      item.kind === "note"
        ? item.note
        : [getItemTitle(item), item.note].filter(Boolean).join("\n"),
  },
  updatePlanItem: {
    send: ({ planId, itemId, changes }) =>
      planService.updatePlanItem(planId, itemId, changes),
    getText: ({ changes }) => changes.note,
  },
  deletePlanItem: {
    send: ({ planId, itemId }) => planService.deletePlanItem(planId, itemId),
  },
  inviteGuest: {
    send: ({ planId, guest }) => guestService.inviteGuest(planId, guest),
    getText: ({ guest }) => guest.name,
  },
  removeGuest: {
    send: ({ planId, guestId }) => guestService.removeGuest(planId, guestId),
  },
  updateRsvp: {
    send: ({ planId, rsvp }) => guestService.updateRsvp(planId, rsvp),
  },
  leavePlan: {
    send: ({ planId }) => ignoreMissingPlan(guestService.leavePlan(planId)),
  },
};

const createWriteDefinition = (kind, { send, getText }) => ({
  send,
  updateCache: (queryClient, plan, { planId }) =>
    storePlan(queryClient, planId, plan ?? null),
  describe: (payload) => ({
    title: i18n.t(`plans.writes.${kind}`, { title: payload.planTitle }),
    text: getText?.(payload),
  }),
});

export const planWrites = Object.fromEntries(
  Object.entries(DEFINITIONS).map(([kind, definition]) => [
    kind,
    createWriteDefinition(kind, definition),
  ]),
);
