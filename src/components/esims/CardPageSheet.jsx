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
        url={`${cardPageUrl}&theme=${isDark ? "dark" : "light"}`}
        onMessage={handleMessage}
      />
    </BottomSheet>
  );
};

export default CardPageSheet;
