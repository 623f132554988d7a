import { findDateChangeEffects } from "@utils/plans/dateChangeEffects";
import {
  applyWritesToPlan,
  applyWritesToSummaries,
} from "@utils/plans/pendingWrites";
import { summarizePlan } from "@utils/plans/summaries";
import {
  AIRPORT_RIDE,
  buildLeg,
  buildNote,
  buildPlan,
  buildRideItem,
  buildStop,
  listIdsByDay,
} from "../support/plans";

const buildWrite = (kind, payload) => ({
  kind,
  payload: { planId: "plan-1", ...payload },
});
const applyWrites = (plan, ...writes) =>
  applyWritesToPlan(plan, "plan-1", writes);
const buildMayRange = (startDay, endDay) => ({
  startDate: `2027-05-${startDay}`,
  endDate: `2027-05-${endDay}`,
});

describe("items", () => {
  const plan = buildPlan([
    [
      buildStop("Café", "09:00"),
      buildNote("Stroll"),
      buildStop("Dinner", "20:00", { leg: buildLeg("Café", 6) }),
    ],
    [],
  ]);
  const buildAddition = (item) => buildWrite("addPlanItem", { item, day: 1 });

  test("a timed item goes before the first later item", () => {
    const changedPlan = applyWrites(
      plan,
      buildAddition(buildNote("Lunch", "13:00")),
    );

    expect(listIdsByDay(changedPlan)[0]).toEqual([
      "Café",
      "Stroll",
      "Lunch",
      "Dinner",
    ]);
  });

  test("a queued item is marked and has the day's UTC offset", () => {
    const changedPlan = applyWrites(
      plan,
      buildAddition(buildNote("Run", "07:00")),
    );

    expect(changedPlan.days[0].items[0]).toMatchObject({
      isPending: true,
      startsAt: "2027-05-14T07:00:00+01:00",
    });
  });

  test("an untimed item goes last without reordering the day", () => {
    const changedPlan = applyWrites(
      plan,
      buildWrite("updatePlanItem", { itemId: "Dinner", changes: { index: 0 } }),
      buildAddition(buildNote("Stamps")),
    );

    expect(listIdsByDay(changedPlan)[0]).toEqual([
      "Dinner",
      "Café",
      "Stroll",
      "Stamps",
    ]);
  });

  test("an item that the server already has is not added again", () => {
    const changedPlan = applyWrites(plan, buildAddition(buildNote("Stroll")));

    expect(changedPlan.days).toEqual(plan.days);
  });

  test.each([
    [{ time: "10:00" }, [["Café", "Stroll", "Dinner"], []]],
    [{ time: "22:00" }, [["Stroll", "Dinner", "Café"], []]],
    [{ day: 2 }, [["Stroll", "Dinner"], ["Café"]]],
    [{ day: 3 }, [["Café", "Stroll", "Dinner"], []]],
  ])("the change %j gives the order %j", (changes, expectedIds) => {
    const changedPlan = applyWrites(
      plan,
      buildWrite("updatePlanItem", { itemId: "Café", changes }),
    );

    expect(listIdsByDay(changedPlan)).toEqual(expectedIds);
  });

  test("deleting a stop removes the leg that started there", () => {
    const changedPlan = applyWrites(
      plan,
      buildWrite("deletePlanItem", { itemId: "Café" }),
    );

    expect(changedPlan.days[0].items.at(-1).leg).toBeNull();
  });
});

describe("dates", () => {
  const plan = buildPlan([
    [buildNote("Fri")],
    [buildNote("Sat")],
    [buildNote("Sun")],
  ]);

  test.each([
    [21, 23, [["Fri"], ["Sat"], ["Sun"]]],
    [13, 16, [[], ["Fri"], ["Sat"], ["Sun"]]],
    [14, 15, [["Fri"], ["Sat", "Sun"]]],
    [15, 16, [["Sat", "Fri"], ["Sun"]]],
  ])(
    "a change to %i–%i May keeps every item, even if applied twice",
    (startDay, endDay, expectedIds) => {
      const write = buildWrite("updatePlan", {
        changes: buildMayRange(startDay, endDay),
      });

      expect(listIdsByDay(applyWrites(plan, write, write))).toEqual(
        expectedIds,
      );
    },
  );

  test("moving a Plan without rides needs no confirmation", () => {
    expect(findDateChangeEffects(plan, buildMayRange(21, 23), [])).toBeNull();
  });

  test("shortening reports the displaced items", () => {
    const { displacedMoves } = findDateChangeEffects(
      plan,
      buildMayRange(14, 15),
      [],
    );

    expect(displacedMoves).toMatchObject([
      { item: { id: "Sun" }, newDate: "2027-05-15" },
    ]);
  });

  test.each([
    ["in the Plan", buildPlan([[buildRideItem()], [], []])],
    ["on the Plan's dates", plan],
  ])("moving reports a booked ride %s", (_, movedPlan) => {
    const { rides } = findDateChangeEffects(movedPlan, buildMayRange(21, 23), [
      AIRPORT_RIDE,
    ]);

    expect(rides).toEqual([AIRPORT_RIDE]);
  });
});

describe("whole Plans", () => {
  const offlineWrites = [
    buildWrite("createPlan", {
      fields: { title: "Porto", city: null, ...buildMayRange(21, 22) },
    }),
    buildWrite("addPlanItem", { item: buildStop("Café"), day: 2 }),
  ];
  const findNoPlan = () => undefined;

  test("a Plan created offline has its queued items", () => {
    expect(listIdsByDay(applyWrites(undefined, ...offlineWrites))).toEqual([
      [],
      ["Café"],
    ]);
  });

  test("a Plan created offline is listed", () => {
    expect(applyWritesToSummaries([], offlineWrites, findNoPlan)).toMatchObject(
      [{ title: "Porto", stopCount: 1, isPending: true }],
    );
  });

  test.each(["deletePlan", "leavePlan"])(
    "%s removes the Plan from the list",
    (kind) => {
      const summaries = [summarizePlan(buildPlan([[]]))];

      expect(
        applyWritesToSummaries(summaries, [buildWrite(kind)], findNoPlan),
      ).toEqual([]);
    },
  );

  test("a change of city applies from its day", () => {
    const write = buildWrite("changePlanCity", {
      day: 2,
      city: { id: 1, name: "Porto" },
    });

    const { days } = applyWrites(buildPlan([[], [], []]), write);

    expect(days.map((day) => day.city.name)).toEqual([
      "Lisbon",
      "Porto",
      "Porto",
    ]);
  });

  test.each([
    ["going", null],
    ["invited", "https://roamlark.example/invitations/token-1"],
  ])("removing a guest who is %s leaves the link %s", (rsvp, expectedUrl) => {
    const plan = buildPlan([[]], { guests: [{ id: "guest-1", rsvp }] });
    const write = buildWrite("removeGuest", { guestId: "guest-1" });

    expect(applyWrites(plan, write).shareUrl).toBe(expectedUrl);
  });

  test("a write to another Plan changes nothing", () => {
    const plan = buildPlan([[]]);

    expect(
      applyWrites(plan, buildWrite("deletePlan", { planId: "plan-2" })),
    ).toBe(plan);
  });
});
