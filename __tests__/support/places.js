export const LISBON = {
  id: 2267057,
  name: "Lisbon",
  region: null,
  countryCode: "PT",
  countryName: "Portugal",
  lat: 38.725,
  lng: -9.15,
  timeZone: "Europe/Lisbon",
};

/** The time that `OPEN_HOURS` was evaluated for. */
export const FRIDAY_LUNCHTIME = Date.parse("2027-05-14T13:00:00+01:00");

const SPLIT_SHIFT = [
  { start: "12:00", end: "15:00" },
  { start: "19:00", end: "02:00" },
];

export const OPEN_HOURS = {
  state: "open",
  date: "2027-05-14",
  intervals: SPLIT_SHIFT,
  upcoming: [
    { start: "2027-05-14T12:00:00+01:00", end: "2027-05-14T15:00:00+01:00" },
    { start: "2027-05-14T19:00:00+01:00", end: "2027-05-15T02:00:00+01:00" },
    { start: "2027-05-16T12:00:00+01:00", end: "2027-05-16T15:00:00+01:00" },
  ],
  isAlwaysOpen: false,
  closesAt: "15:00",
  minutesToClose: 120,
};

export const UNKNOWN_HOURS = {
  state: "unknown",
  date: "2027-05-14",
  intervals: null,
  upcoming: [],
};

/** Returns a `PlaceDetail`, which is also a `PlaceSummary`. */
export const buildPlace = (fields) => ({
  id: "place-1",
  name: "Taberna do Arco",
  localName: null,
  kind: "Portuguese",
  category: "restaurant",
  tags: [],
  lat: 38.7115,
  lng: -9.13,
  cityId: LISBON.id,
  cityName: LISBON.name,
  district: "Alfama",
  address: "Rua do Arco 14",
  phone: "+351 00 000 0001",
  website: "https://taberna.example.com",
  price: {
    text: "€€",
    level: 2,
    isFree: false,
    admission: null,
    isReported: false,
  },
  hours: OPEN_HOURS,
  distanceMeters: 350,
  photo: null,
  isSample: false,
  isPermanentlyClosed: false,
  week: [
    { date: "2027-05-14", intervals: SPLIT_SHIFT },
    { date: "2027-05-15", intervals: [] },
    { date: "2027-05-16", intervals: SPLIT_SHIFT },
  ],
  hoursText: null,
  description: null,
  photos: [],
  utcOffsetMinutes: 60,
  travel: null,
  sources: [
    {
      id: "osm",
      name: "OpenStreetMap",
      attribution: "© OpenStreetMap contributors",
    },
  ],
  ...fields,
});
