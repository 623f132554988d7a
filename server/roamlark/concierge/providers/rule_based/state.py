from dataclasses import dataclass, field, replace
from datetime import date, datetime
from typing import Self, TypeVar

from pydantic import BaseModel

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.shown_places import ShownPlaces
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.esims import EsimQuery, EsimSearchResult
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_matches import NEED_TAGS
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.terms import extract_terms
from roamlark.concierge.understanding.utterance import MAX_NAME_LENGTH, Utterance

Query = TypeVar("Query", bound=BaseModel)

CITY_PROBLEMS = {
    ProblemCode.CITY_REQUIRED,
    ProblemCode.POSITION_UNKNOWN,
    ProblemCode.LOCATION_NOT_FOUND,
    ProblemCode.LOCATION_NOT_COVERED,
    ProblemCode.LOCATION_IN_OTHER_CITY,
    ProblemCode.COUNTRY_HAS_SEVERAL_CITIES,
    ProblemCode.DESTINATION_REQUIRED,
    ProblemCode.COUNTRY_REQUIRED,
}


@dataclass
class DialogueState:
    """What a follow-up can refer to, rebuilt from the tool results of the conversation."""

    local_time: datetime
    last_query: BaseModel | None = None
    problem: Problem | None = None
    """The question that `last_query` raised."""
    answered_queries: list[BaseModel] = field(default_factory=list)
    search: PlaceSearch | None = None
    listed_place_ids: list[str] = field(default_factory=list)
    place_names_by_id: dict[str, str] = field(default_factory=dict)
    focused_place_id: str | None = None
    is_place_selected: bool = False
    """Whether the user chose the focused place. Otherwise it is only the first of a list."""
    focused_name: str | None = None
    """Replaces `focused_place_id` for a place known only by name, such as a ride's drop-off."""
    shown_places: ShownPlaces = field(default_factory=ShownPlaces)
    question_texts: list[str] = field(default_factory=list)
    """The messages about single places since the last answer of another kind."""
    past_texts: list[str] = field(default_factory=list)
    looked_up_place_ids: list[str] = field(default_factory=list)
    ride_quote: RideQuote | None = None
    """The result of the last ride in `answered_queries`."""
    trip: TripQuery | None = None
    """The request of the last new trip, updated to match its latest draft."""
    is_trip_topic: bool = False
    """Whether the last answer, not counting those about a single place, was about a trip."""
    is_revision_refused: bool = False
    """Whether the last `TripQuery` left the trip as it was."""
    last_reply_text: str | None = None
    discussed_date: date | None = None
    """The day of a trip that the last answer described."""
    esim_result: EsimSearchResult | None = None
    outline: TripOutline | None = None
    city_name: str | None = None
    is_user_in_city: bool = False
    is_mid_message: bool = False
    """Whether `last_query` came from the current message."""

    @property
    def is_awaiting_city(self) -> bool:
        return self.is_awaiting(*CITY_PROBLEMS)

    @property
    def follows_trip_answer(self) -> bool:
        """Whether the last answer drafted, changed or described a trip."""
        return isinstance(self.last_query, TripQuery | TripLookup) and self.problem is None

    @property
    def has_unsaved_draft(self) -> bool:
        return self.is_trip_topic and self.outline is not None and not self.outline.is_saved

    def list_answered_queries(self, query_type: type[Query]) -> list[Query]:
        """Return the answered queries of `query_type`, oldest first."""
        return [query for query in self.answered_queries if isinstance(query, query_type)]

    def list_earlier_topics(self) -> list[Self]:
        """Return the state as if the latest query of each other kind had been the last one."""
        topics = []
        query_types = {PlaceSearch, RideQuery, EsimQuery, TripQuery} - {type(self.last_query)}
        if self.outline is None or self.outline.is_saved:
            query_types.discard(TripQuery)
        for query in reversed(self.answered_queries):
            if type(query) in query_types:
                query_types -= {type(query)}
                is_trip = isinstance(query, TripQuery)
                topics.append(replace(self, last_query=query, problem=None, is_trip_topic=is_trip))
        return topics

    def list_place_pair(self) -> list[str]:
        """Return the two places that "them" means, or none."""
        is_after_lookup = isinstance(self.last_query, PlaceLookup)
        place_ids = self.looked_up_place_ids[-2:] if is_after_lookup else self.listed_place_ids
        return place_ids if len(place_ids) == 2 else []

    def find_outline(self, request: ParsedRequest) -> TripOutline | None:
        """Return the outline of the user's trip if `request` is about that trip."""
        outline, mention = self.outline, request.timing.date
        if outline is None:
            return None
        day = mention.start if mention else self.local_time.date()
        if day in outline.city_names_by_date and (mention or self.is_user_in_city):
            return outline
        trip_city_names = set(outline.city_names_by_date.values())
        if city_names := request.trip.list_city_names():
            return outline if trip_city_names.issuperset(city_names) else None
        if request.utterance.contains("anchor_user") and not self.is_user_in_city:
            return None
        has_reference = request.utterance.contains("trip_reference")
        return outline if has_reference or self.city_name in trip_city_names else None

    def find_party_size(self, request: ParsedRequest) -> int | None:
        """Return the size of the party on the trip that `request` is about."""
        if self.is_mid_message and isinstance(self.last_query, TripQuery) and self.trip:
            return self.trip.preferences.party_size
        outline = self.find_outline(request)
        return outline.party_size if outline else None

    def list_need_tags(self) -> set[str]:
        """Return the diets and access needs that the user has stated of their party."""
        tags: set[str] = set()
        for utterance in map(Utterance, self.past_texts):
            for mention in extract_terms(utterance):
                if mention.is_negated:
                    tags.discard(str(mention.term.tag))
                elif mention.term.tag in NEED_TAGS and utterance.contains("personal_need"):
                    tags.add(str(mention.term.tag))
        return tags

    def find_last_visit(self) -> Visit | None:
        queries = reversed([*self.answered_queries, self.last_query])
        return next((query for query in queries if isinstance(query, Visit)), None)

    def find_visit_to(self, place_id: str) -> Visit | None:
        """Return the last query about the place, or else the last search for its kind."""
        place = self.shown_places.places_by_id.get(place_id)
        for query in reversed(self.answered_queries):
            if isinstance(query, PlaceLookup) and query.place_id == place_id:
                return query
            if isinstance(query, PlaceSearch) and place and place.category in query.categories:
                return query
        return None

    def is_awaiting(self, *codes: ProblemCode) -> bool:
        return self.problem is not None and self.problem.problem in codes

    def get_listed_place_id(self, position: int) -> str | None:
        """`position` counts from 1, and -1 is the last place."""
        place_ids = self.listed_place_ids
        index = position - 1 if position > 0 else len(place_ids) - 1
        return place_ids[index] if 0 <= index < len(place_ids) else None

    def find_place_id(self, request: ParsedRequest) -> str | None:
        """Return the place that "the second one", "the museum" or "it" means."""
        reference = request.place.reference
        if reference.description and reference.description.text in (self.focused_name or ""):
            return None
        if place_id := self.shown_places.find_place_id(reference, self.looked_up_place_ids):
            return place_id
        position = reference.position
        return self.get_listed_place_id(position) if position else self.focused_place_id

    def find_place_name(self, request: ParsedRequest) -> str | None:
        place_id = self.find_place_id(request)
        return self.place_names_by_id[place_id][:MAX_NAME_LENGTH] if place_id else None
