import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import SegmentedControl from "@components/SegmentedControl";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { ROUTE_NAMES } from "@navigation/routeNames";
import {
  formatAllowance,
  formatData,
  formatEsimTitle,
} from "@utils/esims/packageText";
import BuyButton from "./BuyButton";
import DestinationThumbnail from "./DestinationThumbnail";

/** Chat's card. The first of `offers` is the recommended one. */
const EsimCard = ({ offers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(null);
  const offer = offers.find(({ id }) => id === selectedId) ?? offers[0];
  const options = [...offers]
    .sort((first, second) => first.dataGb - second.dataGb)
    .map(({ id, dataGb }) => ({ value: id, label: formatData(dataGb) }));

  const openPackages = () =>
    navigation.navigate(ROUTE_NAMES.ESIM_PACKAGES, {
      destinationId: offer.destination.id,
    });

  return (
    <Card isPadded elevation="raised" style={styles.card}>
      <Touchable onPress={openPackages} style={styles.summary}>
        <DestinationThumbnail destination={offer.destination} size={84} />
        <View style={styles.text}>
          <ThemedText variant="title2">{offer.price.text}</ThemedText>
          <ThemedText variant="bodyStrong">
            {formatEsimTitle(offer.destination)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="textSecondary">
            {formatAllowance(offer)}
          </ThemedText>
        </View>
      </Touchable>
      {offers.length > 1 && (
        <SegmentedControl
          label={t("esims.packages.label")}
          options={options}
          value={offer.id}
          onChange={setSelectedId}
        />
      )}
      <BuyButton
        esimPackage={offer}
        isCompact
        onOpenOrder={(orderId) =>
          navigation.navigate(ROUTE_NAMES.ESIM_ORDER, { orderId })
        }
      />
    </Card>
  );
};

export default EsimCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
