import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import SeatAvatar from "@components/games/SeatAvatar";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { MIN_SEAT_COUNT } from "@utils/games/rooms";
import { getSeatName } from "@utils/games/roomText";
import { describeLastMove } from "@utils/games/turnText";
import TableText from "./TableText";

const PlayerSeat = ({ seatIndex, hasAvatar }) => {
  const { t } = useTranslation();
  const { snapshot } = useRoom();
  const { seats, view, options, ownSeatIndex } = snapshot;
  const { isShort } = useBreakpoint();
  const seat = seats[seatIndex];
  const isComputer = seat.name === null;
  const isActive = view.currentSeat === seatIndex;

  const joinParts = (parts) => parts.filter(Boolean).join(" · ");
  const title = joinParts([
    getSeatName(seats, seatIndex),
    isComputer &&
      hasAvatar &&
      seats.length === MIN_SEAT_COUNT &&
      t(`games.options.levels.${seat.botLevel}`),
  ]);
  const details = joinParts([
    t("games.seats.tileCount", { count: view.handSizes[seatIndex] }),
    view.scores && t("games.seats.points", { points: view.scores[seatIndex] }),
  ]);
  const tags = [
    !isComputer && !seat.isConnected && t("games.seats.away"),
    options.hasPartners &&
      seatIndex % 2 === ownSeatIndex % 2 &&
      t("games.seats.partner"),
    isActive ? t("games.seats.playing") : describeLastMove(snapshot, seatIndex),
  ].filter(Boolean);

  return (
    <View
      accessible
      aria-label={joinParts([title, details, ...tags])}
      style={[
        styles.seat,
        isShort && styles.shortSeat,
        isActive && styles.activeSeat,
      ]}
    >
      {hasAvatar && (
        <SeatAvatar
          name={seat.replacementReason ? null : seat.name}
          size={36}
        />
      )}
      <View style={styles.text}>
        <TableText
          variant="label"
          color="white"
          style={!hasAvatar && styles.centeredTitle}
          align={hasAvatar ? "left" : "center"}
        >
          {title}
        </TableText>
        <TableText
          variant="caption"
          color="textOnGameTable"
          align={hasAvatar ? "left" : "center"}
          adjustsFontSizeToFit
        >
          {details}
        </TableText>
      </View>
      {tags.length > 0 && (
        <View
          style={[
            styles.tag,
            isShort && styles.shortSeatTag,
            isActive && styles.activeTag,
          ]}
        >
          <TableText
            variant="captionStrong"
            color="black"
            allowFontScaling={false}
          >
            {tags[0]}
          </TableText>
        </View>
      )}
    </View>
  );
};

export default PlayerSeat;

const styles = StyleSheet.create({
  seat: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: 220,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: fixedColors.gameTableInset,
    backgroundColor: fixedColors.gameTableInset,
  },
  shortSeat: { paddingHorizontal: spacing.xxs, paddingVertical: 0 },
  activeSeat: { borderColor: fixedColors.star },
  text: { flex: 1 },
  centeredTitle: { paddingHorizontal: spacing.xs },
  tag: {
    position: "absolute",
    bottom: -14,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: fixedColors.textOnGameTable,
  },
  shortSeatTag: { bottom: -17 },
  activeTag: { backgroundColor: fixedColors.star },
});
