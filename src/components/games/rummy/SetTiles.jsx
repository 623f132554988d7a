import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import RummyTile from "@components/games/RummyTile";
import DraggableTile from "@components/games/table/DraggableTile";
import { countSetColumns } from "@utils/games/rummyLayout";
import { describeRummyTile } from "@utils/games/tiles";

/** The tiles of one set. In an overview `cell` they are too small to be controls. */
const SetTiles = ({
  tiles,
  setNumber,
  cell,
  tableWidth,
  turn,
  isCovered,
  scrollAxis,
}) => {
  const { t } = useTranslation();
  const { width, height, isOverview } = cell;
  const { highlightedTiles } = turn;

  const renderFace = (tile) => (
    <RummyTile
      key={tile}
      tile={tile}
      width={width}
      height={height}
      isHighlighted={highlightedTiles.includes(tile)}
    />
  );

  const renderControl = (tile) => {
    const label = t("games.tiles.tileInSet", {
      tile: describeRummyTile(tile),
      number: setNumber,
    });
    return (
      <DraggableTile
        key={tile}
        tile={tile}
        label={
          highlightedTiles.includes(tile)
            ? t("games.tiles.newTile", { tile: label })
            : label
        }
        isSelected={turn.selectedTiles.includes(tile)}
        disabled={!turn.canEdit}
        scrollAxis={scrollAxis}
        onPress={turn.pressTile}
        style={{ width, height }}
      >
        {renderFace(tile)}
      </DraggableTile>
    );
  };

  return (
    <View
      aria-hidden={isCovered}
      style={[
        styles.tiles,
        { width: countSetColumns(tiles, cell, tableWidth) * width },
      ]}
    >
      {tiles.map(isOverview ? renderFace : renderControl)}
    </View>
  );
};

export default SetTiles;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap" },
});
