"""Builds what one viewer may see of a Plan."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.schemas import CityRead
from roamlark.plans.days import get_day_city
from roamlark.plans.models import Guest, ItemKind, Plan, PlanDay, Rsvp
from roamlark.plans.response_schemas import GuestRead, PlanDayRead, PlanDetail, PlanSummary
from roamlark.plans.schedule import get_day_end, get_day_start
from roamlark.plans.timeline import Timeline
from roamlark.plans.timeline_cache import load_timelines


def build_invitation_url(public_url: str, token: str) -> str:
    return f"{public_url}/invitations/{token}"


def build_plan_summary(plan: Plan, *, viewer_id: UUID, stop_count: int) -> PlanSummary:
    viewer_guest = plan.find_guest(viewer_id)
    return PlanSummary(
        id=plan.id,
        title=plan.title,
        start_date=plan.start_date,
        end_date=plan.end_date,
        starts_at=get_day_start(plan, 1),
        ends_at=get_day_end(plan, plan.day_count),
        city=_build_city(plan.days[0]),
        owner_name=plan.owner.display_name,
        is_owner=plan.owner_id == viewer_id,
        rsvp=viewer_guest.rsvp if viewer_guest else None,
        guest_names=[guest.display_name for guest in plan.guests if guest.rsvp != Rsvp.DECLINED],
        stop_count=stop_count,
        updated_at=plan.updated_at,
    )


async def load_plan_detail(
    db: AsyncSession, runtime: Runtime, *, plan: Plan, viewer_id: UUID
) -> PlanDetail:
    """`plan.items` need not be loaded."""
    public_url = runtime.settings.public_url
    timelines = await load_timelines(db, plan=plan, viewer_id=viewer_id)
    items = [item for timeline in timelines.values() for item in timeline.items]
    stop_count = sum(item.kind == ItemKind.PLACE for item in items)
    summary = build_plan_summary(plan, viewer_id=viewer_id, stop_count=stop_count)
    return PlanDetail(
        **dict(summary),
        version=plan.version,
        share_url=build_invitation_url(public_url, plan.share_token) if summary.is_owner else None,
        days=[_build_day(plan, plan_day, timelines[plan_day.day]) for plan_day in plan.days],
        guests=[_build_guest(plan, guest, viewer_id, public_url) for guest in plan.guests],
    )


def _build_city(plan_day: PlanDay) -> CityRead | None:
    city = get_day_city(plan_day)
    return CityRead.model_validate(city) if city else None


def _build_day(plan: Plan, plan_day: PlanDay, timeline: Timeline) -> PlanDayRead:
    day = plan_day.day
    return PlanDayRead(
        day=day,
        date=plan.get_date(day),
        title=plan_day.title,
        city=_build_city(plan_day),
        starts_at=get_day_start(plan, day),
        ends_at=get_day_end(plan, day),
        items=list(timeline.items),
    )


def _build_guest(plan: Plan, guest: Guest, viewer_id: UUID, public_url: str) -> GuestRead:
    token = guest.invitation_token if plan.owner_id == viewer_id and not guest.user_id else None
    return GuestRead(
        id=guest.id,
        name=guest.display_name,
        rsvp=guest.rsvp,
        is_viewer=guest.user_id == viewer_id,
        is_invited_by_name=guest.invitation_token is not None,
        invitation_url=build_invitation_url(public_url, token) if token else None,
    )
