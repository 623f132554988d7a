"""Finds where a place request is about."""

import re
from dataclasses import dataclass

from roamlark.concierge.tools.locations import Anchor
from roamlark.concierge.understanding.destinations import find_destination_span
from roamlark.concierge.understanding.gazetteer import (
    is_country_or_region,
    is_destination,
    is_well_known_destination,
)
from roamlark.concierge.understanding.names import extract_place_name
from roamlark.concierge.understanding.terms import get_term_pattern, is_generic_name
from roamlark.concierge.understanding.utterance import Span, Utterance, is_content_word
from roamlark.concierge.understanding.vocabulary import get_patterns
from roamlark.concierge.understanding.vocabulary.terms import get_terms_by_phrase

AREA_SUFFIX_PATTERN = re.compile(r" (area|neighbou?rhood|rather|perhaps|(?<!st )side)$")
CENTRE_PATTERN = re.compile(
    r"(the )?(((city|town) )?cent(re|er)( of town)?|old town)", re.IGNORECASE
)
STATE_CODE_SEPARATOR_PATTERN = re.compile(r"(?<=[a-z]) (?=[A-Z]{2}$)")


@dataclass(frozen=True)
class LocationMention:
    area: str | None = None
    """A city, district or country, with any qualifier: "Soho, London"."""
    near: str | None = None
    anchor: Anchor | None = None
    is_near_reference: bool = False
    """Whether the message says "near there" or "near the second one"."""
    wants_nearest: bool = False

    @property
    def is_stated(self) -> bool:
        return bool(self.area or self.near or self.anchor or self.is_near_reference)


def extract_location(utterance: Utterance) -> LocationMention:
    # In "how far is it from the Louvre?", "from" has the sense of "near".
    is_distance = utterance.contains("topic_distance")
    is_near_reference = utterance.contains("near_reference") or (
        is_distance and utterance.contains("from_reference")
    )
    utterance.consume_all("near_reference")
    anchor = utterance.consume_member("anchor", [Anchor.USER, Anchor.HOTEL])
    if is_distance and utterance.consume_phrase("from_hotel"):
        anchor = Anchor.HOTEL
    is_in_vicinity = bool(utterance.consume_all("vicinity"))
    utterance.consume_all("vague_area")
    near = extract_place_name(utterance, "near_place") or extract_name(utterance, "current_place")
    near = near or (extract_place_name(utterance, "from_place") if is_distance else None)
    near = near or _extract_near_kind(utterance)
    if near and CENTRE_PATTERN.fullmatch(near):
        near, anchor = None, Anchor.CENTRE
    anchor = anchor or utterance.consume_member("anchor", [Anchor.CENTRE])
    return LocationMention(
        area=_extract_area(utterance),
        near=near,
        anchor=anchor,
        is_near_reference=is_near_reference,
        wants_nearest=bool(utterance.consume_all("nearby")) or is_in_vicinity,
    )


def extract_name(utterance: Utterance, phrase_name: str) -> str | None:
    """Consume the first match of the phrase whose `name` group is a proper name, and return it."""
    for match in utterance.find_matches(phrase_name):
        if not is_generic_name(match["name"]):
            utterance.consume_span(match.span())
            return utterance.get_source(match.span("name"))
    return None


def find_trailing_name(utterance: Utterance) -> str | None:
    match = utterance.find_match("trailing_name")
    if match is None or utterance.has_prefix(match.start(), "negation_prefix"):
        return None
    return None if is_generic_name(match["name"]) else utterance.get_source(match.span("name"))


def _extract_near_kind(utterance: Utterance) -> str | None:
    """Return "the beach" for "lunch by the beach", which is no search for beaches."""
    for match in utterance.find_matches("near_kind_prefix"):
        kind = get_term_pattern().match(utterance.remaining, match.end() + 1)
        if kind and get_terms_by_phrase()[kind["phrase"]].is_kind:
            utterance.consume_span((match.start(), kind.end()))
            return f"the {kind['phrase']}"
    return None


def _extract_area(utterance: Utterance) -> str | None:
    names = []
    for match in utterance.find_matches("in_area"):
        span = _trim_trailing_terms(utterance, match.span("name"))
        name = utterance.get_source(span)
        # "Nice" and "Bath" are cities as well as common words.
        words = utterance.remaining[slice(*span)]
        is_everyday = name.islower() and not any(map(is_content_word, words.split()))
        is_city = is_well_known_destination(name) if name.islower() else is_destination(name)
        if (is_everyday or is_generic_name(words)) and not is_city:
            continue
        names += [name, *_extract_qualifier(utterance, offset=span[1] + 1)]
        utterance.consume_span((match.start(), span[1]))
    names = [part for name in names for part in STATE_CODE_SEPARATOR_PATTERN.split(name)]
    names.sort(key=lambda name: len(name) == 2 or is_country_or_region(name))
    return ", ".join(names[:2]) or None


def _trim_trailing_terms(utterance: Utterance, span: Span) -> Span:
    """Cut "lisbon sushi" after the city, but keep "London Bridge" and "Mexico City" whole."""
    if suffix := AREA_SUFFIX_PATTERN.search(utterance.remaining, *span):
        span = span[0], suffix.start()
    city_span = find_destination_span(utterance, span[0], is_destination)
    if city_span is None or city_span[1] >= span[1]:
        return span
    rest_span = (city_span[1] + 1, span[1])
    rest = get_term_pattern().sub("", utterance.remaining[slice(*rest_span)])
    is_part_of_name = utterance.get_source(rest_span).istitle() or not is_generic_name(rest)
    return span if is_part_of_name else city_span


def _extract_qualifier(utterance: Utterance, *, offset: int) -> list[str]:
    [pattern] = get_patterns("area_qualifier")
    match = pattern.match(utterance.remaining, offset)
    if match is None or is_generic_name(match["name"]):
        return []
    name = utterance.get_source(match.span("name"))
    if not (name[0].isupper() or is_destination(name)):
        return []
    utterance.consume_span(match.span())
    return [name]
