"""Scores a city's remaining sights against each other and against those that the trip has."""

from collections import Counter
from collections.abc import Collection, Sequence

from roamlark.trip_planner.itinerary import Itinerary, TripPlace
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.eligibility import MAJOR_QUALITY_SCORE, is_of_interest
from roamlark.trip_planner.scheduling.quotas import MAX_BRIEF_SIGHT_MINUTES, SIGHT_LABEL_LIMITS
from roamlark.trip_planner.scheduling.scoring import score_place

MUST_SEE_SCORE = 5000
MIN_VARIETY_FACTOR = 0.65
BRIEF_SIGHT_FACTOR = 0.55
# An unremarkable park or church scores less. It is planned only if it lies on the way.
MIN_DESTINATION_QUALITY_SCORE = 0.3


def score_sights(
    itinerary: Itinerary, sights: Sequence[TripPlace], must_see_ids: Collection[str]
) -> dict[str, float]:
    """Return scores by place id, lowered by the number of planned or better sights of a category.

    A city's best market or viewpoint thereby overtakes its tenth museum, but not a major one.
    """
    preferences = itinerary.preferences
    scores = {place.id: _score_sight(place, preferences) for place in sights}
    varied_labels = SIGHT_LABEL_LIMITS.keys() - preferences.interests
    counts = Counter(
        label for day in itinerary.days for place in day.sights for label in place.labels
    )
    for place in sorted(sights, key=lambda place: -scores[place.id]):
        for label in place.labels & varied_labels:
            if place.quality_score < MAJOR_QUALITY_SCORE or label != place.category:
                novelty = 0.5 ** (counts[label] / SIGHT_LABEL_LIMITS[label])
                scores[place.id] *= MIN_VARIETY_FACTOR + (1 - MIN_VARIETY_FACTOR) * novelty
            counts[label] += 1
        if place.id in must_see_ids:
            scores[place.id] += MUST_SEE_SCORE
    return scores


def is_destination(place: TripPlace, preferences: TripPreferences) -> bool:
    return place.quality_score >= MIN_DESTINATION_QUALITY_SCORE or is_of_interest(
        place, preferences
    )


def _score_sight(place: TripPlace, preferences: TripPreferences) -> float:
    """Discount a brief sight, so that two statues do not displace a museum."""
    is_brief = place.visit_minutes <= MAX_BRIEF_SIGHT_MINUTES
    return score_place(place, preferences) * (BRIEF_SIGHT_FACTOR if is_brief else 1)
