from collections.abc import Sequence
from dataclasses import dataclass

from roamlark.trip_planner.itinerary import Itinerary, TripPlace


@dataclass(frozen=True)
class Outcome:
    """A planned or revised itinerary. The traveller reads `summary` and `notes`."""

    itinerary: Itinerary
    summary: str
    notes: Sequence[str] = ()
    suggestions: Sequence[str] = ()
    """The answers to a question in `notes`."""
    subject: TripPlace | None = None
    """The place that a revision added or moved."""


class RefusalError(Exception):
    """The request cannot be met. The traveller reads `reason` and can tap one of `suggestions`."""

    def __init__(self, reason: str, suggestions: Sequence[str] = ()) -> None:
        super().__init__(reason)
        self.reason = reason
        self.suggestions = list(suggestions)
