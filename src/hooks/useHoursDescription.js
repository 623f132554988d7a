import { describeHours } from "@utils/placeText";
import { useNow } from "./useNow";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns `describeHours` for the current time, and follows the clock. */
export const useHoursDescription = (place) =>
  describeHours(place, useNow(UPDATE_INTERVAL_MS));
