import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Hourglass from "lucide-react-native/icons/hourglass";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Badge from "@components/Badge";
import SeatAvatar from "@components/games/SeatAvatar";
import IconButton from "@components/IconButton";
import ListItem from "@components/ListItem";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { getSeatName, getSeatTitle } from "@utils/games/roomText";

const LobbySeat = ({ seatIndex, onEdit }) => {
  const { t } = useTranslation();
  const { snapshot } = useRoom();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const seat = snapshot.seats[seatIndex];
  const isComputer = seat.name === null;
  const hasBadge = !isNarrow && !hasLargeText;
  const hasTally = snapshot.seats.some(({ winCount }) => winCount > 0);

  const getStatus = () => {
    if (!isComputer && !seat.isConnected) {
      return { tone: "warning", icon: WifiOff, label: t("games.seats.away") };
    }
    return seat.isReady
      ? { tone: "success", icon: Check, label: t("games.lobby.ready") }
      : { tone: "muted", icon: Hourglass, label: t("games.lobby.deciding") };
  };

  const status = getStatus();
  const roleKey = seat.isHost ? "games.lobby.host" : "games.lobby.guest";
  const details = [
    t(isComputer ? `games.options.levels.${seat.botLevel}` : roleKey),
    snapshot.options.hasPartners &&
      t("games.lobby.team", { number: (seatIndex % 2) + 1 }),
    hasTally && t("games.lobby.winCount", { count: seat.winCount }),
    !hasBadge && status.label,
  ];

  return (
    <ListItem
      title={getSeatTitle(snapshot, seatIndex)}
      subtitle={details.filter(Boolean).join(" · ")}
      numberOfLines={2}
      leading={<SeatAvatar name={seat.name} />}
      trailing={
        <View style={styles.trailing}>
          {hasBadge && <Badge {...status} />}
          {onEdit && (
            <IconButton
              variant="subtle"
              label={t("games.lobby.editSeat", {
                name: getSeatName(snapshot.seats, seatIndex),
              })}
              icon={Ellipsis}
              onPress={onEdit}
            />
          )}
        </View>
      }
    />
  );
};

export default LobbySeat;

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center" },
});
