"""Finds where a ride starts and ends."""

import re
from dataclasses import dataclass
from enum import StrEnum
from itertools import compress

from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.gazetteer import is_destination, is_well_known_destination
from roamlark.concierge.understanding.quantities import WORD_PATTERN
from roamlark.concierge.understanding.spelling import is_everyday_word, is_known_word
from roamlark.concierge.understanding.terms import extract_terms, get_term_pattern
from roamlark.concierge.understanding.utterance import (
    Span,
    Utterance,
    contains_phrase,
    is_common_word,
)
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.cities import find_city
from roamlark.rides.airports import find_large_airport

ENDPOINT_NAMES = ("pickup", "dropoff")
CLAUSE_PATTERN = re.compile(r"[^,.]+")


class EndpointKind(StrEnum):
    POSITION = "position"
    HOTEL = "hotel"
    AIRPORT = "airport"
    CENTRE = "centre"
    NEXT_STOP = "next_stop"
    REFERENCE = "reference"


class RideTopic(StrEnum):
    """What a message asks about a ride. An earlier topic hides its words from the later ones."""

    OTHER_TRANSPORT = "other_transport"
    CANCELLATION = "cancellation"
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
    stop_name, hotel_name = (_extract_name(utterance, name) for name in ("via_stop", "own_hotel"))
    # "When would we get there?" has no drop-off.
    topics = [RideTopic.DURATION] if utterance.consume_all("arrival_question") else []
    departure_point = _extract_departure_point(utterance)
    pickup, dropoff = _extract_endpoints(utterance)
    if departure_point and (dropoff is None or dropoff.kind == EndpointKind.AIRPORT):
        dropoff = departure_point
    if dropoff and dropoff.text.lower() == "airport" and utterance.contains("airport_pickup"):
        pickup, dropoff = pickup or dropoff, None
    if any(end and end.kind == EndpointKind.HOTEL for end in (pickup, dropoff)):
        hotel_name = hotel_name or _extract_area(utterance, "hotel_apposition")
    if pickup is None and (name := _extract_area(utterance, "current_area")):
        pickup = build_endpoint(name)
    city = _extract_city(utterance)
    topics += [topic for topic in RideTopic if utterance.consume_all(f"ride_topic_{topic}")]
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
        loose_name=next(map(utterance.get_source, _list_name_spans(utterance)), None),
        stop_name=stop_name,
        topics=topics,
        unexplained_words=words,
        has_place_term=any(
            item.term.kind != TermKind.FEATURE for item in extract_terms(utterance.copy())
        ),
        has_unexplained_clause=not set(words).isdisjoint(" ".join(clauses).split()),
    )


def build_endpoint(text: str) -> Endpoint:
    if text.isupper() and find_large_airport(text):
        return Endpoint(text, EndpointKind.AIRPORT)
    return Endpoint(text, Utterance(text).consume_member("ride_location", EndpointKind))


def is_city_or_country(name: str) -> bool:
    city = find_city(name)
    return is_well_known_destination(name) and not (city and city.parent_id)


def _extract_departure_point(utterance: Utterance) -> Endpoint | None:
    """Read "my flight is from JFK", in which "from" does not introduce the pickup."""
    match = next(utterance.find_matches("departure_point"), None)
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
    name = _extract_name(utterance.copy(), phrase_name)
    return None if name and is_city_or_country(name) else _extract_name(utterance, phrase_name)


def _extract_endpoints(utterance: Utterance) -> list[Endpoint | None]:
    utterance.consume_all("between_references")
    if match := utterance.consume_phrase("between_names"):
        return [build_endpoint(utterance.get_source(match.span(name))) for name in ENDPOINT_NAMES]
    pickup_span = _consume_name(utterance, "pickup")
    # The "to" after the pickup outranks others: "when I get to Lisbon, from Rossio to Belém".
    dropoff_span = pickup_span and _consume_name(utterance, "adjacent_dropoff", pickup_span[1] + 1)
    dropoff_span = dropoff_span or _consume_name(utterance, "dropoff")
    if dropoff_span and not pickup_span:
        pickup_span = _consume_origin(utterance, dropoff_span)
    names = [utterance.get_source(span) if span else None for span in (pickup_span, dropoff_span)]
    if names[1] is None and utterance.contains("ride_request"):
        names[1] = _extract_name(utterance, "implied_dropoff")
    elif names[1] is None:
        names[1] = _extract_name(utterance, "onward_ride")
    return [build_endpoint(name) if name else None for name in names]


def _extract_name(utterance: Utterance, phrase_name: str) -> str | None:
    span = _consume_name(utterance, phrase_name)
    return utterance.get_source(span) if span else None


def _consume_name(utterance: Utterance, phrase_name: str, offset: int | None = None) -> Span | None:
    """Consume the first match, or the one at `offset`, whose `name` group can be a location."""
    for match in utterance.find_matches(phrase_name):
        span = _trim_name(utterance, match.span("name"))
        if offset in (None, match.start()) and _can_be_location(utterance, span):
            # A name ends before "an", except that of Hoi An.
            span = max(span, find_destination_span(utterance, span[0], is_destination) or span)
            utterance.consume_span((match.start(), span[1]))
            utterance.consume_span((match.end("name"), match.end()))
            return span
    return None


def _trim_name(utterance: Utterance, span: Span) -> Span:
    """End the name before a filler in lower case, as in "what does a taxi to montmartre cost"."""
    has_content = False
    for word in WORD_PATTERN.finditer(utterance.remaining, *span):
        is_filler = is_common_word(word[0]) and not contains_phrase(word[0], "name_part")
        if has_content and is_filler and utterance.get_source(word.span()).islower():
            name = re.sub(r"( (and|of|the))* $", "", utterance.remaining[span[0] : word.start()])
            return span[0], span[0] + len(name)
        has_content |= not is_common_word(word[0])
    return span


def _consume_origin(utterance: Utterance, dropoff_span: Span) -> Span | None:
    """Consume the name that precedes "to" in "a van Shinjuku to Asakusa"."""
    for span in _list_name_spans(utterance):
        if utterance.normalized[span[1] : dropoff_span[0]] == " to ":
            utterance.consume_span(span)
            return span
    return None


def _list_name_spans(utterance: Utterance) -> list[Span]:
    """Return the runs of unparsed words that are rare, or capitalised within a sentence."""
    spans: list[Span] = []
    for word in utterance.list_unparsed_words():
        is_within_sentence = word.start() > 0 and utterance.normalized[word.start() - 2] != "."
        is_capitalised = is_within_sentence and utterance.get_source(word.span())[0].isupper()
        if not is_capitalised and (is_everyday_word(word[0]) or is_known_word(word[0])):
            continue
        is_adjacent = spans and spans[-1][1] + 1 == word.start()
        spans.append((spans.pop()[0] if is_adjacent else word.start(), word.end()))
    return spans


def _can_be_location(utterance: Utterance, span: Span) -> bool:
    """Reject the words after "to" in "going to rain" and "send it to my wife"."""
    normalized_name, name = utterance.remaining[slice(*span)], utterance.get_source(span)
    words = normalized_name.split()
    if build_endpoint(name).kind or contains_phrase(normalized_name, "anchor_centre"):
        return True
    is_verb_phrase = (
        name.islower() and is_everyday_word(words[0]) and words[1:2] in (["the"], ["my"], ["our"])
    )
    if is_verb_phrase or contains_phrase(normalized_name, "lone_companion"):
        return False
    is_vocabulary = (
        len(words) == 1 and is_known_word(words[0]) and not get_term_pattern().search(words[0])
    )
    is_stray = is_vocabulary and not utterance.has_prefix(span[0], "ride_to_prefix")
    if is_stray or all(is_common_word(word) or word.isdigit() for word in words):
        return name.istitle() and (is_destination(name) or not is_common_word(words[0]))
    return True


def _split_clauses(utterance: Utterance) -> list[str]:
    """Return the clauses of `remaining`, split at the punctuation of the whole message."""
    clauses = CLAUSE_PATTERN.finditer(utterance.normalized)
    return [utterance.remaining[slice(*clause.span())] for clause in clauses]


def _extract_city(utterance: Utterance) -> str | None:
    for match in utterance.find_matches("ride_city"):
        is_known = is_destination if match[0].startswith("in") else is_well_known_destination
        span = find_destination_span(utterance, match.start("name"), is_known)
        if span and _can_be_location(utterance, span):
            utterance.consume_span(span)
            return utterance.get_source(span)
    return None
