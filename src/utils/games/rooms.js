export const GAMES = ["dominoes", "tiles"];
export const ROOM_CODE_LENGTH = 6;
export const MIN_SEAT_COUNT = 2;
export const MAX_SEAT_COUNT = 4;

const ROOM_PATH = "/rooms/";

export const isSolo = (room) => room.code === null;

export const buildRoomUrl = (publicUrl, code) =>
  `${publicUrl}${ROOM_PATH}${code}`;

/** Returns the code in typed text, or in a pasted invitation that ends with a room's link. */
export const extractRoomCode = (text) =>
  text
    .split(ROOM_PATH)
    .at(-1)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .slice(0, ROOM_CODE_LENGTH);

/** Returns the indexes of the other seats, in the order in which they follow the user. */
export const listOtherSeatIndexes = ({ seats, ownSeatIndex }) =>
  seats
    .slice(1)
    .map((seat, offset) => (ownSeatIndex + offset + 1) % seats.length);
