import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import TodayEsimCard from "@components/esims/TodayEsimCard";
import EsimOrderScreen from "@screens/Main/EsimOrderScreen";
import EsimPackagesScreen from "@screens/Main/EsimPackagesScreen";
import EsimsScreen from "@screens/Main/EsimsScreen";
import {
  ACTIVE_ORDER,
  buildUnissuedOrder,
  OFFER,
  PAID_ORDER,
} from "../support/esims";
import { httpMock } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";
import { resizeWindow } from "../support/window";

const renderWithOrders = async (Component, orders, options) => {
  httpMock.onGet("/esim-orders").reply(200, orders);
  const result = await renderScreen(Component, {
    params: { orderId: "order-1" },
    ...options,
  });
  // The device's capabilities load after the order, with a render after each.
  await advanceTime(10);
  await advanceTime(10);
  return result;
};

beforeEach(() => jest.setSystemTime(new Date("2027-05-14T12:00:00Z")));

test("the store explains that it is not configured", async () => {
  await renderWithOrders(EsimsScreen, [], { config: { hasEsimStore: false } });

  expect(screen.getByText("eSIMs aren’t on sale right now")).toBeOnTheScreen();
});

test("the store offers a retry after a failed request", async () => {
  httpMock.onGet("/esim-store").reply(503, { code: "unavailable" });

  await renderWithOrders(EsimsScreen, []);

  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("an offline search shows no results of the previous query", async () => {
  httpMock
    .onGet("/esim-destinations")
    .reply(200, [
      { ...OFFER.destination, packageCount: 1, lowestPrice: OFFER.price },
    ]);
  const { setOnline } = await renderWithOrders(EsimsScreen, []);
  fireEvent.changeText(screen.getByRole("searchbox"), "Lisbon");
  await screen.findByText("Portugal");
  await setOnline(false);

  fireEvent.changeText(screen.getByRole("searchbox"), "Japan");
  await advanceTime(1000);

  expect(screen.queryByText("Portugal")).toBeNull();
});

test("pull to refresh reloads a destination's packages", async () => {
  const path = "/esim-destinations/pt";
  httpMock.onGet(path).reply(404, { code: "not_found" });
  await renderWithOrders(EsimPackagesScreen, [], {
    params: { destinationId: "pt" },
  });
  httpMock.resetHistory();

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime(10);

  expect(httpMock.history.get).toMatchObject([{ url: path }]);
});

test("an open order stays when the window narrows to one pane", async () => {
  await resizeWindow({ width: 1194, height: 834 });
  await renderWithOrders(EsimsScreen, [PAID_ORDER], {
    params: { section: "mine" },
  });
  fireEvent.press(screen.getByRole("button", { name: "Install" }));

  await resizeWindow({ width: 834, height: 1194 });

  expect(screen.getByText("Your eSIM is ready")).toBeOnTheScreen();
});

test("an empty My eSIMs has no second pane", async () => {
  await resizeWindow({ width: 1194, height: 834 });

  await renderWithOrders(EsimsScreen, [], { params: { section: "mine" } });

  expect(screen.queryByText(/Pick an eSIM/)).toBeNull();
});

test("an empty My eSIMs leads to the store", async () => {
  await renderWithOrders(EsimsScreen, [], { params: { section: "mine" } });

  fireEvent.press(screen.getByRole("button", { name: "Find an eSIM" }));
  await advanceTime(10);

  expect(screen.getByRole("radio", { name: "Store" })).toBeChecked();
});

test("a pending order is polled until it is ready", async () => {
  await renderWithOrders(EsimOrderScreen, [
    buildUnissuedOrder({ status: "pending", step: "charge" }),
  ]);
  httpMock.onGet("/esim-orders").reply(200, [PAID_ORDER]);

  await advanceTime(2100);
  await advanceTime(10);

  expect(screen.getByText("Your eSIM is ready")).toBeOnTheScreen();
});

test("a used-up eSIM has no steps to get online", async () => {
  await renderWithOrders(EsimOrderScreen, [
    { ...ACTIVE_ORDER, remainingGb: 0 },
  ]);

  await screen.findByText("You’re out of data");
  expect(screen.queryByText("How to get online")).toBeNull();
});

test("a code is copied", async () => {
  const { device } = await renderWithOrders(EsimOrderScreen, [PAID_ORDER]);

  fireEvent.press(screen.getByRole("button", { name: "Copy Activation code" }));

  expect(device.events).toContainEqual({ type: "copyText", detail: "K4T9" });
});

test("manual steps replace an installer that fails to open", async () => {
  const { services } = await renderWithOrders(EsimOrderScreen, [PAID_ORDER]);
  jest
    .spyOn(services.esimInstaller, "openInstaller")
    .mockRejectedValue(new Error("No handler"));

  fireEvent.press(
    screen.getByRole("button", { name: "Install on this device" }),
  );
  await advanceTime(10);

  expect(screen.getByText(/choose Add eSIM/)).toBeOnTheScreen();
});

test("Today shows the active eSIM's data and end", async () => {
  await renderWithOrders(TodayEsimCard, [
    { ...PAID_ORDER, id: "order-2" },
    ACTIVE_ORDER,
  ]);

  expect(screen.getByRole("button")).toHaveTextContent(
    /2\.1 GB left.*ends in 5 days/,
  );
});

test("Today hides the entry when there is no store", async () => {
  await renderWithOrders(TodayEsimCard, [], {
    config: { hasEsimStore: false },
  });

  expect(screen.queryByText("Land with data")).toBeNull();
});
