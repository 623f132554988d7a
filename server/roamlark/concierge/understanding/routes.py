"""Finds where a ride starts and ends."""

import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import compress

from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.endpoints import (
    Endpoint,
    EndpointKind,
    build_endpoint,
    can_be_location,
    consume_location_name,
    extract_location_name,
    is_city_or_country,
    list_name_spans,
)
from roamlark.concierge.understanding.gazetteer import is_destination, is_well_known_destination
from roamlark.concierge.understanding.terms import extract_terms
from roamlark.concierge.understanding.utterance import (
    Span,
    Utterance,
    contains_phrase,
)
from roamlark.concierge.understanding.vocabulary.terms import TermKind

ENDPOINT_NAMES = ("pickup", "dropoff")
CLAUSE_PATTERN = re.compile(r"[^,.]+")


class RideTopic(StrEnum):
    """What a message asks about a ride. An earlier topic hides its words from the later ones."""

    OTHER_TRANSPORT = "other_transport"
    CANCELLATION = "cancellation"
    POSTPONEMENT = "postponement"
    AMENDMENT = "amendment"
    SUMMARY = "summary"
    STATUS = "status"
    ROUND_TRIP = "round_trip"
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
    TIP = "tip"
    MEETING = "meeting"
    VEHICLE = "vehicle"
    BOOKING = "booking"


@dataclass(frozen=True)
class Route:
    pickup: Endpoint | None
    dropoff: Endpoint | None
    city: str | None
    hotel_name: str | None
    """The name in "we're staying at the Savoy", which can be either end."""
    lone_name: str | None
    """The name in "it's actually Newark", which can be either end."""
    loose_name: str | None
    """Unexplained words that may name a missing end, as in "also Heathrow on Friday"."""
    stop_name: str | None
    """The name in "with a stop at Euston"."""
    topics: list[RideTopic]
    unexplained_words: list[str]
    """The words that say nothing about a ride."""
    has_unexplained_clause: bool
    """Whether one of those words shares its clause with a value or a topic."""
    has_place_term: bool
    """Whether those words include a kind of place or of food."""


def extract_route(utterance: Utterance) -> Route:
    utterance.consume_all("rejected_location")
    utterance.consume_all("name_terminator")
    stop_name, hotel_name = (
        extract_location_name(utterance, name) for name in ("via_stop", "own_hotel")
    )
    # "When would we get there?" has no drop-off.
    topics = [RideTopic.DURATION] if utterance.consume_all("arrival_question") else []
    pickup, dropoff = _extract_ends(utterance)
    if any(end and end.kind == EndpointKind.HOTEL for end in (pickup, dropoff)):
        hotel_name = hotel_name or _extract_area(utterance, "hotel_apposition")
    if pickup is None and (name := _extract_area(utterance, "current_area")):
        pickup = build_endpoint(name)
    city = _extract_city(utterance)
    topics += [topic for topic in RideTopic if utterance.consume_all(f"ride_topic_{topic}")]
    has_name = pickup or dropoff or hotel_name or topics
    lone_name = None if has_name else extract_location_name(utterance.copy(), "lone_name")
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
        loose_name=next(map(utterance.get_source, list_name_spans(utterance)), None),
        stop_name=stop_name,
        topics=topics,
        unexplained_words=words,
        has_place_term=any(
            item.term.kind != TermKind.FEATURE for item in extract_terms(utterance.copy())
        ),
        has_unexplained_clause=not set(words).isdisjoint(" ".join(clauses).split()),
    )


def _extract_ends(utterance: Utterance) -> tuple[Endpoint | None, Endpoint | None]:
    departure_point = _extract_departure_point(utterance)
    pickup, dropoff = _extract_stated_ends(utterance)
    if departure_point and (dropoff is None or dropoff.kind == EndpointKind.AIRPORT):
        return pickup, departure_point
    if dropoff and dropoff.text.lower() == "airport" and utterance.contains("airport_pickup"):
        return pickup or dropoff, None
    return pickup, dropoff


def _extract_departure_point(utterance: Utterance) -> Endpoint | None:
    """Read "my flight is from JFK", in which "from" does not introduce the pickup."""
    match = utterance.find_match("departure_point")
    if match is None:
        return None
    name = utterance.get_source(match.span("name"))
    if build_endpoint(name).kind not in (None, EndpointKind.AIRPORT):
        return None
    utterance.consume_span(match.span("phrase"))
    is_station = contains_phrase(match["vehicle"], "scheduled_vehicle")
    endpoint = Endpoint(name, None if is_station else EndpointKind.AIRPORT)
    return None if utterance.contains("inbound") else endpoint


def _extract_area(utterance: Utterance, phrase_name: str) -> str | None:
    """Read "our hotel in Bloomsbury", but leave the city of "our hotel in London"."""
    name = extract_location_name(utterance.copy(), phrase_name)
    return (
        None if name and is_city_or_country(name) else extract_location_name(utterance, phrase_name)
    )


def _extract_stated_ends(utterance: Utterance) -> list[Endpoint | None]:
    utterance.consume_all("between_references")
    if match := utterance.consume_phrase("between_names"):
        return [build_endpoint(utterance.get_source(match.span(name))) for name in ENDPOINT_NAMES]
    pickup_span = consume_location_name(utterance, "pickup")
    # The "to" after the pickup outranks others: "when I get to Lisbon, from Rossio to Belém".
    dropoff_span = pickup_span and consume_location_name(
        utterance, "adjacent_dropoff", pickup_span[1] + 1
    )
    dropoff_span = dropoff_span or consume_location_name(utterance, "dropoff")
    if dropoff_span and not pickup_span:
        pickup_span = _consume_origin(utterance, dropoff_span)
    names = [utterance.get_source(span) if span else None for span in (pickup_span, dropoff_span)]
    if names[1] is None and utterance.contains("ride_request"):
        names[1] = extract_location_name(utterance, "implied_dropoff")
    elif names[1] is None:
        names[1] = extract_location_name(utterance, "onward_ride")
    return [build_endpoint(name) if name else None for name in names]


def _consume_origin(utterance: Utterance, dropoff_span: Span) -> Span | None:
    """Consume the name that precedes "to" in "a van Shinjuku to Asakusa"."""
    for span in list_name_spans(utterance):
        if utterance.normalized[span[1] : dropoff_span[0]] == " to ":
            utterance.consume_span(span)
            return span
    return None


def _split_clauses(utterance: Utterance) -> list[str]:
    """Return the clauses of `remaining`, split at the punctuation of the whole message."""
    clauses = CLAUSE_PATTERN.finditer(utterance.normalized)
    return [utterance.remaining[slice(*clause.span())] for clause in clauses]


def _extract_city(utterance: Utterance) -> str | None:
    for match in utterance.find_matches("ride_city"):
        is_known = is_destination if match[0].startswith("in") else is_well_known_destination
        span = find_destination_span(utterance, match.start("name"), is_known)
        if span and can_be_location(utterance, span):
            utterance.consume_span(span)
            return utterance.get_source(span)
    return None
