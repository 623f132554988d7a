"""Fixed replies about cards. Only a tap saves, books or cancels, so they say where to tap."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest

# For each kind of card, the names of phrases about it and of their fixed replies.
CARD_REPLIES_BY_QUERY_TYPE: dict[type, dict[str, str]] = {
    EsimQuery: {
        "esim_calls": "esim_calls",
        "esim_sharing": "esim_sharing",
        "esim_start": "esim_start",
        "confirmation": "buy_esim",
        "esim_purchase": "buy_esim",
    },
    RideQuery: {
        "confirmation": "book_ride",
        "ride_duration": "ride_duration",
        "ride_vehicle": "ride_vehicle",
        "topic_price": "ride_fare",
    },
}


def explain_card(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    name = _find_general_reply_name(request, intent, state)
    if name is None and state.last_query and not state.problem:
        name = _find_last_card_reply_name(request, intent, state)
    return get_fixed_reply(name) if name else None


def _find_general_reply_name(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> str | None:
    if request.utterance.contains("cancel_request"):
        return "cancel_table" if intent == Intent.BOOK_TABLE else "cancel_ride"
    is_about_esim = isinstance(state.last_query, EsimQuery)
    is_about_place = isinstance(state.last_query, Visit)
    # Each name is that of a phrase and of its reply.
    conditions_by_name = {
        "esim_setup": intent or is_about_esim,
        "esim_balance": True,
        "esim_amount": is_about_esim,
        "esim_hotspot": is_about_esim,
        "share_request": state.outline and not (is_about_esim or is_about_place),
        "booking_question": is_about_place,
        "ride_status": not is_about_place,
        "day_reordering": not request.trip.day_count,
        "stop_time_change": state.outline and not is_about_place,
    }
    names = (name for name, applies in conditions_by_name.items() if applies)
    return next(filter(request.utterance.contains, names), None)


def _find_last_card_reply_name(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> str | None:
    if request.utterance.contains("save_request"):
        return "save_trip" if state.follows_trip_answer else "save_place"
    if intent or request.party_size or request.timing.times or request.day_count:
        return None
    reply_names = CARD_REPLIES_BY_QUERY_TYPE.get(type(state.last_query), {})
    phrase_name = next(filter(request.utterance.contains, reply_names), None)
    return reply_names[phrase_name] if phrase_name else None
