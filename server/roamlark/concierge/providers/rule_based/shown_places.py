"""The places that the answers of a conversation showed, and the references to them."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_kinds import is_named_for_kind
from roamlark.concierge.understanding.questions import PlaceReference, Ranking
from roamlark.concierge.understanding.terms import TermMention
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind
from roamlark.places.categories import SIGHT_CATEGORIES
from roamlark.places.hours_schemas import HoursIntervalRead
from roamlark.places.time_spans import MINUTES_PER_DAY

# These share the tag of every church, so only a name shows them.
TITLED_KINDS = ("basilica", "cathedral", "monastery")
AMOUNT_PATTERN = re.compile(r"\d[\d,]*(\.\d+)?")


@dataclass
class ShownPlaces:
    places_by_id: dict[str, PlaceFacts] = field(default_factory=dict)
    lists: list[list[str]] = field(default_factory=list)
    """The ids of each list, oldest first."""
    nearest_place_id: str | None = None
    """Of the last list."""

    named_ids: list[str] = field(default_factory=list)
    """The places that the user has asked about by name since the last list."""

    def add_named_place(self, place: PlaceFacts) -> None:
        if place.id not in self.named_ids:
            self.named_ids.append(place.id)

    def add_places(self, places: Sequence[PlaceFacts]) -> None:
        self.places_by_id |= {place.id: place for place in places}

    def add_list(self, places: Sequence[PlaceFacts], *, nearest_place_id: str | None) -> None:
        if places:
            self.add_places(places)
            self.lists.append([place.id for place in places])
            self.nearest_place_id, self.named_ids = nearest_place_id, []

    def find_place_id(self, reference: PlaceReference, selected_ids: list[str]) -> str | None:
        """Resolve a name, a ranking or a description. `selected_ids` are oldest first."""
        if reference.place_id:
            return reference.place_id
        if reference.ranking == Ranking.NEAREST:
            return None if len(self.named_ids) > 1 else self.nearest_place_id
        if reference.ranking:
            places = list_top_places(self.list_last(), reference.ranking)
            return places[0].id if places else None
        if reference.description is None:
            return None
        position = reference.position or 1
        id_lists = self.lists if reference.position else [*self.lists, selected_ids[::-1]]
        for place_ids in reversed(id_lists):
            places = self._list_places(place_ids)
            places = [place for place in places if _fits_description(place, reference.description)]
            if places:
                return places[max(position - 1, -1)].id if position <= len(places) else None
        return None

    def list_last(self) -> list[PlaceFacts]:
        """Return the places that "which is cheaper?" compares."""
        if len(self.named_ids) > 1 or not self.lists:
            return self._list_places(self.named_ids)
        return self._list_places(self.lists[-1])

    def _list_places(self, place_ids: list[str]) -> list[PlaceFacts]:
        return [self.places_by_id[place_id] for place_id in place_ids]


def has_term(place: PlaceFacts, term: Term) -> bool:
    if term.kind == TermKind.DISH:
        return term.label in place.name.lower()
    return term.tag in place.tags if term.tag else place.category in term.categories


def _fits_description(place: PlaceFacts, description: TermMention) -> bool:
    if place.category in SIGHT_CATEGORIES and is_named_for_kind(place.name, description.text):
        return True
    return has_term(place, description.term) and description.text.lower() not in TITLED_KINDS


def list_top_places(places: Sequence[PlaceFacts], ranking: Ranking) -> list[PlaceFacts]:
    """Return the places that tie for the first rank, or none if no listing has the value."""
    ranks = [_get_rank(place, ranking) for place in places]
    top_rank = min((rank for rank in ranks if rank is not None), default=None)
    pairs = zip(places, ranks, strict=True)
    return [place for place, rank in pairs if rank is not None and rank == top_rank]


def _get_rank(place: PlaceFacts, ranking: Ranking) -> float | None:
    match ranking:
        case Ranking.CHEAPEST if amount := AMOUNT_PATTERN.search(place.price or ""):
            return float(amount[0].replace(",", ""))
        case Ranking.CHEAPEST:
            return place.price_level
        case Ranking.LATEST if place.hours:
            return -_get_closing_minute(place.hours[-1])
        case Ranking.EARLIEST if place.hours:
            return _parse_minute(place.hours[0].start)
        case Ranking.BEST:
            return 0
    return None


def _get_closing_minute(interval: HoursIntervalRead) -> int:
    return _parse_minute(interval.end) + MINUTES_PER_DAY * (interval.end <= interval.start)


def _parse_minute(clock_time: str) -> int:
    hours, minutes = map(int, clock_time.split(":"))
    return hours * 60 + minutes
