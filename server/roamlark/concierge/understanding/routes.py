"""Finds where a ride starts and ends."""

from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.utterance import Utterance

ENDPOINT_NAMES = ("pickup", "dropoff")


class EndpointKind(StrEnum):
    POSITION = "position"
    HOTEL = "hotel"
    AIRPORT = "airport"
    NEXT_STOP = "next_stop"
    REFERENCE = "reference"


@dataclass(frozen=True)
class Endpoint:
    text: str
    kind: EndpointKind | None
    """None for a place name or an address."""


@dataclass(frozen=True)
class Route:
    pickup: Endpoint | None
    dropoff: Endpoint | None
    city: str | None
    is_whole_message: bool
    """Whether the message has no words besides the route, the time and the party."""


def extract_route(utterance: Utterance) -> Route:
    departure_airport = _extract_departure_airport(utterance)
    pickup, dropoff = _extract_endpoints(utterance)
    if departure_airport and (dropoff is None or dropoff.kind == EndpointKind.AIRPORT):
        dropoff = departure_airport
    city = _extract_city(utterance)
    return Route(pickup, dropoff, city, is_whole_message=not utterance.list_unparsed_words())


def build_endpoint(text: str) -> Endpoint:
    return Endpoint(text, Utterance(text).consume_member("ride_location", EndpointKind))


def _extract_departure_airport(utterance: Utterance) -> Endpoint | None:
    """Read "my flight is from JFK", in which "from" does not introduce the pickup."""
    match = next(utterance.find_matches("flight_airport"), None)
    if match is None:
        return None
    name = utterance.get_source(match.span("name"))
    if build_endpoint(name).kind not in (None, EndpointKind.AIRPORT):
        return None
    utterance.consume_span(match.span("phrase"))
    return None if utterance.contains("landing") else Endpoint(name, EndpointKind.AIRPORT)


def _extract_endpoints(utterance: Utterance) -> list[Endpoint | None]:
    utterance.consume_all("between_references")
    if match := utterance.consume_phrase("between_names"):
        return [build_endpoint(utterance.get_source(match.span(name))) for name in ENDPOINT_NAMES]
    return [_extract_endpoint(utterance, name) for name in ENDPOINT_NAMES]


def _extract_endpoint(utterance: Utterance, phrase_name: str) -> Endpoint | None:
    match = utterance.consume_phrase(phrase_name)
    return build_endpoint(utterance.get_source(match.span("name"))) if match else None


def _extract_city(utterance: Utterance) -> str | None:
    for match in utterance.find_matches("area_qualifier"):
        if span := find_destination_span(utterance, match.start("name"), is_destination):
            utterance.consume_span(span)
            return utterance.get_source(span)
    return None
