const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["midday", "12:00"],
  ["midnight", "00:00"],
]);
const TIME_PATTERN = /^(\d{1,2})[\s:.,h]*(\d{2})?\s*(?:([ap])\.?\s?m?\.?)?$/;

const padNumber = (value) => String(value).padStart(2, "0");

/** Parses "9", "930", "19.30", "19h30", "7:30 pm" or "noon" as "HH:mm". Otherwise returns null. */
export const parseTime = (text) => {
  const normalizedText = text.normalize("NFKC").trim().toLowerCase();
  const match = normalizedText.match(TIME_PATTERN);
  if (!match) {
    return NAMED_TIMES.get(normalizedText) ?? null;
  }
  const [, hourText, minuteText = "0", meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const isHourValid = meridiem ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isHourValid || minute > 59) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour;
  return `${padNumber(hourOfDay)}:${padNumber(minute)}`;
};
