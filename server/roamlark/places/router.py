from typing import Annotated

from fastapi import APIRouter, Depends, Query

from roamlark.auth.dependencies import get_authenticated_user
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.geometry import Coordinates, Latitude, Longitude
from roamlark.places import cities, coverage, pins, search, service
from roamlark.places.grid import build_bounding_box
from roamlark.places.parameters import (
    MAX_OFFSET,
    MAX_QUERY_LENGTH,
    PinParameters,
    PositionParameters,
    SearchParameters,
)
from roamlark.places.schemas import (
    CityRead,
    PlaceDetail,
    PlaceId,
    PlacePage,
    PlacePin,
    PlaceSourceRead,
    build_place_detail,
    build_place_summary,
)
from roamlark.places.text_search import search_places_by_text

router = APIRouter(tags=["places"], dependencies=[Depends(get_authenticated_user)])


@router.get("/places")
async def search_places(
    parameters: Annotated[SearchParameters, Query()], db: Database, runtime: AppRuntime
) -> PlacePage:
    now = runtime.clock.now()
    query = search.PlaceQuery(
        center=parameters.position,
        radius_meters=parameters.radius_meters,
        city_id=parameters.city_id,
        categories=parameters.categories,
        tags=parameters.tag,
        max_price_level=parameters.max_price_level,
        open_at=now if parameters.open_now else None,
        sort=parameters.sort,
        # The extra row shows whether another page exists.
        limit=parameters.limit + 1,
        offset=parameters.offset,
    )
    if parameters.query:
        places = await search_places_by_text(db, text=parameters.query, query=query)
    else:
        places = await search.search_places(db, query)
    page, next_offset = places[: parameters.limit], parameters.offset + parameters.limit
    return PlacePage(
        items=[build_place_summary(place, now, parameters.origin) for place in page],
        next_offset=next_offset if len(places) > len(page) and next_offset <= MAX_OFFSET else None,
    )


@router.get("/places/pins")
async def list_place_pins(
    parameters: Annotated[PinParameters, Query()], db: Database, runtime: AppRuntime
) -> list[PlacePin]:
    box = build_bounding_box(parameters.south, parameters.west, parameters.north, parameters.east)
    return await pins.list_pins(
        db,
        box=box,
        zoom=int(parameters.zoom),
        categories=parameters.categories,
        open_at=runtime.clock.now() if parameters.open_now else None,
    )


@router.get("/places/{place_id}")
async def get_place(
    place_id: PlaceId,
    origin: Annotated[PositionParameters, Query()],
    db: Database,
    runtime: AppRuntime,
) -> PlaceDetail:
    place = await service.get_place(db, place_id=place_id)
    return build_place_detail(place, runtime.clock.now(), origin.position)


@router.get("/place-sources")
async def list_place_sources(db: Database) -> list[PlaceSourceRead]:
    credits = await coverage.list_source_credits(db)
    return [PlaceSourceRead.model_validate(credit) for credit in credits]


@router.get("/cities")
async def search_cities(
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
) -> list[CityRead]:
    return [CityRead.model_validate(city) for city in cities.search_cities(query)]


@router.get("/cities/covered")
async def list_covered_cities(
    near: Annotated[PositionParameters, Query()], db: Database
) -> list[CityRead]:
    covered_cities = await coverage.list_covered_cities(db, near=near.position)
    return [CityRead.model_validate(city) for city in covered_cities]


@router.get("/cities/nearest")
async def get_nearest_city(lat: Latitude, lng: Longitude) -> CityRead:
    return CityRead.model_validate(cities.find_nearest_city(Coordinates(lat, lng)))
