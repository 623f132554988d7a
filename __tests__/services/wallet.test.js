import { PaymentRequest } from "@rnw-community/react-native-payments";
import { wallet } from "@services/wallet";

// The library imports this ES module, which Jest does not transform.
jest.mock("validator/es/lib/isDecimal", () =>
  require("validator/lib/isDecimal"),
);
jest.mock("@rnw-community/react-native-payments", () => {
  require("react-native").NativeModules.Payments = {};
  return jest.requireActual("@rnw-community/react-native-payments");
});

const APPLE_PAY = {
  merchantId: "merchant.example",
  countryCode: "US",
  currency: "EUR",
  amount: "9.00",
};
const APPLE_PAY_TOKEN = {
  paymentData: { version: "EC_v1", data: "encrypted" },
};

const mockSheet = () => jest.spyOn(PaymentRequest.prototype, "show");

const mockAuthorization = () => {
  const complete = jest.fn();
  mockSheet().mockResolvedValue({
    details: { applePayToken: APPLE_PAY_TOKEN },
    complete,
  });
  return complete;
};

afterEach(() => jest.restoreAllMocks());

test("forwards the encrypted token unchanged", async () => {
  mockAuthorization();

  const { token } = await wallet.authorizePayment(APPLE_PAY);

  expect(JSON.parse(token)).toEqual(APPLE_PAY_TOKEN);
});

test.each([
  ["JPY", "1440"],
  ["KWD", "3.015"],
])("requests %s %s", async (currency, amount) => {
  mockAuthorization();

  await wallet.authorizePayment({ ...APPLE_PAY, currency, amount });

  const [request] = PaymentRequest.prototype.show.mock.contexts;
  expect(request.details.total.amount).toEqual({ currency, value: amount });
});

test.each([
  [true, "success"],
  [false, "fail"],
])(
  "completes the sheet for isAccepted=%s with %s",
  async (isAccepted, expected) => {
    const complete = mockAuthorization();

    await (await wallet.authorizePayment(APPLE_PAY)).complete(isAccepted);

    expect(complete).toHaveBeenCalledWith(expected);
  },
);

test("resolves to null when the user dismisses the sheet", async () => {
  mockSheet().mockRejectedValue({ code: "payment_error" });

  expect(await wallet.authorizePayment(APPLE_PAY)).toBeNull();
});

test("rejects when the sheet cannot open", async () => {
  const error = { code: "no_view_controller" };
  mockSheet().mockRejectedValue(error);

  await expect(wallet.authorizePayment(APPLE_PAY)).rejects.toBe(error);
});
