import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { formatPlaceSubtitle } from "@utils/placeText";

const LONG_NAME_LENGTH = 36;

const PlaceHeading = ({ place }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.heading}>
      <Heading
        selectable
        variant={place.name.length > LONG_NAME_LENGTH ? "title2" : "title1"}
        align="left"
      >
        {place.name}
      </Heading>
      {Boolean(place.localName) && (
        <ThemedText selectable variant="bodyStrong" align="left">
          {place.localName}
        </ThemedText>
      )}
      <View style={styles.subtitle}>
        <ThemedText color="textSecondary">
          {formatPlaceSubtitle(place)}
        </ThemedText>
        {place.isSample && <Badge label={t("places.sample")} tone="muted" />}
      </View>
    </View>
  );
};

export default PlaceHeading;

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  subtitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
