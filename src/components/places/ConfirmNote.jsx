import { useTranslation } from "react-i18next";
import Note from "@components/Note";

const ConfirmNote = ({ style }) => {
  const { t } = useTranslation();
  return <Note text={t("places.confirmNote")} style={style} />;
};

export default ConfirmNote;
