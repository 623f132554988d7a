import Bot from "lucide-react-native/icons/bot";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useRemainingSeconds } from "@hooks/useRoom";
import TableLabel from "./TableLabel";

const AbsenceNotice = ({ seat }) => {
  const { t } = useTranslation();
  const { name, replacementReason, replacementRemainingMs } = seat;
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
