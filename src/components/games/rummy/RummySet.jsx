import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import { radii, spacing } from "@assets/tokens";
import DropTarget from "@components/games/table/DropTarget";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import { SET_BORDER_WIDTH } from "@utils/games/rummyLayout";
import { describeRummyTile } from "@utils/games/tiles";
import SetErrorTag from "./SetErrorTag";
import SetTiles from "./SetTiles";

const SNAP_DISTANCE = 32;

/**
 * One set on the table. While tiles elsewhere are selected, the whole set is their destination.
 * Otherwise, in an overview `cell`, a tap on it calls `onOpen`.
 */
const RummySet = ({
  set,
  setIndex,
  cell,
  tableWidth,
  turn,
  scrollAxis,
  viewportRef,
  onOpen,
}) => {
  const { t } = useTranslation();
  const { selectedTiles } = turn;
  const isHighlighted = turn.highlightedSetKeys.includes(set.key);
  const number = setIndex + 1;
  const tileNames = set.tiles.map(describeRummyTile).join(", ");
  const isDestination =
    turn.canMove && !set.tiles.some((tile) => selectedTiles.includes(tile));
  const isFitting =
    isDestination && turn.draft.check?.fittingSetIndexes.includes(setIndex);
  const moveSelectionHere = () => turn.moveSelectionToSet(setIndex);

  return (
    <DropTarget
      snapDistance={SNAP_DISTANCE}
      viewportRef={viewportRef}
      disabled={!turn.canEdit}
      onDrop={moveSelectionHere}
      style={[
        styles.set,
        { padding: cell.setPadding },
        isHighlighted && styles.highlightedSet,
        isDestination && styles.destination,
        set.error && styles.invalidSet,
        isFitting && styles.fittingDestination,
      ]}
    >
      <SetTiles
        tiles={set.tiles}
        setNumber={number}
        cell={cell}
        tableWidth={tableWidth}
        turn={turn}
        isCovered={isDestination}
        scrollAxis={scrollAxis}
      />
      {set.error && <SetErrorTag error={set.error} />}
      {isDestination && (
        <Touchable
          aria-label={t("games.tiles.addToSet", {
            number,
            tiles: tileNames,
            context: isFitting ? "fitting" : undefined,
          })}
          onPress={moveSelectionHere}
          style={styles.touchArea}
        >
          {isFitting && (
            <View style={styles.fitMark}>
              <Icon source={Plus} size="sm" color="black" />
            </View>
          )}
        </Touchable>
      )}
      {!isDestination && cell.isOverview && (
        <Touchable
          aria-label={t("games.tiles.openSet", { number, tiles: tileNames })}
          onPress={onOpen}
          style={styles.touchArea}
        />
      )}
    </DropTarget>
  );
};

export default RummySet;

const styles = StyleSheet.create({
  set: {
    borderRadius: radii.sm,
    borderWidth: SET_BORDER_WIDTH,
    borderColor: fixedColors.gameTableInset,
    backgroundColor: fixedColors.gameTableInset,
  },
  highlightedSet: { borderColor: fixedColors.starOutline },
  destination: {
    borderStyle: "dashed",
    borderColor: gameColors.idleTarget,
  },
  fittingDestination: {
    borderColor: fixedColors.star,
    backgroundColor: gameColors.hoveredTargetFill,
    boxShadow: `0 0 0 3px ${gameColors.hoveredTargetFill}`,
  },
  invalidSet: { borderColor: gameColors.invalidSet },
  touchArea: { position: "absolute", inset: -SET_BORDER_WIDTH },
  fitMark: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: fixedColors.star,
  },
});
