import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import EmptyState from "@components/EmptyState";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import ScrollContent from "@components/ScrollContent";
import { useEsimOrders, useRefreshEsimUsage } from "@hooks/useEsimOrders";
import { isCurrentState, isMeteredState } from "@utils/esims/orderState";
import DataGauge from "./DataGauge";
import EsimPass from "./EsimPass";
import InstallGuide from "./InstallGuide";
import OrderHeading from "./OrderHeading";
import OrderProgress from "./OrderProgress";
import OrderReceipt from "./OrderReceipt";
import PendingPaymentActions from "./PendingPaymentActions";
import ReorderButton from "./ReorderButton";

/** Follows one order from its payment, through installation, to its expiry or refund. */
const OrderDetails = ({ orderId, onOpenDestination }) => {
  const { t } = useTranslation();
  const ordersQuery = useEsimOrders({ isPolling: true });
  const refreshUsage = useRefreshEsimUsage();

  const renderOrder = (order) => (
    <>
      <OrderHeading order={order} />
      <OfflineBanner message={t("esims.mine.offline")} />
      <EsimPass order={order} />
      {!order.activation && <OrderProgress state={order.state} />}
      {order.step === "charge" && <PendingPaymentActions order={order} />}
      {isMeteredState(order.state) && (
        <Card isPadded>
          <DataGauge order={order} />
        </Card>
      )}
      {(isMeteredState(order.state) || !isCurrentState(order.state)) && (
        <ReorderButton order={order} onOpenDestination={onOpenDestination} />
      )}
      {order.activation &&
        isCurrentState(order.state) &&
        order.remainingGb > 0 && <InstallGuide order={order} />}
      <OrderReceipt order={order} />
    </>
  );

  const renderOrders = (orders) => {
    const order = orders.find(({ id }) => id === orderId);
    return order ? (
      renderOrder(order)
    ) : (
      <EmptyState
        illustration="no-results"
        title={t("esims.order.missingTitle")}
        message={t("esims.order.missingMessage")}
      />
    );
  };

  return (
    <ScrollContent onRefresh={refreshUsage} style={styles.content}>
      <QueryBoundary
        query={ordersQuery}
        errorTitle={t("esims.mine.loadFailed")}
      >
        {renderOrders}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default OrderDetails;

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
