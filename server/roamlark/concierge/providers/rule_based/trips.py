"""Builds the arguments of `plan_trip` for a new trip."""

from roamlark.concierge.providers.rule_based.new_trip_conditions import (
    apply_daily_hours,
    get_known_preferences,
    list_new_trip_clauses,
    list_place_names,
    merge_names,
)
from roamlark.concierge.providers.rule_based.new_trip_dates import (
    apply_last_day,
    get_default_start,
    read_day_count,
    read_new_trip_length,
)
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_journeys import (
    read_arrival_time,
    read_departure_time,
)
from roamlark.concierge.providers.rule_based.trip_preferences import update_preferences
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.trips import (
    MAX_STAY_COUNT,
    Stay,
    TripQuery,
)
from roamlark.concierge.understanding.destinations import Destination
from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import Verb
from roamlark.trip_planner.new_trip import DEFAULT_STAY_DAY_COUNT
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT
from roamlark.trip_planner.wording import describe_count


def build_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply:
    names = request.trip.list_city_names()
    if len(names) == 2 and _is_choice_of_cities(request):
        length = describe_count(request.day_count or DEFAULT_STAY_DAY_COUNT, "day")
        return Reply("Which city shall I plan?", [f"Plan {length} in {name}" for name in names])
    is_answer = state.problem is not None and state.last_query is state.trip
    # "5 days in Rome instead" keeps the dates and conditions of the Rome draft.
    is_draft = state.outline is not None and not state.outline.is_saved
    is_same_trip = is_draft and _names_only_trip_cities(request, state)
    base = state.trip if is_answer or is_same_trip else None
    return apply_request(
        base or TripQuery(preferences=get_known_preferences(state)), request, state
    )


def refine_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply | None:
    """Plan the last trip again with the detail that it lacked."""
    if state.trip is None:
        return None
    if state.is_awaiting_city and (city := read_city_answer(request)):
        if len(request.trip.destinations) > 1:
            return apply_request(state.trip, request, state)
        return state.trip.model_copy(update={"stays": [Stay(destination=city)]})
    has_change = (
        request.timing.date or request.place.location.area or read_day_count(request, state)
    )
    is_pending = state.problem or (state.is_revision_refused and state.last_query is state.trip)
    if is_pending and has_change and not request.place.unparsed_words:
        return apply_request(state.trip, request, state)
    return None


def _is_choice_of_cities(request: ParsedRequest) -> bool:
    first, *_, last = request.trip.destinations
    return " or " in request.utterance.normalized[first.span[1] : last.span[0]]


def _names_only_trip_cities(request: ParsedRequest, state: DialogueState) -> bool:
    names = request.trip.list_city_names()
    trip_names = state.outline.city_names_by_date.values() if state.outline else []
    is_restart = request.utterance.contains("restart")
    return bool(names) and all(name in trip_names for name in names) and not is_restart


def apply_request(
    base: TripQuery, request: ParsedRequest, state: DialogueState
) -> TripQuery | Reply:
    request = apply_last_day(request, state)
    trip = request.trip
    day_count = read_new_trip_length(request, state)
    if day_count and day_count > MAX_TRIP_DAY_COUNT:
        return get_fixed_reply("trip_too_long", subject=str(MAX_TRIP_DAY_COUNT))
    unsplit_stays = [Stay(destination=stay.destination) for stay in base.stays]
    clauses = list_new_trip_clauses(request, state)
    must_see_names = merge_names(
        [*base.must_see_names, *trip.must_see_names], list_place_names(clauses, Verb.ADD, Verb.WISH)
    )
    avoided_names = merge_names(
        base.avoided_names, list_place_names(clauses, Verb.REMOVE, Verb.REJECT, Verb.SEEN)
    )
    return TripQuery(
        stays=_list_stays(request, state) or (unsplit_stays if day_count else base.stays),
        start_date=build_day_input(request.timing.date, state)
        or get_default_start(base, request, state),
        day_count=day_count or base.day_count,
        preferences=apply_daily_hours(update_preferences(base.preferences, request), clauses),
        must_see_names=[name for name in must_see_names if name not in avoided_names],
        avoided_names=avoided_names,
        arrival_time=read_arrival_time(request) or base.arrival_time,
        departure_time=read_departure_time(request) or base.departure_time,
        hotel_name=trip.hotel_name or base.hotel_name,
    )


def _list_stays(request: ParsedRequest, state: DialogueState) -> list[Stay]:
    return [
        Stay(
            destination=item.name,
            day_count=item.day_count and min(item.day_count, MAX_TRIP_DAY_COUNT),
        )
        for item in request.trip.destinations[:MAX_STAY_COUNT]
        if not _is_default_city_meant(item, request, state)
    ]


def _is_default_city_meant(
    destination: Destination, request: ParsedRequest, state: DialogueState
) -> bool:
    """Whether `destination` is only where the user comes from, or the area that they are in."""
    offset, utterance = destination.span[0], request.utterance
    if state.city_name and utterance.has_prefix(offset, "origin_prefix"):
        return len(request.trip.destinations) == 1
    is_current_area = state.is_user_in_city and utterance.has_prefix(offset, "current_area_prefix")
    return is_current_area and not is_well_known_destination(destination.name)
