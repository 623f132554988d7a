import Bot from "lucide-react-native/icons/bot";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useRemainingSeconds, useRoom } from "@hooks/useRoom";
import { getSeatName } from "@utils/games/roomText";
import TableLabel from "./TableLabel";

const AbsenceNotice = ({ seatIndex }) => {
  const { t } = useTranslation();
  const { seats } = useRoom().snapshot;
  const name = getSeatName(seats, seatIndex);
  const { replacementReason, replacementRemainingMs } = seats[seatIndex];
  const seconds = useRemainingSeconds(replacementRemainingMs);

  useAnnouncement(
    t(
      replacementReason
        ? "games.table.computerPlaying"
        : "games.table.awayAnnouncement",
      { name },
    ),
  );

  return replacementReason ? (
    <TableLabel icon={Bot} text={t("games.table.computerPlaying", { name })} />
  ) : (
    <TableLabel
      icon={WifiOff}
      text={t("games.table.playerAway", { name, seconds })}
    />
  );
};

export default AbsenceNotice;
