import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import Note from "@components/Note";
import { useCancelEsimPayment } from "@hooks/useEsimOrders";
import HostedPage from "./HostedPage";

const PendingPaymentActions = ({ order }) => {
  const { t } = useTranslation();
  const cancellation = useCancelEsimPayment(order.id);
  const [isBankPageOpen, setIsBankPageOpen] = useState(true);

  if (cancellation.isSuccess) {
    return <Note text={t("esims.order.cancelling")} />;
  }
  return (
    <>
      {order.actionUrl && (
        <Button
          label={t("esims.order.verify")}
          onPress={() => setIsBankPageOpen(true)}
        />
      )}
      <ErrorBanner error={cancellation.error} />
      <Button
        label={t("esims.order.cancel")}
        variant="outline"
        isLoading={cancellation.isPending}
        onPress={() => cancellation.mutate()}
      />
      {order.actionUrl && isBankPageOpen && (
        <BottomSheet
          title={t("esims.order.bankPage")}
          isFullHeight
          onClose={() => setIsBankPageOpen(false)}
        >
          <HostedPage label={t("esims.order.bankPage")} url={order.actionUrl} />
        </BottomSheet>
      )}
    </>
  );
};

export default PendingPaymentActions;
