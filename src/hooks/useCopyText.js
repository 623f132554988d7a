import { useTranslation } from "react-i18next";
import { displayToast } from "@utils/displayToast";
import { useServices } from "./useServices";

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export const useCopyText = () => {
  const { t } = useTranslation();
  const { clipboard } = useServices();

  return (text) => {
    clipboard.copyText(text);
    displayToast(t("common.copied"));
  };
};
