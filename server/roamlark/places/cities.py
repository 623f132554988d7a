"""In-memory lookup of cities by id, name and position."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Iterable
from functools import cache
from typing import NamedTuple

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from roamlark.core.errors import NotFoundError
from roamlark.places.city_index import City, find_nearest_city, load_city_index
from roamlark.places.names import normalize_name

__all__ = [
    "City",
    "find_city",
    "find_nearest_city",
    "get_city",
    "list_named_entries",
    "search_cities",
]

ALTERNATE_NAME_WEIGHT = 0.1
PREFIX_WEIGHT = 0.05
LAST_CHARACTER = "\U0010ffff"
MIN_TYPO_QUERY_LENGTH = 4
MAX_QUALIFIER_WORD_COUNT = 3
MIN_NICKNAME_POPULATION = 100_000
MIN_SPELLING_SIMILARITY = 65
# Names that travellers use and GeoNames lacks, or lists only among a city's many spellings.
COMMON_NAMES_BY_CITY_ID = {
    109223: ("medina",),
    1566083: ("saigon",),
    1645528: ("bali",),
    2512989: ("mallorca", "majorca"),
    4140963: ("washington dc",),
    5128581: ("new york", "nyc"),
}
COUNTRY_CODES_BY_ALIAS = {
    "america": "US",
    "britain": "GB",
    "czech republic": "CZ",
    "england": "GB",
    "holland": "NL",
    "korea": "KR",
    "netherlands": "NL",
    "scotland": "GB",
    "uae": "AE",
    "uk": "GB",
    "usa": "US",
    "wales": "GB",
}


class NameIndex(NamedTuple):
    """Parallel lists, sorted by normalized name."""

    names: list[str]
    entries: list[City]
    weights: list[float]


class NameMatch(NamedTuple):
    entry: City
    weight: float


def get_city(city_id: int) -> City:
    """Return the city with the GeoNames id `city_id`. The id of a district gives its city."""
    entries_by_id = load_city_index().entries_by_id
    if city_id not in entries_by_id:
        raise NotFoundError(f"{city_id=} not found")
    return entries_by_id[entries_by_id[city_id].parent_id or city_id]


def find_city(name: str) -> City | None:
    """Return the best-known city called exactly `name`, such as "NYC" or "Paris, Texas"."""
    entries = list_named_entries(name)
    return get_city(entries[0].id) if entries else None


def list_named_entries(name: str) -> list[City]:
    """Return the cities and districts called exactly `name`, best-known first."""
    matches = _match_query(name, is_prefix=False)
    return _rank_matches(match for match in matches if not _is_obscure_nickname(name, match))


def search_cities(query: str, limit: int = 10) -> list[City]:
    """Return cities for a partly typed or slightly misspelled `query`."""
    matches = _match_query(query, is_prefix=True) or _match_with_typo(normalize_name(query))
    city_ids = dict.fromkeys(entry.parent_id or entry.id for entry in _rank_matches(matches))
    return [get_city(city_id) for city_id in list(city_ids)[:limit]]


@cache
def load_name_index() -> NameIndex:
    names: list[str] = []
    entries: list[City] = []
    weights: list[float] = []
    for entry in load_city_index().entries_by_id.values():
        alternate_names = map(normalize_name, entry.alternate_names.splitlines())
        weights_by_name = dict.fromkeys(filter(None, alternate_names), ALTERNATE_NAME_WEIGHT)
        for name in (entry.name, *COMMON_NAMES_BY_CITY_ID.get(entry.id, ())):
            weights_by_name[normalize_name(name)] = 1
        names.extend(weights_by_name)
        weights.extend(weights_by_name.values())
        entries.extend([entry] * len(weights_by_name))
    order = sorted(range(len(names)), key=names.__getitem__)
    return NameIndex(
        names=[names[index] for index in order],
        entries=[entries[index] for index in order],
        weights=[weights[index] for index in order],
    )


def _match_query(query: str, *, is_prefix: bool) -> list[NameMatch]:
    """Match all of `query` as a name, or else its last words as a country or state."""
    words = normalize_name(query).split()
    for word_count in range(len(words), 0, -1)[: MAX_QUALIFIER_WORD_COUNT + 1]:
        name, qualifier = " ".join(words[:word_count]), " ".join(words[word_count:])
        matches = [
            match
            for match in _match_name(name, is_prefix=is_prefix and not qualifier)
            if not qualifier or _is_located_in(match.entry, qualifier, is_prefix=is_prefix)
        ]
        if matches:
            return matches
    return []


def _match_name(name: str, *, is_prefix: bool) -> list[NameMatch]:
    names, entries, weights = load_name_index()
    end = bisect_right(names, name + LAST_CHARACTER if is_prefix else name)
    matches, weak_matches = [], []
    for index in range(bisect_left(names, name), end):
        entry, weight = entries[index], weights[index]
        if names[index] == name:
            matches.append(NameMatch(entry, weight))
        elif weight == 1 and entry.parent_id is None:
            matches.append(NameMatch(entry, PREFIX_WEIGHT))
        else:
            # The start of a nickname or of a district: "New York van Java" is Jakarta.
            weak_matches.append(NameMatch(entry, weight))
    return matches or weak_matches


def _is_obscure_nickname(name: str, match: NameMatch) -> bool:
    """GeoNames lists "The River" for New Brunswick. A spelling such as "Lucerne" is no nickname."""
    entry, key = match.entry, normalize_name(name.partition(",")[0])
    if match.weight == 1 or entry.population >= MIN_NICKNAME_POPULATION or not key.isascii():
        return False
    entry_key = normalize_name(entry.name)
    return key not in entry_key and fuzz.ratio(key, entry_key) < MIN_SPELLING_SIMILARITY


def _match_with_typo(name: str) -> list[NameMatch]:
    if len(name) < MIN_TYPO_QUERY_LENGTH:
        return []
    names, entries, weights = load_name_index()
    # Only names with the same first character are compared, which keeps this to milliseconds.
    start, end = bisect_left(names, name[0]), bisect_left(names, name[0] + LAST_CHARACTER)
    results = process.extract(
        name, names[start:end], scorer=OSA.distance, score_cutoff=1, limit=None
    )
    return [NameMatch(entries[start + index], weights[start + index]) for _, _, index in results]


def _is_located_in(entry: City, qualifier: str, *, is_prefix: bool) -> bool:
    if qualifier in COUNTRY_CODES_BY_ALIAS:
        return COUNTRY_CODES_BY_ALIAS[qualifier] == entry.country_code
    labels = [entry.country_name, entry.country_code]
    if entry.region:
        labels += [entry.region, entry.region_code]
    names = [normalize_name(label) for label in labels]
    return any(name.startswith(qualifier) for name in names) if is_prefix else qualifier in names


def _rank_matches(matches: Iterable[NameMatch]) -> list[City]:
    return [match.entry for match in sorted(matches, key=_compute_match_score, reverse=True)]


def _compute_match_score(match: NameMatch) -> float:
    """Valencia in Spain outranks its larger namesake in Venezuela."""
    return match.weight * math.sqrt(match.entry.population + 1) * match.entry.name_count
