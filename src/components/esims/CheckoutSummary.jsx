import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import Card from "@components/Card";
import ListItem from "@components/ListItem";
import ThemedText from "@components/ThemedText";
import { useEsimCapabilities } from "@hooks/useEsimCapabilities";
import { useThemedStyles } from "@hooks/useTheme";
import { formatAllowance, formatEsimTitle } from "@utils/esims/packageText";
import DestinationThumbnail from "./DestinationThumbnail";
import DeviceSupportNote from "./DeviceSupportNote";

/** The package and its total, then any reason to reconsider the purchase. */
const CheckoutSummary = ({
  checkout: { offer, unusedOrderId },
  onOpenOrder,
}) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { support } = useEsimCapabilities();

  return (
    <>
      <Card fill="surfaceMuted" style={styles.card}>
        <ListItem
          title={formatEsimTitle(offer.destination)}
          subtitle={t("esims.checkout.package", {
            allowance: formatAllowance(offer),
          })}
          leading={<DestinationThumbnail destination={offer.destination} />}
          style={styles.packageRow}
        />
        <ListItem
          title={t("esims.checkout.total")}
          subtitle={t("esims.checkout.currency", {
            currency: offer.price.currency,
          })}
          accessory={
            <ThemedText variant="title2">{offer.price.text}</ThemedText>
          }
        />
      </Card>
      {unusedOrderId && (
        <Banner
          message={t("esims.checkout.unusedOrder", {
            name: offer.destination.name,
          })}
          action={{
            label: t("esims.checkout.viewOrder"),
            onPress: () => onOpenOrder(unusedOrderId),
          }}
        />
      )}
      {support !== "supported" && <DeviceSupportNote />}
    </>
  );
};

export default CheckoutSummary;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    packageRow: {
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
  });
