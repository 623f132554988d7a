import { StyleSheet, View } from "react-native";
import { sizes } from "@assets/tokens";
import EsimCard from "@components/esims/EsimCard";
import RideCard from "@components/rides/RideCard";
import TripDraftCard from "@components/trips/TripDraftCard";
import PlaceCarousel from "./PlaceCarousel";
import PlanItemsCard from "./PlanItemsCard";

/** Each component takes the card's other fields as props. */
const COMPONENTS_BY_CARD_TYPE = {
  esim: EsimCard,
  places: PlaceCarousel,
  plan_items: PlanItemsCard,
  ride: RideCard,
  trip: TripDraftCard,
};

const MessageCard = ({ card: { type, ...cardProps } }) => {
  const CardComponent = COMPONENTS_BY_CARD_TYPE[type];

  // A newer server can send a type that this version does not know.
  if (!CardComponent) {
    return null;
  }
  return (
    <View style={type !== "places" && styles.singleCard}>
      <CardComponent {...cardProps} />
    </View>
  );
};

export default MessageCard;

const styles = StyleSheet.create({
  singleCard: { maxWidth: sizes.dialogWidth },
});
