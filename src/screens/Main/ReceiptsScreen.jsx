import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";
import PagedActivityList from "@components/stars/PagedActivityList";
import ReceiptRow from "@components/stars/ReceiptRow";
import { useReceipts, useReceiptsWithQueued } from "@hooks/useStars";

const ReceiptsScreen = () => {
  const { t } = useTranslation();
  const receiptsQuery = useReceipts();
  const receipts = useReceiptsWithQueued(receiptsQuery.data);

  return (
    <Screen hasBackButton title={t("stars.receipts.title")}>
      <PagedActivityList
        query={receiptsQuery}
        items={receipts}
        renderItem={({ item }) => <ReceiptRow receipt={item} />}
        emptyTitle={t("stars.receipts.emptyTitle")}
        emptyMessage={t("stars.receipts.emptyMessage")}
      />
    </Screen>
  );
};

export default ReceiptsScreen;
