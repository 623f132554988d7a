"""Finds the cities and countries of a message, in order."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass, replace

from roamlark.concierge.understanding.gazetteer import (
    MAX_CODE_LENGTH,
    METROPOLIS_POPULATION,
    is_city_in_country,
    is_country_or_region,
    is_destination,
    is_holiday_area,
    is_well_known_destination,
)
from roamlark.concierge.understanding.quantities import Duration
from roamlark.concierge.understanding.spelling import is_everyday_word
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.concierge.understanding.utterance import (
    ALPHABETIC_WORD_PATTERN,
    Match,
    Span,
    Utterance,
    contains_phrase,
)
from roamlark.concierge.understanding.vocabulary import get_words
from roamlark.core.geometry import compute_distance_meters
from roamlark.places.cities import find_city, list_named_entries

MAX_SUBURB_METERS = 20_000
MAX_NAME_WORD_COUNT = 4
WORD_RUN_PATTERN = re.compile(rf"[^\W\d]+(?: [^\W\d]+){{0,{MAX_NAME_WORD_COUNT - 1}}}(?!\S)")


@dataclass(frozen=True)
class Destination:
    name: str
    span: Span
    day_count: int | None = None


def extract_known_destinations(utterance: Utterance) -> list[Destination]:
    destinations: list[Destination] = []
    for word in ALPHABETIC_WORD_PATTERN.finditer(utterance.remaining):
        span = _match_destination(utterance, word)
        if span is None:
            continue
        if utterance.has_prefix(span[0], "correction"):
            destinations = destinations[:-1]
        is_qualifier = destinations and _is_qualifier(utterance, span, destinations[-1])
        if not (is_qualifier or utterance.has_prefix(span[0], "negation_prefix")):
            destinations.append(Destination(utterance.get_source(span), span))
        utterance.consume_span(span)
    return destinations


def list_mentioned_destinations(utterance: Utterance) -> list[Destination]:
    """Return every destination among the unconsumed words, also one that is negated."""
    utterance = utterance.copy()
    destinations: list[Destination] = []
    for word in ALPHABETIC_WORD_PATTERN.finditer(utterance.remaining):
        if span := _match_destination(utterance, word):
            if not (destinations and _is_qualifier(utterance, span, destinations[-1])):
                destinations.append(Destination(utterance.get_source(span), span))
            utterance.consume_span(span)
    return destinations


def extract_destinations(utterance: Utterance) -> list[Destination]:
    """Return where a trip goes, leaving out where it starts from."""
    with_origin = utterance.copy()
    if not utterance.contains("open_jaw"):
        utterance.consume_all("origin")
    return (
        _select_stays(utterance, extract_known_destinations(utterance))
        or _extract_unknown_destination(utterance)
        or extract_known_destinations(with_origin)
    )


def is_near_city(name: str, city_names: Iterable[str]) -> bool:
    """Whether `name` is a district or a suburb of one of the cities, as Brooklyn is of New York."""
    entries = list_named_entries(name)
    return any(
        compute_distance_meters(entry, city) <= MAX_SUBURB_METERS
        for city in filter(None, map(find_city, city_names))
        if city not in entries
        for entry in entries
    )


def assign_durations(
    destinations: list[Destination], durations: list[Duration]
) -> list[Destination]:
    """Pair the parts of "2 days in Rome and 3 in Paris" or "Rome 2 days, Paris 3 days"."""
    if len(destinations) < 2 or len(durations) < len(destinations):
        return destinations
    # One duration more than there are destinations is the total, which comes first.
    return [
        replace(destination, day_count=duration.day_count)
        for destination, duration in zip(destinations, durations[-len(destinations) :], strict=True)
    ]


def find_destination_span(
    utterance: Utterance, offset: int, is_known: Callable[[str], bool]
) -> Span | None:
    """Return the longest run of unconsumed words from `offset` that satisfies `is_known`."""
    run = WORD_RUN_PATTERN.match(utterance.remaining, offset)
    words = run[0].split() if run else []
    for word_count in range(len(words), 0, -1):
        span = (offset, offset + len(" ".join(words[:word_count])))
        if is_known(utterance.get_source(span)):
            return span
    return None


def _select_stays(utterance: Utterance, destinations: list[Destination]) -> list[Destination]:
    """Beside Paris, neither France, Montmartre nor the town in "a surprise trip" is a stay."""
    names = list(dict.fromkeys(destination.name for destination in destinations))
    redundant_names = {name for name in names if _is_suburb_or_country(name, names)}
    stays = [
        item
        for item in destinations
        if not (item.name in redundant_names or _is_ordinary_word(utterance, item))
    ]
    return stays or destinations


def _is_suburb_or_country(name: str, city_names: list[str]) -> bool:
    is_country = any(is_city_in_country(other, name) for other in city_names if other != name)
    return is_country or is_near_city(name, city_names)


def _is_ordinary_word(utterance: Utterance, destination: Destination) -> bool:
    city = find_city(destination.name)
    is_listed = destination.span[0] == 0 or any(
        utterance.has_prefix(destination.span[0], name)
        for name in ("destination_prefix", "list_prefix")
    )
    is_small = city is not None and city.population < METROPOLIS_POPULATION
    return is_small and not is_listed and is_everyday_word(destination.name.lower())


def _is_qualifier(utterance: Utterance, span: Span, previous: Destination) -> bool:
    """Whether `span` only locates `previous`, as in "Palermo, Sicily" or "Porto, Portugal"."""
    separator = utterance.normalized[previous.span[1] : span[0]].strip()
    if separator not in ("", ",", "in"):
        return False
    name = utterance.get_source(span)
    return is_holiday_area(name) or is_city_in_country(previous.name, name)


def _match_destination(utterance: Utterance, first_word: Match) -> Span | None:
    if first_word[0] in get_words("boundaries") or contains_phrase(first_word[0], "month"):
        return None
    is_introduced = utterance.has_prefix(first_word.start(), "destination_prefix")
    if not is_introduced and contains_phrase(first_word[0], "city_homonym"):
        return None
    is_known = is_destination if is_introduced else is_well_known_destination
    span = find_destination_span(utterance, first_word.start(), is_known)
    if span and utterance.has_prefix(span[0], "infinitive_prefix"):
        return None
    if span and is_generic_name(utterance.remaining[slice(*span)]):
        # "Nice" and "LA" are also common words, so they need a capital letter. "The us" is not.
        name = utterance.get_source(span)
        is_country = name.lower().startswith("the ") and is_country_or_region(name)
        return span if is_country or (is_introduced and not name.islower()) else None
    return span


def _extract_unknown_destination(utterance: Utterance) -> list[Destination]:
    for match in utterance.find_matches("destination"):
        is_verb = contains_phrase(match["name"].split()[0], "ride_verb")
        words = match["name"].split()
        # A short word such as "nap" would be found as an airport code.
        may_be_town = len(words) == 1 and len(words[0]) > MAX_CODE_LENGTH
        is_everyday = not may_be_town and all(map(is_everyday_word, words))
        if not (
            is_verb
            or (is_everyday and utterance.get_source(match.span()).islower())
            or is_generic_name(match["name"])
            or match["name"].endswith("ing")
        ):
            utterance.consume_span(match.span())
            return [Destination(utterance.get_source(match.span("name")), match.span("name"))]
    return []
