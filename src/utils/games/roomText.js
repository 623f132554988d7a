import i18n from "@i18n";

/** Returns "a, b or c". `conjunction` is "or" or "and". */
export const formatList = (items, conjunction) =>
  items.length < 2
    ? items.join()
    : i18n.t(`games.lists.${conjunction}`, {
        first: items.slice(0, -1).join(", "),
        last: items.at(-1),
      });

const getFirstName = (name) => name.split(" ")[0];

/** Returns a first name, the full name if two seats share it, or "Computer", numbered if needed. */
export const getSeatName = (seats, seatIndex) => {
  const seat = seats[seatIndex];
  if (seat.name !== null) {
    const firstName = getFirstName(seat.name);
    const isShared = seats.some(
      (other) =>
        other !== seat &&
        other.name !== null &&
        getFirstName(other.name) === firstName,
    );
    return isShared ? seat.name : firstName;
  }
  const computerSeats = seats.filter(({ name }) => name === null);
  return computerSeats.length === 1
    ? i18n.t("games.seats.computer")
    : i18n.t("games.seats.numberedComputer", {
        number: computerSeats.indexOf(seat) + 1,
      });
};

/** Returns the seat's full name, marked if it is the user's. */
export const getSeatTitle = ({ seats, ownSeatIndex }, seatIndex) => {
  const name = seats[seatIndex].name ?? getSeatName(seats, seatIndex);
  return seatIndex === ownSeatIndex
    ? i18n.t("games.seats.own", { name })
    : name;
};

/** Translates `key` about a seat, with the variant `key_own` for the user's own seat. */
export const translateForSeat = (snapshot, seatIndex, key, values) =>
  i18n.t(key, {
    name: getSeatName(snapshot.seats, seatIndex),
    context: seatIndex === snapshot.ownSeatIndex ? "own" : undefined,
    ...values,
  });

export const describeRules = (game, { mode, variant, hasPartners }) =>
  [
    i18n.t(`games.options.modes.${mode}`),
    game === "dominoes" && i18n.t(`games.options.variants.${variant}`),
    hasPartners && i18n.t("games.options.partners"),
  ]
    .filter(Boolean)
    .join(" · ");

/** Returns two characters: "Ma" for "Maya" and "C2" for "Computer 2". */
export const abbreviateName = (name) => {
  const [firstWord, secondWord] = name.split(" ").map((word) => [...word]);
  return [firstWord[0], secondWord?.[0] ?? firstWord[1]].join("");
};
