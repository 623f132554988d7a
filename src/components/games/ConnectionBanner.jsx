import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useIsOnline } from "@hooks/useIsOnline";
import { useRoom } from "@hooks/useRoom";

/** Renders only while the room's connection is down. */
const ConnectionBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isConnected, closeReason } = useRoom();

  if (isConnected || closeReason) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t(isOnline ? "games.connection.reconnecting" : "games.offline")}
    />
  );
};

export default ConnectionBanner;
