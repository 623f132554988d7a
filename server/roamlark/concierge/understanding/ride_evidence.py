"""Recognises a request for a ride from its parts, also if it has no word such as "taxi"."""

from roamlark.concierge.understanding.endpoints import Endpoint, EndpointKind, is_city_or_country
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import RideTopic
from roamlark.concierge.understanding.times import TimeRole

MAX_UNEXPLAINED_WORD_COUNT = 2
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
    ends = [end for end in (route.pickup, route.dropoff) if end]
    if not ends or utterance.contains_any("transport_booking", "walking_question", "off_topic"):
        return False
    is_drive = utterance.contains("departure_question") and utterance.contains("ride_noun")
    if is_drive or utterance.contains("indefinite_car"):
        return True
    if route.has_place_term or len(route.unexplained_words) > MAX_UNEXPLAINED_WORD_COUNT:
        return False
    if route.pickup and (route.dropoff or route.loose_name):
        return _is_local_route(ends, request)
    has_deadline = any(mention.role == TimeRole.ARRIVAL for mention in request.timing.times)
    is_located = has_deadline or ends[0].kind == EndpointKind.AIRPORT
    has_verb = utterance.contains("driving_word") or (
        is_located and utterance.contains("journey_verb")
    )
    has_end = route.dropoff is not None or RideTopic.FARE in route.topics
    return has_verb and has_end and not route.unexplained_words


def _is_local_route(ends: list[Endpoint], request: ParsedRequest) -> bool:
    """Accept "Paddington to Soho now", but neither "Rome to Paris" nor "from one to the other"."""
    utterance = request.utterance
    if utterance.contains("revision_verb") and not utterance.contains("journey_verb"):
        return False
    if len(ends) == 2 and any(end.kind in TRANSFER_KINDS for end in ends):
        return True
    if all(is_city_or_country(end.text) for end in ends):
        return False
    has_luggage = RideTopic.LUGGAGE in request.route.topics
    has_detail = (
        request.timing.times
        or request.timing.offset
        or has_luggage
        or utterance.contains("landing")
    )
    return bool(has_detail and len(ends) == 2) or utterance.contains_any(
        "driving_word", "journey_verb"
    )
