import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsOnline } from "@hooks/useIsOnline";
import { useRoom } from "@hooks/useRoom";

/** Renders only while the room's connection is down. */
const ConnectionBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isConnected, closeReason } = useRoom();

  const title =
    !isConnected &&
    !closeReason &&
    t(isOnline ? "games.connection.reconnecting" : "games.offline");

  useAnnouncement(title);

  return title && <Banner tone="warning" icon={WifiOff} title={title} />;
};

export default ConnectionBanner;
