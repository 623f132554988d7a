import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Field from "@components/Field";
import TableText from "@components/games/table/TableText";
import { useRoom } from "@hooks/useRoom";
import { abbreviateName, getSeatName } from "@utils/games/roomText";
import { describeTile } from "@utils/games/tiles";
import RevealedTile from "./RevealedTile";

const DrawOrder = () => {
  const { t } = useTranslation();
  const { game, seats, view } = useRoom().snapshot;

  const abbreviateSeat = (seat) => {
    if (seat === null) {
      return "–";
    }
    return seat === view.seat
      ? t("games.seats.you")
      : abbreviateName(getSeatName(seats, seat));
  };

  const renderEntry = ({ tile, seat }) => {
    const name = seat === null ? null : getSeatName(seats, seat);
    const label = t(
      name === null ? "games.results.notDrawn" : "games.results.drawnBy",
      {
        tile: describeTile(game, tile),
        name,
      },
    );
    return (
      <View
        key={tile}
        accessible
        role="img"
        aria-label={label}
        style={styles.entry}
      >
        <RevealedTile game={game} tile={tile} />
        <TableText variant="caption" color="textOnGameTable">
          {abbreviateSeat(seat)}
        </TableText>
      </View>
    );
  };

  return (
    <Field
      label={t("games.results.drawOrder")}
      hint={t("games.results.drawOrderNote")}
    >
      <View style={styles.entries}>
        {view.revealed.drawOrder.map(renderEntry)}
      </View>
    </Field>
  );
};

export default DrawOrder;

const styles = StyleSheet.create({
  entries: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: fixedColors.gameTable,
  },
  entry: { alignItems: "center" },
});
