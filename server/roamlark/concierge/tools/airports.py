"""Resolves the airport in a location such as "near the airport" or "near JFK"."""

from roamlark.concierge.tools.base import ProblemCode, ToolProblemError
from roamlark.places.cities import City, find_city
from roamlark.places.names import normalize_name
from roamlark.rides.airports import (
    GENERIC_WORDS,
    Airport,
    find_large_airport,
    list_city_airports,
    search_airports,
)

MAX_OPTION_COUNT = 5


def list_named_airports(name: str, city: City | None) -> list[Airport]:
    """Return the airports that `name` can mean, looking near `city` first."""
    if city and (airports := search_airports(name, city, city.country_code)):
        return airports
    if airport := find_large_airport(_remove_generic_words(name)):
        return [airport]
    named_city = find_airport_city(name)
    return list_city_airports(named_city, named_city.country_code) if named_city else []


def find_airport_city(name: str) -> City | None:
    """Return Porto for "Porto airport"."""
    city_name = _remove_generic_words(name)
    return find_city(city_name) if city_name else None


def is_airport_name(name: str, city: City | None) -> bool:
    """Whether `name` has the word "airport" or is the code of one of `city`'s airports."""
    if "airport" in normalize_name(name).split():
        return True
    airport = find_large_airport(name)
    return bool(airport and city and airport in list_city_airports(city, city.country_code))


def build_airport_choice(airports: list[Airport]) -> ToolProblemError:
    airports = airports[:MAX_OPTION_COUNT]
    *leading_labels, last_label = (airport.label for airport in airports)
    return ToolProblemError(
        ProblemCode.AIRPORT_REQUIRED,
        subject=f"{', '.join(leading_labels)} or {last_label}",
        options=[f"Near {airport.code} airport" for airport in airports],
    )


def _remove_generic_words(name: str) -> str:
    return " ".join(word for word in normalize_name(name).split() if word not in GENERIC_WORDS)
