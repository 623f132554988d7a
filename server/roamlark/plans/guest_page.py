"""The content of the guest page. Templates receive only these values, never a database row."""

from dataclasses import dataclass
from datetime import datetime

from babel.dates import format_date, format_interval

from roamlark.pages.artwork import Palette, get_category_scene, get_destination_scene
from roamlark.places.sources import SOURCE_CREDITS
from roamlark.places.travel import TravelMode
from roamlark.plans.days import get_day_city
from roamlark.plans.item_warnings import ItemWarning
from roamlark.plans.models import Plan, PlanDay, Rsvp
from roamlark.plans.public_text import hide_contact_details
from roamlark.plans.response_schemas import PlanItemRead, PlanLegRead
from roamlark.plans.timeline import Timeline
from roamlark.rides.models import RideStatus

LOCALE = "en_GB"
PALETTES_BY_FIRST_HOUR = {5: Palette.DAWN, 10: Palette.DAY, 17: Palette.DUSK, 21: Palette.NIGHT}
RIDE_STATUS_TEXTS = {
    RideStatus.DRAFT: "Not booked yet",
    RideStatus.REQUESTED: "Requested",
    RideStatus.CONFIRMED: "Confirmed",
    RideStatus.CANCELLED: "Cancelled",
}
WARNING_TEXTS = {
    ItemWarning.PERMANENTLY_CLOSED: "Permanently closed",
    ItemWarning.CLOSED_ALL_DAY: "Closed on this day",
    ItemWarning.CLOSED_AT_TIME: "Closed at this time",
    ItemWarning.CLOSES_DURING_VISIT: "Closes before you finish",
    ItemWarning.RIDE_ON_OTHER_DATE: "This ride is on another day",
}


@dataclass(frozen=True)
class PageStop:
    title: str
    subtitle: str
    address: str | None
    scene: str | None
    palette: Palette
    time_text: str | None
    note: str
    leg_text: str
    warning: str


@dataclass(frozen=True)
class PageDay:
    date_text: str
    short_date_text: str
    subtitle: str
    stops: list[PageStop]


@dataclass(frozen=True)
class GuestPage:
    title: str
    owner_name: str
    dates_text: str
    scene: str
    going_count: int
    maybe_count: int
    attribution: str
    days: list[PageDay]


def build_guest_page(plan: Plan, timelines: dict[int, Timeline]) -> GuestPage:
    owner_and_guest_answers = [Rsvp.GOING, *(guest.rsvp for guest in plan.guests)]
    sources = sorted(
        {source for timeline in timelines.values() for source in timeline.place_sources}
    )
    return GuestPage(
        title=hide_contact_details(plan.title),
        owner_name=hide_contact_details(plan.owner.display_name),
        dates_text=format_interval(plan.start_date, plan.end_date, "yMMMd", locale=LOCALE),
        scene=get_destination_scene(get_day_city(plan.days[0])),
        going_count=owner_and_guest_answers.count(Rsvp.GOING),
        maybe_count=owner_and_guest_answers.count(Rsvp.MAYBE),
        attribution=_join_parts(*(SOURCE_CREDITS[source].attribution for source in sources)),
        days=[_build_day(plan, plan_day, timelines[plan_day.day]) for plan_day in plan.days],
    )


def _build_day(plan: Plan, plan_day: PlanDay, timeline: Timeline) -> PageDay:
    date = plan.get_date(plan_day.day)
    city = get_day_city(plan_day)
    return PageDay(
        date_text=format_date(date, "EEEE d MMMM", locale=LOCALE),
        short_date_text=format_date(date, "EEE d", locale=LOCALE),
        subtitle=_join_parts(f"Day {plan_day.day}", city.name if city else None, plan_day.title),
        stops=[_build_stop(item) for item in timeline.items],
    )


def _build_stop(item: PlanItemRead) -> PageStop:
    title, subtitle, scene = _describe_item(item)
    return PageStop(
        title=title,
        subtitle=subtitle,
        address=item.place.address if item.place else None,
        scene=scene,
        palette=_select_palette(item.starts_at),
        time_text=item.time,
        note=hide_contact_details(item.note) if item.note else "",
        leg_text=_format_leg(item.leg) if item.leg else "",
        warning=WARNING_TEXTS[item.warning] if item.warning else "",
    )


def _describe_item(item: PlanItemRead) -> tuple[str, str, str | None]:
    """Return the title, subtitle and scene. A ride's pickup and drop-off are never public."""
    if place := item.place:
        subtitle = _join_parts(
            place.price.text if place.price else None, place.kind, place.district
        )
        return place.name, subtitle, get_category_scene(place.category)
    if item.ride:
        return "Ride", RIDE_STATUS_TEXTS[item.ride.status], "ride"
    return "", "", None


def _select_palette(starts_at: datetime | None) -> Palette:
    if starts_at is None:
        return Palette.DAY
    elapsed_hours = [hour for hour in PALETTES_BY_FIRST_HOUR if hour <= starts_at.hour]
    return PALETTES_BY_FIRST_HOUR[elapsed_hours[-1]] if elapsed_hours else Palette.NIGHT


def _format_leg(leg: PlanLegRead) -> str:
    hours, minutes = divmod(leg.duration_minutes, 60)
    duration = f"{hours} h {minutes} min" if hours else f"{minutes} min"
    return f"{duration} walk" if leg.mode == TravelMode.WALK else f"{duration} by car"


def _join_parts(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))
