import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import OptionRow from "@components/OptionRow";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { formatData } from "@utils/esims/packageText";

const PackageOptions = ({ packages, selectedId, onSelect }) => {
  const { t } = useTranslation();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const lowestRate = Math.min(
    ...packages.map(({ pricePerGb }) => pricePerGb.amountMinor),
  );

  const renderPrices = ({ price, pricePerGb }) => (
    <View
      style={isNarrow || hasLargeText ? styles.stackedPrices : styles.prices}
    >
      {packages.length > 1 && pricePerGb.amountMinor === lowestRate && (
        <Badge tone="success" label={t("esims.packages.bestValue")} />
      )}
      <View>
        <ThemedText variant="title3" align="right">
          {price.text}
        </ThemedText>
        <ThemedText variant="bodySmall" color="textSecondary" align="right">
          {t("esims.packages.pricePerGb", { price: pricePerGb.text })}
        </ThemedText>
      </View>
    </View>
  );

  return (
    <View
      role="radiogroup"
      aria-label={t("esims.packages.label")}
      style={styles.options}
    >
      {packages.map((esimPackage) => (
        <OptionRow
          key={esimPackage.id}
          title={formatData(esimPackage.dataGb)}
          subtitle={t("esims.dayCount", { count: esimPackage.days })}
          trailing={renderPrices(esimPackage)}
          isSelected={esimPackage.id === selectedId}
          onPress={() => onSelect(esimPackage.id)}
        />
      ))}
    </View>
  );
};

export default PackageOptions;

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  prices: { flexDirection: "row", alignItems: "flex-start" },
  stackedPrices: { alignItems: "flex-end", maxWidth: "55%" },
});
