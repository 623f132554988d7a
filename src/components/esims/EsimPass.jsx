import CardSim from "lucide-react-native/icons/card-sim";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { esimColors } from "@assets/esimColors";
import { radii, spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { formatData } from "@utils/esims/packageText";
import DestinationCover from "./DestinationCover";
import OrderStateBadge from "./OrderStateBadge";

const EsimPass = ({ order }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const halfStyle = !hasLargeText && styles.half;

  return (
    <View style={[styles.pass, !hasLargeText && styles.row]}>
      <View style={[styles.text, halfStyle]}>
        <View style={styles.destination}>
          <Icon source={CardSim} color="star" />
          <ThemedText variant="bodyStrong" color="white" style={styles.half}>
            {order.destination.name}
          </ThemedText>
        </View>
        <View>
          <ThemedText variant="display" color="white">
            {formatData(order.dataGb)}
          </ThemedText>
          <ThemedText variant="bodySmall" color="white">
            {t("esims.order.passCaption", {
              count: order.days,
              price: order.price.text,
            })}
          </ThemedText>
        </View>
      </View>
      <DestinationCover
        destination={order.destination}
        palette="night"
        style={[styles.cover, halfStyle]}
      >
        <OrderStateBadge state={order.state} />
      </DestinationCover>
    </View>
  );
};

export default EsimPass;

const styles = StyleSheet.create({
  pass: {
    borderRadius: radii.lg,
    overflow: "hidden",
    backgroundColor: esimColors.pass,
  },
  row: { flexDirection: "row" },
  half: { flex: 1 },
  text: {
    justifyContent: "space-between",
    gap: spacing.md,
    padding: spacing.lg,
  },
  destination: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.tight,
  },
  cover: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    minHeight: 144,
    padding: spacing.md,
  },
});
