import axios from "axios";

const PURCHASE_DELAY_MS = 700;
const PRICES = [
  { tier: "plus", priceText: "€4.99" },
  { tier: "platinum", priceText: "€12.99" },
];

const billingControl = {
  name: "billing",
  label: "Subscription purchase",
  options: ["succeed", "cancel", "fail"],
};

export const billingControls = [billingControl];

/**
 * Buys from the dev server's stand-in store.
 * @returns {import("@hooks/useBilling").Billing}
 */
export const createFakeBilling = (device) => {
  const getEntitlement = async () => device.values.get("entitlement") ?? null;

  const purchase = async (tier) => {
    await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
    const outcome = device.getControl(billingControl);
    if (outcome === "cancel") {
      return null;
    }
    if (outcome === "fail") {
      throw new Error("Control billing is set to fail");
    }
    const proof = (await getEntitlement())?.proof;
    const response = await axios.post(`${device.apiUrl}/dev/purchases`, {
      tier,
      proof,
    });
    device.values.set("entitlement", response.data);
    return response.data;
  };

  return {
    getPrices: async () => PRICES,
    purchase,
    restore: getEntitlement,
    currentEntitlement: getEntitlement,
  };
};
