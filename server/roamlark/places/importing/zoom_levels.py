"""Computes the lowest map zoom at which each place is the best one in its pin cell."""

from collections.abc import Iterable
from typing import Any

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.expressions import IS_VISIBLE
from roamlark.places.mercator import CELL_BITS_PER_TILE, compute_pin_cell
from roamlark.places.models import MAX_ZOOM, Place

CATEGORY_CODES = {category: code for code, category in enumerate(Category)}
AXIS_BIT_COUNT = MAX_ZOOM + CELL_BITS_PER_TILE
PIN_DTYPE = np.dtype([("column", "i4"), ("row", "i4"), ("category", "i1"), ("score", "f8")])
FETCH_SIZE = 20_000
UPDATE_STATEMENT = text("""
    UPDATE places SET min_zoom = changes.min_zoom, category_min_zoom = changes.category_min_zoom
    FROM unnest(CAST(:ids AS text[]), :min_zooms, :category_min_zooms)
        AS changes (id, min_zoom, category_min_zoom)
    WHERE places.id = changes.id
""")


def build_pin_array(places: Iterable[tuple[float, float, Category, float]]) -> NDArray[np.void]:
    """`places` yields the latitude, longitude, category and score of each place."""
    return np.array(
        [
            (*compute_pin_cell(lat, lng, MAX_ZOOM), CATEGORY_CODES[category], score)
            for lat, lng, category, score in places
        ],
        dtype=PIN_DTYPE,
    )


def compute_zoom_levels(pins: NDArray[np.void]) -> NDArray[np.int8]:
    """Return one row of `min_zoom` and `category_min_zoom` per pin."""
    best_first = np.lexsort((pins["column"], pins["row"], -pins["score"]))
    groupings = (np.zeros_like(pins["category"]), pins["category"])
    return np.column_stack([_compute_min_zooms(pins, groups, best_first) for groups in groupings])


async def refresh_zoom_levels(db: AsyncSession) -> None:
    """Recompute both zoom columns for the whole catalogue, and write those that changed."""
    statement = select(
        Place.id,
        Place.lat,
        Place.lng,
        Place.category,
        Place.quality_score,
        Place.min_zoom,
        Place.category_min_zoom,
    ).where(IS_VISIBLE)
    place_ids, pin_arrays, stored_levels = [], [], []
    connection = await db.connection()
    async for rows in (await connection.stream(statement)).partitions(FETCH_SIZE):
        place_ids += [row[0] for row in rows]
        pin_arrays.append(build_pin_array(row[1:5] for row in rows))
        stored_levels.append(np.array([row[5:] for row in rows], dtype=np.int8))
    if not place_ids:
        return
    levels = compute_zoom_levels(np.concatenate(pin_arrays))
    changed_indexes = np.flatnonzero((levels != np.concatenate(stored_levels)).any(axis=1))
    for start in range(0, len(changed_indexes), FETCH_SIZE):
        indexes = changed_indexes[start : start + FETCH_SIZE]
        parameters = {
            "ids": [place_ids[index] for index in indexes],
            "min_zooms": levels[indexes, 0].tolist(),
            "category_min_zooms": levels[indexes, 1].tolist(),
        }
        await db.execute(UPDATE_STATEMENT, parameters)


def _compute_min_zooms(
    pins: NDArray[np.void], groups: NDArray[Any], best_first: NDArray[np.intp]
) -> NDArray[np.int8]:
    min_zooms = np.full(len(pins), MAX_ZOOM, dtype=np.int8)
    winners = best_first
    # Cells nest, so only the winners of one zoom compete at the next lower one.
    for zoom in reversed(range(MAX_ZOOM)):
        shift = MAX_ZOOM - zoom
        keys = groups[winners].astype(np.int64) << AXIS_BIT_COUNT | pins["row"][winners] >> shift
        keys = keys << AXIS_BIT_COUNT | pins["column"][winners] >> shift
        _, first_indexes = np.unique(keys, return_index=True)
        winners = winners[np.sort(first_indexes)]
        min_zooms[winners] = zoom
    return min_zooms
