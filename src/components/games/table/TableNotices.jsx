import Bot from "lucide-react-native/icons/bot";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import ConnectionBanner from "@components/games/ConnectionBanner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useHasTimedOut } from "@hooks/useHasTimedOut";
import { useRoom } from "@hooks/useRoom";
import { listOtherSeatIndexes } from "@utils/games/rooms";
import AbsenceNotice from "./AbsenceNotice";
import TableLabel from "./TableLabel";

const isAbsent = (seat) =>
  seat.replacementReason !== null || seat.replacementRemainingMs !== null;

/** Reports a lost connection, a timeout, an absence, a replacement or a rematch request. */
const TableNotices = () => {
  const { t } = useTranslation();
  const { snapshot, isConnected, sendCommand } = useRoom();
  const { seats, ownSeatIndex, rematchRequesterName } = snapshot;
  const hasTimedOut = useHasTimedOut();
  const absentSeatIndexes = listOtherSeatIndexes(snapshot).filter((seatIndex) =>
    isAbsent(seats[seatIndex]),
  );

  const isOwnSeatReplaced =
    isConnected && Boolean(seats[ownSeatIndex].replacementReason);

  useAnnouncement(isOwnSeatReplaced && t("games.table.computerPlaying_own"));

  return (
    <View style={styles.notices}>
      <ConnectionBanner />
      {isOwnSeatReplaced && (
        <Banner
          tone="warning"
          icon={Bot}
          title={t("games.table.computerPlaying_own")}
          action={{
            label: t("games.table.reclaim"),
            onPress: () => sendCommand({ type: "reclaim_seat" }),
          }}
        />
      )}
      {hasTimedOut && !isOwnSeatReplaced && (
        <TableLabel icon={Timer} text={t("games.table.timedOut")} />
      )}
      {Boolean(rematchRequesterName) && (
        <TableLabel
          isEmphasized
          icon={Users}
          text={t("games.results.rematchRequest", {
            name: rematchRequesterName,
          })}
        />
      )}
      {isConnected &&
        absentSeatIndexes.map((seatIndex) => (
          <AbsenceNotice key={seatIndex} seatIndex={seatIndex} />
        ))}
    </View>
  );
};

export default TableNotices;

const styles = StyleSheet.create({
  notices: { ...contentColumn, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
