import Globe from "lucide-react-native/icons/globe";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import { useOpenUrl } from "./useOpenUrl";

const getHostName = (url) => url.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, "");

/** Returns `{ label, value, icon, onPress }` for the phone and the website, where listed. */
export const useContactActions = ({ phone, website }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return [
    phone && {
      label: t("places.call"),
      value: phone,
      icon: Phone,
      onPress: () => openUrl(`tel:${phone.replace(/[^+\d]/g, "")}`, phone),
    },
    website && {
      label: t("places.website"),
      value: getHostName(website),
      icon: Globe,
      onPress: () => openUrl(website),
    },
  ].filter(Boolean);
};
