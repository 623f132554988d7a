"""Builds the arguments of `get_trip` for a question about a draft or a Plan."""

from collections import Counter
from datetime import timedelta
from enum import StrEnum

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_stop_questions import build_stop_lookup
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import Meal


class TripTopic(StrEnum):
    WALKING = "walking"
    COST = "cost"
    MEAL = "meal"
    TRANSFER = "transfer"
    HOURS = "hours"
    LOAD = "load"
    OVERVIEW = "overview"


def find_trip_topic(request: ParsedRequest) -> TripTopic | None:
    topics = [topic for topic in TripTopic if request.utterance.contains(f"trip_question_{topic}")]
    is_between_cities = request.trip.list_city_names() or request.utterance.contains(
        "between_cities"
    )
    if TripTopic.TRANSFER in topics and not is_between_cities:
        topics.remove(TripTopic.TRANSFER)
    return next(iter(topics), None)


def find_meal(text: str) -> Meal | None:
    return next((meal for meal in Meal if meal in text.lower().split()), None)


def build_display_lookup(request: ParsedRequest, state: DialogueState) -> TripLookup | None:
    """Read "show me day 2", which is about the trip whatever the last answer was."""
    if state.outline is None or not request.utterance.contains("display_request"):
        return None
    date = next((date for clause in list_clauses(request, state) for date in clause.dates), None)
    if date is None:
        return TripLookup(shows_card=not state.outline.is_saved)
    return TripLookup(date=date) if date in state.outline.city_names_by_date else None


def build_trip_lookup(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripLookup | None:
    outline = state.outline
    if outline is None or (intent == Intent.PLAN_TRIP and request.trip.day_count):
        return None
    topic = find_trip_topic(request)
    lookup = (
        _build_topic_lookup(request, topic, outline, state)
        if topic
        else build_stop_lookup(request, state)
    )
    if lookup or topic in (TripTopic.MEAL, TripTopic.TRANSFER):
        return lookup
    date = build_day_input(request.timing.date, state)
    if date is None and (topic == TripTopic.OVERVIEW or intent == Intent.SHOW_PLAN):
        is_about_plan = outline.is_saved or (
            topic is None
            and request.utterance.contains("saved_plan")
            and state.local_time.date() not in outline.city_names_by_date
        )
        if not (is_about_plan and intent == Intent.SHOW_PLAN):
            return TripLookup(shows_card=not outline.is_saved)
    if _asks_for_trip_price(request, state) and not any(
        clause.names_stop for clause in list_clauses(request, state)
    ):
        return TripLookup(date=date)
    return _build_day_lookup(request, intent, outline, state)


def _build_topic_lookup(
    request: ParsedRequest, topic: TripTopic, outline: TripOutline, state: DialogueState
) -> TripLookup | None:
    utterance, date = request.utterance, build_day_input(request.timing.date, state)
    match topic:
        case TripTopic.WALKING | TripTopic.COST:
            return TripLookup(date=date)
        case TripTopic.LOAD if not {"day", "days"}.isdisjoint(utterance.normalized.split()):
            stop_counts = Counter(stop.date for stop in outline.stops)
            dates = sorted(outline.list_dates(), key=stop_counts.__getitem__)
            return TripLookup(date=dates[0 if utterance.contains("lightest") else -1])
        case TripTopic.HOURS if (date or state.is_trip_topic) and not request.place.terms:
            return build_stop_lookup(request, state) or TripLookup(
                date=date or state.discussed_date
            )
        case TripTopic.MEAL if state.is_trip_topic or state.find_outline(request):
            meal = find_meal(utterance.normalized)
            meal = meal or (Meal.DINNER if utterance.contains("day_part_evening") else None)
            return TripLookup(date=date or _get_default_date(outline, state), meal=meal)
        case TripTopic.TRANSFER:
            return _build_transfer_lookup(request, outline)
    return None


def guess_stop_lookup(
    request: ParsedRequest, state: DialogueState
) -> PlaceLookup | TripLookup | None:
    """Read an unclear message that names a stop of the trip as a question about that stop."""
    subjects = (item for clause in list_clauses(request, state) for item in clause.subjects)
    name = next((item.name for item in subjects if item.stops and not item.is_pronoun), None)
    if (
        name
        and (
            request.place.topics
            or request.utterance.contains_any("feature_question", "what_question")
        )
        and not request.utterance.contains("trip_question_stop")
    ):
        return PlaceLookup(name=name)
    return TripLookup(stop_name=name) if name and state.is_trip_topic else None


def _asks_for_trip_price(request: ParsedRequest, state: DialogueState) -> bool:
    """After a draft, a question about prices that names no place is about the whole trip."""
    place = request.place
    is_about_place = place.reference.name or place.reference.position or place.terms
    is_question = place.topic == QuestionTopic.PRICE and request.utterance.contains(
        "general_question"
    )
    is_after_draft = isinstance(state.last_query, TripQuery) and classify_intent(request) is None
    return is_question and is_after_draft and not (is_about_place or place.leftovers.phrases)


def _build_day_lookup(
    request: ParsedRequest, intent: Intent | None, outline: TripOutline, state: DialogueState
) -> TripLookup | None:
    mention, previous = request.timing.date, state.last_query
    if state.discussed_date and request.utterance.contains("next_day_question"):
        return TripLookup(date=state.discussed_date + timedelta(days=1))
    if mention is None:
        return None
    if mention.start not in outline.city_names_by_date:
        is_about_draft = (
            intent == Intent.SHOW_PLAN and state.has_unsaved_draft and not mention.is_relative
        )
        return TripLookup() if is_about_draft else None
    is_bare_date = request.utterance.copy().consume_phrase("bare_date") is not None
    if is_bare_date and isinstance(previous, TripLookup) and previous.date:
        return previous.model_copy(update={"date": mention.start})
    is_asked = request.utterance.contains("what_question") or all(
        clause.is_question for clause in list_clauses(request, state)
    )
    has_stop = any(clause.names_stop for clause in list_clauses(request, state))
    is_about_place = (
        has_stop
        or request.place.reference.is_specific
        or (request.place.topics and request.place.reference.is_pronoun)
    )
    is_question = is_asked and not (
        is_about_place or request.utterance.contains_any("verb_wish", "weather")
    )
    is_about_trip = state.follows_trip_answer or (
        is_question and request.utterance.contains("day_reference")
    )
    if intent is None and is_about_trip and (is_bare_date or is_question):
        return TripLookup(date=mention.start)
    # `list_plan_items` answers for a saved Plan, because it also has the notes and rides.
    is_draft_agenda = intent == Intent.SHOW_PLAN and not outline.is_saved
    return TripLookup(date=mention.start) if is_draft_agenda else None


def _build_transfer_lookup(request: ParsedRequest, outline: TripOutline) -> TripLookup | None:
    first_name, *later_names = dict.fromkeys(outline.city_names_by_date.values())
    destination_name = (request.trip.list_city_names() or later_names or [first_name])[-1]
    is_to_city = not request.utterance.contains("ride_location_airport") and not request.place.terms
    return TripLookup() if is_to_city and destination_name in later_names else None


def _get_default_date(outline: TripOutline, state: DialogueState) -> DayInput | None:
    if isinstance(state.last_query, TripLookup) and state.last_query.date:
        return state.last_query.date
    return "today" if state.local_time.date() in outline.city_names_by_date else None
