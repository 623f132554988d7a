import { screen } from "@testing-library/react-native";
import PlaceCard from "@components/places/PlaceCard";
import { buildPlace, FRIDAY_LUNCHTIME, UNKNOWN_HOURS } from "../support/places";
import { renderWithProviders } from "../support/render";

const renderCard = (fields, props) =>
  renderWithProviders(<PlaceCard place={buildPlace(fields)} {...props} />);

const getOverview = () => screen.getByRole("button", { name: /Taberna/ });

beforeEach(() => jest.setSystemTime(FRIDAY_LUNCHTIME));

test("shows price, then hours, then distance", async () => {
  await renderCard();

  expect(getOverview()).toHaveTextContent(/€€.*Open 12:00–15:00.*350 m/);
});

test("asks the user to confirm with the business", async () => {
  await renderCard();

  expect(screen.getByText(/Confirm hours and prices/)).toBeOnTheScreen();
});

test("says which facts are not listed", async () => {
  await renderCard({ price: null, hours: UNKNOWN_HOURS });

  expect(getOverview()).toHaveTextContent(/Price not listed.*Hours not listed/);
});

test("marks a price that travellers reported", async () => {
  await renderCard({ price: { text: "€", level: 1, isReported: true } });

  expect(screen.getByText("reported by travellers")).toBeOnTheScreen();
});

test("labels a sample place", async () => {
  await renderCard({ isSample: true });

  expect(screen.getByText("Sample data")).toBeOnTheScreen();
});

test("Open in Map passes the place to the Map tab", async () => {
  const { user, getCurrentRoute } = await renderCard();

  await user.press(screen.getByRole("button", { name: "Open in Map" }));

  expect(getCurrentRoute().params).toMatchObject({
    screen: "Map",
    params: { placeId: "place-1" },
  });
});

test("a table request offers to call the business", async () => {
  const { user, device } = await renderCard(
    {},
    { isTableRequest: true, partySize: 4 },
  );

  await user.press(screen.getByRole("button", { name: "Call" }));

  expect(device.events).toContainEqual({
    type: "openUrl",
    detail: "tel:+351000000001",
  });
});
