"""Reads the requests of a message in the context of the conversation."""

from collections.abc import Iterator
from dataclasses import replace
from functools import partial, reduce

from roamlark.concierge.providers.rule_based.actions import Action, choose_action
from roamlark.concierge.providers.rule_based.background import add_background
from roamlark.concierge.providers.rule_based.coverage import find_other_topic, list_unmet_demands
from roamlark.concierge.providers.rule_based.fallback_replies import is_unsupported_topic
from roamlark.concierge.providers.rule_based.shown_names import resolve_shown_name
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import name_nearby_stop
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.parser import (
    iterate_splits,
    parse_message,
    parse_request,
    split_clauses,
)
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.statements import split_statements

MAX_CLAUSE_COUNT = 2


def list_requests(text: str, state: DialogueState) -> list[ParsedRequest]:
    requests = []
    for parsed in parse_message(text, state.local_time.date()):
        request = _separate_background(_apply_context(parsed, state), state)
        requests.append(_add_mentioned_city(request, parsed, state))
    if len(requests) > 1:
        return requests
    [request] = requests
    action = choose_action(request, state)
    if action:
        is_complete = not list_unmet_demands(request, action)
        return requests if is_complete else _split_in_two(request, state) or requests
    place = request.place
    # Clause by clause, "the Frick, how late?" would be a question about the last place.
    if (
        is_unsupported_topic(request)
        or place.compared_names
        or (place.possible_name and place.topics)
    ):
        return requests
    return list(_iterate_understood_clauses(request, state))[:MAX_CLAUSE_COUNT] or requests


def _read_request(text: str, state: DialogueState) -> ParsedRequest:
    return _apply_context(parse_request(text, state.local_time.date()), state)


def _parse_with_trip_dates(text: str, state: DialogueState) -> ParsedRequest:
    return _apply_trip_dates(parse_request(text, state.local_time.date()), state)


def _apply_context(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    request = name_nearby_stop(_apply_trip_dates(request, state), state)
    return resolve_shown_name(request, state, partial(_parse_with_trip_dates, state=state))


def _separate_background(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Read "we just left the museum, where can we eat?" as a search for restaurants only."""
    message = split_statements(request.utterance)
    if not message.statement_texts or not (
        message.request_text or request.utterance.contains("past_event")
    ):
        return request
    whole_action = choose_action(request, state)
    main = _read_request(message.request_text, state)
    if not _may_be_about_places(request, main, whole_action, state):
        return request
    statements = (_read_request(text, state) for text in message.statement_texts)
    merged = reduce(add_background, statements, main)
    action = choose_action(merged, state)
    # "Already had lunch" is no search for lunch.
    is_only_statement = not message.request_text and isinstance(whole_action, PlaceSearch)
    is_better = isinstance(action, Visit) or (action and not whole_action) or is_only_statement
    return merged if is_better else request


def _add_mentioned_city(
    request: ParsedRequest, original: ParsedRequest, state: DialogueState
) -> ParsedRequest:
    """Locate a search by "the Barcelona marathon" in `original`, if no other city is known."""
    place, city_names = request.place, original.trip.list_city_names()
    is_located = state.city_name or place.location.is_stated or place.reference.name
    if is_located or len(city_names) != 1:
        return request
    is_search = classify_intent(request) in (Intent.FIND_PLACES, Intent.BOOK_TABLE)
    if not is_search or original.utterance.contains_any(
        "other_city", "past_event", "earlier_visit"
    ):
        return request
    location = replace(place.location, area=city_names[0])
    return replace(request, place=replace(place, location=location))


def _may_be_about_places(
    request: ParsedRequest, main: ParsedRequest, action: Action | None, state: DialogueState
) -> bool:
    """`action` answers the whole of `request`, and `main` is `request` without its statements."""
    utterance, has_own_intent = request.utterance, classify_intent(main) is not None
    match action:
        case RideQuery():
            # "My flight is at 9" asks for a ride only if the message asks for nothing else.
            is_ride = utterance.contains("ride_request") or isinstance(state.last_query, RideQuery)
            return not is_ride
        case TripQuery():
            is_search = has_own_intent and main.utterance.contains("place_context")
            return is_search and not (request.trip.day_count or utterance.contains("trip_request"))
        case PlaceSearch() if request.place.list_kinds() and not main.place.topics:
            # In "we'll go to a market, which is nearest?", only the statement has the subject.
            return (
                has_own_intent
                or main.place.reference.position is not None
                or utterance.contains("past_event")
            )
    return isinstance(action, Visit | None)


def _split_in_two(request: ParsedRequest, state: DialogueState) -> list[ParsedRequest]:
    """Return two requests that together meet more demands than `request` does, or none."""
    for split in iterate_splits(request.utterance):
        halves = [_read_request(text, state) for text in (split.first_text, split.second_text)]
        if all(_is_complete_request(half, state) for half in halves):
            return halves
    return []


def _is_complete_request(request: ParsedRequest, state: DialogueState) -> bool:
    action = choose_action(request, state)
    is_own_request = classify_intent(request) or isinstance(action, PlaceLookup)
    if (
        action is None
        or not is_own_request
        or request.utterance.contains_any("narrative", "past_event")
    ):
        return False
    return not list_unmet_demands(request, action)


def _iterate_understood_clauses(
    request: ParsedRequest, state: DialogueState
) -> Iterator[ParsedRequest]:
    """Yield "make it earlier" from "make it earlier, the traffic is awful"."""
    for text in split_clauses(request.utterance):
        clause = _read_request(text, state)
        action = choose_action(clause, state)
        is_other_topic = isinstance(action, Visit) and find_other_topic(request)
        if action and not (isinstance(action, Reply) or is_other_topic):
            yield clause


def _apply_trip_dates(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Parse `request` again so that "Sunday" or "day 2" is a day of the trip that it is about."""
    utterance = request.utterance
    has_day = request.timing.date or utterance.contains("day_reference")
    outline = state.find_outline(request) if has_day else None
    is_new_trip = request.day_count and classify_intent(request) == Intent.PLAN_TRIP
    if outline is None or is_new_trip:
        return request
    # "Our first day in Porto" counts from the arrival there.
    city_name = next(iter(request.trip.list_city_names()), None)
    trip_dates = outline.list_dates(city_name)
    return parse_request(utterance.text, state.local_time.date(), trip_dates)
