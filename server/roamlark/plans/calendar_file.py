"""Writes an iCalendar (RFC 5545) file. It takes plain values, so it can run in another process."""

from dataclasses import dataclass
from datetime import date, timedelta

from icalendar import Calendar, Event, vText

TIME_ZONE_MARGIN = timedelta(days=366)

EventProperties = dict[str, object]
"""Values by iCalendar property name. A property whose value is None is omitted."""


@dataclass(frozen=True)
class CalendarContent:
    name: str
    start_date: date
    end_date: date
    events: list[EventProperties]


def write_calendar(content: CalendarContent) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Roamlark//Plan export//EN")
    calendar.add("version", "2.0")
    # The library escapes only the properties that it knows to be text.
    calendar.add("x-wr-calname", vText(content.name))
    for properties in content.events:
        calendar.add_component(_build_event(properties))
    calendar.add_missing_timezones(
        first_date=content.start_date - TIME_ZONE_MARGIN,
        last_date=content.end_date + TIME_ZONE_MARGIN,
    )
    return bytes(calendar.to_ical())


def _build_event(properties: EventProperties) -> Event:
    event = Event()
    for name, value in properties.items():
        if value is not None:
            event.add(name, value)
    return event
