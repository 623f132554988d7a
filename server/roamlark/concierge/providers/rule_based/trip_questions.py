"""Builds the arguments of `get_trip` for a question about a draft or a Plan."""

from enum import StrEnum

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import Meal


class TripTopic(StrEnum):
    WALKING = "walking"
    COST = "cost"
    MEAL = "meal"
    TRANSFER = "transfer"
    STOP = "stop"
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


def build_trip_lookup(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripLookup | None:
    outline = state.outline
    if outline is None or (intent == Intent.PLAN_TRIP and request.trip.day_count):
        return None
    date = build_day_input(request.timing.date, state)
    match find_trip_topic(request):
        case TripTopic.WALKING | TripTopic.COST:
            return TripLookup(date=date)
        case TripTopic.MEAL:
            meal = find_meal(request.utterance.normalized)
            meal = meal or (Meal.DINNER if request.utterance.contains("day_part_evening") else None)
            date = date or _get_default_date(outline, state)
            is_about_trip = state.is_trip_topic or state.find_outline(request)
            return TripLookup(date=date, meal=meal) if is_about_trip else None
        case TripTopic.TRANSFER:
            return _build_transfer_lookup(request, outline)
        case TripTopic.STOP:
            utterance = request.utterance.restore()
            match = next(utterance.find_matches("trip_question_stop"))
            return TripLookup(stop_name=utterance.get_source(match.span("name")))
        case TripTopic.OVERVIEW if date is None and not outline.is_saved:
            return TripLookup(shows_card=True)
        case TripTopic.OVERVIEW if date is None and intent != Intent.SHOW_PLAN:
            return TripLookup()
        case None if date is None and intent == Intent.SHOW_PLAN and not outline.is_saved:
            return None if request.utterance.contains("saved_plan") else TripLookup(shows_card=True)
        case None if _asks_for_trip_price(request, state):
            return TripLookup(date=date)
    return _build_day_lookup(request, intent, outline, state)


def guess_stop_lookup(request: ParsedRequest, state: DialogueState) -> TripLookup | None:
    """Read an unclear message about "the Louvre" as a question about that stop of the trip."""
    name = extract_name(request.utterance.copy(), "mentioned_stop") if state.is_trip_topic else None
    return TripLookup(stop_name=name) if name else None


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
    if mention is None or mention.start not in outline.city_names_by_date:
        return None
    is_bare_date = request.utterance.copy().consume_phrase("bare_date") is not None
    if is_bare_date and isinstance(previous, TripLookup) and previous.date:
        return previous.model_copy(update={"date": mention.start})
    is_question = request.utterance.contains("what_question") and not request.revisions
    if intent is None and state.follows_trip_answer and (is_bare_date or is_question):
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
