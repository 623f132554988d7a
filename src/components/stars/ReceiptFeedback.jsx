import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsOnline } from "@hooks/useIsOnline";
import { useWriteQueue } from "@hooks/useWriteQueue";

/** Explains a rejected receipt, and offers Retry for an upload that was interrupted. */
const ReceiptFeedback = ({ status, rejectionReason }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const writeQueue = useWriteQueue();
  const rejectionTitle =
    status === "rejected" &&
    t(`stars.receipts.rejections.${rejectionReason}.title`);

  useAnnouncement(rejectionTitle);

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
  if (rejectionTitle) {
    return (
      <Banner
        tone="danger"
        title={rejectionTitle}
        message={t(`stars.receipts.rejections.${rejectionReason}.message`)}
      />
    );
  }
  return null;
};

export default ReceiptFeedback;
