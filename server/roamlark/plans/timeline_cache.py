"""Loads the timelines of a Plan's days, and builds only those that changed.

Every member refetches a Plan after each change, which usually affects one day. A cache key has a
digest of every row behind its timeline, so an entry is never stale and needs no invalidation.
"""

from collections.abc import Sequence
from datetime import date
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import Text, cast, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from roamlark.places.models import Place
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.timeline import Timeline, build_timeline
from roamlark.rides.models import RideRequest

MAX_CACHED_ITEM_COUNT = 4096

_ITEM_CONTENT = func.row(
    literal_column(PlanItem.__tablename__),
    literal_column(RideRequest.__tablename__),
    # PostgreSQL's row version. A place's whole row is several times as slow to convert to text.
    literal_column(f"{Place.__tablename__}.xmin"),
)
_DIGEST_STATEMENT = (
    select(PlanItem.day, func.md5(cast(_ITEM_CONTENT, Text)).label("digest"))
    .outerjoin(PlanItem.place)
    .outerjoin(PlanItem.ride)
    .order_by(PlanItem.day, PlanItem.order)
)
# Reads the digests again, so that they match the items even after a concurrent change.
_ITEM_STATEMENT = (
    _DIGEST_STATEMENT.add_columns(PlanItem)
    .options(contains_eager(PlanItem.place), contains_eager(PlanItem.ride))
    .execution_options(populate_existing=True)
)


class _CacheKey(NamedTuple):
    item_digests: tuple[str, ...]
    date: date
    time_zone: str
    is_owner: bool
    """A ride shows its addresses only to its user, and every ride of a Plan is the owner's."""


_cache: LRUCache[_CacheKey, Timeline] = LRUCache(
    MAX_CACHED_ITEM_COUNT, getsizeof=lambda timeline: len(timeline.items)
)


async def load_timelines(
    db: AsyncSession, *, plan: Plan, viewer_id: UUID | None
) -> dict[int, Timeline]:
    """Return the timeline of each day number. `viewer_id` is None on the guest page."""
    conditions = (PlanItem.plan_id == plan.id, PlanItem.day <= plan.day_count)
    timelines = {plan_day.day: Timeline() for plan_day in plan.days}
    uncached_days = []

    digest_rows = await db.execute(_DIGEST_STATEMENT.where(*conditions))
    for day, rows in groupby(digest_rows, key=lambda row: row.day):
        key = _build_key(plan, day, [row.digest for row in rows], viewer_id)
        if key in _cache:
            timelines[day] = _cache[key]
        else:
            uncached_days.append(day)

    if uncached_days:
        timelines |= await _build_timelines(db, plan, uncached_days, viewer_id)
    return timelines


async def _build_timelines(
    db: AsyncSession, plan: Plan, days: list[int], viewer_id: UUID | None
) -> dict[int, Timeline]:
    timelines = {}
    statement = _ITEM_STATEMENT.where(PlanItem.plan_id == plan.id, PlanItem.day.in_(days))
    for day, rows in groupby(await db.execute(statement), key=lambda row: row.day):
        items_by_digest = {digest: item for _, digest, item in rows}
        timelines[day] = build_timeline(plan, list(items_by_digest.values()), viewer_id=viewer_id)
        _cache[_build_key(plan, day, list(items_by_digest), viewer_id)] = timelines[day]
    return timelines


def _build_key(plan: Plan, day: int, digests: Sequence[str], viewer_id: UUID | None) -> _CacheKey:
    return _CacheKey(
        item_digests=tuple(digests),
        date=plan.get_date(day),
        time_zone=plan.days[day - 1].time_zone,
        is_owner=viewer_id == plan.owner_id,
    )
