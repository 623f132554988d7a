import { fireEvent, screen } from "@testing-library/react-native";
import EsimCard from "@components/esims/EsimCard";
import { ROUTE_NAMES } from "@navigation/routeNames";
import {
  buildEuros,
  buildUnissuedOrder,
  OFFER,
  PAID_ORDER,
} from "../support/esims";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderWithProviders } from "../support/render";

const CHECKOUT_PATH = "/esim-packages/pt-3gb-7d/checkout";
const CHECKOUT = {
  offer: OFFER,
  cardPageUrl: "https://pay.example/card?amountMinor=900",
  applePay: {
    merchantId: "merchant",
    countryCode: "US",
    currency: "EUR",
    amount: "9.00",
  },
  unusedOrderId: null,
};
const DECLINED_ORDER = buildUnissuedOrder({
  status: "failed",
  failure: "payment_declined",
});

const listOrderRequests = () => listRequestBodies("post", "/esim-orders");

// The wallet's availability loads after the checkout, with a render after each.
const waitForQueries = async () => {
  await advanceTime(10);
  await advanceTime(10);
};

const pressButton = async (name) => {
  fireEvent.press(screen.getByRole("button", { name }));
  await waitForQueries();
};

const renderCheckout = async ({ checkout, controls } = {}) => {
  httpMock.onGet(CHECKOUT_PATH).reply(200, { ...CHECKOUT, ...checkout });
  const result = await renderWithProviders(<EsimCard offers={[OFFER]} />, {
    controls,
  });
  await pressButton("Buy 3 GB for €9.00");
  return result;
};

const postCardToken = async (url) => {
  await renderCheckout({ controls: { wallet: "unavailable" } });
  await pressButton("Pay €9.00");
  fireEvent(screen.getAllByLabelText("Pay by card").at(-1), "message", {
    nativeEvent: { url, data: JSON.stringify({ token: "token-1" }) },
  });
  await waitForQueries();
};

test("opens the order after a wallet payment", async () => {
  httpMock.onPost("/esim-orders").reply(201, PAID_ORDER);
  const { getCurrentRoute } = await renderCheckout();

  await pressButton("Pay €9.00");

  expect(getCurrentRoute()).toMatchObject({
    name: ROUTE_NAMES.ESIM_ORDER,
    params: { orderId: "order-1" },
  });
});

test("sends the card page's token with the displayed price", async () => {
  await postCardToken("https://pay.example");

  expect(listOrderRequests()).toMatchObject([
    { paymentToken: "token-1", priceMinor: 900, currency: "EUR" },
  ]);
});

test("ignores a token from another origin", async () => {
  await postCardToken("https://pay.example.other.example/card");

  expect(listOrderRequests()).toEqual([]);
});

test("Retry after a timeout repeats the request without a new authorization", async () => {
  httpMock.onPost("/esim-orders").timeout();
  await renderCheckout();

  await pressButton("Pay €9.00");
  await pressButton("Retry");

  const [first, second] = listOrderRequests();
  expect(second).toEqual(first);
});

test("uses a new order id after a decline", async () => {
  httpMock.onPost("/esim-orders").reply(201, DECLINED_ORDER);
  await renderCheckout();

  await pressButton("Pay €9.00");
  await pressButton("Pay €9.00");

  const [first, second] = listOrderRequests();
  expect(second.id).not.toBe(first.id);
});

test("reports a decline to the wallet sheet", async () => {
  httpMock.onPost("/esim-orders").reply(201, DECLINED_ORDER);
  const { device } = await renderCheckout();

  await pressButton("Pay €9.00");

  expect(device.events).toContainEqual({
    type: "completeWalletPayment",
    detail: false,
  });
});

test("explains a wallet that fails to open", async () => {
  await renderCheckout({ controls: { wallet: "fail" } });

  await pressButton("Pay €9.00");

  expect(screen.getByText(/Apple Pay didn’t open/)).toBeOnTheScreen();
});

test("shows the new price after a price change", async () => {
  httpMock
    .onPost("/esim-orders")
    .reply(409, { code: "esim_price_changed", params: { price: "€9.50" } });
  await renderCheckout();
  httpMock
    .onGet(CHECKOUT_PATH)
    .reply(200, { ...CHECKOUT, offer: { ...OFFER, price: buildEuros(950) } });

  await pressButton("Pay €9.00");

  expect(screen.getByRole("button", { name: "Pay €9.50" })).toBeEnabled();
});

test("warns of an unused eSIM for the same destination", async () => {
  await renderCheckout({ checkout: { unusedOrderId: "order-1" } });

  expect(
    screen.getByText("You’ve already ordered an eSIM for Portugal."),
  ).toBeOnTheScreen();
});

test("disables Buy while offline", async () => {
  const { setOnline } = await renderWithProviders(
    <EsimCard offers={[OFFER]} />,
  );

  await setOnline(false);

  expect(
    screen.getByRole("button", { name: "Buy when you’re back online" }),
  ).toBeDisabled();
});
