import { useTranslation } from "react-i18next";
import { ApiError } from "@api/ApiError";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";
import { useAnnouncement } from "@hooks/useAnnouncement";

const isOutcomeUnknown = (error) =>
  error instanceof ApiError &&
  (error.status === undefined || error.status >= 500);

const PaymentErrorBanner = ({ error, onRetry }) => {
  const { t } = useTranslation();

  const warning = isOutcomeUnknown(error) && t("esims.checkout.unconfirmed");

  useAnnouncement(warning);

  return warning ? (
    <Banner
      tone="warning"
      message={warning}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  ) : (
    <ErrorBanner error={error} />
  );
};

export default PaymentErrorBanner;
