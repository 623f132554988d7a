import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";

const GamesScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Games")} />;
};

export default GamesScreen;
