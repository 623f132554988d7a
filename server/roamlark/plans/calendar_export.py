"""Writes a Plan as an iCalendar (RFC 5545) file."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from icalendar import Calendar, Event, vText

from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.public_text import hide_contact_details
from roamlark.plans.responses import build_plan_ride
from roamlark.plans.schedule import add_minutes, get_item_start
from roamlark.rides.models import RideStatus

DEFAULT_DURATION_MINUTES = 30
EVENT_STATUSES_BY_RIDE_STATUS = {
    RideStatus.DRAFT: "TENTATIVE",
    RideStatus.REQUESTED: "TENTATIVE",
    RideStatus.CONFIRMED: "CONFIRMED",
    RideStatus.CANCELLED: "CANCELLED",
}


def export_calendar(plan: Plan, *, viewer_id: UUID | None) -> bytes:
    """Return one event for the trip and one per item. `viewer_id` is None on the guest page."""
    filter_text: Callable[[str], str] = str if viewer_id else hide_contact_details
    calendar = Calendar()
    calendar.add("prodid", "-//Roamlark//Plan export//EN")
    calendar.add("version", "2.0")
    # The library escapes only the properties that it knows to be text.
    calendar.add("x-wr-calname", vText(filter_text(plan.title)))

    trip_event = _build_event(plan, plan.id, summary=filter_text(plan.title))
    trip_event.add("dtstart", plan.start_date)
    trip_event.add("dtend", plan.end_date + timedelta(days=1))
    trip_event.add("transp", "TRANSPARENT")
    calendar.add_component(trip_event)

    for item in plan.items:
        event = _build_item_event(plan, item, viewer_id, note=filter_text(item.note or ""))
        _add_item_times(event, plan, item)
        calendar.add_component(event)

    calendar.add_missing_timezones(
        first_date=plan.start_date - timedelta(days=366),
        last_date=plan.end_date + timedelta(days=366),
    )
    return bytes(calendar.to_ical())


def _build_event(plan: Plan, row_id: UUID, *, summary: str) -> Event:
    # A stable UID and a rising SEQUENCE make a second import update the events of the first.
    event = Event()
    event.add("uid", f"{row_id}@roamlark")
    event.add("sequence", plan.version)
    event.add("dtstamp", plan.updated_at)
    event.add("summary", summary)
    return event


def _build_item_event(plan: Plan, item: PlanItem, viewer_id: UUID | None, *, note: str) -> Event:
    if place := item.place:
        event = _build_event(plan, item.id, summary=place.name)
        event.add("location", ", ".join(filter(None, [place.name, place.address])))
        event.add("geo", (place.lat, place.lng))
    elif item.ride:
        ride = build_plan_ride(item.ride, viewer_id=viewer_id)
        summary = f"Ride to {ride.dropoff_name}" if ride.dropoff_name else "Ride"
        event = _build_event(plan, item.id, summary=summary)
        event.add("status", EVENT_STATUSES_BY_RIDE_STATUS[ride.status])
        if ride.pickup_name:
            event.add("location", ride.pickup_name)
    else:
        event = _build_event(plan, item.id, summary=note.partition("\n")[0] or "Note")
    if note:
        event.add("description", note)
    return event


def _add_item_times(event: Event, plan: Plan, item: PlanItem) -> None:
    starts_at = get_item_start(plan, item)
    if starts_at is None:
        event.add("dtstart", plan.get_date(item.day))
        event.add("dtend", plan.get_date(item.day + 1))
        return
    usual_minutes = item.place.visit_minutes if item.place else None
    duration_minutes = item.duration_minutes or usual_minutes or DEFAULT_DURATION_MINUTES
    event.add("dtstart", starts_at)
    event.add("dtend", add_minutes(starts_at, duration_minutes))
