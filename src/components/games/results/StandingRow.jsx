import Trophy from "lucide-react-native/icons/trophy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import SeatAvatar from "@components/games/SeatAvatar";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import TitleBlock from "@components/TitleBlock";
import { useRoom } from "@hooks/useRoom";
import { useTheme } from "@hooks/useTheme";
import { getSeatTitle } from "@utils/games/roomText";
import { describeTile } from "@utils/games/tiles";
import RevealedTile from "./RevealedTile";

const AVATAR_SIZE = 36;

const StandingRow = ({ standing }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { snapshot } = useRoom();
  const { game, seats } = snapshot;
  const { seatIndex, tiles, isWinner, score, note } = standing;
  const title = getSeatTitle(snapshot, seatIndex);
  const scoreUnit = t(`games.results.scoreUnits.${game}`);
  const labelParts = [
    title,
    isWinner && t("games.results.winner"),
    `${score} ${scoreUnit}`,
    note,
    ...tiles.map((tile) => describeTile(game, tile)),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(", ")}
      style={[
        styles.standing,
        isWinner && { backgroundColor: colors.accentSubtle },
      ]}
    >
      <View style={styles.summary}>
        <SeatAvatar name={seats[seatIndex].name} size={AVATAR_SIZE} />
        <TitleBlock title={title} subtitle={note} numberOfLines={2} />
        {isWinner && <Icon source={Trophy} color="warning" />}
        <View>
          <ThemedText variant="title3" align="right">
            {score}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary" align="right">
            {scoreUnit}
          </ThemedText>
        </View>
      </View>
      {tiles.length > 0 && (
        <View style={styles.tiles}>
          {tiles.map((tile) => (
            <RevealedTile key={tile} game={game} tile={tile} />
          ))}
        </View>
      )}
    </View>
  );
};

export default StandingRow;

const styles = StyleSheet.create({
  standing: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "flex-start",
    gap: spacing.xxs,
    marginLeft: AVATAR_SIZE + spacing.md,
    padding: spacing.xs,
    borderRadius: radii.xs,
    backgroundColor: fixedColors.gameTable,
  },
});
