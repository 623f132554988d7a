import Accessibility from "lucide-react-native/icons/accessibility";
import { useTranslation } from "react-i18next";
import Note from "@components/Note";

const TONES_BY_TAG = { no_wheelchair: "danger", wheelchair: "success" };

const AccessNote = ({ tags }) => {
  const { t } = useTranslation();
  const tag = Object.keys(TONES_BY_TAG).find((key) => tags.includes(key));

  return (
    <Note
      icon={Accessibility}
      tone={TONES_BY_TAG[tag]}
      text={t(`trips.access.${tag ?? "unknown"}`)}
    />
  );
};

export default AccessNote;
