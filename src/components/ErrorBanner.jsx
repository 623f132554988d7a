import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@utils/getErrorMessage";
import Banner from "./Banner";

/** Explains a failed action, with Retry if `onRetry` is given. Renders nothing without `error`. */
const ErrorBanner = ({ error, onRetry, style }) => {
  const { t } = useTranslation();

  if (!error) {
    return null;
  }
  const action = onRetry && {
    label: t("common.retry"),
    onPress: () => onRetry(),
  };
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={action}
      style={style}
    />
  );
};

export default ErrorBanner;
