import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import { useTheme } from "@hooks/useTheme";
import { readCardToken } from "@utils/esims/readCardToken";
import DestinationThumbnail from "./DestinationThumbnail";
import HostedPage from "./HostedPage";

const CardPageSheet = ({
  checkout: { offer, cardPageUrl },
  onToken,
  onClose,
}) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  // A new URL would reload the page and clear the typed card details.
  const [url] = useState(`${cardPageUrl}&theme=${isDark ? "dark" : "light"}`);

  const handleMessage = ({ nativeEvent }) => {
    const token = readCardToken(nativeEvent, cardPageUrl);
    if (token) {
      onToken(token);
    }
  };

  return (
    <BottomSheet
      title={t("esims.checkout.cardPage")}
      subtitle={t("esims.checkout.cardPrivacy")}
      leading={<DestinationThumbnail destination={offer.destination} />}
      isFullHeight
      onClose={onClose}
    >
      <HostedPage
        label={t("esims.checkout.cardPage")}
        url={url}
        onMessage={handleMessage}
      />
    </BottomSheet>
  );
};

export default CardPageSheet;
