import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";

const MapScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Map")} />;
};

export default MapScreen;
