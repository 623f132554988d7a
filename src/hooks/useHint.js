import { useMutation } from "@tanstack/react-query";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";
import { useRoom, useTurnState } from "./useRoom";

/** Reveals this turn's hint in two steps. Both callbacks receive the suggested action. */
export const useHint = ({ onRevealTile, onRevealMove }) => {
  const { sendRequest } = useRoom();
  const [hint, setHint] = useTurnState({ action: null, isMoveRevealed: false });
  const request = useMutation({
    mutationFn: () => sendRequest({ type: "request_hint" }),
    onError: (error) =>
      displayToast(getErrorMessage(error), { tone: "danger" }),
  });

  const revealTile = ({ action }) => {
    setHint({ action, isMoveRevealed: false });
    onRevealTile(action);
  };

  const revealNextStep = () => {
    if (hint.action) {
      setHint({ ...hint, isMoveRevealed: true });
      onRevealMove(hint.action);
    } else {
      request.mutate(undefined, { onSuccess: revealTile });
    }
  };

  return { ...hint, isLoading: request.isPending, revealNextStep };
};
