import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";

const ChatScreen = () => {
  const { t } = useTranslation();
  return <Screen title={t("common.tabs.Chat")} />;
};

export default ChatScreen;
