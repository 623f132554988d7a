import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Chip from "@components/Chip";

/** A scrolling row of cities. `children` come before them. */
const CityChips = ({
  cities,
  hasCountryNames = false,
  onSelect,
  style,
  children,
}) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={style}
    contentContainerStyle={styles.content}
  >
    {children}
    {cities.map((city) => (
      <Chip
        key={city.id}
        label={
          hasCountryNames
            ? `${city.name}, ${city.region ?? city.countryName}`
            : city.name
        }
        variant="secondary"
        onPress={() => onSelect(city)}
      />
    ))}
  </ScrollView>
);

export default CityChips;

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
