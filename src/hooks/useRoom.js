import { useCallback, useContext, useState } from "react";
import { RoomContext } from "@context/RoomContext";
import { useNow } from "./useNow";

const COUNTDOWN_INTERVAL_MS = 250;

export const useRoom = () => useContext(RoomContext);

/** Like `useState`, but the value returns to `initialValue` at each new turn. */
export const useTurnState = (initialValue) => {
  const { turnIndex } = useRoom().snapshot;
  const [stored, setStored] = useState(null);
  const setValue = useCallback(
    (value) => setStored({ turnIndex, value }),
    [turnIndex],
  );
  return [
    stored?.turnIndex === turnIndex ? stored.value : initialValue,
    setValue,
  ];
};

/** Counts down from `remainingMs`, a duration in the current snapshot. */
export const useRemainingSeconds = (remainingMs) => {
  const { receivedAt } = useRoom().snapshot;
  const elapsedMs = Math.max(0, useNow(COUNTDOWN_INTERVAL_MS) - receivedAt);
  return Math.max(0, Math.ceil((remainingMs - elapsedMs) / 1000));
};
