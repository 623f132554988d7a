import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { motion, radii, spacing } from "@assets/tokens";
import EntryAnimation from "@components/games/EntryAnimation";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useRoom } from "@hooks/useRoom";
import { useThemedStyles } from "@hooks/useTheme";
import { layOutTray } from "@utils/games/trayLayout";

const DEAL_OFFSET = -48;

/**
 * The user's tiles in a grid that scrolls sideways when it is full, keeping `focusedTile` in view.
 * `getGrid(width)` returns `{ rowCount, maxCellWidth }`, and `renderTile` receives the tile and its
 * `{ width, height, scrollAxis, viewportRef }`.
 */
const TileTray = ({ tiles, height, focusedTile, getGrid, renderTile }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isNarrow } = useBreakpoint();
  const isDeal = useRoom().snapshot.view.history.length === 0;
  const windowSize = useWindowDimensions();
  const [size, onLayout] = useLayoutSize();
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);

  const { width } = size ?? windowSize;
  const grid = getGrid(width);
  const { columnCount, cellWidth, isScrollable } = layOutTray(
    tiles.length,
    width,
    grid,
  );
  const focusedColumn = tiles.indexOf(focusedTile) % columnCount;
  const cell = {
    width: cellWidth,
    height: height / grid.rowCount,
    scrollAxis: isScrollable ? "horizontal" : "none",
    viewportRef,
  };

  useEffect(() => {
    if (isScrollable && focusedColumn >= 0) {
      scrollRef.current.scrollTo({
        x: Math.max(0, (focusedColumn + 0.5) * cellWidth - width / 2),
      });
    }
  }, [cellWidth, focusedColumn, width, isScrollable]);

  return (
    <View
      ref={viewportRef}
      role="group"
      aria-label={t("games.table.ownTiles")}
      onLayout={onLayout}
      style={[styles.tray, isNarrow && styles.narrowTray]}
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        persistentScrollbar
        scrollEnabled={isScrollable}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.grid, { width: columnCount * cellWidth, height }]}>
          {tiles.map((tile, index) => (
            <EntryAnimation
              key={tile}
              delayMs={isDeal ? index * motion.staggerMs : 0}
              offsetY={DEAL_OFFSET}
            >
              {renderTile(tile, cell)}
            </EntryAnimation>
          ))}
        </View>
      </ScrollView>
    </View>
  );
};

export default TileTray;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    tray: {
      marginHorizontal: spacing.lg,
      borderRadius: radii.lg,
      overflow: "hidden",
      backgroundColor: colors.accent,
    },
    narrowTray: { marginHorizontal: spacing.xs, borderRadius: radii.sm },
    content: {
      flexGrow: 1,
      justifyContent: "center",
      paddingTop: spacing.tight,
      paddingBottom: spacing.xs,
    },
    grid: { flexDirection: "row", flexWrap: "wrap", alignContent: "center" },
  });
