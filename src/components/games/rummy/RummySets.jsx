import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { spacing } from "@assets/tokens";
import EntryAnimation from "@components/games/EntryAnimation";
import TableText from "@components/games/table/TableText";
import IconButton from "@components/IconButton";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useRoom, useTurnState } from "@hooks/useRoom";
import {
  chooseOverviewCell,
  chooseTouchCell,
  ERROR_TAG_OVERHANG,
  isTableCrowded,
  SET_COLUMN_GAP,
  SMALLEST_TOUCH_CELL,
} from "@utils/games/rummyLayout";
import RummySet from "./RummySet";
import SetControls from "./SetControls";

// The changed sets of one move appear in turn within this time.
const SET_SEQUENCE_MS = 800;

/**
 * The sets on the table, and the controls that act on the selected tiles. A crowded table is an
 * overview of small tiles, in which the user opens a set to select from it.
 */
const RummySets = ({ turn }) => {
  const { t } = useTranslation();
  const { view } = useRoom().snapshot;
  const windowSize = useWindowDimensions();
  const { isTablet } = useBreakpoint();
  const { enteringSetKeys } = turn;
  const [measuredSize, onLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isZoomedOut, setIsZoomedOut] = useState(true);
  const [openSetKey, setOpenSetKey] = useTurnState(null);
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);

  const { sets } = turn.draft;
  const size = measuredSize ?? windowSize;
  const draftSets = sets.map((set) => set.tiles);
  // The draft is ignored, so that the table's controls do not change in the middle of a turn.
  const isCrowded = isTableCrowded(view.table, size);
  const cell =
    isCrowded && isZoomedOut
      ? chooseOverviewCell(draftSets, size, { initialSets: view.table })
      : chooseTouchCell(draftSets, size, { isTablet });
  const getSetCell = ({ key, tiles }) => {
    const isOpen =
      turn.selectedTiles.length > 0
        ? tiles.some((tile) => turn.selectedTiles.includes(tile))
        : key === openSetKey;
    return cell.isOverview && isOpen ? SMALLEST_TOUCH_CELL : cell;
  };
  const isScrollable = Math.floor(contentHeight) > Math.ceil(size.height);

  const entryIntervalMs = SET_SEQUENCE_MS / Math.max(1, enteringSetKeys.length);

  // New sets are appended, which can put them out of view.
  const lastSet = sets.at(-1);
  useEffect(() => {
    scrollRef.current.scrollToEnd();
  }, [lastSet?.key, lastSet?.error]);

  return (
    <>
      <View ref={viewportRef} onLayout={onLayout} style={styles.viewport}>
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          indicatorStyle="white"
          scrollEnabled={isScrollable}
          onContentSizeChange={(width, height) =>
            setContentHeight(height - ERROR_TAG_OVERHANG)
          }
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <View style={[styles.sets, { rowGap: cell.rowGap }]}>
            {sets.map((set, index) => (
              <EntryAnimation
                key={set.key}
                isEnabled={enteringSetKeys.includes(set.key)}
                delayMs={
                  Math.max(0, enteringSetKeys.indexOf(set.key)) *
                  entryIntervalMs
                }
                offsetY={-spacing.xl}
                style={set.error && styles.invalidSet}
              >
                <RummySet
                  set={set}
                  setIndex={index}
                  cell={getSetCell(set)}
                  tableWidth={size.width}
                  turn={turn}
                  scrollAxis={isScrollable ? "vertical" : "none"}
                  viewportRef={viewportRef}
                  onOpen={() => setOpenSetKey(set.key)}
                />
              </EntryAnimation>
            ))}
          </View>
          {sets.length === 0 && (
            <TableText
              variant="bodySmall"
              color="textOnGameTable"
              align="center"
              numberOfLines={4}
              style={styles.emptyText}
            >
              {t("games.tiles.emptyTable")}
            </TableText>
          )}
        </ScrollView>
      </View>
      <SetControls turn={turn}>
        {isCrowded && (
          <IconButton
            variant="onGameTable"
            label={t(
              isZoomedOut ? "games.tiles.zoomIn" : "games.tiles.zoomOut",
            )}
            icon={isZoomedOut ? ZoomIn : ZoomOut}
            onPress={() => setIsZoomedOut(!isZoomedOut)}
          />
        )}
      </SetControls>
    </>
  );
};

export default RummySets;

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: spacing.xs },
  // The last row's error tags extend below the viewport.
  scrollView: { marginBottom: -ERROR_TAG_OVERHANG },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingBottom: ERROR_TAG_OVERHANG,
  },
  sets: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: SET_COLUMN_GAP,
    justifyContent: "center",
  },
  invalidSet: { zIndex: 1 },
  emptyText: { alignSelf: "center", maxWidth: 260 },
});
