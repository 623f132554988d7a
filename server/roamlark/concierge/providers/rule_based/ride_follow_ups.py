"""Reads a message as a question about the last ride, or as a change to it."""

from roamlark.concierge.providers.rule_based.ride_locations import answer_location_question
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest


def continue_ride(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> RideQuery | Reply | None:
    """Return None unless `request` is certainly about the ride."""
    if ride := answer_location_question(request, intent, state):
        return ride
    reply_names = {"ride_status": "ride_status"}
    has_change = intent or request.party_size or request.timing.times or request.day_count
    if not isinstance(state.last_query, RideQuery | None):
        return None
    if state.last_query and not (state.problem or has_change):
        reply_names |= {
            "confirmation": "book_ride",
            "ride_duration": "ride_duration",
            "ride_vehicle": "ride_vehicle",
            "topic_price": "ride_fare",
        }
    phrase_name = next(filter(request.utterance.contains, reply_names), None)
    return get_fixed_reply(reply_names[phrase_name]) if phrase_name else None
