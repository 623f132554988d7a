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
import { useRoom } from "@hooks/useRoom";
import { useTableChanges } from "@hooks/useTableChanges";
import { chooseTableCell, SET_COLUMN_GAP } from "@utils/games/rummyLayout";
import RummySet from "./RummySet";
import SetControls from "./SetControls";

// The changed sets of one move appear in turn within this time.
const SET_SEQUENCE_MS = 800;
const ERROR_LABEL_HEIGHT = 20;

/** The sets on the table, and the controls that act on the selected tiles. */
const RummySets = ({ turn }) => {
  const { t } = useTranslation();
  const { view } = useRoom().snapshot;
  const windowSize = useWindowDimensions();
  const { isTablet } = useBreakpoint();
  const { latestKeys, changedKeys, addedTiles } = useTableChanges(view);
  const [measuredSize, onLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [isZoomedOut, setIsZoomedOut] = useState(false);
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);

  const { sets, isChanged } = turn.draft;
  const size = measuredSize ?? windowSize;
  const setSizes = sets.map((set) => set.tiles.length);
  const labelsHeight =
    sets.filter((set) => set.error).length * ERROR_LABEL_HEIGHT;
  const tileArea = { width: size.width, height: size.height - labelsHeight };
  const { cell, canZoomOut } = chooseTableCell(setSizes, tileArea, {
    isTablet,
    isZoomedOut,
  });
  const isScrollable = Math.floor(contentHeight) > Math.ceil(size.height);

  const entryIntervalMs = SET_SEQUENCE_MS / Math.max(1, latestKeys.length);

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
          onContentSizeChange={(width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
        >
          <View style={[styles.sets, { rowGap: cell.rowGap }]}>
            {sets.map((set, index) => (
              <EntryAnimation
                key={set.key}
                isEnabled={!isChanged && latestKeys.includes(set.key)}
                delayMs={
                  Math.max(0, latestKeys.indexOf(set.key)) * entryIntervalMs
                }
                offsetY={-spacing.xl}
                style={styles.set}
              >
                <RummySet
                  set={set}
                  setIndex={index}
                  cell={cell}
                  turn={turn}
                  isChanged={changedKeys.includes(set.key)}
                  addedTiles={addedTiles}
                  scrollAxis={isScrollable ? "vertical" : "none"}
                  viewportRef={viewportRef}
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
        {canZoomOut && (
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
  content: { flexGrow: 1, justifyContent: "center" },
  sets: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: SET_COLUMN_GAP,
    justifyContent: "center",
  },
  set: { maxWidth: "100%" },
  emptyText: { alignSelf: "center", maxWidth: 260 },
});
