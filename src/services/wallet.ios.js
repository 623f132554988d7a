import {
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from "@rnw-community/react-native-payments";
import i18n from "@i18n";

// The library rejects with this code only when the user dismisses the sheet.
const CANCELLATION_CODE = "payment_error";

/** @param {import("@api/schema").ApplePayRead} applePay */
const createRequest = ({ merchantId, countryCode, currency, amount }) =>
  new PaymentRequest(
    [
      {
        supportedMethods: PaymentMethodNameEnum.ApplePay,
        data: {
          merchantIdentifier: merchantId,
          countryCode,
          currencyCode: currency,
          supportedNetworks: [
            SupportedNetworkEnum.Amex,
            SupportedNetworkEnum.Mastercard,
            SupportedNetworkEnum.Visa,
          ],
        },
      },
    ],
    {
      total: {
        label: i18n.t("common.appName"),
        amount: { currency, value: amount },
      },
    },
  );

export const wallet = {
  canPay: async (applePay) => createRequest(applePay).canMakePayment(),

  /**
   * Shows the Apple Pay sheet. Resolves to null if the user cancels, and otherwise to
   * `{ token, complete(isAccepted) }`. The sheet stays open until `complete` is called.
   */
  authorizePayment: async (applePay) => {
    try {
      const response = await createRequest(applePay).show();
      return {
        token: JSON.stringify(response.details.applePayToken),
        complete: (isAccepted) =>
          response.complete(
            isAccepted ? PaymentComplete.SUCCESS : PaymentComplete.FAIL,
          ),
      };
    } catch (error) {
      if (error.code === CANCELLATION_CODE) {
        return null;
      }
      throw error;
    }
  },
};
