import { StyleSheet, View } from "react-native";
import { coverColorsByGame } from "@assets/gameColors";
import { radii, sizes } from "@assets/tokens";
import GameTile from "@components/games/GameTile";

const TILES_BY_GAME = {
  dominoes: { tile: "5-3", width: 17 },
  tiles: { tile: "red-7", width: 24 },
};

const GameThumbnail = ({ game }) => (
  <View
    style={[styles.thumbnail, { backgroundColor: coverColorsByGame[game] }]}
  >
    <View style={styles.tile}>
      <GameTile game={game} {...TILES_BY_GAME[game]} />
    </View>
  </View>
);

export default GameThumbnail;

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    aspectRatio: 1,
    borderRadius: radii.sm,
  },
  tile: { transform: [{ rotate: "12deg" }] },
});
