"""Decides how to answer one request: with a tool call, or with a fixed reply."""

from collections.abc import Iterator

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based import (
    bare_numbers,
    card_replies,
    esim_follow_ups,
    esims,
    fallback_replies,
    lookup_guesses,
    lookups,
    ride_follow_ups,
    rides,
    searches,
    trip_actions,
    trip_questions,
    trips,
)
from roamlark.concierge.providers.rule_based.coverage import find_other_topic, list_unmet_demands
from roamlark.concierge.providers.rule_based.digressions import is_unfounded_digression
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.plan_items import MAX_AGENDA_DAY_COUNT, PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES
from roamlark.trip_planner.requests import MAX_PARTY_SIZE

Action = BaseModel | Reply

VENUE_CATEGORIES = list(FOOD_AND_DRINK_CATEGORIES)
URGENT_PHRASES = ("emergency", "lost_property")
RESTATEMENT_PHRASES = ("list_again", "esim_request", "esim_coverage", "ride_request")


def list_actions(request: ParsedRequest, state: DialogueState) -> list[Action]:
    """Return the ways to answer, in order. The next applies if a guessed name is not found."""
    action = choose_action(request, state)
    if action is None:
        return _list_fallbacks(request, state)
    if isinstance(action, PlaceLookup) and request.place.reference.name:
        if search := searches.guess_search_at_venue(request, action, state):
            return [action.model_copy(update={"categories": VENUE_CATEGORIES}), search]
        return list(filter(None, [action, lookup_guesses.split_joined_names(action)]))
    return (
        [*_list_guesses(request, action, state), action] if isinstance(action, Visit) else [action]
    )


def _list_fallbacks(request: ParsedRequest, state: DialogueState) -> list[Action]:
    reply = fallback_replies.reply_to_unknown_request(request, state)
    if fallback_replies.is_unsupported_topic(request) or find_other_topic(request):
        return [reply]
    search = searches.guess_keyword_search(request, state)
    if not search and (stop_lookup := trip_questions.guess_stop_lookup(request, state)):
        return [stop_lookup]
    question = lookup_guesses.guess_question_lookup(request, state)
    if is_unfounded_digression(question, request, state):
        question = None
    last_actions: list[Action] = list(filter(None, [search, question])) or [reply]
    return [*_list_guesses(request, None, state), *last_actions]


def _list_guesses(
    request: ParsedRequest, action: Action | None, state: DialogueState
) -> list[Action]:
    """Return the readings that explain more words than `action`, if the catalogue confirms them."""
    if state.is_awaiting_city and action:
        return []
    guesses: list[Action | None] = [lookup_guesses.guess_lookup(request, state)]
    if isinstance(action, PlaceSearch):
        guesses.append(searches.guess_compound_search(request, action))
    if isinstance(action, PlaceSearch | None):
        guesses.append(searches.guess_search_area(request, action, state))
    return [item for item in guesses if item and not is_unfounded_digression(item, request, state)]


def choose_action(request: ParsedRequest, state: DialogueState) -> Action | None:
    """Return None if `request` was not understood."""
    return _choose_topic_action(request, state) or _resume_earlier_topic(request, state)


def _resume_earlier_topic(request: ParsedRequest, state: DialogueState) -> BaseModel | None:
    """Apply "make it 4 days" to the draft, although a search came in between."""
    if fallback_replies.is_unsupported_topic(request) or request.place.leftovers.phrases:
        return None
    # A number without a unit, or "that one", would fit every topic.
    if request.party_size or request.bare_number or request.utterance.contains("selection"):
        return None
    for topic in state.list_earlier_topics():
        # The verbs of a revision count as unparsed, because only the trip steps read them.
        if request.place.unparsed_words and not topic.is_trip_topic:
            continue
        action = _choose_topic_action(request, topic)
        if (
            isinstance(action, BaseModel)
            and not isinstance(action, PlaceLookup)
            and action != topic.last_query
        ):
            return action
    return None


def _choose_topic_action(request: ParsedRequest, state: DialogueState) -> Action | None:
    """Return the reading that leaves the fewest demands unmet, and of those the first."""
    readings = []
    for action in filter(None, _iterate_readings(request, state)):
        readings.append((len(list_unmet_demands(request, action)), action))
        if readings[-1][0] == 0:
            break
    if not readings:
        return None
    _, action = min(readings, key=lambda reading: reading[0])
    if isinstance(action, Visit) and find_other_topic(request):
        return None
    if _is_unexplained_repeat(action, request, state) or is_unfounded_digression(
        action, request, state
    ):
        return None
    is_repeat = isinstance(action, PlaceSearch) and action == state.last_query and not state.problem
    return (fallback_replies.refuse_conditions(request) if is_repeat else None) or action


def _iterate_readings(request: ParsedRequest, state: DialogueState) -> Iterator[Action | None]:
    intent = classify_intent(request)
    yield _check_request(request, intent)
    yield _explain_masked_value(request, intent, state)
    yield fallback_replies.reply_to_closing(request)
    yield trip_questions.build_display_lookup(request, state)
    yield bare_numbers.ask_about_bare_number(request, state)
    yield ride_follow_ups.continue_ride(request, intent, state)
    yield esim_follow_ups.continue_esim(request, intent, state)
    yield trip_actions.choose_trip_action(request, intent, state)
    yield card_replies.explain_card(request, intent, state)
    yield lookups.build_directions_lookup(request, state)
    yield lookups.build_lookup(request, intent, state)
    yield (
        _act_on_intent(request, intent, state)
        or fallback_replies.reply_to_special_topic(request)
        or _continue_conversation(request, state)
        or fallback_replies.reply_to_small_talk(request, state)
    )


def _is_unexplained_repeat(
    action: Action | None, request: ParsedRequest, state: DialogueState
) -> bool:
    """Whether `action` repeats the last answer and ignores the words that the message added."""
    place = request.place
    if action != state.last_query or not isinstance(action, PlaceSearch | RideQuery | EsimQuery):
        return False
    is_reported = isinstance(action, PlaceSearch) and (
        place.unknown_conditions or place.unchecked_conditions
    )
    is_waived = any(mention.term.kind == TermKind.FEATURE for mention in place.terms)
    is_restated = (
        is_waived or place.list_terms() or request.utterance.contains_any(*RESTATEMENT_PHRASES)
    )
    return bool(place.unparsed_words or place.terms) and not (is_reported or is_restated)


def _check_request(request: ParsedRequest, intent: Intent | None) -> Reply | None:
    utterance, date = request.utterance, request.timing.date
    if intent is None and (name := next(filter(utterance.contains, URGENT_PHRASES), None)):
        return get_fixed_reply(name)
    if invalid_time := utterance.restore().consume_phrase("invalid_time"):
        return get_fixed_reply("invalid_time", subject=invalid_time[0])
    if date and date.start is None:
        return get_fixed_reply("invalid_date", subject=date.text)
    if intent and (request.party_size or 0) > MAX_PARTY_SIZE:
        return get_fixed_reply("party_too_large", subject=str(MAX_PARTY_SIZE))
    return None


def _explain_masked_value(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    if intent or not request.utterance.contains("masked_value"):
        return None
    if state.is_awaiting(ProblemCode.PICKUP_REQUIRED, ProblemCode.DROPOFF_REQUIRED):
        return get_fixed_reply("masked_address")
    is_date = request.utterance.contains("masked_date")
    return get_fixed_reply("masked_date" if is_date else "masked_value")


def _act_on_intent(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Action | None:
    match intent:
        case Intent.FIND_PLACES | Intent.BOOK_TABLE:
            return searches.build_search(request, state, is_table=intent == Intent.BOOK_TABLE)
        case Intent.BOOK_RIDE:
            return rides.build_ride_query(request, state)
        case Intent.PLAN_TRIP:
            return trips.build_trip_query(request, state)
        case Intent.SHOW_PLAN:
            return _build_plan_item_query(request, state)
        case Intent.FIND_ESIM:
            return esims.build_esim_query(request, state)
        case None:
            return None


def _continue_conversation(request: ParsedRequest, state: DialogueState) -> Action | None:
    if request.utterance.contains("off_topic"):
        return None
    match state.last_query:
        case TripQuery() if trip := trips.refine_trip_query(request, state):
            return trip
        case PlanItemQuery() if request.timing.date and not request.place.unparsed_words:
            return _build_plan_item_query(request, state)
    return lookups.refine_lookup(request, state) or searches.refine_search(request, state)


def _build_plan_item_query(request: ParsedRequest, state: DialogueState) -> PlanItemQuery:
    is_week = request.timing.date is not None and request.timing.date.text.lower().endswith("week")
    day_count = (
        MAX_AGENDA_DAY_COUNT if is_week else min(request.day_count or 1, MAX_AGENDA_DAY_COUNT)
    )
    date = build_day_input(request.timing.date, state)
    is_rest_of_day = date == "today" and request.utterance.contains("remaining")
    return PlanItemQuery(date=None if is_rest_of_day else date, day_count=day_count)
