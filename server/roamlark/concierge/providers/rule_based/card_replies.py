"""Fixed replies about cards. Only a tap saves, books or cancels, so they say where to tap."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest


def explain_card(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    name = _find_general_reply_name(request, intent, state)
    has_card = state.last_query and not state.problem
    if name is None and has_card and request.utterance.contains("save_request"):
        name = _get_save_reply_name(request, state)
    return get_fixed_reply(name) if name else None


def _get_save_reply_name(request: ParsedRequest, state: DialogueState) -> str:
    if not (state.follows_trip_answer or request.utterance.contains("trip_to_save")):
        return "save_place"
    return "save_change" if state.outline and state.outline.is_saved else "save_trip"


def _find_general_reply_name(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> str | None:
    if request.utterance.contains("cancel_request"):
        return (
            "cancel_table"
            if intent == Intent.BOOK_TABLE
            or (isinstance(state.last_query, Visit) and not request.utterance.contains("ride_noun"))
            else "cancel_ride"
        )
    is_about_esim = isinstance(state.last_query, EsimQuery)
    is_about_place = isinstance(state.last_query, Visit)
    # Each name is that of a phrase and of its reply.
    conditions_by_name = {
        "cancel_table": is_about_place,
        "reservation_status": is_about_place,
        "special_request": is_about_place and not (request.timing.times or request.place.topics),
        "share_request": state.outline and not (is_about_esim or is_about_place),
        "day_reordering": not request.trip.day_count,
    }
    names = (name for name, applies in conditions_by_name.items() if applies)
    return next(filter(request.utterance.contains, names), None)
