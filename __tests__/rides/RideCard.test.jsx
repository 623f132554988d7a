import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import Button from "@components/Button";
import RideCard from "@components/rides/RideCard";
import RideDetails from "@components/rides/RideDetails";
import { listAnnouncements } from "../support/announcements";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderWithProviders } from "../support/render";

const RIDE = {
  id: "ride-1",
  status: "draft",
  pickup: { name: "Hotel Miradouro", address: null, lat: 38.71, lng: -9.13 },
  dropoff: { name: "Lisbon Airport", address: null, lat: 38.77, lng: -9.13 },
  pickupAt: "2027-05-16T16:00:00+01:00",
  durationMinutes: 25,
  passengerCount: 2,
  estimate: { text: "€18–24", vehicleCount: 1, isSample: false },
  providerName: "Tejo Cars",
  handoffUrl: null,
  driverPhone: null,
  externalRef: null,
  providerNote: null,
  isDeclined: false,
};
const PAST_TIME = "2027-05-14T09:00:00+01:00";

const getButton = (name) => screen.getByRole("button", { name });

const pressButton = async (name) => {
  fireEvent.press(getButton(name));
  await advanceTime(50);
};

const renderRide = (fields) =>
  renderWithProviders(<RideCard ride={{ ...RIDE, ...fields }} />);

beforeEach(() => jest.setSystemTime(new Date("2027-05-14T12:00:00Z")));

test.each([
  ["Not booked yet", {}],
  ["This pickup time has passed", { pickupAt: PAST_TIME }],
  ["Waiting for Tejo Cars", { status: "requested" }],
  ["No reply from Tejo Cars", { status: "requested", pickupAt: PAST_TIME }],
  ["Requested by phone", { status: "requested", driverPhone: "+351 21" }],
  ["Confirmed by Tejo Cars", { status: "confirmed" }],
  ["Declined", { status: "cancelled", isDeclined: true }],
  ["Cancelled", { status: "cancelled" }],
  ["No estimate", { estimate: null }],
])("shows “%s”", async (expectedText, fields) => {
  await renderRide(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a ride that is in a Plan does not offer Add to Plan", async () => {
  await renderWithProviders(<RideDetails isInPlan ride={RIDE} />);

  expect(screen.queryByText("Add to Plan")).not.toBeOnTheScreen();
});

test("a refused booking shows the reason and opens no link", async () => {
  httpMock
    .onPost("/rides/ride-1/booking")
    .reply(422, { code: "ride_pickup_in_past" });
  const { device } = await renderRide();

  await pressButton("Book");

  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  expect(device.events).toEqual([]);
});

test("without a provider, the ride is booked by calling a driver", async () => {
  httpMock
    .onGet("/rides/ride-1/drivers")
    .reply(200, [{ id: "d1", name: "Táxis do Rio", phone: "+351 21" }]);
  httpMock
    .onPost("/rides/ride-1/booking", { driverId: "d1" })
    .reply(200, { ...RIDE, handoffUrl: "tel:+35121" });
  const { device } = await renderRide({ providerName: null });

  await pressButton("Call a driver");
  await pressButton("Call Táxis do Rio");

  expect(device.events).toEqual([{ type: "openUrl", detail: "tel:+35121" }]);
});

test("offline, Book is disabled with the reason", async () => {
  const { setOnline } = await renderRide();

  await setOnline(false);

  expect(getButton("Book")).toBeDisabled();
  expect(screen.getByText(/Reconnect to book/)).toBeOnTheScreen();
});

test("Change sends the typed time as the pickup's local time", async () => {
  httpMock.onPut("/rides/ride-1").reply(200, RIDE);
  await renderRide();
  await pressButton("Change");

  fireEvent.changeText(screen.getByLabelText("Local time"), "6.30pm");
  await pressButton("Update ride");

  expect(listRequestBodies("put", "/rides/ride-1")).toMatchObject([
    { pickupAt: "2027-05-16T18:30", pickup: RIDE.pickup },
  ]);
});

test("a rejected change keeps the form and shows the reason", async () => {
  httpMock.onPut("/rides/ride-1").reply(422, { code: "ride_pickup_in_past" });
  await renderRide();
  await pressButton("Change");

  fireEvent.changeText(screen.getByLabelText("Local time"), "05:00");
  await pressButton("Update ride");

  expect(screen.getByText(/That time has already passed/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Local time")).toHaveDisplayValue("05:00");
});

const AnsweredRide = () => {
  const [status, setStatus] = useState("requested");
  return (
    <>
      <RideCard ride={{ ...RIDE, status }} />
      <Button label="Reply" onPress={() => setStatus("confirmed")} />
    </>
  );
};

test("only a change of state is announced to screen readers", async () => {
  await renderWithProviders(<AnsweredRide />);

  await pressButton("Reply");

  expect(listAnnouncements()).toEqual(["Confirmed by Tejo Cars"]);
});
