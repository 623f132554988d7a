from dataclasses import dataclass
from datetime import datetime

from roamlark.trip_planner.itinerary import CandidatesByCity, TripCity, TripPlace


@dataclass(frozen=True)
class RevisionContext:
    """What a revision needs from outside the planner process."""

    candidates: CandidatesByCity
    now: datetime
    named_place: TripPlace | None = None
    """The catalogue place that the revision names."""
    added_city: TripCity | None = None
