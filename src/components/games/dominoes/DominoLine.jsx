import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { gameColors } from "@assets/gameColors";
import { spacing } from "@assets/tokens";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useRoom } from "@hooks/useRoom";
import { formatList } from "@utils/games/roomText";
import { describeDomino } from "@utils/games/tiles";
import DominoLayout from "./DominoLayout";

/** The table's surface, which measures itself for `DominoLayout`. */
const DominoLine = ({ turn }) => {
  const { t } = useTranslation();
  const { view } = useRoom().snapshot;
  const [size, onLayout] = useLayoutSize();
  // Only a new width changes where the line turns, so a notice above the table moves no tile.
  const [initialSize, setInitialSize] = useState(null);
  if (size?.width !== initialSize?.width) {
    setInitialSize(size);
  }

  const label = t("games.dominoes.line", {
    count: view.line.length,
    ends: formatList(Object.values(view.openEnds), "and"),
    tiles: view.line.map(({ tile }) => describeDomino(tile)).join(", "),
  });

  return (
    <View style={styles.surface}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
          <Circle r={50} fill={gameColors.tableGlow} />
          <Circle r={35} fill={gameColors.tableGlow} />
        </Svg>
      </View>
      {initialSize && (
        <DominoLayout
          turn={turn}
          size={size}
          aspectRatio={initialSize.width / initialSize.height}
        />
      )}
    </View>
  );
};

export default DominoLine;

const styles = StyleSheet.create({
  surface: { flex: 1, marginHorizontal: spacing.md, marginTop: spacing.xs },
});
