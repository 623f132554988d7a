from datetime import date

import pytest
from icalendar import Calendar

from roamlark.places.cities import find_city
from tests.plans.support import build_note


@pytest.fixture
def export_plan(client, user, create_plan):
    async def export(*items, **fields):
        plan = await create_plan(owner=user, items_by_day={1: items}, **fields)
        response = await client.get(f"/v1/plans/{plan.id}/calendar")
        return Calendar.from_ical(response.text)

    return export


async def test_timed_item_carries_its_zone(export_plan):
    calendar = await export_plan(build_note("Jazz", "21:00"), city=find_city("NYC"))

    assert calendar.events[1].start.isoformat() == "2027-05-14T21:00:00-04:00"
    assert [zone.tz_name for zone in calendar.timezones] == ["America/New_York"]


async def test_duration_is_elapsed_time_across_clock_change(export_plan):
    note = build_note("Night bus", "00:30", duration_minutes=120)

    calendar = await export_plan(note, start_date=date(2027, 3, 28))

    assert calendar.events[1].end.isoformat() == "2027-03-28T03:30:00+01:00"


async def test_untimed_item_is_all_day(export_plan):
    _, event = (await export_plan(build_note("Postcards"))).events

    assert (event.start, event.end) == (date(2027, 5, 14), date(2027, 5, 15))


async def test_trip_event_includes_last_day(export_plan):
    [event] = (await export_plan()).events

    assert (event.start, event.end) == (date(2027, 5, 14), date(2027, 5, 17))


async def test_commas_line_breaks_and_markup_in_title_stay_text(export_plan):
    title = "Tiles, trams; <b>tarts</b>\nEND:VEVENT"

    [event] = (await export_plan(title=title)).events

    assert event["summary"] == title
