import { fireEvent, screen } from "@testing-library/react-native";
import AddToPlanSheet from "@components/plans/AddToPlanSheet";
import { PERSISTENCE_KEYS } from "@config/persistenceKeys";
import PlansScreen from "@screens/Main/PlansScreen";
import TodayScreen from "@screens/Main/TodayScreen";
import { summarizePlan } from "@utils/plans/summaries";
import { createMemoryStorage } from "../support/createMemoryStorage";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { buildPlace } from "../support/places";
import {
  buildLeg,
  buildNote,
  buildPlan,
  buildStop,
  mockPlans,
  parseMayTime,
} from "../support/plans";
import {
  advanceTime,
  PROFILE,
  renderScreen,
  renderWithProviders,
} from "../support/render";
import { mockStars } from "../support/stars";
import { resizeWindow } from "../support/window";

const PLAN = buildPlan([
  [
    buildStop("Tower", "09:30"),
    buildStop("Café", "11:15", { leg: buildLeg("Tower", 15) }),
  ],
  [buildStop("Market", "10:00", { durationMinutes: 90 })],
]);

const getButton = (name) => screen.getByRole("button", { name });

const createStorageWithQueuedNotes = async (userId, texts) => {
  const storage = createMemoryStorage();
  const entries = texts.map((text) => ({
    id: text,
    kind: "addPlanItem",
    payload: {
      planId: PLAN.id,
      planTitle: PLAN.title,
      day: 1,
      item: buildNote(text),
    },
  }));
  await storage.setItem(
    PERSISTENCE_KEYS.writeQueue(userId),
    JSON.stringify(entries),
  );
  return storage;
};

beforeEach(() => {
  jest.setSystemTime(parseMayTime("14T09:41"));
  mockPlans([PLAN]);
});

describe("Today", () => {
  test("says when to leave for the next stop", async () => {
    await renderScreen(TodayScreen);

    expect(await screen.findByText("Leave by 11:00")).toBeOnTheScreen();
  });

  test("Directions opens the maps app at the current stop", async () => {
    const { user, device } = await renderScreen(TodayScreen);

    await user.press(await screen.findByLabelText("Directions"));

    expect(device.events.at(-1).detail).toContain("38.7115,-9.13");
  });

  test("offers Check in for the current stop without location permission", async () => {
    mockStars();

    await renderScreen(TodayScreen);

    expect(
      await screen.findByLabelText("Check in, Needs your location"),
    ).toBeOnTheScreen();
  });

  test("offers no Check in for a later stop that is not in range", async () => {
    jest.setSystemTime(parseMayTime("14T08:00"));
    mockStars();

    await renderScreen(TodayScreen);

    await screen.findByText("Next · 09:30");
    expect(screen.queryByText("Check in")).toBeNull();
  });

  test("advances to the next day while offline", async () => {
    const { setOnline } = await renderScreen(TodayScreen);
    await screen.findByText("Tower");
    await setOnline(false);

    jest.setSystemTime(parseMayTime("15T10:05"));
    await advanceTime(15_000);

    expect(screen.getByText("Now · until 11:30")).toBeOnTheScreen();
    expect(
      screen.getByText("Lisbon with friends · Day 2 of 2"),
    ).toBeOnTheScreen();
  });

  test("leads to Profile on a phone in landscape, whose rail has no room for it", async () => {
    await resizeWindow({ width: 844, height: 390 });

    await renderScreen(TodayScreen);

    expect(getButton(/Profile/)).toBeOnTheScreen();
  });

  test("counts down before a trip", async () => {
    jest.setSystemTime(parseMayTime("02T12:00"));

    await renderScreen(TodayScreen);

    expect(await screen.findByText("12 days to go")).toBeOnTheScreen();
  });

  test("shows an error, not a free day, if the current Plan fails to load", async () => {
    httpMock.onGet("/plans/plan-1").reply(500);

    await renderScreen(TodayScreen);

    expect(await screen.findByText("Today didn’t load")).toBeOnTheScreen();
  });

  test("shows the offline state, not a free day, if the current Plan is not stored", async () => {
    httpMock.onGet("/plans/plan-1").networkError();
    const { setOnline } = await renderScreen(TodayScreen);
    await advanceTime(1);

    await setOnline(false);
    await advanceTime(5_000);

    expect(screen.getByText(/This loads as soon as/)).toBeOnTheScreen();
  });
});

describe("queued writes", () => {
  const renderWithRefusedFirstNote = async () => {
    httpMock
      .onPost()
      .replyOnce(409, { code: "plan_day_out_of_range" })
      .onPost()
      .reply(201, PLAN);
    const storage = await createStorageWithQueuedNotes(PROFILE.id, [
      "Door code",
      "Stamps",
    ]);
    return renderScreen(TodayScreen, { services: { storage } });
  };

  test("the text of a refused write can be copied", async () => {
    const { user, device } = await renderWithRefusedFirstNote();

    await user.press(await screen.findByLabelText("Review"));
    await user.press(getButton("Copy text"));

    expect(device.events.at(-1)).toMatchObject({
      type: "copyText",
      detail: "Door code",
    });
  });

  test("Retry sends a refused write again", async () => {
    const { user } = await renderWithRefusedFirstNote();
    await user.press(await screen.findByLabelText("Review"));

    await user.press(screen.getByLabelText("Retry"));

    expect(listRequestBodies("post", "/plans/plan-1/items").at(-1).note).toBe(
      "Door code",
    );
  });

  test("a refused write does not block the next one", async () => {
    await renderWithRefusedFirstNote();

    expect(listRequestBodies("post", "/plans/plan-1/items")).toMatchObject([
      { note: "Door code" },
      { note: "Stamps" },
    ]);
  });

  test("another account's queue is neither shown nor sent", async () => {
    const storage = await createStorageWithQueuedNotes("user-2", ["Door code"]);

    await renderScreen(TodayScreen, { services: { storage } });

    await screen.findByText("Tower");
    expect(screen.queryByText("Door code")).toBeNull();
    expect(httpMock.history.post).toHaveLength(0);
  });
});

describe("Plans list", () => {
  test("loads the next page at the end of the list", async () => {
    const laterPlan = { ...PLAN, id: "plan-2", title: "Porto" };
    httpMock.onGet("/plans").reply(({ params: { offset } }) => [
      200,
      {
        items: [summarizePlan(offset ? laterPlan : PLAN)],
        nextOffset: offset ? null : 1,
      },
    ]);

    await renderScreen(PlansScreen);

    expect(await screen.findByText("Porto")).toBeOnTheScreen();
  });

  test("shows an error instead of an empty list", async () => {
    httpMock.onGet("/plans").reply(500);

    await renderScreen(PlansScreen);

    expect(await screen.findByText("Your plans didn’t load")).toBeOnTheScreen();
  });
});

describe("Add to Plan", () => {
  const renderSheet = async () => {
    const result = await renderWithProviders(
      <AddToPlanSheet place={buildPlace()} onClose={jest.fn()} />,
    );
    await advanceTime(1);
    return result;
  };

  test("sends the chosen day and the typed time", async () => {
    const { user } = await renderSheet();
    await user.press(screen.getByLabelText("Saturday 15 May"));
    fireEvent.changeText(screen.getByLabelText("Time (optional)"), "7.30pm");

    await user.press(getButton("Add to Saturday"));

    expect(listRequestBodies("post", "/plans/plan-1/items")).toMatchObject([
      { placeId: "place-1", day: 2, time: "19:30" },
    ]);
  });

  test("rejects a time that it cannot read", async () => {
    const { user } = await renderSheet();
    fireEvent.changeText(screen.getByLabelText("Time (optional)"), "25:00");

    await user.press(getButton("Add to Friday"));

    expect(screen.getByText(/Enter a time like/)).toBeOnTheScreen();
    expect(httpMock.history.post).toHaveLength(0);
  });

  test("selects a Plan that is created from the sheet, offline too", async () => {
    const { user, setOnline } = await renderSheet();
    await setOnline(false);

    for (const name of [
      "New Plan",
      /^Dates/,
      "Monday 24 May 2027",
      "Use 24 May",
      "Create Plan",
    ]) {
      await user.press(screen.getByLabelText(name));
    }

    expect(await screen.findByLabelText("Add to Monday")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: /Trip to Lisbon/ })).toBeChecked();
  });
});
