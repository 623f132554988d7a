import Layers from "lucide-react-native/icons/layers";
import Sigma from "lucide-react-native/icons/sigma";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, sizes, spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import GameTile from "@components/games/GameTile";
import DragArea from "@components/games/table/DragArea";
import HintButton from "@components/games/table/HintButton";
import PanelButton from "@components/games/table/PanelButton";
import TableFrame from "@components/games/table/TableFrame";
import TableLabel from "@components/games/table/TableLabel";
import TableText from "@components/games/table/TableText";
import { useDominoTurn } from "@hooks/useDominoTurn";
import { useRoom } from "@hooks/useRoom";
import {
  describeLatestEvents,
  getDominoInstruction,
} from "@utils/games/turnText";
import DominoHand from "./DominoHand";
import DominoLine from "./DominoLine";

const DominoTable = () => {
  const { t } = useTranslation();
  const { snapshot, isOwnTurn } = useRoom();
  const { view } = snapshot;
  const turn = useDominoTurn();

  return (
    <DragArea
      renderPreview={(tile) => (
        <GameTile game="dominoes" tile={tile} width={36} />
      )}
      onDragStart={turn.selectTile}
    >
      <TableFrame
        subtitle={t("games.dominoes.progress", {
          round: view.roundNumber,
          target: view.targetScore,
        })}
        instruction={getDominoInstruction(view, turn)}
        tools={
          <Badge
            label={t("games.dominoes.ownScore", {
              points: view.scores[view.seat],
            })}
          />
        }
        hand={<DominoHand key={view.roundNumber} turn={turn} />}
        actions={
          <>
            <HintButton hint={turn.hint} />
            <PanelButton
              label={t("games.dominoes.play")}
              disabled={!turn.defaultEnd}
              onPress={() => turn.playTile(turn.selectedTile, turn.defaultEnd)}
            />
          </>
        }
      >
        <DominoLine turn={turn} />
        <View style={styles.facts}>
          <TableText
            variant="caption"
            color="textOnGameTable"
            numberOfLines={2}
            style={styles.events}
          >
            {isOwnTurn && describeLatestEvents(snapshot)}
          </TableText>
          {view.endTotal !== null && view.line.length > 0 && (
            <TableLabel
              icon={Sigma}
              text={t("games.dominoes.endTotal", { total: view.endTotal })}
              isEmphasized={snapshot.events.some((event) => event.points > 0)}
            />
          )}
          {view.options.variant !== "block" && !view.options.hasPartners && (
            <TableLabel
              icon={Layers}
              text={t("games.dominoes.boneyard", { count: view.boneyardCount })}
            />
          )}
        </View>
      </TableFrame>
    </DragArea>
  );
};

export default DominoTable;

const styles = StyleSheet.create({
  facts: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  events: { flex: 1 },
});
