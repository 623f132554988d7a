import { act, screen } from "@testing-library/react-native";
import { httpMock } from "../support/httpMock";
import { buildPlan, mockPlans } from "../support/plans";
import { advanceTime } from "../support/render";
import { renderApp } from "../support/renderApp";
import { mockStars } from "../support/stars";

const deliverUrl = async (services, url) => {
  await act(async () => services.links.deliverUrl(url));
  await advanceTime(100);
};

test("a link that launches the app opens its screen", async () => {
  mockPlans([buildPlan([[]])]);

  await renderApp({ initialUrl: "https://roamlark.example/plans/plan-1" });

  expect(
    await screen.findByRole("button", { name: "Share link" }),
  ).toBeOnTheScreen();
});

test("the widget's link closes the screens above Today", async () => {
  mockStars();
  const { services } = await renderApp({ initialUrl: "roamlark://stars" });
  await screen.findByText("Pip the fledgling");

  await deliverUrl(services, "roamlark://today");

  expect(
    screen.queryByText("Pip the fledgling", { includeHiddenElements: true }),
  ).toBeNull();
});

test("a malformed link leaves the app on Today", async () => {
  const { services } = await renderApp();

  await deliverUrl(services, "roamlark://places/%E0%A4%A");

  expect(screen.getByText("Hi, Maya")).toBeOnTheScreen();
});

test("a link loads no private data while signed out", async () => {
  await renderApp({ isSignedIn: false, initialUrl: "roamlark://plans/plan-1" });
  await advanceTime(100);

  expect(httpMock.history.get.map((request) => request.url)).toEqual([
    "/config",
  ]);
});
