"""Reads the conditions that both a new trip and a revision can state."""

from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.request import GENERAL_SIGHTS_LABEL, ParsedRequest
from roamlark.concierge.understanding.trip_subjects import get_label
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS, Term
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import MAX_LABEL_COUNT, MAX_PARTY_SIZE, Budget, TripPreferences

BUDGETS: dict[Price | None, Budget] = {
    Price.FREE: Budget.CHEAP,
    Price.CHEAP: Budget.CHEAP,
    Price.MODERATE: Budget.MODERATE,
    Price.EXPENSIVE: Budget.LUXURY,
}
# These words describe the travellers or their logistics, not what they want to visit.
NON_INTEREST_LABELS = {"family_friendly", "wheelchair", "outdoor_seating", "hotel", "station"}
FOOD_LABEL = "food"


def get_interest_label(term: Term) -> str | None:
    label = get_label(term)
    if label in NON_INTEREST_LABELS or term.label == GENERAL_SIGHTS_LABEL:
        return None
    return FOOD_LABEL if label == Category.RESTAURANT else label


def update_preferences(base: TripPreferences, request: ParsedRequest) -> TripPreferences:
    trip = request.trip
    interests, exclusions, diets = list(base.interests), list(base.exclusions), list(base.diets)
    for mention in trip.terms:
        label = get_interest_label(mention.term)
        # As an exclusion, `FOOD_LABEL` would mean food tours.
        if label is None or (label == FOOD_LABEL and mention.is_negated and not mention.term.tag):
            continue
        if mention.is_negated and label in DIET_TAGS:
            continue
        labels = exclusions if mention.is_negated else diets if label in DIET_TAGS else interests
        if label not in labels and len(labels) < MAX_LABEL_COUNT:
            labels.append(label)
    is_free_time = request.place.price == Price.FREE and not request.utterance.contains(
        "free_sights"
    )
    is_other_sense = is_free_time or request.utterance.contains("fancied_trip")
    return TripPreferences(
        interests=interests,
        exclusions=exclusions,
        diets=diets,
        budget=BUDGETS.get(None if is_other_sense else request.place.price, base.budget),
        pace=trip.pace or base.pace,
        has_children=trip.has_children or base.has_children,
        has_limited_mobility=trip.has_limited_mobility or base.has_limited_mobility,
        earliest_start_time=base.earliest_start_time,
        latest_end_time=base.latest_end_time,
        free_time=base.free_time,
        needs_wheelchair_access=trip.needs_wheelchair_access or base.needs_wheelchair_access,
        party_size=min(request.party_size or 0, MAX_PARTY_SIZE) or base.party_size,
    )
