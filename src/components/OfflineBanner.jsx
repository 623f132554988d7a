import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@hooks/useIsOnline";
import Banner from "./Banner";

/** Renders only while the device is offline. */
const OfflineBanner = ({ message, style }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title={t("common.offline.title")}
      message={message ?? t("common.offline.cachedContent")}
      style={style}
    />
  );
};

export default OfflineBanner;
