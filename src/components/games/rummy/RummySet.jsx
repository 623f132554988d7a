import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { gameColors } from "@assets/gameColors";
import { radii, spacing } from "@assets/tokens";
import RummyTile from "@components/games/RummyTile";
import DraggableTile from "@components/games/table/DraggableTile";
import DropTarget from "@components/games/table/DropTarget";
import TableText from "@components/games/table/TableText";
import Icon from "@components/Icon";
import Touchable from "@components/Touchable";
import { MIN_SET_CELL_COUNT, SET_BORDER_WIDTH } from "@utils/games/rummyLayout";
import { describeRummyTile } from "@utils/games/tiles";

const SNAP_DISTANCE = 32;

/** One set on the table. While tiles elsewhere are selected, the whole set is their destination. */
const RummySet = ({
  set,
  setIndex,
  cell,
  turn,
  isChanged,
  addedTiles,
  scrollAxis,
  viewportRef,
}) => {
  const { t } = useTranslation();
  const { selectedTiles } = turn;
  const { width, height, setPadding } = cell;
  const number = setIndex + 1;
  const isDestination =
    turn.canMove && !set.tiles.some((tile) => selectedTiles.includes(tile));
  const isFitting =
    isDestination && turn.draft.check?.fittingSetIndexes.includes(setIndex);
  const moveSelectionHere = () => turn.moveSelectionToSet(setIndex);

  const renderTile = (tile) => {
    const isAdded = addedTiles.includes(tile);
    const label = t("games.tiles.tileInSet", {
      tile: describeRummyTile(tile),
      number,
    });
    return (
      <DraggableTile
        key={tile}
        tile={tile}
        label={isAdded ? t("games.tiles.newTile", { tile: label }) : label}
        isSelected={selectedTiles.includes(tile)}
        disabled={!turn.canEdit}
        scrollAxis={scrollAxis}
        onPress={turn.pressTile}
        style={{ width, height }}
      >
        <RummyTile
          tile={tile}
          width={width}
          height={height}
          isHighlighted={isAdded}
        />
      </DraggableTile>
    );
  };

  return (
    <DropTarget
      snapDistance={SNAP_DISTANCE}
      viewportRef={viewportRef}
      disabled={!turn.canEdit}
      onDrop={moveSelectionHere}
      style={[
        styles.set,
        { padding: setPadding },
        isChanged && styles.changedSet,
        isDestination && styles.destination,
        set.error && styles.invalidSet,
        isFitting && styles.fittingDestination,
      ]}
    >
      <View
        aria-hidden={isDestination}
        style={[styles.tiles, { minWidth: MIN_SET_CELL_COUNT * width }]}
      >
        {set.tiles.map(renderTile)}
      </View>
      {set.error && (
        <View style={styles.error}>
          <TriangleAlert aria-hidden size={14} color={gameColors.invalidSet} />
          <TableText variant="captionStrong" style={styles.errorText}>
            {t(`games.tiles.setErrors.${set.error}.label`)}
          </TableText>
        </View>
      )}
      {isDestination && (
        <Touchable
          aria-label={t("games.tiles.addToSet", {
            number,
            tiles: set.tiles.map(describeRummyTile).join(", "),
            context: isFitting ? "fitting" : undefined,
          })}
          onPress={moveSelectionHere}
          style={StyleSheet.absoluteFill}
        >
          {isFitting && (
            <View style={styles.fitMark}>
              <Icon source={Plus} size="sm" color="black" />
            </View>
          )}
        </Touchable>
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
  changedSet: { borderColor: fixedColors.starOutline },
  destination: {
    borderStyle: "dashed",
    borderColor: fixedColors.textOnGameTable,
  },
  fittingDestination: {
    borderColor: fixedColors.star,
    backgroundColor: gameColors.hoveredTargetFill,
  },
  invalidSet: { borderColor: gameColors.invalidSet },
  tiles: { flexDirection: "row", flexWrap: "wrap" },
  error: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xxs,
  },
  errorText: { color: gameColors.invalidSet },
  fitMark: {
    position: "absolute",
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: fixedColors.star,
  },
});
