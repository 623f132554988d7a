import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { fixedColors } from "@assets/colors";
import { coverColorsByGame, gameColors } from "@assets/gameColors";
import GameTile from "@components/games/GameTile";
import { useBreakpoint } from "@hooks/useBreakpoint";

const COVER_HEIGHT = 136;
const TABLET_COVER_HEIGHT = 264;
const PORTRAIT_TABLET_TILE_SCALE = 1.9;
const TWO_PANE_TILE_SCALE = 1.6;
const FANS_BY_GAME = {
  dominoes: {
    tiles: ["3-5", "6-6", "2-4"],
    tileWidth: 50,
    stepDegrees: 17,
    gap: 14,
  },
  tiles: {
    tiles: ["red-7", "red-8", "joker", "red-10"],
    tileWidth: 56,
    stepDegrees: 7,
    gap: 5,
  },
};
const SPARKLE_PATH =
  "M0 -9Q1.5 -1.5 9 0Q1.5 1.5 0 9Q-1.5 1.5 -9 0Q-1.5 -1.5 0 -9Z";
const SPARKLE_TRANSFORMS = [
  "translate(-135 40)",
  "translate(-150 100) scale(0.6)",
  "translate(142 98)",
];

const GameCover = ({ game }) => {
  const { tiles, tileWidth, stepDegrees, gap } = FANS_BY_GAME[game];
  const { isTablet, isPortraitTablet, isShort, hasTwoPanes } = useBreakpoint();
  const rowScale = hasTwoPanes && !isShort ? TWO_PANE_TILE_SCALE : 1;
  const scale = isPortraitTablet ? PORTRAIT_TABLET_TILE_SCALE : rowScale;
  const height = isTablet && !isShort ? TABLET_COVER_HEIGHT : COVER_HEIGHT;

  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { gap: gap * scale, height, backgroundColor: coverColorsByGame[game] },
      ]}
    >
      <Svg
        width="100%"
        height={height}
        viewBox={`-175 0 350 ${COVER_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cy={132} r={130} fill={gameColors.coverGlow} />
        <Circle cy={132} r={82} fill={gameColors.coverGlow} />
        {SPARKLE_TRANSFORMS.map((transform) => (
          <Path
            key={transform}
            d={SPARKLE_PATH}
            transform={transform}
            fill={fixedColors.white}
          />
        ))}
      </Svg>
      {tiles.map((tile, index) => {
        const offset = index - (tiles.length - 1) / 2;
        const transform = [
          { translateY: (4 + offset ** 2 * stepDegrees * 0.6) * scale },
          { rotate: `${offset * stepDegrees}deg` },
        ];
        return (
          <View key={tile} style={{ transform }}>
            <GameTile game={game} tile={tile} width={tileWidth * scale} />
          </View>
        );
      })}
    </View>
  );
};

export default GameCover;

const styles = StyleSheet.create({
  cover: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});
