import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, radii, spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
import EmptyState from "@components/EmptyState";
import FormLayout from "@components/FormLayout";
import DestinationPackages from "./DestinationPackages";
import OrderDetails from "./OrderDetails";

const renderPackagesLayout = ({ cover, footer, onRefresh, children }) => (
  <FormLayout
    footer={footer}
    onRefresh={onRefresh}
    contentStyle={styles.content}
  >
    <View style={styles.cover}>{cover}</View>
    {children}
  </FormLayout>
);

/** A destination, an order or an introduction. `onClose` is given while it covers the list. */
const EsimDetailPane = ({
  section,
  destinationId,
  orderId,
  onOpenDestination,
  onOpenOrder,
  onClose,
}) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.pane, { paddingTop: insets.top + spacing.lg }]}>
      {onClose && (
        <View style={styles.header}>
          <BackButton onPress={onClose} />
        </View>
      )}
      {destinationId && (
        <DestinationPackages
          key={destinationId}
          destinationId={destinationId}
          onOpenOrder={onOpenOrder}
          renderLayout={renderPackagesLayout}
        />
      )}
      {orderId && (
        <OrderDetails
          key={orderId}
          orderId={orderId}
          onOpenDestination={onOpenDestination}
        />
      )}
      {!destinationId && !orderId && (
        <EmptyState
          illustration="empty-esims"
          title={t("esims.today.title")}
          message={t(`esims.introductions.${section}`)}
        />
      )}
    </View>
  );
};

export default EsimDetailPane;

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { ...contentColumn, paddingBottom: spacing.sm },
  content: { ...contentColumn, gap: spacing.lg },
  cover: { aspectRatio: 2.4, borderRadius: radii.lg, overflow: "hidden" },
});
