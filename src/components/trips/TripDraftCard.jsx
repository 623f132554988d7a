import CurrentTripCard from "./CurrentTripCard";
import EarlierTripCard from "./EarlierTripCard";

/** The keys reset a card's state when a list recycles it for another trip. */
const TripDraftCard = ({ trip }) =>
  trip.status === "superseded" ? (
    <EarlierTripCard key={trip.id} trip={trip} />
  ) : (
    <CurrentTripCard key={trip.id} trip={trip} />
  );

export default TripDraftCard;
