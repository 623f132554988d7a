"""Decides which words of a message can name an end of a ride, and what kind of end."""

import re
from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.gazetteer import is_destination, is_well_known_destination
from roamlark.concierge.understanding.spelling import (
    is_known_word,
    is_ordinary_word,
)
from roamlark.concierge.understanding.terms import get_term_pattern
from roamlark.concierge.understanding.utterance import (
    WORD_PATTERN,
    Span,
    Utterance,
    contains_phrase,
    is_common_word,
)
from roamlark.places.cities import find_city
from roamlark.rides.airports import find_large_airport


class EndpointKind(StrEnum):
    POSITION = "position"
    HOTEL = "hotel"
    AIRPORT = "airport"
    CENTRE = "centre"
    NEXT_STOP = "next_stop"
    REFERENCE = "reference"


@dataclass(frozen=True)
class Endpoint:
    text: str
    kind: EndpointKind | None
    """None for a place name or an address."""


def build_endpoint(text: str) -> Endpoint:
    if text.isupper() and find_large_airport(text):
        return Endpoint(text, EndpointKind.AIRPORT)
    return Endpoint(text, Utterance(text).consume_member("ride_location", EndpointKind))


def is_city_or_country(name: str) -> bool:
    city = find_city(name)
    return is_well_known_destination(name) and not (city and city.parent_id)


def extract_location_name(utterance: Utterance, phrase_name: str) -> str | None:
    span = consume_location_name(utterance, phrase_name)
    return utterance.get_source(span) if span else None


def consume_location_name(
    utterance: Utterance, phrase_name: str, offset: int | None = None
) -> Span | None:
    """Consume the first match, or the one at `offset`, whose `name` group can be a location."""
    for match in utterance.find_matches(phrase_name):
        span = _trim_name(utterance, match.span("name"))
        if offset in (None, match.start()) and can_be_location(utterance, span):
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


def list_name_spans(utterance: Utterance) -> list[Span]:
    """Return the runs of unparsed words that are rare, or capitalised within a sentence."""
    spans: list[Span] = []
    for word in utterance.list_unparsed_words():
        is_within_sentence = word.start() > 0 and utterance.normalized[word.start() - 2] != "."
        is_capitalized = is_within_sentence and utterance.get_source(word.span())[0].isupper()
        if not is_capitalized and is_ordinary_word(word[0]):
            continue
        is_adjacent = spans and spans[-1][1] + 1 == word.start()
        spans.append((spans.pop()[0] if is_adjacent else word.start(), word.end()))
    return spans


def can_be_location(utterance: Utterance, span: Span) -> bool:
    """Reject the last words of "going to rain", "send it to my wife" and "the hotel is awful"."""
    normalized_name, name = utterance.remaining[slice(*span)], utterance.get_source(span)
    first_word, *other_words = words = normalized_name.split()
    if contains_phrase(normalized_name, "non_location"):
        return False
    if build_endpoint(name).kind or contains_phrase(normalized_name, "anchor_centre"):
        return True
    if all(is_common_word(word) or word.isdigit() for word in words):
        return name.istitle() and is_destination(name)
    if not name.islower() or not is_ordinary_word(first_word):
        return True
    if other_words:
        # An article marks the first word as a verb.
        return other_words[0] not in ("the", "my", "our")
    prefix_name = "ride_to_prefix" if is_known_word(first_word) else "location_prefix"
    is_introduced = utterance.has_prefix(span[0], prefix_name)
    is_city = is_well_known_destination(name) and not is_known_word(first_word)
    return is_introduced or is_city or get_term_pattern().search(first_word) is not None
