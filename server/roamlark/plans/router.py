from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.places.cities import get_city
from roamlark.places.schemas import PlaceDetail
from roamlark.plans import items, listing, service
from roamlark.plans.calendar_export import export_calendar
from roamlark.plans.days import count_days
from roamlark.plans.dependencies import CalendarResponse, DetailLoader, OwnedPlan, VisiblePlan
from roamlark.plans.guest_router import router as guest_router
from roamlark.plans.models import MAX_DAY_COUNT
from roamlark.plans.place_details import load_place_details
from roamlark.plans.request_schemas import (
    PlanCreate,
    PlanDayUpdate,
    PlanItemCreate,
    PlanItemUpdate,
    PlanUpdate,
)
from roamlark.plans.response_schemas import PlanDetail, PlanPage, TodayRead
from roamlark.plans.responses import load_plan_detail

router = APIRouter(tags=["plans"])
router.include_router(guest_router)


@router.get("/today")
async def get_today(user: AuthenticatedUser, db: Database, runtime: AppRuntime) -> TodayRead:
    return await listing.get_today(db, runtime, user_id=user.id)


@router.get("/plans")
async def list_plans(
    user: AuthenticatedUser,
    db: Database,
    runtime: AppRuntime,
    period: listing.PlanPeriod = listing.PlanPeriod.UPCOMING,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
    offset: Annotated[int, Query(ge=0, le=1_000_000)] = 0,
) -> PlanPage:
    return await listing.list_plans(
        db, runtime, user_id=user.id, period=period, limit=limit, offset=offset
    )


@router.post("/plans", status_code=201)
async def create_plan(
    body: PlanCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> PlanDetail:
    empty_day = service.NewDay(city=get_city(body.city_id) if body.city_id else None)
    plan = await service.create_plan(
        db,
        runtime,
        plan_id=body.id,
        owner=user,
        title=body.title,
        start_date=body.start_date,
        days=[empty_day] * count_days(body.start_date, body.end_date),
    )
    return await load_plan_detail(db, runtime, plan=plan, viewer_id=user.id)


@router.get("/plans/{plan_id}")
async def get_plan(
    plan: VisiblePlan, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> PlanDetail:
    return await load_plan_detail(db, runtime, plan=plan, viewer_id=user.id)


@router.patch("/plans/{plan_id}")
async def update_plan(
    body: PlanUpdate, plan: OwnedPlan, db: Database, runtime: AppRuntime, load_detail: DetailLoader
) -> PlanDetail:
    await service.update_plan(
        db,
        runtime,
        plan=plan,
        title=body.title,
        city=get_city(body.city_id) if body.city_id else None,
        start_date=body.start_date,
        end_date=body.end_date,
    )
    return await load_detail(plan.id)


@router.delete("/plans/{plan_id}", status_code=204)
async def delete_plan(plan: OwnedPlan, db: Database, runtime: AppRuntime) -> None:
    await service.delete_plan(db, runtime, plan=plan)


@router.get("/plans/{plan_id}/places")
async def list_plan_places(
    plan: VisiblePlan, db: Database, runtime: AppRuntime
) -> list[PlaceDetail]:
    """Return each of the Plan's places once, for Place Detail to open offline."""
    return await load_place_details(db, plan_id=plan.id, at=runtime.clock.now())


@router.get("/plans/{plan_id}/calendar", response_class=CalendarResponse)
async def export_plan_calendar(
    plan: VisiblePlan, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> CalendarResponse:
    return CalendarResponse(await export_calendar(db, runtime, plan_id=plan.id, viewer_id=user.id))


@router.patch("/plans/{plan_id}/days/{day}")
async def update_plan_day(
    day: Annotated[int, Path(ge=1, le=MAX_DAY_COUNT)],
    body: PlanDayUpdate,
    plan: OwnedPlan,
    db: Database,
    runtime: AppRuntime,
    load_detail: DetailLoader,
) -> PlanDetail:
    """Set the city from this day up to the trip's next change of city."""
    await service.change_city(db, runtime, plan=plan, first_day=day, city=get_city(body.city_id))
    return await load_detail(plan.id)


@router.post("/plans/{plan_id}/items", status_code=201)
async def add_plan_item(
    body: PlanItemCreate,
    plan: OwnedPlan,
    db: Database,
    runtime: AppRuntime,
    load_detail: DetailLoader,
) -> PlanDetail:
    new_item = items.NewItem(**body.model_dump(exclude={"day", "index"}))
    await items.add_item(db, runtime, plan=plan, day=body.day, new_item=new_item, index=body.index)
    return await load_detail(plan.id)


@router.patch("/plans/{plan_id}/items/{item_id}")
async def update_plan_item(
    item_id: UUID,
    body: PlanItemUpdate,
    plan: OwnedPlan,
    db: Database,
    runtime: AppRuntime,
    load_detail: DetailLoader,
) -> PlanDetail:
    await items.update_item(db, runtime, plan=plan, item_id=item_id, changes=body)
    return await load_detail(plan.id)


@router.delete("/plans/{plan_id}/items/{item_id}")
async def delete_plan_item(
    item_id: UUID, plan: OwnedPlan, db: Database, runtime: AppRuntime, load_detail: DetailLoader
) -> PlanDetail:
    await items.delete_item(db, runtime, plan=plan, item_id=item_id)
    return await load_detail(plan.id)
