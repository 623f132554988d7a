import { screen } from "@testing-library/react-native";
import ProfileScreen from "@screens/Main/ProfileScreen";
import { ACTIVE_ORDER, PAID_ORDER } from "../support/esims";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";

const chooseMilesOffline = async () => {
  const view = await renderScreen(ProfileScreen);
  await view.setOnline(false);
  await view.user.press(screen.getByRole("radio", { name: "Miles" }));
  await advanceTime(1);
  return view;
};

test("an offline change shows at once", async () => {
  await chooseMilesOffline();

  expect(screen.getByRole("radio", { name: "Miles" })).toBeChecked();
});

test("an offline change is sent on reconnection", async () => {
  const { setOnline } = await chooseMilesOffline();

  await setOnline(true);
  await advanceTime(1);

  expect(listRequestBodies("patch", "/profile")).toEqual([
    { distanceUnit: "imperial" },
  ]);
});

test("signing out asks before discarding queued writes", async () => {
  const { user } = await chooseMilesOffline();

  await user.press(screen.getByRole("button", { name: "Sign out" }));

  expect(screen.getByText(/1 change on this device/)).toBeOnTheScreen();
});

test("deletion is disabled until the confirmation is typed", async () => {
  const { user } = await renderScreen(ProfileScreen);
  await user.press(screen.getByRole("button", { name: "Delete account" }));

  await user.type(screen.getByLabelText("Type DELETE to confirm"), "DELET");

  expect(
    screen.getByRole("button", { name: "Delete account", disabled: true }),
  ).toBeOnTheScreen();
});

test("the My eSIMs row counts the active eSIMs", async () => {
  jest.setSystemTime(new Date(ACTIVE_ORDER.createdAt));
  httpMock
    .onGet("/esim-orders")
    .reply(200, [ACTIVE_ORDER, { ...PAID_ORDER, id: "order-2" }]);

  await renderScreen(ProfileScreen);

  expect(await screen.findByText("1 active")).toBeOnTheScreen();
});
