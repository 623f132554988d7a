"""Loads Plans with their days, items and guests, in a fixed number of statements."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from roamlark.plans.errors import PlanNotFoundError
from roamlark.plans.models import Guest, ItemKind, Plan, PlanItem

STOP_COUNT = (
    select(func.count())
    .where(PlanItem.plan_id == Plan.id, PlanItem.kind == ItemKind.PLACE)
    .scalar_subquery()
)
"""A column for a statement that selects from `Plan`."""


def build_visibility_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the Plans that the user owns or has joined."""
    owned_ids = select(Plan.id).where(Plan.owner_id == user_id).correlate(None)
    joined_ids = select(Guest.plan_id).where(Guest.user_id == user_id)
    return Plan.id.in_(union_all(owned_ids, joined_ids))


@cache
def select_plans_without_items() -> Select[Plan]:
    return select(Plan).options(
        joinedload(Plan.owner, innerjoin=True),
        # In the same statement, so that a concurrent change of dates cannot separate the two.
        joinedload(Plan.days),
        selectinload(Plan.guests),
    )


@cache
def select_plans() -> Select[Plan]:
    return select_plans_without_items().options(
        selectinload(Plan.items).options(joinedload(PlanItem.place), joinedload(PlanItem.ride))
    )


async def load_plan(db: AsyncSession, *, plan_id: UUID) -> Plan:
    """Read a Plan with its items, replacing loaded values. The caller has checked access."""
    return await _reload_plan(db, select_plans(), plan_id)


async def load_plan_without_items(db: AsyncSession, *, plan_id: UUID) -> Plan:
    return await _reload_plan(db, select_plans_without_items(), plan_id)


async def get_visible_plan(db: AsyncSession, *, plan_id: UUID, user_id: UUID) -> Plan:
    return await _get_visible_plan(db, select_plans(), plan_id, user_id)


async def get_visible_plan_without_items(db: AsyncSession, *, plan_id: UUID, user_id: UUID) -> Plan:
    return await _get_visible_plan(db, select_plans_without_items(), plan_id, user_id)


async def lock_plan(db: AsyncSession, *conditions: ColumnElement[bool]) -> Plan | None:
    """Lock the matching Plan until the transaction ends, which serialises changes to it."""
    plan_id = await db.scalar(select(Plan.id).where(*conditions).with_for_update(of=Plan))
    return await load_plan(db, plan_id=plan_id) if plan_id else None


async def lock_owned_plan(db: AsyncSession, *, plan_id: UUID, owner_id: UUID) -> Plan:
    plan = await lock_plan(db, Plan.id == plan_id, Plan.owner_id == owner_id)
    if plan is None:
        raise PlanNotFoundError(f"plan_id={plan_id} is not owned by the user")
    return plan


async def _reload_plan(db: AsyncSession, statement: Select[Plan], plan_id: UUID) -> Plan:
    statement = statement.where(Plan.id == plan_id).execution_options(populate_existing=True)
    return (await db.scalars(statement)).unique().one()


async def _get_visible_plan(
    db: AsyncSession, statement: Select[Plan], plan_id: UUID, user_id: UUID
) -> Plan:
    plan = await db.scalar(statement.where(Plan.id == plan_id, build_visibility_condition(user_id)))
    if plan is None:
        raise PlanNotFoundError(f"plan_id={plan_id} is not visible to the user")
    return plan
