"""The details of a Plan's places, which the app stores so that Place Detail opens offline."""

import asyncio
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.models import Place
from roamlark.places.schemas import PlaceDetail, build_place_detail
from roamlark.plans.models import PlanItem


async def load_place_details(db: AsyncSession, *, plan_id: UUID, at: datetime) -> list[PlaceDetail]:
    place_ids = select(PlanItem.place_id).where(PlanItem.plan_id == plan_id)
    places = await db.scalars(select(Place).where(Place.id.in_(place_ids)).order_by(Place.id))
    # Releases the connection while the details are built.
    await db.commit()
    return await build_place_details(places, at=at)


async def build_place_details(places: Iterable[Place], *, at: datetime) -> list[PlaceDetail]:
    details = []
    for place in places:
        details.append(build_place_detail(place, at=at))
        # Lets other requests run: a Plan has up to 500 places, each with a week of hours.
        await asyncio.sleep(0)
    return details
