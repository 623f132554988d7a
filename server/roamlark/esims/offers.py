"""Packages priced for a user, and the choice of packages for a trip."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from roamlark.core.money import build_money
from roamlark.esims.countries import load_main_cities
from roamlark.esims.errors import PackageNotFoundError
from roamlark.esims.models import EsimDestination, EsimPackage
from roamlark.esims.schemas import EsimDestinationRead, EsimOfferRead, EsimPackageRead

FALLBACK_CURRENCIES = ("USD", "EUR")
# An allowance for maps, messages and some browsing.
TYPICAL_GB_PER_DAY = 0.4


def get_price(package: EsimPackage, home_currency: str) -> tuple[int, str]:
    """Return the amount in minor units and the currency charged."""
    candidates = (home_currency, *FALLBACK_CURRENCIES, *sorted(package.prices))
    currency = next(currency for currency in candidates if currency in package.prices)
    return package.prices[currency], currency


def build_package_read(package: EsimPackage, home_currency: str) -> EsimPackageRead:
    amount_minor, currency = get_price(package, home_currency)
    return EsimPackageRead(
        id=package.id,
        data_gb=package.data_gb,
        days=package.days,
        price=build_money(amount_minor, currency),
        price_per_gb=build_money(round(amount_minor / package.data_gb), currency),
    )


def build_destination_read(
    destination_id: str, name: str, country_code: str | None
) -> EsimDestinationRead:
    main_city = load_main_cities().get(country_code) if country_code else None
    return EsimDestinationRead(
        id=destination_id, name=name, country_code=country_code, main_city=main_city
    )


async def load_offers(
    db: AsyncSession, *, package_ids: Collection[str], home_currency: str
) -> dict[str, EsimOfferRead]:
    """Return the offers by package id, without the packages that have left the catalogue."""
    packages = await _list_packages(db, EsimPackage.id.in_(package_ids))
    return {package.id: _build_offer(package, home_currency) for package in packages}


async def get_offer(db: AsyncSession, *, package_id: str, home_currency: str) -> EsimOfferRead:
    offers = await load_offers(db, package_ids=[package_id], home_currency=home_currency)
    if package_id not in offers:
        raise PackageNotFoundError(f"{package_id=} not found")
    return offers[package_id]


async def search_trip_offers(
    db: AsyncSession,
    *,
    country_codes: Collection[str],
    day_count: int,
    home_currency: str,
    min_data_gb: float | None = None,
) -> list[EsimOfferRead]:
    """Return up to three offers that each cover all of `country_codes` for `day_count` days.

    The first is the cheapest with `min_data_gb`, or with typical use if that is None, or else the
    one with the most data. The next smaller and the next larger package follow.
    """
    packages = await _list_packages(
        db,
        EsimDestination.country_codes.contains(list(country_codes)),
        EsimPackage.days >= day_count,
    )
    candidates = _remove_dominated_packages(packages, home_currency)
    if not candidates:
        return []
    required_gb = min_data_gb or day_count * TYPICAL_GB_PER_DAY
    best = next((item for item in candidates if item.data_gb >= required_gb), candidates[-1])
    smaller = [item for item in candidates if item.data_gb < best.data_gb]
    larger = [item for item in candidates if item.data_gb > best.data_gb]
    return [_build_offer(item, home_currency) for item in (best, *smaller[-1:], *larger[:1])]


def _remove_dominated_packages(
    packages: list[EsimPackage], home_currency: str
) -> list[EsimPackage]:
    """Return, cheapest first, the packages that have more data than every cheaper one."""
    candidates: list[EsimPackage] = []
    for package in sorted(
        packages, key=lambda item: (get_price(item, home_currency), -item.data_gb, item.id)
    ):
        if not candidates or package.data_gb > candidates[-1].data_gb:
            candidates.append(package)
    return candidates


async def _list_packages(db: AsyncSession, *conditions: ColumnElement[bool]) -> list[EsimPackage]:
    statement = (
        select(EsimPackage)
        .join(EsimPackage.destination)
        .options(contains_eager(EsimPackage.destination))
        .where(*conditions)
    )
    return list(await db.scalars(statement))


def _build_offer(package: EsimPackage, home_currency: str) -> EsimOfferRead:
    destination = package.destination
    return EsimOfferRead(
        **dict(build_package_read(package, home_currency)),
        destination=build_destination_read(
            destination.id, destination.name, destination.country_code
        ),
    )
