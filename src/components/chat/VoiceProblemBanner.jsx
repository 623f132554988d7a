import MicOff from "lucide-react-native/icons/mic-off";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useServices } from "@hooks/useServices";

const VoiceProblemBanner = ({ problem }) => {
  const { t } = useTranslation();
  const { links } = useServices();
  const message = t(`chat.voice.problems.${problem}`);
  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () => links.openSettings(),
  };

  useAnnouncement(message);

  return (
    <Banner
      tone="warning"
      icon={MicOff}
      message={message}
      action={problem === "denied" ? settingsAction : undefined}
    />
  );
};

export default VoiceProblemBanner;
