import { screen } from "@testing-library/react-native";
import PaywallScreen from "@screens/Main/PaywallScreen";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";

const ENTITLEMENT = { tier: "plus", proof: "proof-1" };

const createBilling = () => ({
  getPrices: async () => [{ tier: "plus", priceText: "€4.99" }],
  purchase: jest.fn().mockResolvedValue(ENTITLEMENT),
  restore: async () => ENTITLEMENT,
});

const buyPlus = async (options) => {
  const { user } = await renderScreen(PaywallScreen, options);
  await user.press(await screen.findByRole("button", { name: /Get Plus/ }));
  await advanceTime(1000);
  return user;
};

test("both prices are shown before purchase", async () => {
  await renderScreen(PaywallScreen);

  expect(await screen.findByRole("radio", { name: /Plus/ })).toHaveTextContent(
    /€4.99/,
  );
  expect(screen.getByRole("radio", { name: /Platinum/ })).toHaveTextContent(
    /€12.99/,
  );
});

test("a cancelled purchase is not an error", async () => {
  await buyPlus({ controls: { billing: "cancel" } });

  expect(screen.queryByText(/The store couldn’t/)).toBeNull();
  expect(listRequestBodies("post", "/subscriptions")).toEqual([]);
});

test("a failed purchase is explained", async () => {
  await buyPlus({ controls: { billing: "fail" } });

  expect(
    screen.getByText(/The store couldn’t complete that/),
  ).toBeOnTheScreen();
});

test("Retry after a server timeout resends the proof without buying again", async () => {
  httpMock.onPost("/subscriptions").timeout();
  const billing = createBilling();
  const user = await buyPlus({ services: { billing } });

  await user.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime(1);

  expect(listRequestBodies("post", "/subscriptions")).toHaveLength(2);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("a paid tier cannot be bought again while its activation fails", async () => {
  httpMock.onPost("/subscriptions").reply(500, { code: "internal_error" });
  const user = await buyPlus({ services: { billing: createBilling() } });

  await user.press(screen.getByRole("button", { name: "Retry" }));
  await advanceTime(1);

  expect(screen.getByRole("button", { name: /Get Plus/ })).toBeDisabled();
});

test("without a store, subscriptions are reported as unavailable", async () => {
  await renderScreen(PaywallScreen, { services: { billing: null } });

  expect(
    await screen.findByText(/Subscriptions aren’t available/),
  ).toBeOnTheScreen();
});
