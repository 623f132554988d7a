import { toCalendarDate } from "./dates";

const getLocalDate = (message) => toCalendarDate(new Date(message.createdAt));

// A map that fits several cities would show no streets.
const listFirstCityStops = ({ city, days }) =>
  days.filter((day) => day.cityName === city.name).flatMap((day) => day.stops);

const listCardPlaces = (card) => {
  const stops = card.trip ? listFirstCityStops(card.trip) : (card.items ?? []);
  return card.places ?? stops.map((stop) => stop.place).filter(Boolean);
};

/** Returns the query's paged `data` with the messages of `turn` as its newest. */
export const addTurnToPages = (data, { message, reply }) => {
  const turnMessages = reply ? [reply, message] : [message];
  const turnIds = turnMessages.map(({ id }) => id);
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: [
      ...(index === 0 ? turnMessages : []),
      ...page.items.filter(({ id }) => !turnIds.includes(id)),
    ],
  }));
  return { ...data, pages };
};

const insertMessage = (messages, message) => {
  const others = messages.filter(({ id }) => id !== message.id);
  const laterIndex = others.findIndex(
    ({ createdAt }) => Date.parse(createdAt) > Date.parse(message.createdAt),
  );
  // A message in progress is the newest, whatever the phone's clock says.
  return message.status === "sending" || laterIndex === -1
    ? [...others, message]
    : others.toSpliced(laterIndex, 0, message);
};

/**
 * Adds the phone's unconfirmed messages to the stored ones, with each id once.
 *
 * The stored copy is masked and knows the outcome, so it wins, except that a retry in progress
 * replaces the stored failure.
 */
export const mergeMessages = (storedMessages, unconfirmedMessages) => {
  const statusesById = new Map(
    storedMessages.map(({ id, status }) => [id, status]),
  );
  return unconfirmedMessages
    .filter(
      ({ id, status }) =>
        !statusesById.has(id) ||
        (status === "sending" && statusesById.get(id) === "failed"),
    )
    .reduce(insertMessage, storedMessages);
};

/** Returns the phone's calendar date of `message` if it differs from that of `previousMessage`. */
export const getSeparatorDate = (message, previousMessage) => {
  const date = getLocalDate(message);
  return previousMessage && getLocalDate(previousMessage) === date
    ? null
    : date;
};

/** A follow-up such as "30 minutes later" makes a new draft; it cannot move a booked ride. */
export const hasUsableSuggestions = ({ suggestions, cards }) =>
  suggestions.length > 0 &&
  cards.every(({ ride }) => !ride || ride.status === "draft");

/** Returns the places of the latest card that has any, each once. */
export const listLatestPlaces = (messages) => {
  const places = messages
    .flatMap((message) => message.cards)
    .map(listCardPlaces)
    .findLast((cardPlaces) => cardPlaces.length > 0);
  return [...new Map(places?.map((place) => [place.id, place])).values()];
};
