"""Matches a typed country, region or city to the store's destinations."""

import re
from collections.abc import Sequence
from enum import IntEnum
from functools import lru_cache
from typing import NamedTuple

from babel.lists import format_list
from rapidfuzz.distance import OSA

from roamlark.esims.countries import load_country_aliases, load_exact_country_names
from roamlark.esims.models import EsimDestination
from roamlark.places.cities import City, find_city, search_cities
from roamlark.places.names import normalize_name

MAX_MATCH_COUNT = 20
MAX_CITY_COUNT = 3
MIN_CITY_QUERY_LENGTH = 3
CHARACTERS_PER_TYPO = 5
MAX_PHRASE_WORD_COUNT = 10
MAX_NAME_WORD_COUNT = 4
STOP_WORD_PATTERN = re.compile(
    r"a|an|and|the|for|in|to|e|e?sims?|card|data|trip|gb|days?|weeks?|\d+[a-z]*"
    r"|(north|south|east|west){1,2}(ern)?"
)
DOUBLE_LETTER_PATTERN = re.compile(r"(.)\1")


class Rank(IntEnum):
    EXACT = 0
    NAME_PREFIX = 1
    WORD_PREFIX = 2


class DestinationMatch(NamedTuple):
    destination: EsimDestination
    matched_name: str | None = None


def match_destinations(
    destinations: Sequence[EsimDestination], query: str
) -> list[DestinationMatch]:
    """Return the best matches first, then the regions that cover the best one.

    If `query` names several countries, the regions that cover all of them come first.
    """
    text = normalize_name(query.replace(".", ""))
    if not text:
        return []
    matches = _match_names(destinations, text) or _match_indirectly(destinations, text)
    if matches:
        matches += _list_covering_regions(destinations, matches[:1])
    elif matches := _match_phrase(destinations, text):
        regions = _list_covering_regions(destinations, matches)
        matches = regions + matches if len(matches) > 1 else matches + regions
    return _remove_duplicates(matches)[:MAX_MATCH_COUNT]


def _match_names(destinations: Sequence[EsimDestination], text: str) -> list[DestinationMatch]:
    ranks = {
        destination: rank
        for destination in destinations
        if (rank := _rank_destination(destination, text)) is not None
    }
    return [DestinationMatch(destination) for destination in sorted(ranks, key=ranks.__getitem__)]


def _rank_destination(destination: EsimDestination, text: str) -> Rank | None:
    country_code = destination.country_code or ""
    names = _list_names(destination.name, country_code)
    if text in names or text in load_exact_country_names().get(country_code, ()):
        return Rank.EXACT
    if names[0].startswith(text):
        return Rank.NAME_PREFIX
    if any(f" {text}" in f" {name}" for name in names):
        return Rank.WORD_PREFIX
    return None


@lru_cache(maxsize=1024)
def _list_names(name: str, country_code: str) -> tuple[str, ...]:
    """Return the normalized `name`, then its aliases."""
    return (normalize_name(name), *load_country_aliases().get(country_code, ()))


def _match_indirectly(destinations: Sequence[EsimDestination], text: str) -> list[DestinationMatch]:
    """Read `text` as a city, else as a misspelled destination, else as part of a city's name."""
    if len(text) < MIN_CITY_QUERY_LENGTH:
        return []
    if city := find_city(text):
        return _match_cities(destinations, [city])
    return _match_typos(destinations, text) or _match_cities(
        destinations, search_cities(text, MAX_CITY_COUNT)
    )


def _match_typos(destinations: Sequence[EsimDestination], text: str) -> list[DestinationMatch]:
    max_distance = len(text) // CHARACTERS_PER_TYPO
    return [
        DestinationMatch(destination)
        for destination in destinations
        if any(
            OSA.distance(text, name) <= max_distance
            or _collapse_double_letters(text) == _collapse_double_letters(name)
            for name in _list_names(destination.name, destination.country_code or "")
        )
    ]


@lru_cache(maxsize=1024)
def _collapse_double_letters(text: str) -> str:
    return DOUBLE_LETTER_PATTERN.sub(r"\1", text)


def _match_cities(
    destinations: Sequence[EsimDestination], cities: list[City]
) -> list[DestinationMatch]:
    return [
        DestinationMatch(destination, city.name)
        for city in cities
        for destination in destinations
        if destination.country_code == city.country_code
    ]


def _match_phrase(destinations: Sequence[EsimDestination], text: str) -> list[DestinationMatch]:
    """Read `text` as names and stop words, such as "esim for spain and italy", or return []."""
    words = text.split()[:MAX_PHRASE_WORD_COUNT]
    matches: list[DestinationMatch] = []
    while words:
        for word_count in range(min(len(words), MAX_NAME_WORD_COUNT), 0, -1):
            name = " ".join(words[:word_count])
            if STOP_WORD_PATTERN.fullmatch(name):
                break
            if match := _find_name(destinations, name, is_prefix=word_count == len(words)):
                matches.append(match)
                break
        else:
            return []
        del words[:word_count]
    return _remove_duplicates(matches)


def _find_name(
    destinations: Sequence[EsimDestination], name: str, *, is_prefix: bool
) -> DestinationMatch | None:
    matches = _match_names(destinations, name)
    if matches and (is_prefix or _rank_destination(matches[0].destination, name) is Rank.EXACT):
        return matches[0]
    city = find_city(name)
    return next(iter(_match_cities(destinations, [city])), None) if city else None


def _list_covering_regions(
    destinations: Sequence[EsimDestination], matches: list[DestinationMatch]
) -> list[DestinationMatch]:
    """Return the regions that cover every country of `matches`, smallest first."""
    country_codes = {match.destination.country_code for match in matches}
    regions = [
        destination
        for destination in destinations
        if destination.country_code is None and country_codes.issubset(destination.country_codes)
    ]
    regions.sort(key=lambda region: len(region.country_codes))
    names = [match.matched_name or match.destination.name for match in matches]
    return [DestinationMatch(region, format_list(names, locale="en_GB")) for region in regions]


def _remove_duplicates(matches: list[DestinationMatch]) -> list[DestinationMatch]:
    first_matches: dict[str, DestinationMatch] = {}
    for match in matches:
        first_matches.setdefault(match.destination.id, match)
    return list(first_matches.values())
