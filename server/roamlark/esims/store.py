"""The store's lists of destinations."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.money import build_money
from roamlark.core.runtime import Runtime
from roamlark.esims.countries import get_country_name
from roamlark.esims.errors import PackageNotFoundError, StoreUnavailableError
from roamlark.esims.models import EsimDestination, EsimPackage
from roamlark.esims.offers import build_destination_read, build_package_read, get_price
from roamlark.esims.schemas import (
    EsimCountryRead,
    EsimDestinationDetail,
    EsimDestinationSummary,
    EsimStoreRead,
)
from roamlark.esims.search import match_destinations
from roamlark.places.cities import get_city
from roamlark.places.names import normalize_name
from roamlark.plans.models import Plan, PlanDay
from roamlark.plans.queries import build_visibility_condition
from roamlark.users.models import User


async def get_store(db: AsyncSession, runtime: Runtime, *, user: User) -> EsimStoreRead:
    destinations = await _list_destinations(db)
    arrival_dates = await _load_arrival_dates(db, runtime, user)
    planned = [item for code in arrival_dates for item in destinations if item.country_code == code]
    other_countries = [item for item in destinations if item.country_code and item not in planned]
    popular = [item for item in other_countries if item.is_popular]
    regions = [item for item in destinations if item.country_code is None]

    planned_summaries = await _summarize_destinations(db, planned, user.currency)
    for summary, destination in zip(planned_summaries, planned, strict=True):
        summary.arrival_date = arrival_dates[destination.country_codes[0]]
    return EsimStoreRead(
        destination_count=len(destinations),
        planned=planned_summaries,
        popular=await _summarize_destinations(db, popular, user.currency),
        regions=await _summarize_destinations(db, regions, user.currency),
    )


async def search_destinations(
    db: AsyncSession, *, query: str, home_currency: str
) -> list[EsimDestinationSummary]:
    """Return the matches of `query`, or every destination by name if it is empty."""
    destinations = await _list_destinations(db)
    if not query:
        destinations.sort(key=lambda destination: normalize_name(destination.name))
        return await _summarize_destinations(db, destinations, home_currency)

    matches = match_destinations(destinations, query)
    matched_destinations = [match.destination for match in matches]
    summaries = await _summarize_destinations(db, matched_destinations, home_currency)
    for summary, match in zip(summaries, matches, strict=True):
        summary.matched_name = match.matched_name
    return summaries


async def get_destination(
    db: AsyncSession, *, destination_id: str, home_currency: str
) -> EsimDestinationDetail:
    destination = await db.get(EsimDestination, destination_id)
    if destination is None:
        raise PackageNotFoundError(f"{destination_id=} has no packages")
    packages = await db.scalars(
        select(EsimPackage)
        .filter_by(destination_id=destination_id)
        .order_by(EsimPackage.data_gb, EsimPackage.days)
    )
    countries = [
        EsimCountryRead(code=code, name=get_country_name(code))
        for code in destination.country_codes
    ]
    return EsimDestinationDetail(
        **dict(build_destination_read(destination.id, destination.name, destination.country_code)),
        countries=sorted(countries, key=lambda country: normalize_name(country.name)),
        packages=[build_package_read(package, home_currency) for package in packages],
    )


async def _list_destinations(db: AsyncSession) -> list[EsimDestination]:
    destinations = list(await db.scalars(select(EsimDestination).order_by(EsimDestination.name)))
    if not destinations:
        raise StoreUnavailableError("esim_destinations is empty; sync_esim_catalogue fills it")
    return destinations


async def _load_arrival_dates(db: AsyncSession, runtime: Runtime, user: User) -> dict[str, date]:
    """Return the first date in each country of the current and future Plans, earliest first."""
    rows = await db.execute(
        select(PlanDay.city_id, Plan.start_date, PlanDay.day)
        .join(Plan)
        .where(build_visibility_condition(user.id), Plan.ends_at > runtime.clock.now())
        .order_by(Plan.start_date + PlanDay.day)
    )
    arrival_dates: dict[str, date] = {}
    for city_id, start_date, day in rows:
        if city_id is not None:
            country_code = get_city(city_id).country_code
            arrival_dates.setdefault(country_code, start_date + timedelta(days=day - 1))
    return arrival_dates


async def _summarize_destinations(
    db: AsyncSession, destinations: Sequence[EsimDestination], home_currency: str
) -> list[EsimDestinationSummary]:
    destination_ids = [destination.id for destination in destinations]
    prices = defaultdict(list)
    for package in await db.scalars(
        select(EsimPackage).where(EsimPackage.destination_id.in_(destination_ids))
    ):
        prices[package.destination_id].append(get_price(package, home_currency))
    return [
        EsimDestinationSummary(
            **dict(build_destination_read(item.id, item.name, item.country_code)),
            country_count=len(item.country_codes),
            package_count=len(prices[item.id]),
            lowest_price=build_money(*min(prices[item.id])),
        )
        for item in destinations
    ]
