"""Reads a message as a question about the last ride, or as a change to it."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.bare_numbers import ask_about_bare_number
from roamlark.concierge.providers.rule_based.ride_history import (
    find_earlier_ride,
    find_last_ride,
    is_airport,
)
from roamlark.concierge.providers.rule_based.ride_name_answers import read_name_answer
from roamlark.concierge.providers.rule_based.ride_questions import answer_ride_questions
from roamlark.concierge.providers.rule_based.ride_relevance import (
    has_ride_change,
    is_about_ride,
)
from roamlark.concierge.providers.rule_based.rides import build_ride_query
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import RideTopic

# The "later" in "can I change it later?" changes nothing.
HYPOTHETICAL_TOPICS = {
    RideTopic.AMENDMENT,
    RideTopic.CANCELLATION,
    RideTopic.POSTPONEMENT,
    RideTopic.SUMMARY,
}


def continue_ride(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | PlaceLookup | Reply | None:
    """Return None unless `request` is certainly about a ride of the conversation."""
    utterance, topics = request.utterance, request.route.topics
    state = _focus_on_ride(request, state)
    ride = state.last_query
    if not isinstance(ride, RideQuery):
        is_status = RideTopic.STATUS in topics and utterance.contains("ride_noun")
        return get_fixed_reply("ride_topic_status") if is_status else None
    if action := (
        ask_about_bare_number(request, state)
        or read_name_answer(ride, request, intent, state)
        or _build_dropoff_lookup(ride, request, state)
    ):
        return action
    if not is_about_ride(request, intent, state):
        return None
    if has_ride_change(request) and HYPOTHETICAL_TOPICS.isdisjoint(topics):
        query = build_ride_query(request, state)
        if query != ride or not topics:
            return query
    is_question = utterance.contains("ride_noun") and utterance.contains("ride_fact_question")
    default = get_fixed_reply("ride_question") if is_question and not state.problem else None
    return answer_ride_questions(request, ride, state) or default


def _focus_on_ride(request: ParsedRequest, state: DialogueState) -> DialogueState:
    """Return `state` with the ride that "the taxi" or "the first taxi" means as its last query."""
    ride, utterance, route = find_last_ride(state), request.utterance, request.route
    if ride is None:
        return state
    if utterance.contains("earlier_ride") and (earlier_ride := find_earlier_ride(ride, state)):
        return replace(state, last_query=earlier_ride, problem=None, ride_quote=None)
    has_timed_route = route.pickup and route.dropoff and request.timing.times
    is_resumed = has_timed_route or utterance.contains("ride_resumption")
    may_revise_trip = state.is_trip_topic and not utterance.contains("ride_noun")
    if ride is state.last_query or may_revise_trip or not is_resumed:
        return state
    return replace(state, last_query=ride, problem=None)


def _build_dropoff_lookup(
    ride: RideQuery, request: ParsedRequest, state: DialogueState
) -> PlaceLookup | None:
    """Read "when does it close?" as a question about the drop-off."""
    place, dropoff, quote = request.place, ride.dropoff, state.ride_quote
    has_topic = request.utterance.contains_any("opening_word", "walking_question")
    is_question = (
        has_topic
        and place.reference.is_pronoun
        and not request.utterance.contains("personal_statement")
    )
    if not (is_question and dropoff and quote) or is_airport(dropoff) or place.reference.name:
        return None
    if not (dropoff.text or dropoff.place_id):
        return None
    date = build_day_input(request.timing.date, state) or quote.pickup_at.date()
    return PlaceLookup(name=dropoff.text, place_id=dropoff.place_id, schedule=Schedule(date=date))
