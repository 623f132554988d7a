import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useServices } from "@hooks/useServices";
import Button from "./Button";

/** Copies `text` and confirms in its own label. */
const CopyButton = ({ label, text, ...buttonProps }) => {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const [copiedText, setCopiedText] = useState();
  const isCopied = copiedText === text;
  useAnnouncement(isCopied && t("common.copied"));

  const copyText = () => {
    clipboard.copyText(text);
    setCopiedText(text);
  };

  return (
    <Button
      label={isCopied ? t("common.copied") : label}
      icon={isCopied ? Check : Copy}
      isCompact
      onPress={copyText}
      {...buttonProps}
    />
  );
};

export default CopyButton;
