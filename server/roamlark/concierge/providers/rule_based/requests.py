"""Reads the requests of a message in the context of the conversation."""

import re
from collections.abc import Iterator

from roamlark.concierge.providers.rule_based.actions import choose_action
from roamlark.concierge.providers.rule_based.fallback_replies import is_unsupported_topic
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.parser import parse_message, parse_request, split_clauses
from roamlark.concierge.understanding.request import ParsedRequest

MAX_CLAUSE_COUNT = 2


def list_requests(text: str, state: DialogueState) -> list[ParsedRequest]:
    requests = [
        _apply_trip_dates(_name_discussed_stop(request, state), state)
        for request in parse_message(text, state.local_time.date())
    ]
    if len(requests) > 1 or is_unsupported_topic(requests[0]) or choose_action(requests[0], state):
        return requests
    return list(_iterate_understood_clauses(requests[0], state))[:MAX_CLAUSE_COUNT] or requests


def _iterate_understood_clauses(
    request: ParsedRequest, state: DialogueState
) -> Iterator[ParsedRequest]:
    """Yield "make it earlier" from "make it earlier, the traffic is awful"."""
    for text in split_clauses(request.utterance):
        clause = _apply_trip_dates(parse_request(text, state.local_time.date()), state)
        action = choose_action(clause, state)
        if action and not isinstance(action, Reply):
            yield clause


def _name_discussed_stop(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Parse "move it to Friday" again with the name of the place that the last answer was about."""
    utterance, query = request.utterance, state.last_query
    match = next(utterance.restore().find_matches("stop_pronoun"), None)
    is_one_stop = isinstance(query, TripLookup) and bool(query.meal or query.stop_name)
    is_about_place = is_one_stop or isinstance(query, Visit)
    name = state.find_place_name(request) if is_about_place else None
    name = name or (query.stop_name if isinstance(query, TripLookup) else None)
    if not (match and name and state.find_outline(request)):
        return request
    start, end = utterance.get_source_span(match.span("name"))
    # Punctuation would end the name.
    text = utterance.text[:start] + re.sub(r"[^\w\s'’]+", " ", name) + utterance.text[end:]
    return parse_request(text, state.local_time.date())


def _apply_trip_dates(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Parse `request` again so that "Sunday" or "day 2" is a day of the trip that it is about."""
    utterance = request.utterance
    has_day = request.timing.date or utterance.contains("day_reference")
    outline = state.find_outline(request) if has_day else None
    is_new_trip = request.day_count and classify_intent(request) == Intent.PLAN_TRIP
    if outline is None or is_new_trip:
        return request
    # "Our first day in Porto" counts from the arrival there.
    city_name = None if request.revisions else next(iter(request.trip.list_city_names()), None)
    trip_dates = outline.list_dates(city_name)
    return parse_request(utterance.text, state.local_time.date(), trip_dates)
