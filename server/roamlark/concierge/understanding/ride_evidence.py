"""Recognises a request for a ride from its parts, also if it has no word such as "taxi"."""

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import EndpointKind
from roamlark.concierge.understanding.times import TimeRole

TRANSFER_KINDS = (EndpointKind.AIRPORT, EndpointKind.HOTEL)


def is_ride_request(request: ParsedRequest) -> bool:
    if request.utterance.contains("ride_request"):
        return True
    return not request.day_count and (_has_connection(request) or _describes_journey(request))


def _has_connection(request: ParsedRequest) -> bool:
    """Whether the message gives the time of a flight or train that the user already has."""
    utterance, roles = request.utterance, {mention.role for mention in request.timing.times}
    if (roles or request.timing.date) and utterance.contains("flight_mention"):
        return True
    has_time = not roles.isdisjoint([TimeRole.FLIGHT, TimeRole.TRAIN])
    return has_time and utterance.contains("own_connection") and not request.route.has_place_term


def _describes_journey(request: ParsedRequest) -> bool:
    route, utterance = request.route, request.utterance
    if route.dropoff is None or route.unexplained_words or utterance.contains("transport_booking"):
        return False
    ends = [end for end in (route.pickup, route.dropoff) if end]
    is_transfer = any(end.kind in TRANSFER_KINDS for end in ends)
    if len(ends) == 2 and (is_transfer or all(is_well_known_destination(end.text) for end in ends)):
        return is_transfer
    has_deadline = any(mention.role == TimeRole.ARRIVAL for mention in request.timing.times)
    is_located = len(ends) == 2 or route.dropoff.kind == EndpointKind.AIRPORT or has_deadline
    return utterance.contains("driving_word") or (is_located and utterance.contains("journey_verb"))
