import { getOrderState } from "@utils/esims/orderState";
import { formatData, formatTimeLeft } from "@utils/esims/packageText";
import { ACTIVE_ORDER, buildUnissuedOrder } from "../support/esims";

const NOW_MS = Date.parse("2027-05-14T12:00:00Z");

test.each([
  ["active", ACTIVE_ORDER],
  ["low", { ...ACTIVE_ORDER, remainingGb: 0.59 }],
  ["usedUp", { ...ACTIVE_ORDER, remainingGb: 0 }],
  ["expired", { ...ACTIVE_ORDER, expiresAt: "2027-05-14T12:00:00Z" }],
  ["issuing", buildUnissuedOrder({ step: "provision" })],
  [
    "verifying",
    buildUnissuedOrder({
      status: "pending",
      actionUrl: "https://bank.example",
    }),
  ],
  [
    "unpaid",
    buildUnissuedOrder({ status: "failed", failure: "payment_declined" }),
  ],
  [
    "failed",
    buildUnissuedOrder({ status: "failed", failure: "provisioning_failed" }),
  ],
])("derives the state %s", (expected, order) => {
  expect(getOrderState(order, NOW_MS)).toBe(expected);
});

test.each([
  [3, "3 GB"],
  [2.0996, "2.1 GB"],
  [0.5, "512 MB"],
])("formats %d gigabytes as %s", (gigabytes, expected) => {
  expect(formatData(gigabytes)).toBe(expected);
});

test("counts the last day in hours", () => {
  expect(formatTimeLeft("2027-05-14T15:00:00Z", NOW_MS)).toBe(
    "ends in 3 hours",
  );
});
