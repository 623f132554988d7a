import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsOnline } from "@hooks/useIsOnline";
import { useRoom } from "@hooks/useRoom";
import { isSolo } from "@utils/games/rooms";

/** Renders only while the room's connection is down. */
const ConnectionBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { snapshot, isConnected, closeReason } = useRoom();
  const canLoseSeat = snapshot.status === "playing" && !isSolo(snapshot);
  const offlineKey = canLoseSeat ? "games.connection.offline" : "games.offline";

  const title =
    !isConnected &&
    !closeReason &&
    t(isOnline ? "games.connection.reconnecting" : offlineKey);

  useAnnouncement(title);

  return title && <Banner tone="warning" icon={WifiOff} title={title} />;
};

export default ConnectionBanner;
