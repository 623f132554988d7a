"""Finds where a ride starts and ends."""

import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import compress

from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.utterance import Utterance, is_common_word

ENDPOINT_NAMES = ("pickup", "dropoff")
CLAUSE_PATTERN = re.compile(r"[^,.]+")


class EndpointKind(StrEnum):
    POSITION = "position"
    HOTEL = "hotel"
    AIRPORT = "airport"
    NEXT_STOP = "next_stop"
    REFERENCE = "reference"


class RideTopic(StrEnum):
    """What a message asks about a ride. An earlier topic hides its words from the later ones."""

    OTHER_TRANSPORT = "other_transport"
    STATUS = "status"
    PER_PERSON = "per_person"
    FIXED_FARE = "fixed_fare"
    PAYMENT = "payment"
    CHEAPER = "cheaper"
    WAIT = "wait"
    DURATION = "duration"
    FARE = "fare"
    MARGIN = "margin"
    CHILD_SEAT = "child_seat"
    LUGGAGE = "luggage"
    SPECIAL_NEED = "special_need"
    SIZE = "size"
    MEETING = "meeting"
    VEHICLE = "vehicle"
    BOOKING = "booking"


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
    hotel_name: str | None
    """The name in "we're staying at the Savoy", which can be either end."""
    lone_name: str | None
    """The name in "it's actually Newark", which can be either end."""
    stop_name: str | None
    """The name in "with a stop at Euston"."""
    topics: list[RideTopic]
    unexplained_words: list[str]
    """The words that say nothing about a ride."""
    has_unexplained_clause: bool
    """Whether one of those words shares its clause with a value or a topic."""


def extract_route(utterance: Utterance) -> Route:
    utterance.consume_all("rejected_location")
    stop_name, hotel_name = (_extract_name(utterance, name) for name in ("via_stop", "own_hotel"))
    departure_airport = _extract_departure_airport(utterance)
    pickup, dropoff = _extract_endpoints(utterance)
    if departure_airport and (dropoff is None or dropoff.kind == EndpointKind.AIRPORT):
        dropoff = departure_airport
    if any(end and end.kind == EndpointKind.HOTEL for end in (pickup, dropoff)):
        hotel_name = hotel_name or _extract_name(utterance, "hotel_apposition")
    city = _extract_city(utterance)
    topics = [topic for topic in RideTopic if utterance.consume_all(f"ride_topic_{topic}")]
    has_name = pickup or dropoff or hotel_name or topics
    lone_name = None if has_name else _extract_name(utterance.copy(), "lone_name")
    is_value_by_clause = ["#" in clause for clause in _split_clauses(utterance)]
    utterance.consume_all("ride_wording")
    words = [word[0] for word in utterance.list_unparsed_words()]
    clauses = compress(_split_clauses(utterance), is_value_by_clause)
    return Route(
        pickup=pickup,
        dropoff=dropoff,
        city=city,
        hotel_name=hotel_name,
        lone_name=lone_name,
        stop_name=stop_name,
        topics=topics,
        unexplained_words=words,
        has_unexplained_clause=not set(words).isdisjoint(" ".join(clauses).split()),
    )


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
    names = [_extract_name(utterance, name) for name in ENDPOINT_NAMES]
    if names[1] is None and utterance.contains("ride_request"):
        names[1] = _extract_name(utterance, "implied_dropoff")
    elif names[1] is None:
        names[1] = _extract_name(utterance, "onward_ride")
    return [build_endpoint(name) if name else None for name in names]


def _extract_name(utterance: Utterance, phrase_name: str) -> str | None:
    """Consume the first match whose `name` group can be a location, and return that group."""
    for match in utterance.find_matches(phrase_name):
        name = utterance.get_source(match.span("name"))
        words = match["name"].split()
        is_noise = all(is_common_word(word) or word.isdigit() for word in words)
        if not is_noise or build_endpoint(name).kind:
            utterance.consume_span(match.span())
            return name
    return None


def _split_clauses(utterance: Utterance) -> list[str]:
    """Return the clauses of `remaining`, split at the punctuation of the whole message."""
    clauses = CLAUSE_PATTERN.finditer(utterance.normalized)
    return [utterance.remaining[slice(*clause.span())] for clause in clauses]


def _extract_city(utterance: Utterance) -> str | None:
    for match in utterance.find_matches("area_qualifier"):
        if span := find_destination_span(utterance, match.start("name"), is_destination):
            utterance.consume_span(span)
            return utterance.get_source(span)
    return None
