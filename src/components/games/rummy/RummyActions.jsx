import { useTranslation } from "react-i18next";
import HintButton from "@components/games/table/HintButton";
import PanelButton from "@components/games/table/PanelButton";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";

const RummyActions = ({ turn }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const { snapshot, canAct, pendingAction, playAction } = useRoom();
  const { draft } = turn;
  const canDraw = snapshot.view.poolCount > 0;
  const drawLabel = t(
    hasLargeText ? "games.tiles.drawShort" : "games.tiles.draw",
  );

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
          label={canDraw ? drawLabel : t("games.tiles.pass")}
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
