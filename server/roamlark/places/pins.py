"""The places that a map viewport shows: the best one in each 64 px cell."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.expressions import IS_VISIBLE, build_box_filter
from roamlark.places.grid import BoundingBox
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.mercator import compute_pin_cell
from roamlark.places.models import MAX_ZOOM, Place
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
    statement = _build_statement(box, zoom, categories, is_open_required=open_at is not None)
    pins_by_cell: dict[tuple[int, int], PlacePin] = {}
    for row in await db.execute(statement):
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
    return list(pins_by_cell.values())[:MAX_PIN_COUNT]


def _build_statement(
    box: BoundingBox, zoom: int, categories: Sequence[Category], *, is_open_required: bool
) -> Select[*tuple[Any, ...]]:
    statement = PIN_STATEMENT.where(build_box_filter(box))
    min_zoom = Place.category_min_zoom if categories else Place.min_zoom
    limit = MAX_PIN_COUNT * max(len(categories), 1)
    if categories:
        statement = statement.where(Place.category.in_(categories))
    if is_open_required:
        statement = statement.where(Place.open_minutes.is_not(None))
        zoom, limit = min(zoom + OPEN_NOW_EXTRA_ZOOM, MAX_ZOOM), MAX_OPEN_NOW_CANDIDATE_COUNT
    # IN gives one index range per zoom, where `<=` would scan every latitude.
    statement = statement.where(min_zoom.in_(range(zoom + 1)))
    return statement.order_by(Place.quality_score.desc(), Place.id).limit(limit)
