import { act, screen } from "@testing-library/react-native";
import { getProfile } from "@api/services/profileService";
import { FakeWebSocket } from "./support/FakeWebSocket";
import { httpMock } from "./support/httpMock";
import { advanceTime, PROFILE } from "./support/render";
import { renderApp } from "./support/renderApp";

const sendFailingRequest = () =>
  act(() => expect(getProfile()).rejects.toThrow());

test("a stored session opens Today", async () => {
  await renderApp();

  expect(await screen.findByText("Hi, Maya")).toBeOnTheScreen();
});

test("status 401 returns to Sign-in", async () => {
  await renderApp();
  httpMock.onGet("/profile").reply(401, { code: "unauthorized" });

  await sendFailingRequest();

  expect(
    await screen.findByRole("button", { name: "Continue with e-mail" }),
  ).toBeOnTheScreen();
});

test("status 401 is explained", async () => {
  await renderApp();
  httpMock.onGet("/profile").reply(401, { code: "unauthorized" });

  await sendFailingRequest();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test("status 401 removes the token and the cached data", async () => {
  const { services } = await renderApp();
  await advanceTime(2000);
  httpMock.onGet("/profile").reply(401, { code: "unauthorized" });

  await sendFailingRequest();
  await advanceTime(2000);

  expect(await services.credentialStore.loadCredentials()).toBeNull();
  expect([...services.storage.items.values()].join()).not.toContain("Maya");
});

test("a network error keeps the user signed in", async () => {
  await renderApp();
  httpMock.onGet("/profile").networkError();

  await sendFailingRequest();

  expect(screen.getByText("Hi, Maya")).toBeOnTheScreen();
});

test("a live update refetches its topic", async () => {
  await renderApp();
  httpMock.onGet("/profile").reply(200, { ...PROFILE, displayName: "Ana" });

  await act(async () =>
    FakeWebSocket.findLatest("/live").simulateMessage({
      type: "changed",
      topics: ["profile"],
    }),
  );

  expect(await screen.findByText("Hi, Ana")).toBeOnTheScreen();
});
