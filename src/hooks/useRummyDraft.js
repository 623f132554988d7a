import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { QUERY_KEYS } from "@api/queryKeys";
import { applyDraftCheck } from "@utils/games/rummyDraft";
import { useRoom, useTurnState } from "./useRoom";

/** This turn's private arrangement of the table, with the server's check of it. */
export const useRummyDraft = (selectedTiles) => {
  const { snapshot, isOwnTurn, canAct, sendRequest } = useRoom();
  const { roomId, turnIndex, view } = snapshot;
  const [revisions, setRevisions] = useTurnState([]);
  const sets = revisions.at(-1) ?? view.table;
  const isChanged = revisions.length > 0;
  const needsCheck = isOwnTurn && (isChanged || selectedTiles.length > 0);

  const checkQuery = useQuery({
    queryKey: QUERY_KEYS.draftCheck({ roomId, turnIndex, sets, selectedTiles }),
    queryFn: () => sendRequest({ type: "check_draft", sets, selectedTiles }),
    enabled: needsCheck && canAct,
    placeholderData: keepPreviousData,
  });
  const lastCheck = needsCheck ? checkQuery.data : undefined;
  const check = checkQuery.isPlaceholderData ? undefined : lastCheck;

  return {
    sets: applyDraftCheck(sets, lastCheck),
    check,
    isChanged,
    replaceSets: (nextSets) => setRevisions([...revisions, nextSets]),
    undoChange: () => setRevisions(revisions.slice(0, -1)),
    resetChanges: () => setRevisions([]),
  };
};
