import { useContext } from "react";
import { RoomContext } from "@context/RoomContext";
import { useKeyedState } from "./useKeyedState";
import { useNow } from "./useNow";

const COUNTDOWN_INTERVAL_MS = 250;

export const useRoom = () => useContext(RoomContext);

/** Like `useState`, but the value returns to `initialValue` at each new turn. */
export const useTurnState = (initialValue) =>
  useKeyedState(initialValue, useRoom().snapshot.turnIndex);

/** Counts down from `remainingMs`, a duration in the current snapshot. */
export const useRemainingSeconds = (remainingMs) => {
  const { receivedAt } = useRoom().snapshot;
  const elapsedMs = Math.max(0, useNow(COUNTDOWN_INTERVAL_MS) - receivedAt);
  return Math.max(0, Math.ceil((remainingMs - elapsedMs) / 1000));
};
