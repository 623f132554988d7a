import { useTranslation } from "react-i18next";
import { displayToast } from "@utils/displayToast";
import { useCopyText } from "./useCopyText";
import { useServices } from "./useServices";

/**
 * Returns a function that opens `url` in another app. If none can, as with a phone number on a
 * tablet, it offers to copy `fallbackText`.
 */
export const useOpenUrl = () => {
  const { t } = useTranslation();
  const { links } = useServices();
  const copyText = useCopyText();

  return async (url, fallbackText = url) => {
    try {
      await links.openUrl(url);
    } catch {
      const action = {
        label: t("common.copy"),
        onPress: () => copyText(fallbackText),
      };
      displayToast(t("common.linkFailed"), { tone: "warning", action });
    }
  };
};
