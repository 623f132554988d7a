import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ThemedText from "@components/ThemedText";
import { formatPlaceSubtitle, joinFacts } from "@utils/placeText";
import PlaceFacts from "./PlaceFacts";

/** The text of a place's card or row. `headingStyle` applies to the name. */
const PlaceOverview = ({
  place,
  nameVariant = "title3",
  hasSampleLabel = place.isSample,
  hasSchedule,
  headingStyle,
  style,
}) => {
  const { t } = useTranslation();

  return (
    <View style={style}>
      <ThemedText
        variant={nameVariant}
        align="left"
        numberOfLines={2}
        style={headingStyle}
      >
        {place.name}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {joinFacts([
          formatPlaceSubtitle(place),
          hasSampleLabel && t("places.sampleShort"),
        ])}
      </ThemedText>
      <PlaceFacts place={place} hasSchedule={hasSchedule} />
    </View>
  );
};

export default PlaceOverview;
