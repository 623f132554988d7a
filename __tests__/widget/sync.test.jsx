import { act, screen } from "@testing-library/react-native";
import { getProfile } from "@api/services/profileService";
import { httpMock } from "../support/httpMock";
import { mockPlans } from "../support/plans";
import { advanceTime } from "../support/render";
import { renderApp } from "../support/renderApp";
import { mockStars } from "../support/stars";

const openProfile = async (options) => {
  const { device, user } = await renderApp({
    initialUrl: "roamlark://profile",
    ...options,
  });
  await advanceTime(100);
  return { user, getSnapshot: () => device.values.get("widgetSnapshot") };
};

beforeEach(() => {
  mockStars();
  mockPlans([]);
  httpMock.onDelete().reply(204);
  httpMock.onPost().reply(204);
});

test("the widget receives the companion and the balance", async () => {
  const { getSnapshot } = await openProfile();

  expect(getSnapshot().companion).toMatchObject({
    stage: 3,
    balanceText: "420",
  });
});

test("an unchanged snapshot is saved once", async () => {
  const widget = { saveSnapshot: jest.fn() };
  await openProfile({ services: { widget } });

  await advanceTime(61_000);

  expect(widget.saveSnapshot).toHaveBeenCalledTimes(1);
});

test("a failure to load Today keeps the previous snapshot", async () => {
  httpMock.onGet("/today").reply(500);

  const { getSnapshot } = await openProfile({
    controls: { widgetSnapshot: "previous" },
  });

  expect(getSnapshot()).toBe("previous");
});

test("signing out clears the widget", async () => {
  const { getSnapshot, user } = await openProfile();

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  await advanceTime(100);

  expect(getSnapshot()).toBeNull();
});

test("deleting the account clears the widget", async () => {
  const { getSnapshot, user } = await openProfile();
  const deleteButton = { name: "Delete account" };
  await user.press(screen.getByRole("button", deleteButton));
  await user.type(screen.getByLabelText("Type DELETE to confirm"), "DELETE");

  await user.press(screen.getAllByRole("button", deleteButton).at(-1));
  await advanceTime(100);

  expect(getSnapshot()).toBeNull();
});

test("status 401 clears the widget", async () => {
  const { getSnapshot } = await openProfile();
  httpMock.onGet("/profile").reply(401, { code: "unauthorized" });

  await act(() => expect(getProfile()).rejects.toThrow());
  await advanceTime(100);

  expect(getSnapshot()).toBeNull();
});
