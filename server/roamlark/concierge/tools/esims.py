from typing import Annotated

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import EsimReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.understanding import gazetteer
from roamlark.core.schemas import RequestModel
from roamlark.esims.offers import search_trip_offers
from roamlark.esims.providers import has_esim_store
from roamlark.places.cities import City, find_city, get_city
from roamlark.places.coverage import list_covered_cities
from roamlark.plans.agenda import find_current_stay
from roamlark.trip_planner.drafts import get_draft

DEFAULT_DAY_COUNT = 7
MAX_DATA_GB = 1000
MAX_DAY_COUNT = 365
MAX_DESTINATION_COUNT = 20
# A package for a region must cover the first countries of its entry in regions.toml.
CORE_COUNTRY_COUNT = 3


class EsimQuery(RequestModel):
    destinations: list[NameText] = Field(
        default_factory=list,
        max_length=MAX_DESTINATION_COUNT,
        description="Countries, regions or cities. Leave out for the user's trip.",
    )
    day_count: Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)] | None = None
    min_data_gb: Annotated[float, Field(ge=0, le=MAX_DATA_GB)] | None = None


class EsimOffer(BaseModel):
    destination: str
    data_gb: float
    day_count: int
    price: str


class EsimSearchResult(BaseModel):
    destinations: list[str]
    day_count: int
    offers: list[EsimOffer]
    covered_destinations: list[str] = Field(default_factory=list)
    """Without `offers`, the destinations that have some package of their own."""


async def search_esim_packages(
    db: AsyncSession, context: TurnContext, query: EsimQuery
) -> EsimSearchResult:
    """Find eSIM data packages that cover a trip. The user buys one by tapping the card."""
    if not has_esim_store(context.runtime):
        raise ToolProblemError(ProblemCode.ESIM_STORE_UNAVAILABLE)
    codes_by_name = dict([await _resolve_destination(db, name) for name in query.destinations])
    trip_codes = [city.country_code for city in await _list_trip_cities(db, context)]
    if not codes_by_name:
        city_codes = [context.default_city.country_code] if context.default_city else []
        default_codes = trip_codes or city_codes
        codes_by_name = {gazetteer.get_country_name(code): [code] for code in default_codes}
    if not codes_by_name:
        raise await _ask_for_country(db)

    country_codes = sorted({code for codes in codes_by_name.values() for code in codes})
    trip_day_count = sum(code in country_codes for code in trip_codes)
    day_count = query.day_count or trip_day_count or DEFAULT_DAY_COUNT
    offers = await search_trip_offers(
        db,
        country_codes=country_codes,
        day_count=day_count,
        home_currency=context.user.currency,
        min_data_gb=query.min_data_gb,
    )
    if offers:
        context.cards.append(EsimReference(package_ids=[offer.id for offer in offers]))
    return EsimSearchResult(
        destinations=list(codes_by_name),
        day_count=day_count,
        offers=[
            EsimOffer(
                destination=offer.destination.name,
                data_gb=offer.data_gb,
                day_count=offer.days,
                price=offer.price.text,
            )
            for offer in offers
        ],
        covered_destinations=[]
        if offers
        else await _list_covered_names(db, context, codes_by_name),
    )


async def _list_covered_names(
    db: AsyncSession, context: TurnContext, codes_by_name: dict[str, list[str]]
) -> list[str]:
    currency = context.user.currency
    return [
        name
        for name, codes in codes_by_name.items()
        if await search_trip_offers(db, country_codes=codes, day_count=1, home_currency=currency)
    ]


async def _resolve_destination(db: AsyncSession, name: str) -> tuple[str, list[str]]:
    """Return the display name of `name`, and the countries that a package must cover."""
    name = (
        name.removeprefix("the ") if gazetteer.is_holiday_area(name.removeprefix("the ")) else name
    )
    if region_codes := gazetteer.list_region_country_codes(name):
        return name.title().removeprefix("The "), region_codes[:CORE_COUNTRY_COUNT]
    code = gazetteer.find_country_code(name, allow_typo=find_city(name) is None)
    code = gazetteer.find_holiday_area_country_code(name) or code
    if gazetteer.is_us_state(name):
        # "Florida" is also a town in Uruguay, but "Georgia" is the country.
        code = gazetteer.find_country_code(name) or "US"
    if code is None and (city := find_city(name) or gazetteer.find_misspelt_city(name)):
        code = city.country_code
    if code is None:
        raise await _ask_for_country(db)
    return gazetteer.get_country_name(code), [code]


async def _list_trip_cities(db: AsyncSession, context: TurnContext) -> list[City]:
    """Return each day's city in the draft under discussion, or else in the current Plan."""
    if context.draft_id:
        draft = await get_draft(db, draft_id=context.draft_id, user_id=context.user.id)
        return [get_city(day.city.id) for day in draft.itinerary.days]
    stay = await find_current_stay(db, context.runtime, user_id=context.user.id)
    remaining_days = stay.plan.days[stay.day - 1 :] if stay else []
    return [get_city(day.city_id) for day in remaining_days if day.city_id]


async def _ask_for_country(db: AsyncSession) -> ToolProblemError:
    cities = await list_covered_cities(db)
    names = dict.fromkeys(gazetteer.get_country_name(city.country_code) for city in cities)
    return ToolProblemError(ProblemCode.COUNTRY_REQUIRED, options=list(names))
