"""Recognises a request for a trip from separate signs, in any order and wording."""

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.request import ParsedRequest


def is_planning_request(request: ParsedRequest) -> bool:
    """Planning needs a destination or a date, and a journey needs days or a call for help."""
    utterance, date = request.utterance, request.timing.date
    if utterance.contains_any("existing_plan", "off_topic", "weather", "travel_advice", "meal"):
        return False
    if request.place.terms and utterance.contains_any("overriding_request", "place_context"):
        return False
    has_destination = any(
        is_well_known_destination(item.name) for item in request.trip.destinations
    )
    if utterance.contains("planning_word"):
        return has_destination or (date is not None and not utterance.contains("ride_noun"))
    is_several_days = (request.day_count or 0) > 1 and not utterance.contains("weekend")
    is_journey = has_destination and utterance.contains("journey_word")
    is_help_request = utterance.contains("help_word") and not request.place.list_kinds()
    return is_journey and (
        is_help_request
        or utterance.contains("journey_noun")
        or (is_several_days and not utterance.contains("place_context"))
    )
