"""The places that a map viewport shows: the best one in each 64 px cell."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any

from sqlalchemy import ARRAY, Select, SmallInteger, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.expressions import (
    HAS_CATEGORY,
    IS_VISIBLE,
    LIMIT,
    Filters,
    bind_categories,
    get_box_filter,
)
from roamlark.places.grid import BoundingBox
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.hours_filters import describe_open_span
from roamlark.places.mercator import compute_pin_cell
from roamlark.places.models import Place
from roamlark.places.prices import format_price
from roamlark.places.schemas import PlacePin

MAX_PIN_COUNT = 150
# A cell's best place may be closed, so "open now" also reads the best of its 16 subcells.
OPEN_NOW_EXTRA_ZOOM = 2
MAX_OPEN_NOW_CANDIDATE_COUNT = 400

PIN_STATEMENT = select(
    Place.id,
    Place.name,
    Place.category,
    Place.lat,
    Place.lng,
    Place.is_free,
    Place.admission,
    Place.price_level,
    Place.reported_price_level,
    Place.country_code,
    Place.opening_hours,
    Place.time_zone,
).where(IS_VISIBLE)


async def list_pins(
    db: AsyncSession,
    *,
    box: BoundingBox,
    zoom: int,
    categories: Sequence[Category] = (),
    open_at: datetime | None = None,
) -> list[PlacePin]:
    """Return pins, most prominent first. With `open_at`, only places known to be open."""
    max_zoom, limit = zoom, MAX_PIN_COUNT * max(len(categories), 1)
    hours_filters, hours_parameters = describe_open_span(box, open_at) if open_at else ((), {})
    if open_at:
        max_zoom, limit = zoom + OPEN_NOW_EXTRA_ZOOM, MAX_OPEN_NOW_CANDIDATE_COUNT
    filters = (get_box_filter(box), *hours_filters)
    statement = _build_statement(filters, has_categories=bool(categories))
    parameters = {
        **box._asdict(),
        **bind_categories(categories),
        **hours_parameters,
        "zooms": list(range(max_zoom + 1)),
        "limit": limit,
    }
    pins_by_cell: dict[tuple[int, int], PlacePin] = {}
    connection = await db.connection()
    for row in (await connection.execute(statement, parameters)).all():
        cell = compute_pin_cell(row.lat, row.lng, zoom)
        if cell in pins_by_cell or (open_at and get_open_state(row, open_at) != OpenState.OPEN):
            continue
        pins_by_cell[cell] = PlacePin(
            id=row.id,
            name=row.name,
            category=row.category,
            lat=row.lat,
            lng=row.lng,
            price_text=format_price(row),
        )
        if len(pins_by_cell) == MAX_PIN_COUNT:
            break
    return list(pins_by_cell.values())


@cache
def _build_statement(filters: Filters, *, has_categories: bool) -> Select[*tuple[Any, ...]]:
    min_zoom = Place.category_min_zoom if has_categories else Place.min_zoom
    # A list of zooms gives one index range for each, where `<=` would scan every latitude.
    filters += (min_zoom == any_(bindparam("zooms", type_=ARRAY(SmallInteger))),)
    if has_categories:
        filters += (HAS_CATEGORY,)
    return PIN_STATEMENT.where(*filters).order_by(Place.quality_score.desc(), Place.id).limit(LIMIT)
