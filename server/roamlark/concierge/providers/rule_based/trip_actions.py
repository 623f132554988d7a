"""Decides whether a message is about the user's trip, and how to answer it."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_clarifications import (
    ask_about_remark,
    ask_for_missing_detail,
    ask_for_party_size,
    refuse_unsupported_revision,
)
from roamlark.concierge.providers.rule_based.trip_dates import ask_about_arrival
from roamlark.concierge.providers.rule_based.trip_follow_ups import amend_last_revision
from roamlark.concierge.providers.rule_based.trip_questions import build_trip_lookup
from roamlark.concierge.providers.rule_based.trip_references import list_last_revisions
from roamlark.concierge.providers.rule_based.trip_revisions import build_revision
from roamlark.concierge.providers.rule_based.trip_stays import build_stay_change
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest


def choose_trip_action(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | TripLookup | Reply | None:
    """Return None if `request` is about something else, such as a place or a new trip."""
    utterance, outline = request.utterance, state.outline
    if (
        intent == Intent.FIND_ESIM
        or utterance.contains("table_request")
        or not utterance.normalized
    ):
        return None
    if _is_undo(request, state):
        return TripQuery(is_undo=True)
    if utterance.contains("retraction") and isinstance(state.last_query, TripQuery):
        return Reply("No problem. The trip is as it was.")
    if action := amend_last_revision(request, state) or build_trip_lookup(request, intent, state):
        return action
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
        or ask_about_remark(request, intent, state)
    )


def _is_undo(request: ParsedRequest, state: DialogueState) -> bool:
    utterance = request.utterance
    if utterance.contains("retraction"):
        return bool(list_last_revisions(state)) and not state.is_revision_refused
    if state.is_trip_topic:
        return utterance.contains("trip_undo") and not utterance.contains("factual_question")
    return state.outline is not None and utterance.contains("undo_word")


def _is_new_trip(request: ParsedRequest, state: DialogueState) -> bool:
    """Tell "4 days in Rome from 3 May" from "make it 4 days in Rome" after a draft for Rome."""
    utterance = request.utterance
    if state.outline is None or utterance.contains_any("restart", "new_trip_command"):
        return True
    names = set(request.trip.list_city_names())
    is_elsewhere = len(names) < len(request.trip.destinations) or not names <= set(
        state.outline.city_names_by_date.values()
    )
    is_change = utterance.contains_any("stay_change", "revision_verb", "verb_wish")
    return bool(request.day_count and request.trip.destinations) and (is_elsewhere or not is_change)
