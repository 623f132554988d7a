"""Converts a Plan to calendar events: one for the trip and one per item."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.plans.calendar_file import CalendarContent, EventProperties, write_calendar
from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.public_text import hide_contact_details
from roamlark.plans.queries import load_plan
from roamlark.plans.schedule import add_minutes, get_item_start
from roamlark.plans.timeline import build_plan_ride
from roamlark.rides.models import RideStatus

DEFAULT_DURATION_MINUTES = 30
EVENT_STATUSES_BY_RIDE_STATUS = {
    RideStatus.DRAFT: "TENTATIVE",
    RideStatus.REQUESTED: "TENTATIVE",
    RideStatus.CONFIRMED: "CONFIRMED",
    RideStatus.CANCELLED: "CANCELLED",
}
EXPORTS_PER_PLAN = RateLimit("calendar_exports", "60/minute")


async def export_calendar(
    db: AsyncSession, runtime: Runtime, *, plan_id: UUID, viewer_id: UUID | None
) -> bytes:
    """Return the iCalendar file. `viewer_id` is None on the guest page."""
    plan = await load_plan(db, plan_id=plan_id)
    # Releases the connection while the export waits for the pool.
    await db.commit()
    await runtime.rate_limiter.consume(EXPORTS_PER_PLAN, str(plan.id))
    # Writing a long Plan would block the event loop for hundreds of milliseconds.
    return await runtime.planner_pool.run(write_calendar, _build_content(plan, viewer_id))


def _build_content(plan: Plan, viewer_id: UUID | None) -> CalendarContent:
    filter_text: Callable[[str], str] = str if viewer_id else hide_contact_details
    title = filter_text(plan.title)
    trip_event = {
        **_build_identity(plan, plan.id),
        "summary": title,
        "dtstart": plan.start_date,
        "dtend": plan.end_date + timedelta(days=1),
        "transp": "TRANSPARENT",
    }
    item_events = [
        _build_item_event(plan, item, viewer_id, note=filter_text(item.note or ""))
        for item in plan.items
    ]
    return CalendarContent(title, plan.start_date, plan.end_date, [trip_event, *item_events])


def _build_item_event(
    plan: Plan, item: PlanItem, viewer_id: UUID | None, *, note: str
) -> EventProperties:
    return {
        **_build_identity(plan, item.id),
        **_describe_item(item, viewer_id, note=note),
        **_build_item_times(plan, item),
        "description": note or None,
    }


def _build_identity(plan: Plan, row_id: UUID) -> EventProperties:
    # A stable UID and a rising SEQUENCE make a second import update the events of the first.
    return {"uid": f"{row_id}@roamlark", "sequence": plan.version, "dtstamp": plan.updated_at}


def _describe_item(item: PlanItem, viewer_id: UUID | None, *, note: str) -> EventProperties:
    if place := item.place:
        location = ", ".join(filter(None, [place.name, place.address]))
        return {"summary": place.name, "location": location, "geo": (place.lat, place.lng)}
    if item.ride:
        ride = build_plan_ride(item.ride, viewer_id=viewer_id)
        return {
            "summary": f"Ride to {ride.dropoff_name}" if ride.dropoff_name else "Ride",
            "status": EVENT_STATUSES_BY_RIDE_STATUS[ride.status],
            "location": ride.pickup_name,
        }
    return {"summary": note.partition("\n")[0]}


def _build_item_times(plan: Plan, item: PlanItem) -> EventProperties:
    starts_at = get_item_start(plan, item)
    if starts_at is None:
        return {"dtstart": plan.get_date(item.day), "dtend": plan.get_date(item.day + 1)}
    usual_minutes = item.place.visit_minutes if item.place else None
    duration_minutes = item.duration_minutes or usual_minutes or DEFAULT_DURATION_MINUTES
    return {"dtstart": starts_at, "dtend": add_minutes(starts_at, duration_minutes)}
