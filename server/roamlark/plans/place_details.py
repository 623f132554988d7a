"""The details of a Plan's places, which the app stores so that Place Detail opens offline."""

import asyncio
from datetime import datetime

from roamlark.places.schemas import PlaceDetail, build_place_detail
from roamlark.plans.models import Plan


async def build_place_details(plan: Plan, *, at: datetime) -> list[PlaceDetail]:
    details = []
    for place in dict.fromkeys(item.place for item in plan.items if item.place):
        details.append(build_place_detail(place, at=at))
        # Lets other requests run: a Plan has up to 500 places, each with a week of hours.
        await asyncio.sleep(0)
    return details
