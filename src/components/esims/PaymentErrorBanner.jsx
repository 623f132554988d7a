import { useTranslation } from "react-i18next";
import { ApiError } from "@api/ApiError";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";

const isOutcomeUnknown = (error) =>
  error instanceof ApiError &&
  (error.status === undefined || error.status >= 500);

const PaymentErrorBanner = ({ error, onRetry }) => {
  const { t } = useTranslation();

  return isOutcomeUnknown(error) ? (
    <Banner
      tone="warning"
      message={t("esims.checkout.unconfirmed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  ) : (
    <ErrorBanner error={error} />
  );
};

export default PaymentErrorBanner;
