import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import ScrollContent from "@components/ScrollContent";
import { useEsimOrders, useRefreshEsimUsage } from "@hooks/useEsimOrders";
import { useHasEsimStore } from "@hooks/useEsimStore";
import OrderCard from "./OrderCard";

const OrderList = ({
  selectedId,
  onOpenOrder,
  onOpenDestination,
  onOpenStore,
}) => {
  const { t } = useTranslation();
  const hasStore = useHasEsimStore();
  const ordersQuery = useEsimOrders({ isPolling: true });
  const refreshUsage = useRefreshEsimUsage();

  const renderOrders = (orders) =>
    orders.length === 0 ? (
      <EmptyState
        illustration="empty-esims"
        title={t("esims.mine.emptyTitle")}
        message={t("esims.mine.emptyMessage")}
      >
        {hasStore && (
          <Button label={t("esims.mine.browse")} onPress={onOpenStore} />
        )}
      </EmptyState>
    ) : (
      <>
        <OfflineBanner message={t("esims.mine.offline")} />
        {orders.map((order) => (
          <OrderCard
            key={order.id}
            order={order}
            isSelected={order.id === selectedId}
            onOpen={onOpenOrder}
            onOpenDestination={onOpenDestination}
          />
        ))}
      </>
    );

  return (
    <ScrollContent onRefresh={refreshUsage}>
      <QueryBoundary
        query={ordersQuery}
        errorTitle={t("esims.mine.loadFailed")}
      >
        {renderOrders}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default OrderList;
