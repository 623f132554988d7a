import { useTranslation } from "react-i18next";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { getErrorMessage } from "@utils/getErrorMessage";
import Banner from "./Banner";

/** Explains a failed action, with Retry if `onRetry` is given. Renders nothing without `error`. */
const ErrorBanner = ({ error, onRetry, style }) => {
  const { t } = useTranslation();

  const message = error && getErrorMessage(error);
  useAnnouncement(message);

  if (!error) {
    return null;
  }
  const action = onRetry && {
    label: t("common.retry"),
    onPress: () => onRetry(),
  };
  return (
    <Banner tone="danger" message={message} action={action} style={style} />
  );
};

export default ErrorBanner;
