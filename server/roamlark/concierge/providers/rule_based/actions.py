"""Decides how to answer one request: with a tool call, or with a fixed reply."""

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based import (
    esims,
    lookups,
    rides,
    searches,
    trip_revisions,
    trips,
)
from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import MAX_PARTY_SIZE, PlaceSearch
from roamlark.concierge.tools.plan_items import MAX_AGENDA_DAY_COUNT, PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.gazetteer import capitalize_name, is_well_known_destination
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.request import ParsedRequest

Action = BaseModel | Reply

SMALL_TALK_PHRASES = ("farewell", "dismissal", "thanks", "greeting", "agreement")
URGENT_PHRASES = ("emergency", "lost_property")
SPECIAL_TOPIC_PHRASES = ("help", "identity", "complaint", "weather")
UNSUPPORTED_TOPIC_PHRASES = ("transport_booking", "unlisted_service", "opinion")
# For each kind of card, the names of phrases about it and of their fixed replies.
CARD_REPLIES_BY_QUERY_TYPE: dict[type, dict[str, str]] = {
    EsimQuery: {"confirmation": "buy_esim", "esim_purchase": "buy_esim"},
    RideQuery: {"confirmation": "book_ride", "topic_price": "ride_fare"},
    TripQuery: {"undo_request": "undo_revision"},
}
HINTS_BY_QUERY_TYPE: dict[type, str] = {
    PlaceLookup: "search_hint",
    PlaceSearch: "search_hint",
    RideQuery: "ride_hint",
    TripQuery: "trip_hint",
}


def list_actions(request: ParsedRequest, state: DialogueState) -> list[Action]:
    """Return the ways to answer, in order. The next applies if a guessed name is not found."""
    action = _choose_action(request, state)
    guesses: list[Action | None] = []
    if (action is None or isinstance(action, PlaceSearch)) and not state.problem:
        guesses.append(lookups.guess_lookup(request, state))
    if isinstance(action, PlaceSearch):
        guesses.append(searches.guess_search_area(request, action))
    return [*filter(None, guesses), action or _reply_to_unknown_request(request, state)]


def _choose_action(request: ParsedRequest, state: DialogueState) -> Action | None:
    intent = classify_intent(request)
    # After a ride, "from the Ritz hotel" changes the pickup and is no search for hotels.
    if isinstance(state.last_query, RideQuery) and request.utterance.contains("route_change"):
        intent = None if intent == Intent.FIND_PLACES else intent
    return (
        _check_request(request, intent)
        or _explain_masked_value(request, intent, state)
        or rides.answer_location_question(request, intent, state)
        or _explain_card_action(request, intent, state)
        or trip_revisions.build_revision(request, intent, state)
        or trip_revisions.refuse_unsupported_revision(request, intent, state)
        or lookups.build_lookup(request, intent, state)
        or _act_on_intent(request, intent, state)
        or _reply_to_special_topic(request)
        or _continue_conversation(request, state)
        or _reply_to_small_talk(request)
    )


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
    if state.is_awaiting(*rides.PICKUP_PROBLEMS, *rides.DROPOFF_PROBLEMS):
        return get_fixed_reply("masked_address")
    is_date = request.utterance.contains("masked_date")
    return get_fixed_reply("masked_date" if is_date else "masked_value")


def _explain_card_action(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """Only a tap saves, books or cancels, so say where to tap."""
    utterance = request.utterance
    if utterance.contains("cancel_request"):
        return get_fixed_reply("cancel_ride" if intent != Intent.BOOK_TABLE else "cancel_table")
    if utterance.contains("esim_setup") and (intent or isinstance(state.last_query, EsimQuery)):
        return get_fixed_reply("esim_setup")
    if utterance.contains("day_exchange") and not request.trip.day_count:
        return get_fixed_reply("day_exchange")
    if state.problem or state.last_query is None:
        return None
    if utterance.contains("save_request"):
        is_trip = isinstance(state.last_query, TripQuery)
        return get_fixed_reply("save_trip" if is_trip else "save_place")
    reply_names = {} if intent else CARD_REPLIES_BY_QUERY_TYPE.get(type(state.last_query), {})
    phrase_name = next(filter(utterance.contains, reply_names), None)
    return get_fixed_reply(reply_names[phrase_name]) if phrase_name else None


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
        case RideQuery() as query if ride := rides.refine_ride_query(request, query, state):
            return ride
        case TripQuery() if trip := trips.refine_trip_query(request, state):
            return trip
        case EsimQuery() if esim := esims.refine_esim_query(request, state):
            return esim
        case PlanItemQuery() if request.timing.date and not request.place.unparsed_words:
            return _build_plan_item_query(request, state)
    return lookups.refine_lookup(request, state) or searches.refine_search(request, state)


def _build_plan_item_query(request: ParsedRequest, state: DialogueState) -> PlanItemQuery:
    is_week = request.timing.date is not None and request.timing.date.text.lower().endswith("week")
    day_count = (
        MAX_AGENDA_DAY_COUNT if is_week else min(request.day_count or 1, MAX_AGENDA_DAY_COUNT)
    )
    return PlanItemQuery(date=build_day_input(request.timing.date, state), day_count=day_count)


def _reply_to_special_topic(request: ParsedRequest) -> Reply | None:
    names = filter(request.utterance.contains, SPECIAL_TOPIC_PHRASES)
    return next(map(get_fixed_reply, names), None)


def _reply_to_small_talk(request: ParsedRequest) -> Reply | None:
    utterance = request.utterance.restore()
    names = [name for name in SMALL_TALK_PHRASES if utterance.consume_all(name)]
    return (
        get_fixed_reply(names[0]) if names and len(utterance.list_unparsed_words()) <= 1 else None
    )


def _reply_to_unknown_request(request: ParsedRequest, state: DialogueState) -> Reply:
    utterance = request.utterance
    if name := next(filter(utterance.contains, UNSUPPORTED_TOPIC_PHRASES), None):
        return get_fixed_reply(name)
    names = [
        item.name for item in request.trip.destinations if is_well_known_destination(item.name)
    ]
    if names and not utterance.contains("off_topic"):
        return _ask_about_destination(capitalize_name(names[0]))
    is_off_topic = utterance.contains("off_topic") or len(request.place.unparsed_words) > 1
    hint_name = None if is_off_topic else HINTS_BY_QUERY_TYPE.get(type(state.last_query))
    if hint_name and state.problem:
        question = get_fixed_reply(state.problem.problem, subject=state.problem.subject)
        return Reply(question.text, state.problem.options)
    return get_fixed_reply(hint_name or "off_topic")


def _ask_about_destination(name: str) -> Reply:
    suggestions = [f"Plan a trip to {name}", f"Things to see in {name}", f"An eSIM for {name}"]
    return Reply(get_fixed_reply("destination_only", subject=name).text, suggestions)
