import { createId } from "@utils/createId";

const walletControl = {
  name: "wallet",
  label: "Apple Pay",
  options: ["approve", "decline", "fail", "unavailable"],
};

export const walletControls = [walletControl];

/** Returns tokens in the format of the dev server's payment processor. */
export const createFakeWallet = (device) => ({
  canPay: async () => device.getControl(walletControl) !== "unavailable",

  authorizePayment: async ({ amount, currency }) => {
    const outcome = device.getControl(walletControl);
    if (outcome === "fail") {
      throw new Error("Control wallet is set to fail");
    }
    const isAuthorized = await device.confirm({
      title: `Pay Roamlark ${amount} ${currency} with Apple Pay?`,
      confirmLabel: "Pay",
      cancelLabel: "Cancel",
    });
    if (!isAuthorized) {
      return null;
    }
    return {
      token: `${outcome}_${createId()}`,
      complete: async (isAccepted) =>
        device.recordEvent("completeWalletPayment", isAccepted),
    };
  },
});
