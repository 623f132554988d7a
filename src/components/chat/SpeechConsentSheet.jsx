import AudioLines from "lucide-react-native/icons/audio-lines";
import Mic from "lucide-react-native/icons/mic";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { useServices } from "@hooks/useServices";
import ConsentSheet from "./ConsentSheet";

const SpeechConsentSheet = ({ onGranted, onClose }) => {
  const { t } = useTranslation();
  const { recipient } = useServices().speech;

  return (
    <ConsentSheet
      icon={Mic}
      title={t("chat.consent.speech.title", { recipient })}
      message={t("chat.consent.speech.message", { recipient })}
      recipient={recipient}
      facts={[
        { icon: AudioLines, text: t("chat.consent.speech.unmasked") },
        { icon: Pencil, text: t("chat.consent.speech.editable") },
      ]}
      onGranted={onGranted}
      onClose={onClose}
    />
  );
};

export default SpeechConsentSheet;
