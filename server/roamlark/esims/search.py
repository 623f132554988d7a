"""Matches a typed country, region or city to the store's destinations."""

from collections.abc import Sequence
from enum import IntEnum
from functools import lru_cache
from typing import NamedTuple

from rapidfuzz.distance import OSA

from roamlark.esims.countries import load_country_aliases, load_exact_country_names
from roamlark.esims.models import EsimDestination
from roamlark.places.cities import City, find_city, search_cities
from roamlark.places.names import normalize_name

MAX_MATCH_COUNT = 20
MAX_CITY_COUNT = 3
MIN_CITY_QUERY_LENGTH = 3
CHARACTERS_PER_TYPO = 5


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
    """Return the best matches first, then the regions that cover the best one."""
    text = normalize_name(query)
    if not text:
        return []
    matches = _match_names(destinations, text) or _match_indirectly(destinations, text)
    if matches:
        matches += _list_covering_regions(destinations, matches)
    return matches[:MAX_MATCH_COUNT]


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
            for name in _list_names(destination.name, destination.country_code or "")
        )
    ]


def _match_cities(
    destinations: Sequence[EsimDestination], cities: list[City]
) -> list[DestinationMatch]:
    matches: dict[str, DestinationMatch] = {}
    for city in cities:
        for destination in destinations:
            if destination.country_code == city.country_code:
                matches.setdefault(destination.id, DestinationMatch(destination, city.name))
    return list(matches.values())


def _list_covering_regions(
    destinations: Sequence[EsimDestination], matches: list[DestinationMatch]
) -> list[DestinationMatch]:
    best_destination, matched_name = matches[0]
    matched_ids = {match.destination.id for match in matches}
    regions = [
        destination
        for destination in destinations
        if best_destination.country_code in destination.country_codes
        and destination.id not in matched_ids
    ]
    regions.sort(key=lambda region: len(region.country_codes))
    return [DestinationMatch(region, matched_name or best_destination.name) for region in regions]
