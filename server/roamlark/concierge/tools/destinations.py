"""Resolves the name of a city or a country to cities that the catalogue covers."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.tools.base import ProblemCode, ToolProblemError
from roamlark.concierge.understanding.gazetteer import (
    capitalize_name,
    find_country_code,
    find_misspelt_city,
    get_country_name,
    is_country_or_region,
    is_holiday_area,
    list_holiday_area_cities,
    list_region_country_codes,
)
from roamlark.core.geometry import HasCoordinates
from roamlark.places.cities import City, find_city
from roamlark.places.coverage import is_city_covered, list_covered_cities

SUGGESTED_CITY_COUNT = 6
COUNTRY_SEARCH_CITY_COUNT = 2_000


async def ask_for_city(
    db: AsyncSession, code: ProblemCode, *, subject: str = "", near: HasCoordinates | None = None
) -> ToolProblemError:
    cities = await list_covered_cities(db, limit=SUGGESTED_CITY_COUNT, near=near)
    return ToolProblemError(code, subject=subject, options=list(map(get_unambiguous_name, cities)))


def get_unambiguous_name(city: City) -> str:
    if find_city(city.name) == city:
        return city.name
    return f"{city.name}, {city.region or city.country_name}"


async def require_coverage(db: AsyncSession, city: City) -> None:
    if not await is_city_covered(db, city_id=city.id):
        raise await ask_for_city(db, ProblemCode.LOCATION_NOT_COVERED, subject=city.name, near=city)


async def resolve_cities(db: AsyncSession, name: str) -> list[City]:
    """Return the city called `name`, or a country's covered cities with the best-covered first."""
    if is_holiday_area(name):
        return await _list_covered_area_cities(db, name)
    if not is_country_or_region(name):
        if city := find_city(name):
            return [city]
        if not find_country_code(name, allow_typo=True):
            if city := find_misspelt_city(name):
                return [city]
            raise await ask_for_city(db, ProblemCode.LOCATION_NOT_FOUND, subject=name)

    country_code = find_country_code(name, allow_typo=not is_country_or_region(name))
    country_codes = [country_code] if country_code else list_region_country_codes(name)
    covered_cities = await list_covered_cities(db, limit=COUNTRY_SEARCH_CITY_COUNT)
    if cities := [city for city in covered_cities if city.country_code in country_codes]:
        return cities
    subject = get_country_name(country_code) if country_code else name
    raise await ask_for_city(db, ProblemCode.LOCATION_NOT_COVERED, subject=subject)


async def _list_covered_area_cities(db: AsyncSession, area_name: str) -> list[City]:
    cities = list_holiday_area_cities(area_name)
    if covered_cities := [city for city in cities if await is_city_covered(db, city_id=city.id)]:
        return covered_cities
    raise await ask_for_city(
        db,
        ProblemCode.LOCATION_NOT_COVERED,
        subject=capitalize_name(area_name),
        near=next(iter(cities), None),
    )


async def resolve_city(db: AsyncSession, name: str) -> City:
    cities = await resolve_cities(db, name)
    if len(cities) > 1:
        raise build_city_choice(name, cities)
    return cities[0]


def build_city_choice(name: str, cities: list[City]) -> ToolProblemError:
    options = list(map(get_unambiguous_name, cities[:SUGGESTED_CITY_COUNT]))
    subject = capitalize_name(name)
    return ToolProblemError(
        ProblemCode.COUNTRY_HAS_SEVERAL_CITIES, subject=subject, options=options
    )
