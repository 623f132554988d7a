const PORTUGAL = {
  id: "pt",
  name: "Portugal",
  countryCode: "PT",
  mainCity: null,
};

export const buildEuros = (amountMinor) => ({
  amountMinor,
  currency: "EUR",
  text: `€${(amountMinor / 100).toFixed(2)}`,
});

export const OFFER = {
  id: "pt-3gb-7d",
  destination: PORTUGAL,
  dataGb: 3,
  days: 7,
  price: buildEuros(900),
  pricePerGb: buildEuros(300),
};

export const PAID_ORDER = {
  id: "order-1",
  packageId: OFFER.id,
  destination: PORTUGAL,
  dataGb: 3,
  days: 7,
  price: OFFER.price,
  status: "paid",
  step: null,
  failure: null,
  actionUrl: null,
  iccid: "8900000000000000001",
  activation: {
    code: "LPA:1$rsp.example.com$K4T9",
    serverAddress: "rsp.example.com",
    matchingId: "K4T9",
    confirmationCode: null,
  },
  usedMb: 0,
  remainingGb: 3,
  expiresAt: null,
  createdAt: "2027-05-14T12:00:00Z",
};

export const ACTIVE_ORDER = {
  ...PAID_ORDER,
  status: "active",
  remainingGb: 2.1,
  expiresAt: "2027-05-19T12:00:00Z",
};

export const buildUnissuedOrder = (fields) => ({
  ...PAID_ORDER,
  iccid: null,
  activation: null,
  ...fields,
});
