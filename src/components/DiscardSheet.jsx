import { useTranslation } from "react-i18next";
import ConfirmSheet from "./ConfirmSheet";

/** Asks before a form with unsaved input closes. */
const DiscardSheet = ({ onDiscard, onClose }) => {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isDestructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
};

export default DiscardSheet;
