"""Tidy this day: reorders one day of a saved Plan at its owner's tap."""

from itertools import pairwise
from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.travel import estimate_travel
from roamlark.plans.items import require_day
from roamlark.plans.models import Plan
from roamlark.plans.queries import lock_owned_plan
from roamlark.trip_planner.drafts import rewrite_plan
from roamlark.trip_planner.errors import DayOverError
from roamlark.trip_planner.itinerary import Day, Itinerary
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.plan_reading import read_plan_itinerary
from roamlark.trip_planner.scheduling.rearranging import tidy_day
from roamlark.trip_planner.schemas import TidyResultRead


async def tidy_plan_day(
    db: AsyncSession, runtime: Runtime, *, plan_id: UUID, owner_id: UUID, day_number: int
) -> TidyResultRead:
    plan = await lock_owned_plan(db, plan_id=plan_id, owner_id=owner_id)
    require_day(plan, day_number)
    if not any(item.place for item in plan.list_day_items(day_number)):
        return TidyResultRead(saved_travel_minutes=0, unscheduled_names=[], undo_draft_id=None)
    base = await read_plan_itinerary(db, plan=plan, now=runtime.clock.now())
    base_version = plan.version
    day = base.days[day_number - 1]
    if day.is_over:
        raise DayOverError(f"{day_number=} of plan_id={plan_id} is in the past")
    # Release the lock and the connection while the solver runs.
    await db.commit()
    new_day = await runtime.planner_pool.run(tidy_day, day, base.preferences)

    undo_draft_id = None
    if new_day.stops != day.stops:
        itinerary = base.replace_day(new_day)
        plan = await lock_owned_plan(db, plan_id=plan_id, owner_id=owner_id)
        plan = await rewrite_plan(
            db, runtime, plan=plan, expected_version=base_version, base=base, itinerary=itinerary
        )
        undo_draft_id = await _store_undo_draft(db, runtime, plan, base, itinerary)
    return TidyResultRead(
        saved_travel_minutes=max(0, _sum_travel_minutes(day) - _sum_travel_minutes(new_day)),
        unscheduled_names=[stop.place.name for stop in new_day.stops if stop.span is None],
        undo_draft_id=undo_draft_id,
    )


async def _store_undo_draft(
    db: AsyncSession, runtime: Runtime, plan: Plan, original: Itinerary, tidied: Itinerary
) -> UUID:
    """Store the reverse change as a proposal. Each Plan keeps only its latest one."""
    draft = TripDraft(
        id=uuid5(plan.id, "undo-tidy"),
        user_id=plan.owner_id,
        itinerary=original,
        base_itinerary=tidied,
        plan_id=plan.id,
        plan_version=plan.version,
        accepted_at=None,
        created_at=runtime.clock.now(),
    )
    await db.merge(draft)
    return draft.id


def _sum_travel_minutes(day: Day) -> int:
    legs = pairwise(stop.place for stop in day.stops)
    return sum(
        estimate_travel(origin, destination).duration_minutes for origin, destination in legs
    )
