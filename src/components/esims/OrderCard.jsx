import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import Card from "@components/Card";
import ListItem from "@components/ListItem";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import { isMeteredState } from "@utils/esims/orderState";
import { describeOrder, formatAllowance } from "@utils/esims/packageText";
import DataGauge from "./DataGauge";
import DestinationThumbnail from "./DestinationThumbnail";
import OrderStateBadge from "./OrderStateBadge";
import ReorderButton from "./ReorderButton";

const OrderCard = ({ order, isSelected, onOpen, onOpenDestination }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const isStacked = isNarrow || hasLargeText;
  const isMetered = isMeteredState(order.state);
  const openOrder = () => onOpen(order.id);

  return (
    <Card
      isPadded
      elevation={isMetered ? "raised" : "flat"}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <ListItem
        title={order.destination.name}
        subtitle={formatAllowance(order)}
        leading={<DestinationThumbnail destination={order.destination} />}
        trailing={
          isStacked ? undefined : <OrderStateBadge state={order.state} />
        }
        aria-selected={isSelected}
        onPress={openOrder}
        style={styles.header}
      />
      {isStacked && (
        <OrderStateBadge state={order.state} style={styles.stackedBadge} />
      )}
      {isMetered ? (
        <>
          <DataGauge order={order} />
          <ReorderButton
            order={order}
            variant="outline"
            isCompact
            onOpenDestination={onOpenDestination}
          />
        </>
      ) : (
        <ThemedText variant="bodySmall" color="textSecondary">
          {describeOrder(order)}
        </ThemedText>
      )}
      {order.state === "paid" && (
        <Button
          label={t("esims.mine.install")}
          icon={Download}
          isCompact
          onPress={openOrder}
        />
      )}
      {order.state === "verifying" && (
        <Button label={t("esims.order.verify")} isCompact onPress={openOrder} />
      )}
    </Card>
  );
};

export default OrderCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { paddingVertical: 0 },
  stackedBadge: { alignSelf: "flex-start" },
});
