import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import BottomSheet from "@components/BottomSheet";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { isDouble } from "@utils/games/tiles";
import GameTile from "./GameTile";

// Each step's picture is a list of tile groups. Dominoes read from left to right.
const PICTURES_BY_GAME = {
  dominoes: {
    match: [["1-4", "4-6", "6-6", "6-3"]],
    draw: [["2-0"], ["5-2"], ["3-4"]],
    score: [["5-3"], ["3-1"]],
    fives: [["5-5", "5-0"]],
  },
  tiles: {
    run: [["blue-3", "blue-4", "joker", "blue-6"]],
    group: [["red-7", "green-7", "black-7"]],
    rearrange: [
      ["red-1", "red-2", "red-3"],
      ["red-4", "blue-4", "green-4"],
    ],
    win: [["green-9", "green-10", "green-11"]],
  },
};
const TILE_WIDTH = 36;

const HowToPlaySheet = ({ game, onClose }) => {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t("games.guide.title")}
      subtitle={t(`games.names.${game}`)}
      onClose={onClose}
    >
      {Object.entries(PICTURES_BY_GAME[game]).map(([step, groups]) => (
        <View key={step} style={styles.step}>
          <View style={styles.picture}>
            {groups.map((tiles) => (
              <View key={tiles[0]} style={styles.group}>
                {tiles.map((tile) => (
                  <GameTile
                    key={tile}
                    game={game}
                    tile={tile}
                    width={TILE_WIDTH}
                    isVertical={game === "tiles" || isDouble(tile)}
                  />
                ))}
              </View>
            ))}
          </View>
          <Heading variant="title3">
            {t(`games.guide.${game}.${step}.title`)}
          </Heading>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t(`games.guide.${game}.${step}.text`)}
          </ThemedText>
        </View>
      ))}
      <Banner message={t("games.guide.fairness")} />
    </BottomSheet>
  );
};

export default HowToPlaySheet;

const styles = StyleSheet.create({
  step: { gap: spacing.xxs, marginBottom: spacing.xs },
  picture: {
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.md,
    minHeight: 76,
    marginBottom: spacing.tight,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: fixedColors.gameTable,
  },
  group: { flexDirection: "row", alignItems: "center" },
});
