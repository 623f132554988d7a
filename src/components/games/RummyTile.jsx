import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";
import { fixedColors } from "@assets/colors";
import { fontFamilies } from "@assets/fonts";
import { suitColors } from "@assets/gameColors";
import Illustration from "@components/Illustration";
import { parseRummyTile } from "@utils/games/tiles";
import TileBody from "./TileBody";

const VIEW_WIDTH = 40;
const DEFAULT_HEIGHT_RATIO = 1.35;
// Circle, diamond, triangle and square, so that colour is never the only signal.
const MARK_PATHS_BY_SUIT = {
  red: "M-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0Z",
  blue: "M0 -4.8L4.8 0L0 4.8L-4.8 0Z",
  green: "M0 -4.2L4.8 3.8H-4.8Z",
  black: "M-3.6 -3.6h7.2v7.2h-7.2Z",
};
const CORNER_MARK_PATH = "M28 0.75h4.25a7 7 0 0 1 7 7V12Z";

const RummyTile = ({
  tile,
  width,
  height = width * DEFAULT_HEIGHT_RATIO,
  isHighlighted = false,
}) => {
  const { suit, value } = parseRummyTile(tile);
  const viewHeight = (VIEW_WIDTH * height) / width;

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${viewHeight}`}
      >
        <TileBody
          width={VIEW_WIDTH}
          height={viewHeight}
          isHighlighted={isHighlighted}
        />
        {isHighlighted && (
          <Path d={CORNER_MARK_PATH} fill={fixedColors.starOutline} />
        )}
        {value !== null && (
          <G fill={suitColors[suit]}>
            <SvgText
              x={VIEW_WIDTH / 2}
              y={viewHeight * 0.52}
              fontFamily={fontFamilies.bold}
              fontSize={Math.min(24, viewHeight * 0.52)}
              textAnchor="middle"
            >
              {value}
            </SvgText>
            <Path
              d={MARK_PATHS_BY_SUIT[suit]}
              transform={`translate(${VIEW_WIDTH / 2} ${viewHeight * 0.72})`}
            />
          </G>
        )}
      </Svg>
      {value === null && (
        <View style={styles.joker}>
          <Illustration name="logo-mark" width={width * 0.72} />
        </View>
      )}
    </View>
  );
};

export default memo(RummyTile);

const styles = StyleSheet.create({
  joker: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
