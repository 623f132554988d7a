import { screen } from "@testing-library/react-native";
import WidgetScreen from "@screens/Main/WidgetScreen";
import { httpMock } from "../support/httpMock";
import {
  buildPlan,
  buildStop,
  mockPlans,
  parseMayTime,
} from "../support/plans";
import { renderScreen } from "../support/render";
import { mockStars } from "../support/stars";

const PIN_BUTTON = { name: "Add to Home Screen" };

beforeEach(() => {
  jest.setSystemTime(parseMayTime("14T09:41"));
  mockStars();
  mockPlans([buildPlan([[buildStop("Café Andorinha", "11:15")]])]);
});

test("the preview shows the user's own companion, Stars and next stop", async () => {
  await renderScreen(WidgetScreen);

  expect(
    await screen.findByLabelText(
      "Widget preview: Pip, 420 Stars. Café Andorinha, 11:15",
    ),
  ).toBeOnTheScreen();
});

test("a preview that fails to load offers a retry", async () => {
  httpMock.onGet("/stars").reply(404);

  await renderScreen(WidgetScreen);

  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeOnTheScreen();
});

test("iOS has no button to add the widget", async () => {
  await renderScreen(WidgetScreen, { controls: { homeScreen: "ios" } });

  expect(screen.queryByRole("button", PIN_BUTTON)).toBeNull();
});

test("Android asks the launcher to add the widget", async () => {
  const { device, user } = await renderScreen(WidgetScreen, {
    controls: { homeScreen: "android" },
  });

  await user.press(screen.getByRole("button", PIN_BUTTON));

  expect(device.events).toContainEqual({ type: "pinWidget" });
});

test("a launcher that cannot add it leads to the steps", async () => {
  const { user } = await renderScreen(WidgetScreen, {
    controls: { homeScreen: "android without pinning" },
  });

  await user.press(screen.getByRole("button", PIN_BUTTON));

  expect(await screen.findByText(/Follow the steps instead/)).toBeOnTheScreen();
});
