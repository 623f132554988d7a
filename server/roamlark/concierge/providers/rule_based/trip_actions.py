"""Decides whether a message is about the user's trip, and how to answer it."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_clarifications import (
    ask_about_location,
    ask_about_unclear_message,
    ask_for_missing_detail,
    ask_for_party_size,
    refuse_unsupported_revision,
)
from roamlark.concierge.providers.rule_based.trip_dates import ask_about_arrival
from roamlark.concierge.providers.rule_based.trip_follow_ups import (
    amend_last_revision,
    answer_about_last_change,
)
from roamlark.concierge.providers.rule_based.trip_questions import build_trip_lookup
from roamlark.concierge.providers.rule_based.trip_revisions import build_revision
from roamlark.concierge.providers.rule_based.trip_stays import build_stay_change
from roamlark.concierge.providers.rule_based.trips import build_trip_query
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.destinations import is_near_city
from roamlark.concierge.understanding.gazetteer import is_destination, is_well_known_destination
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest


def choose_trip_action(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | TripLookup | Reply | None:
    """Return None if `request` is about something else, such as a place or a new trip."""
    utterance, outline = request.utterance, state.outline
    if (
        intent == Intent.FIND_ESIM
        or utterance.contains_any("table_request", "esim_request")
        or not utterance.normalized
    ):
        return None
    if answer := answer_about_last_change(request, state):
        return answer
    if intent in (None, Intent.FIND_PLACES) and _is_open_trip_request(request, state):
        return build_trip_query(request, state)
    if action := amend_last_revision(request, state) or build_trip_lookup(request, intent, state):
        return action
    if (
        state.follows_trip_answer
        and utterance.contains("travel_mode")
        and not request.day_count
        and utterance.contains("ride_noun")
    ):
        return get_fixed_reply("trip_travel_mode")
    if utterance.contains_any("ride_request", "off_topic"):
        return None
    if outline and (change := build_stay_change(request, outline, state)):
        return change
    if intent == Intent.PLAN_TRIP and _is_new_trip(request, state):
        return None
    if outline and state.is_trip_topic and (question := ask_about_arrival(request, outline, state)):
        return question
    return (
        build_revision(request, state)
        or ask_for_party_size(request, intent, state)
        or ask_for_missing_detail(request, state)
        or refuse_unsupported_revision(request, intent, state)
        or ask_about_location(request, state)
        or ask_about_unclear_message(request, intent, state)
    )


def _is_open_trip_request(request: ParsedRequest, state: DialogueState) -> bool:
    """Read "I'm free tomorrow, plan something" and "we want to go to Rome"."""
    utterance = request.utterance
    if state.is_trip_topic or request.place.list_kinds() or utterance.contains("ride_request"):
        return False
    wish = utterance.restore().find_match("travel_wish")
    name = utterance.get_source(wish.span("name")) if wish else ""
    is_far = is_well_known_destination(name) and not is_near_city(name, [state.city_name or ""])
    is_other_topic = isinstance(state.last_query, EsimQuery | RideQuery)
    return (is_far and not is_other_topic) or utterance.contains("open_planning_command")


def _is_new_trip(request: ParsedRequest, state: DialogueState) -> bool:
    """Tell "4 days in Rome from 3 May" from "make it 4 days in Rome" after a draft for Rome."""
    utterance = request.utterance
    if state.outline is None or utterance.contains_any("restart", "new_trip_command"):
        return True
    if all(
        utterance.has_prefix(item.span[0], "origin_prefix") for item in request.trip.destinations
    ):
        is_about_known_trip = state.is_trip_topic or utterance.contains("existing_plan")
        return utterance.contains("planning_word") and not is_about_known_trip
    names = set(request.trip.list_city_names())
    trip_names = set(state.outline.city_names_by_date.values())
    is_elsewhere = len(names) < len(request.trip.destinations) or not names <= trip_names
    is_change = utterance.contains_any("stay_change", "revision_verb", "verb_wish")
    has_destination = any(is_destination(item.name) for item in request.trip.destinations)
    has_stay = has_destination or (bool(request.trip.destinations) and not is_change)
    return bool(request.day_count) and has_stay and (is_elsewhere or not is_change)
