import { screen } from "@testing-library/react-native";
import TripDraftCard from "@components/trips/TripDraftCard";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { httpMock } from "../support/httpMock";
import { renderWithProviders } from "../support/render";

const buildStop = (name, { hours = null, ...values } = {}) => ({
  place: {
    id: name,
    name,
    kind: "Museum",
    category: "museum",
    tags: [],
    price: null,
    hours: { intervals: hours },
  },
  time: "10:00",
  durationMinutes: 90,
  ...values,
});

const buildDay = (number, values) => ({
  id: number,
  number,
  date: `2027-06-${17 + number}`,
  title: `Title ${number}`,
  cityName: "Lisbon",
  stops: [buildStop("Tile Museum")],
  removedStops: [],
  ...values,
});

const buildTrip = (values) => ({
  id: "draft-1",
  status: "draft",
  isProposal: false,
  title: "Slow days in Lisbon",
  city: { id: 2267057, name: "Lisbon", countryCode: "PT" },
  startDate: "2027-06-18",
  endDate: "2027-06-20",
  stopCount: 10,
  typicalPrice: "€€",
  days: [buildDay(1)],
  removedDays: [],
  ...values,
});

const PROPOSAL = {
  status: "proposed",
  isProposal: true,
  planId: "plan-1",
  days: [
    buildDay(1),
    buildDay(2, {
      change: "changed",
      stops: [buildStop("Aquarium", { change: "added" })],
      removedStops: [buildStop("Garden", { change: "removed" })],
    }),
  ],
};

const renderCard = (values) =>
  renderWithProviders(<TripDraftCard trip={buildTrip(values)} />);

const getButton = (name) => screen.getByRole("button", { name });

test("puts the price first in the summary", async () => {
  await renderCard();

  expect(
    screen.getByText("Mostly €€ · 18–20 June · 10 stops"),
  ).toBeOnTheScreen();
});

test("an expanded day shows listed hours and marks unknown ones", async () => {
  const hours = [{ start: "09:00", end: "18:00" }];
  const stops = [buildStop("Castle", { hours }), buildStop("Crypt")];
  const { user } = await renderCard({ days: [buildDay(1, { stops })] });

  await user.press(getButton(/Day 1/));

  expect(getButton(/Castle/)).toHaveTextContent(/Open 09:00–18:00/);
  expect(getButton(/Crypt/)).toHaveTextContent(/Hours not listed/);
});

test("a long trip shows its later days on request", async () => {
  const days = [1, 2, 3, 4, 5, 6].map((number) => buildDay(number));
  const { user } = await renderCard({ days });
  expect(screen.queryByText("Title 6")).toBeNull();

  await user.press(getButton("Show all 6 days"));

  expect(screen.getByText("Title 6")).toBeOnTheScreen();
});

test("a failed save says why and can be repeated", async () => {
  httpMock.onPost("/trip-drafts/draft-1/save").networkError();
  const { user } = await renderCard();

  await user.press(getButton("Save to Plans"));

  expect(await screen.findByText(/can’t reach Roamlark/)).toBeOnTheScreen();
  expect(getButton("Save to Plans")).toBeEnabled();
});

test("saving is disabled offline, with the reason", async () => {
  const { setOnline } = await renderCard();

  await setOnline(false);

  expect(getButton("Save to Plans")).toBeDisabled();
  expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
});

test("a saved trip opens its Plan", async () => {
  const { user, getCurrentRoute } = await renderCard({
    status: "saved",
    planId: "plan-1",
  });

  await user.press(getButton("Open Plan"));

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTE_NAMES.PLAN_DETAIL,
    params: { planId: "plan-1" },
  });
});

test("a proposal shows only what it changes", async () => {
  await renderCard(PROPOSAL);

  expect(screen.getByLabelText(/Removed: Garden/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Added: Aquarium/)).toBeOnTheScreen();
  expect(screen.queryByText("Title 1")).toBeNull();
});

test("an outdated proposal cannot be applied", async () => {
  await renderCard({ ...PROPOSAL, status: "outdated" });

  expect(screen.getByText(/The Plan has changed/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});

test("an earlier version loads its days when it is opened", async () => {
  httpMock
    .onGet("/trip-drafts/draft-1")
    .reply(200, buildTrip({ status: "superseded" }));
  const { user } = await renderCard({ status: "superseded", days: [] });

  await user.press(getButton(/Earlier version/));

  expect(await screen.findByText("Title 1")).toBeOnTheScreen();
  expect(getButton("Save this version")).toBeEnabled();
});

test("an overnight flight follows the stops of its day", async () => {
  const transfer = {
    originName: "Lisbon",
    destinationName: "Tokyo",
    time: "18:00",
    durationMinutes: 1130,
    isFlight: true,
    isOvernight: true,
  };
  const { user } = await renderCard({ days: [buildDay(1, { transfer })] });

  await user.press(getButton(/Day 1/));

  expect(screen.root).toHaveTextContent(/Tile Museum.*Fly overnight to Tokyo/);
});

test("the day after a flight starts with the arrival", async () => {
  const days = [buildDay(1, { arrivalTime: "08:25" })];
  const { user } = await renderCard({ days });

  await user.press(getButton(/Day 1/));

  expect(screen.root).toHaveTextContent(/08:25Arrive in Lisbon.*Tile Museum/);
});

test("a trip that needs wheelchair access marks a stop without that fact", async () => {
  const { user } = await renderCard({ needsWheelchairAccess: true });

  await user.press(getButton(/Day 1/));

  expect(getButton(/Tile Museum/)).toHaveTextContent(/Access not listed/);
});

test("a swapped day names its previous number", async () => {
  await renderCard({
    days: [buildDay(1, { change: "changed", previousNumber: 2 })],
  });

  expect(screen.getByText("Was day 2")).toBeOnTheScreen();
});
