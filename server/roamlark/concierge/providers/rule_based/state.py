from dataclasses import dataclass, field
from datetime import datetime

from pydantic import BaseModel, ValidationError

from roamlark.adapters.ai import ToolResult
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.registry import TOOLS_BY_NAME
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.tools.trips import TripOutcome, TripQuery

CITY_PROBLEMS = {
    ProblemCode.CITY_REQUIRED,
    ProblemCode.POSITION_UNKNOWN,
    ProblemCode.LOCATION_NOT_FOUND,
    ProblemCode.LOCATION_NOT_COVERED,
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
    search: PlaceSearch | None = None
    listed_place_ids: list[str] = field(default_factory=list)
    focused_place_id: str | None = None
    pickup_at: datetime | None = None
    trip: TripQuery | None = None
    """The request of the last new trip, updated to match its latest draft."""
    trip_party_size: int | None = None
    offered_data_gb: float = 0
    is_mid_message: bool = False
    """Whether `last_query` came from the current message."""

    @property
    def is_awaiting_city(self) -> bool:
        return self.is_awaiting(*CITY_PROBLEMS)

    @property
    def has_open_draft(self) -> bool:
        """Whether the last answer was a trip, so that a follow-up is about it."""
        return isinstance(self.last_query, TripQuery) and self.problem is None

    def is_awaiting(self, *codes: ProblemCode) -> bool:
        return self.problem is not None and self.problem.problem in codes

    def get_listed_place_id(self, position: int) -> str | None:
        """`position` counts from 1, and -1 is the last place."""
        place_ids = self.listed_place_ids
        index = position - 1 if position > 0 else len(place_ids) - 1
        return place_ids[index] if 0 <= index < len(place_ids) else None

    def record_result(self, result: ToolResult) -> None:
        content = result.content
        try:
            arguments_type = TOOLS_BY_NAME[result.call.name].arguments_type
            arguments = arguments_type.model_validate_json(result.call.arguments)
        except (KeyError, ValidationError):
            # The call was invalid, or was stored by a release with other tools.
            return
        is_table = isinstance(arguments, PlaceLookup) and arguments.is_table_request
        if content.get("problem") == ProblemCode.PLACE_NOT_FOUND and not is_table:
            return
        self.last_query = arguments
        self.problem = Problem.model_validate(content) if "problem" in content else None
        match self.last_query:
            case PlaceSearch() as search:
                self.search = search
                if content.get("unresolved_location") == search.location.near:
                    search.location.near = None
                self._set_listed_places([place["id"] for place in content.get("places", [])])
            case PlaceLookup() if not self.problem:
                self._record_lookup(PlaceLookupResult(**content))
            case RideQuery():
                self.pickup_at = None if self.problem else RideQuote(**content).pickup_at
            case PlanItemQuery():
                items = content.get("items", [])
                self._set_listed_places([item["place_id"] for item in items if "place_id" in item])
            case EsimQuery() if content.get("offers"):
                self.offered_data_gb = content["offers"][0]["data_gb"]
            case TripQuery() as query:
                self._record_trip(query, None if self.problem else TripOutcome(**content))

    def _record_lookup(self, result: PlaceLookupResult) -> None:
        self.focused_place_id = result.place.id
        if result.others:
            self._set_listed_places([item.place.id for item in [result, *result.others]])

    def _record_trip(self, query: TripQuery, outcome: TripOutcome | None) -> None:
        self.trip_party_size = query.party_size
        if not query.revisions:
            self.trip = query
        if outcome is None or outcome.day_count is None:
            return
        field_names = ["day_count", "start_date"]
        if query.revisions:
            field_names += ["stays", "preferences"]
        changes = {name: getattr(outcome, name) for name in field_names}
        self.trip = (self.trip or TripQuery()).model_copy(update=changes)

    def _set_listed_places(self, place_ids: list[str]) -> None:
        if place_ids:
            self.listed_place_ids = place_ids
            self.focused_place_id = place_ids[0]
