import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import ProgressBar from "@components/ProgressBar";
import ThemedText from "@components/ThemedText";
import { getRemainingFraction } from "@utils/esims/orderState";
import { formatData, formatEsimTitle } from "@utils/esims/packageText";

const DataBar = ({ order }) => {
  const { t } = useTranslation();
  const isLow = order.state !== "active";

  return (
    <View style={styles.block}>
      <View style={styles.titles}>
        <ThemedText variant="bodyStrong">
          {formatEsimTitle(order.destination)}
        </ThemedText>
        <ThemedText variant="bodyStrong" color={isLow ? "warning" : "text"}>
          {t("esims.usage.dataLeft", { data: formatData(order.remainingGb) })}
        </ThemedText>
      </View>
      <ProgressBar
        label={t("esims.usage.label")}
        fraction={getRemainingFraction(order)}
        color={isLow ? "warning" : "link"}
      />
      <ThemedText variant="caption" color="textSecondary">
        {t("esims.usage.barCaption", {
          data: formatData(order.dataGb),
          timeLeft: order.timeLeftText,
        })}
      </ThemedText>
    </View>
  );
};

export default DataBar;

const styles = StyleSheet.create({
  block: { flex: 1, gap: spacing.tight },
  titles: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
