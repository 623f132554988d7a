import { fireEvent, screen } from "@testing-library/react-native";
import PlanDetailScreen from "@screens/Main/PlanDetailScreen";
import PlansScreen from "@screens/Main/PlansScreen";
import { pressAndroidBack } from "../support/backButton";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { LISBON } from "../support/places";
import {
  AIRPORT_RIDE,
  buildNote,
  buildPlan,
  buildStop,
  mockPlans,
  parseMayTime,
} from "../support/plans";
import { advanceTime, renderScreen } from "../support/render";
import { resizeWindow } from "../support/window";

// The preset's scroll view has no native tag whose scroll events Reanimated could observe.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useScrollOffset: jest.fn(),
}));

const PLAN = buildPlan([[buildNote("Stamps"), buildNote("Postcards")], []]);
const GUEST = {
  id: "guest-1",
  name: "Jonas",
  rsvp: "going",
  isInvitedByName: false,
};
const JOINED_PLAN = {
  ...PLAN,
  isOwner: false,
  rsvp: "going",
  guests: [{ ...GUEST, isViewer: true }],
};

const getButton = (name) => screen.getByRole("button", { name });

const renderPlan = async (plan, ScreenComponent = PlanDetailScreen) => {
  mockPlans([plan]);
  const result = await renderScreen(ScreenComponent, {
    params: { planId: plan.id },
  });
  await advanceTime(1);
  return result;
};

beforeEach(() => jest.setSystemTime(parseMayTime("14T09:41")));

describe("Plan detail", () => {
  test("warns about a stop that is closed and cannot be reached in time", async () => {
    const stop = buildStop("Museum", "19:00", {
      warning: "closed_at_time",
      lateMinutes: 12,
    });

    await renderPlan(buildPlan([[stop]]));

    expect(screen.getByText("Closed at 19:00")).toBeOnTheScreen();
    expect(screen.getByText("You’d arrive 12 min late")).toBeOnTheScreen();
  });

  test("says how far the destination's clock is from the phone's", async () => {
    const newYorkOffset = jest
      .spyOn(Date.prototype, "getTimezoneOffset")
      .mockReturnValue(240);

    await renderPlan(buildPlan([[buildStop("Museum", "10:00")]]));
    newYorkOffset.mockRestore();

    expect(
      screen.getByText("Times are local to Lisbon, 5 h ahead of you."),
    ).toBeOnTheScreen();
  });

  test("numbers stops as the day map does, without notes", async () => {
    await renderPlan(
      buildPlan([
        [buildStop("Tower"), buildNote("Stamps"), buildStop("Museum")],
      ]),
    );

    expect(getButton(/Museum/)).toHaveTextContent(/2Museum/);
  });

  test.each([
    ["in the whole city on an empty day", [], { cityId: LISBON.id }],
    [
      "around the day's last stop",
      [buildStop("Tower")],
      { lat: 38.7115, lng: -9.13 },
    ],
  ])("suggests places %s", async (_, items, expectedParams) => {
    const { user } = await renderPlan(buildPlan([items]));

    await user.press(getButton("Add a place"));

    const request = httpMock.history.get.find(({ url }) => url === "/places");
    expect(request.params).toMatchObject(expectedParams);
  });

  test("a ride is added to the day of its pickup", async () => {
    mockPlans(
      [PLAN],
      [{ ...AIRPORT_RIDE, pickupAt: "2027-05-15T18:00:00+01:00" }],
    );
    const { user } = await renderScreen(PlanDetailScreen, {
      params: { planId: PLAN.id },
    });
    await user.press(await screen.findByLabelText("Add a ride"));

    await user.press(await screen.findByText("Ride to Airport"));

    expect(listRequestBodies("post", "/plans/plan-1/items")).toMatchObject([
      { rideId: "ride-1", day: 2 },
    ]);
  });

  test("a screen-reader action moves an item", async () => {
    await renderPlan(PLAN);

    fireEvent(getButton(/Stamps/), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });
    await advanceTime(1);

    expect(listRequestBodies("patch", "/plans/plan-1/items/Stamps")).toEqual([
      { index: 1 },
    ]);
  });

  test("Undo restores a deleted item at its index", async () => {
    httpMock.onDelete().reply(200, buildPlan([[buildNote("Postcards")], []]));
    const { user } = await renderPlan(PLAN);
    await user.press(getButton(/Stamps/));
    await user.press(getButton("Delete"));

    await user.press(getButton("Undo"));

    expect(listRequestBodies("post", "/plans/plan-1/items")).toMatchObject([
      { id: "Stamps", note: "Stamps", day: 1, index: 0 },
    ]);
  });

  test("closing a typed note asks first", async () => {
    const { user } = await renderPlan(PLAN);
    await user.press(getButton("Add a note"));
    fireEvent.changeText(screen.getByLabelText("Note"), "Tram tickets");

    await user.press(getButton("Close"));

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("a refused note stays in its sheet with the reason", async () => {
    httpMock.onPost().reply(409, { code: "plan_day_out_of_range" });
    const { user } = await renderPlan(PLAN);
    await user.press(getButton("Add a note"));
    fireEvent.changeText(screen.getByLabelText("Note"), "Tram tickets");

    await user.press(getButton("Save"));

    expect(
      await screen.findByText(/no longer part of the Plan/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Tram tickets")).toBeOnTheScreen();
  });

  test("deleting the Plan needs confirmation", async () => {
    const { user } = await renderPlan(PLAN);
    await user.press(getButton("Plan options"));
    await user.press(getButton("Delete Plan"));
    expect(httpMock.history.delete).toHaveLength(0);

    await user.press(getButton("Delete for everyone"));

    expect(httpMock.history.delete).toMatchObject([{ url: "/plans/plan-1" }]);
  });

  test("Add to calendar shares the exported file", async () => {
    httpMock.onGet("/plans/plan-1/calendar").reply(200, "BEGIN:VCALENDAR");
    const { user, device } = await renderPlan(PLAN);
    await user.press(getButton("Plan options"));

    await user.press(getButton("Add to calendar"));

    expect(device.events.at(-1).detail).toMatchObject({
      mimeType: "text/calendar",
      text: "BEGIN:VCALENDAR",
    });
  });

  test("the owner removes a guest", async () => {
    const { user } = await renderPlan({ ...PLAN, guests: [GUEST] });

    for (const name of ["Guests", /Jonas/, "Remove from Plan", "Remove"]) {
      await user.press(getButton(name));
    }

    expect(httpMock.history.delete).toMatchObject([
      { url: "/plans/plan-1/guests/guest-1" },
    ]);
  });

  test("a guest has no editing controls", async () => {
    await renderPlan(JOINED_PLAN);

    expect(screen.getByText("Stamps")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Add a note|Invite|Stamps/ }),
    ).toBeNull();
  });

  test("a guest's answer shows at once offline", async () => {
    const { user, setOnline } = await renderPlan(JOINED_PLAN);
    await setOnline(false);

    await user.press(screen.getByRole("radio", { name: "Maybe" }));

    expect(await screen.findByText("1 maybe")).toBeOnTheScreen();
  });

  test("says that a deleted Plan is gone", async () => {
    httpMock.onGet("/plans/plan-1").reply(404, { code: "plan_not_found" });

    await renderScreen(PlanDetailScreen, { params: { planId: "plan-1" } });

    expect(
      await screen.findByText("This Plan is no longer here"),
    ).toBeOnTheScreen();
  });
});

describe("a Plan beside the list, after rotation to one pane", () => {
  beforeEach(() => resizeWindow({ width: 1194, height: 834 }));

  test("keeps a typed note", async () => {
    const { user } = await renderPlan(PLAN, PlansScreen);
    await user.press(await screen.findByLabelText("Add a note"));
    fireEvent.changeText(screen.getByLabelText("Note"), "Tram tickets");

    await resizeWindow({ width: 834, height: 1194 });

    expect(screen.getByDisplayValue("Tram tickets")).toBeOnTheScreen();
  });

  test("closes on Android's back action", async () => {
    await renderPlan(PLAN, PlansScreen);
    await screen.findByText("Stamps");
    await resizeWindow({ width: 834, height: 1194 });

    await pressAndroidBack();

    expect(screen.queryByText("Stamps")).toBeNull();
  });
});
