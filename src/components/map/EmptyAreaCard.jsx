import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import Chip from "@components/Chip";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useCoveredCities } from "@hooks/useCities";
import CityChips from "./CityChips";

/** Says that the area around `center` has no places, and offers cities that do. */
const EmptyAreaCard = ({ center, filters, onChangeFilters, onSelectCity }) => {
  const { t } = useTranslation();
  const { data: cities = [] } = useCoveredCities(center);
  const isFiltered = Boolean(filters.group || filters.openNow);
  const reason = isFiltered ? "filtered" : "uncovered";
  const title = t(`map.empty.${reason}.title`);
  useAnnouncement(title);

  return (
    <Card elevation="raised" style={styles.card}>
      <View style={styles.text}>
        <Heading variant="title3">{title}</Heading>
        <ThemedText variant="bodySmall" color="textSecondary">
          {t(`map.empty.${reason}.message`)}
        </ThemedText>
      </View>
      <CityChips cities={cities} onSelect={onSelectCity}>
        {isFiltered && (
          <Chip
            label={t("map.filters.clear")}
            variant="primary"
            onPress={() => onChangeFilters({})}
          />
        )}
      </CityChips>
    </Card>
  );
};

export default EmptyAreaCard;

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.gutter },
});
