import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useIsOnline } from "@hooks/useIsOnline";
import { useWriteQueue } from "@hooks/useWriteQueue";

/** Explains a rejected receipt, and offers Retry for an upload that was interrupted. */
const ReceiptFeedback = ({ status, rejectionReason }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writeQueue = useWriteQueue();

  if (status === "queued" && isOnline) {
    return (
      <Banner
        message={t("stars.receipts.interrupted")}
        action={{
          label: t("common.retry"),
          onPress: () => writeQueue.replay(),
        }}
      />
    );
  }
  if (status === "rejected") {
    return (
      <Banner
        tone="danger"
        title={t(`stars.receipts.rejections.${rejectionReason}.title`)}
        message={t(`stars.receipts.rejections.${rejectionReason}.message`)}
      />
    );
  }
  return null;
};

export default ReceiptFeedback;
