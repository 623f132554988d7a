import { useTranslation } from "react-i18next";
import HintButton from "@components/games/table/HintButton";
import PanelButton from "@components/games/table/PanelButton";
import { useRoom } from "@hooks/useRoom";

const RummyActions = ({ turn }) => {
  const { t } = useTranslation();
  const { snapshot, canAct, pendingAction, playAction } = useRoom();
  const { draft } = turn;
  const canDraw = snapshot.view.poolCount > 0;

  return (
    <>
      <HintButton hint={turn.hint} isIconOnly />
      {draft.isChanged ? (
        <PanelButton
          variant="outline"
          label={t("games.tiles.reset")}
          disabled={!turn.canEdit}
          onPress={turn.resetChanges}
        />
      ) : (
        <PanelButton
          variant="outline"
          label={t(canDraw ? "games.tiles.draw" : "games.tiles.pass")}
          disabled={!canAct}
          onPress={() =>
            playAction({ type: canDraw ? "draw_tile" : "pass_turn" })
          }
        />
      )}
      <PanelButton
        label={t("common.done")}
        disabled={!canAct || !draft.check?.canSubmit}
        isLoading={pendingAction?.type === "submit_table"}
        onPress={() =>
          playAction({
            type: "submit_table",
            sets: draft.sets.map((set) => set.tiles),
          })
        }
      />
    </>
  );
};

export default RummyActions;
