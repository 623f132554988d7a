import { useEffect, useRef } from "react";
import { announceText } from "@utils/announceText";
import { describeLatestEvents, describeTurnOwner } from "@utils/games/turnText";
import { useRoom } from "./useRoom";
import { useServices } from "./useServices";

/**
 * Vibrates when the user's turn starts. A screen reader hears each turn's events once, and
 * each new `instruction` during the user's turn.
 */
export const useTurnSignals = (instruction) => {
  const { haptics } = useServices();
  const { snapshot, isOwnTurn, pendingAction } = useRoom();
  const { turnIndex } = snapshot;
  const summary = `${describeLatestEvents(snapshot)} ${describeTurnOwner(snapshot)}.`;
  const announcedTurnRef = useRef(null);
  const ownInstruction = isOwnTurn && !pendingAction ? instruction : "";

  useEffect(() => {
    if (isOwnTurn) {
      haptics.signalTurn();
    }
  }, [haptics, isOwnTurn, turnIndex]);

  useEffect(() => {
    const isNewTurn = announcedTurnRef.current !== turnIndex;
    announcedTurnRef.current = turnIndex;
    const announcement = isNewTurn
      ? `${summary} ${ownInstruction}`.trim()
      : ownInstruction;
    if (announcement) {
      announceText(announcement);
    }
  }, [ownInstruction, summary, turnIndex]);
};
