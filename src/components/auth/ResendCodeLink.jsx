import { useTranslation } from "react-i18next";
import TextLink from "@components/TextLink";
import { useNow } from "@hooks/useNow";
import { formatSeconds } from "@utils/measures";

const RESEND_DELAY_SECONDS = 60;

const ResendCodeLink = ({ sentAt, isSending, onPress }) => {
  const { t } = useTranslation();
  const elapsedSeconds = Math.max(
    0,
    Math.floor((useNow(1000) - sentAt) / 1000),
  );
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds > 0) {
    return (
      <TextLink
        disabled
        label={t("auth.code.resendIn", {
          time: formatSeconds(remainingSeconds),
        })}
      />
    );
  }
  return (
    <TextLink
      label={t("auth.code.resend")}
      disabled={isSending}
      onPress={onPress}
    />
  );
};

export default ResendCodeLink;
