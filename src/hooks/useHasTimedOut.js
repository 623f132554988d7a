import { useState } from "react";
import { useRoom } from "./useRoom";

/** Returns whether the server played the user's last turn because its timer ran out. */
export const useHasTimedOut = () => {
  const { snapshot, isOwnTurn, pendingAction } = useRoom();
  const { turnIndex, turnRemainingMs, events, ownSeatIndex } = snapshot;
  const [previous, setPrevious] = useState({ hasTimedOut: false });

  const canTimeOut = isOwnTurn && turnRemainingMs !== null && !pendingAction;
  const isNewTurn = turnIndex !== previous.turnIndex;
  const isTimeout =
    isNewTurn && previous.canTimeOut && events[0]?.seat === ownSeatIndex;
  const hasTimedOut = !pendingAction && (isTimeout || previous.hasTimedOut);

  if (isNewTurn || canTimeOut !== previous.canTimeOut) {
    setPrevious({ turnIndex, canTimeOut, hasTimedOut });
  }
  return hasTimedOut;
};
