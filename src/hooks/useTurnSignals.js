import { useEffect, useRef } from "react";
import { announceText } from "@utils/announceText";
import { useRoom } from "./useRoom";
import { useServices } from "./useServices";

/**
 * Vibrates when the user's turn starts. A screen reader hears `summary` once per turn, and each
 * new `instruction` during the user's turn.
 */
export const useTurnSignals = ({ summary, instruction }) => {
  const { haptics } = useServices();
  const { snapshot, isOwnTurn, pendingAction } = useRoom();
  const { turnIndex } = snapshot;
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
