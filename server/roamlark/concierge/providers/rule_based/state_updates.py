"""Updates a `DialogueState` from past turns and tool results."""

from typing import Any

from pydantic import ValidationError

from roamlark.adapters.ai import PastTurn, ToolResult
from roamlark.concierge.providers.rule_based.state import CITY_PROBLEMS, DialogueState
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.esims import EsimQuery, EsimSearchResult
from roamlark.concierge.tools.locations import Anchor
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.plan_items import Agenda, PlanItemQuery
from roamlark.concierge.tools.registry import TOOLS_BY_NAME
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.tools.trip_lookup import TripFacts, TripLookup
from roamlark.concierge.tools.trips import TripOutcome, TripQuery
from roamlark.concierge.understanding.utterance import MAX_NAME_LENGTH, Utterance
from roamlark.rides.quote_schemas import RideLocationKind


def record_turn(state: DialogueState, turn: PastTurn) -> None:
    state.past_texts.append(turn.user_text)
    for result in turn.tool_results:
        record_result(state, result)
    if not turn.tool_results:
        _return_to_ride(state, turn.user_text)
        return
    is_lookup = isinstance(state.last_query, PlaceLookup)
    state.question_texts = [*state.question_texts, turn.user_text] if is_lookup else []


def record_result(state: DialogueState, result: ToolResult) -> None:
    content = result.content
    try:
        arguments_type = TOOLS_BY_NAME[result.call.name].arguments_type
        arguments = arguments_type.model_validate_json(result.call.arguments)
    except (KeyError, ValidationError):
        # The call was invalid, or was stored by a release with other tools.
        return
    if isinstance(arguments, PlaceLookup) and content.get("problem") == ProblemCode.PLACE_NOT_FOUND:
        if not arguments.is_name_uncertain:
            _select_place(state, name=arguments.name)
        if arguments.is_name_uncertain or not arguments.is_table_request:
            return
    if isinstance(arguments, PlaceSearch) and arguments.location.is_area_uncertain:
        if content.get("problem") in CITY_PROBLEMS:
            return
        arguments.location.is_area_uncertain = False
    state.last_query = arguments
    state.problem = Problem.model_validate(content) if "problem" in content else None
    if state.problem is None:
        state.answered_queries.append(arguments)
    if not isinstance(arguments, PlaceLookup):
        state.is_trip_topic = isinstance(arguments, TripQuery | TripLookup)
        state.discussed_date = None
    _record_content(state, content)


def _return_to_ride(state: DialogueState, text: str) -> None:
    """A question about "the car" calls no tool, but makes that ride the topic again."""
    rides = state.list_answered_queries(RideQuery)
    is_elsewhere = rides and not isinstance(state.last_query, RideQuery)
    if is_elsewhere and Utterance(text).contains("ride_reference"):
        state.last_query, state.problem, state.is_trip_topic = rides[-1], None, False


def _record_content(state: DialogueState, content: dict[str, Any]) -> None:
    match state.last_query:
        case PlaceSearch() as search:
            state.search = search
            _record_search(state, search, content)
        case PlaceLookup() if not state.problem:
            _record_lookup(state, PlaceLookupResult(**content))
        case RideQuery() as ride if not state.problem:
            _record_ride(state, ride, RideQuote(**content))
        case PlanItemQuery() if not state.problem:
            agenda = Agenda(**content)
            state.discussed_date = agenda.date
            # The reply names the first item that has a time, which the hotel does not.
            items = sorted(agenda.items, key=lambda item: item.time is None)
            _set_listed_places(
                state, {item.place_id: str(item.place_name) for item in items if item.place_id}
            )
        case EsimQuery() if content.get("offers"):
            state.esim_result = EsimSearchResult(**content)
        case TripLookup() as lookup if not state.problem:
            _record_trip_facts(state, lookup, TripFacts(**content))
        case TripQuery() as query:
            _record_trip(state, query, None if state.problem else TripOutcome(**content))


def _record_search(state: DialogueState, search: PlaceSearch, content: dict[str, Any]) -> None:
    location, unresolved_name = search.location, content.get("unresolved_location")
    if unresolved_name == location.near:
        location.near = None
    if unresolved_name == location.area:
        location.area = None
    if unresolved_name and location.anchor == Anchor.HOTEL:
        location.anchor = None
    places = list(map(PlaceFacts.model_validate, content.get("places", [])))
    if not (places or search.excluded_place_ids or state.problem):
        _select_place(state)
    _set_listed_places(state, {place.id: place.name for place in places})
    state.shown_places.add_list(places, nearest_place_id=content.get("nearest_place_id"))


def _record_lookup(state: DialogueState, result: PlaceLookupResult) -> None:
    places = [item.place for item in [result, *result.others]]
    names_by_id = {place.id: place.name for place in places}
    state.place_names_by_id |= names_by_id
    state.shown_places.add_places(places)
    if result.others and list(names_by_id) == state.listed_place_ids:
        return
    earlier_ids = [item for item in state.looked_up_place_ids if item not in names_by_id]
    state.looked_up_place_ids = [*earlier_ids, *names_by_id]
    _select_place(state, place_id=result.place.id)
    if result.place.id not in state.listed_place_ids:
        state.shown_places.add_named_place(result.place)
    if result.others:
        _set_listed_places(state, names_by_id)
        state.shown_places.add_list(places, nearest_place_id=None)


def _record_ride(state: DialogueState, ride: RideQuery, quote: RideQuote) -> None:
    quote.mark_airports(ride)
    state.ride_quote = quote
    if ride.dropoff and ride.dropoff.place_id in state.place_names_by_id:
        _select_place(state, place_id=ride.dropoff.place_id)
    elif ride.dropoff and ride.dropoff.kind == RideLocationKind.TEXT:
        _select_place(state, name=quote.dropoff[:MAX_NAME_LENGTH])


def _select_place(
    state: DialogueState, *, place_id: str | None = None, name: str | None = None
) -> None:
    state.focused_place_id, state.focused_name = place_id, name
    state.is_place_selected = bool(place_id or name)


def _record_trip_facts(state: DialogueState, lookup: TripLookup, facts: TripFacts) -> None:
    dates = [day.date for day in facts.days if lookup.date or day.stops]
    state.discussed_date = dates[0] if len(dates) == 1 else None
    _select_place(state)
    _set_listed_places(state, {stop.place_id: stop.name for stop in facts.stops})


def _record_trip(state: DialogueState, query: TripQuery, outcome: TripOutcome | None) -> None:
    _select_place(state)
    if query.is_new_trip:
        state.trip = query
    state.is_revision_refused = outcome is None or outcome.day_count is None
    if outcome is None or state.is_revision_refused:
        return
    _set_listed_places(state, outcome.place_names_by_id)
    field_names = ["day_count", "start_date"]
    if not query.is_new_trip:
        field_names += ["stays", "preferences"]
    changes = {name: getattr(outcome, name) for name in field_names}
    state.trip = (state.trip or TripQuery()).model_copy(update=changes)


def _set_listed_places(state: DialogueState, names_by_id: dict[str, str]) -> None:
    if names_by_id:
        state.place_names_by_id |= names_by_id
        state.listed_place_ids = list(names_by_id)
        state.focused_place_id, state.focused_name = state.listed_place_ids[0], None
        state.is_place_selected = len(names_by_id) == 1
