"""Changes to a Plan's items. Each function takes a Plan from `lock_owned_plan`."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError, InvalidRequestError
from roamlark.core.runtime import Runtime
from roamlark.places.service import get_place
from roamlark.plans.changes import save_itinerary_change
from roamlark.plans.days import adopt_place_city
from roamlark.plans.errors import DayOutOfRangeError, ItemLimitError, ItemNotFoundError
from roamlark.plans.models import MAX_ITEM_COUNT, ItemKind, Plan, PlanItem
from roamlark.plans.ordering import assign_positions, is_in_time_order, position_item
from roamlark.plans.request_schemas import PlanItemUpdate
from roamlark.plans.schedule import get_item_time
from roamlark.rides.service import get_ride


@dataclass(frozen=True)
class NewItem:
    kind: ItemKind
    place_id: str | None = None
    ride_id: UUID | None = None
    time: dt.time | None = None
    duration_minutes: int | None = None
    note: str | None = None
    id: UUID = field(default_factory=uuid4)


def require_day(plan: Plan, day: int) -> None:
    if not 1 <= day <= plan.day_count:
        raise DayOutOfRangeError(f"{day=} is outside 1..{plan.day_count}")


def require_item_capacity(item_count: int) -> None:
    if item_count > MAX_ITEM_COUNT:
        raise ItemLimitError(f"{item_count=} exceeds {MAX_ITEM_COUNT=}", limit=MAX_ITEM_COUNT)


def find_item(plan: Plan, item_id: UUID) -> PlanItem | None:
    return next((item for item in plan.items if item.id == item_id), None)


def build_day_rows(plan: Plan, day: int, items: Sequence[NewItem]) -> list[PlanItem]:
    """Return positioned rows for `items`, reusing the Plan's rows that have the same ids."""
    rows = [find_item(plan, item.id) or PlanItem() for item in items]
    for row, item in zip(rows, items, strict=True):
        for field_name, value in vars(item).items():
            setattr(row, field_name, value)
    assign_positions(rows, day)
    return rows


async def add_item(
    db: AsyncSession,
    runtime: Runtime,
    *,
    plan: Plan,
    day: int,
    new_item: NewItem,
    index: int | None = None,
) -> None:
    """Add an item. A repeated call with the same item id changes nothing."""
    if find_item(plan, new_item.id):
        return
    if await db.get(PlanItem, new_item.id):
        raise ConflictError(f"item id={new_item.id} belongs to another Plan")
    require_day(plan, day)
    require_item_capacity(len(plan.items) + 1)

    item = PlanItem(**vars(new_item))
    if new_item.place_id:
        adopt_place_city(plan, await get_place(db, place_id=new_item.place_id))
    if new_item.ride_id:
        item.ride = await get_ride(db, ride_id=new_item.ride_id, user_id=plan.owner_id)
    position_item(plan, item, day=day, index=index)
    plan.items.append(item)
    await save_itinerary_change(db, runtime, plan=plan)


async def update_item(
    db: AsyncSession, runtime: Runtime, *, plan: Plan, item_id: UUID, changes: PlanItemUpdate
) -> None:
    """Change an item. It moves only if asked to, or if its new time contradicts its position."""
    item = find_item(plan, item_id)
    if item is None:
        raise ItemNotFoundError(f"item_id={item_id} is not in plan_id={plan.id}")
    if item.kind == ItemKind.NOTE and "note" in changes.model_fields_set and not changes.note:
        raise InvalidRequestError("note must be set if kind is note")
    day = changes.day or item.day
    require_day(plan, day)

    previous_time = item.time
    for field_name in changes.model_fields_set - {"day", "index"}:
        setattr(item, field_name, getattr(changes, field_name))
    is_misplaced = item.time != previous_time and not _is_item_in_time_order(plan, item)
    if day != item.day or changes.index is not None or is_misplaced:
        position_item(plan, item, day=day, index=changes.index)
    await save_itinerary_change(db, runtime, plan=plan)


async def delete_item(db: AsyncSession, runtime: Runtime, *, plan: Plan, item_id: UUID) -> None:
    """Delete an item. A repeated call changes nothing."""
    if item := find_item(plan, item_id):
        plan.items.remove(item)
        await save_itinerary_change(db, runtime, plan=plan)


def _is_item_in_time_order(plan: Plan, item: PlanItem) -> bool:
    day_items = plan.list_day_items(item.day)
    return is_in_time_order(list(map(get_item_time, day_items)), day_items.index(item))
