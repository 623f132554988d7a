import { View } from "react-native";
import ThemedText from "@components/ThemedText";
import { formatPlaceSubtitle } from "@utils/placeText";
import PlaceFacts from "./PlaceFacts";

/** The text of a place's card or row. `headingStyle` applies to the name and subtitle. */
const PlaceOverview = ({
  place,
  nameVariant = "title3",
  hasSchedule,
  headingStyle,
  style,
}) => (
  <View style={style}>
    <View style={headingStyle}>
      <ThemedText variant={nameVariant} align="left" numberOfLines={2}>
        {place.name}
      </ThemedText>
      <ThemedText variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {formatPlaceSubtitle(place)}
      </ThemedText>
    </View>
    <PlaceFacts place={place} hasSchedule={hasSchedule} />
  </View>
);

export default PlaceOverview;
