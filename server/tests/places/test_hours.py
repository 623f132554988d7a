from datetime import UTC, date, datetime, timedelta
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roamlark.places.hours import OpenState, get_open_state, list_open_intervals
from roamlark.places.hours_schemas import build_hours_status
from roamlark.places.schedule import compute_week_minutes

LISBON = ZoneInfo("Europe/Lisbon")
MONDAY = date(2027, 5, 10)
WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"]


def build_place(opening_hours, time_zone="Europe/Lisbon", country_code="PT"):
    return SimpleNamespace(
        opening_hours=opening_hours,
        time_zone=time_zone,
        country_code=country_code,
        lat=38.71,
        lng=-9.13,
    )


def parse_time(text):
    """Return the Lisbon time in the week of MONDAY for text such as "Tu 01:00"."""
    weekday, clock_time = text.split()
    day = MONDAY + timedelta(days=WEEKDAYS.index(weekday))
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=LISBON)


def format_day(expression, day):
    intervals = list_open_intervals(build_place(expression), day)
    return ",".join(f"{start:%H:%M}-{end:%H:%M}" for start, end in intervals)


@pytest.mark.parametrize(
    ("expression", "time", "expected"),
    [
        ("Mo 12:00-15:00,19:00-23:00", "Mo 12:00", "open"),
        ("Mo 12:00-15:00,19:00-23:00", "Mo 15:00", "closed"),
        ("Mo 19:00-02:00; Tu 12:00-15:00", "Tu 01:00", "open"),
        ("Mo 19:00-02:00; Tu 12:00-15:00", "Tu 02:00", "closed"),
        ("Mo-Su 19:00-02:00; Tu off", "Tu 01:00", "open"),
        ("Mo-Su 19:00-02:00; Tu off", "We 01:00", "closed"),
        ("Su 20:00-27:00", "Mo 02:30", "open"),
        ("sunset-sunrise", "Tu 03:00", "open"),
        ("Mo 08:00-12:00 || 10:00-18:00", "Mo 15:00", "open"),
        ('Mo 10:00-12:00 "by appointment"', "Mo 11:00", "unknown"),
        ("Mo 18:00+", "Mo 17:00", "closed"),
        ("Mo 18:00+", "Mo 22:00", "unknown"),
        ("ask at the door", "Mo 12:00", "unknown"),
        (None, "Mo 12:00", "unknown"),
    ],
)
def test_open_state_at_a_time(expression, time, expected):
    assert get_open_state(build_place(expression), parse_time(time)) == expected


@pytest.mark.parametrize(
    "expression",
    [
        "Mo, Su 09:00-17:00",
        "Mon-Fri 9:00 – 17:00;",
        "Monday to Friday: 9am-5 PM",
        "Su 10:00-11:00,Mo 09:00-17:00",
        "Every day 09：00～17：00",
    ],
)
def test_common_misspellings_are_understood(expression):
    assert format_day(expression, MONDAY) == "09:00-17:00"


def test_hours_follow_the_season():
    expression = "10:00-17:00; Jun-Aug 09:00-21:00"

    assert format_day(expression, date(2027, 5, 31)) == "10:00-17:00"
    assert format_day(expression, date(2027, 6, 1)) == "09:00-21:00"


def test_public_holiday_of_the_country_closes_the_place():
    assert format_day("10:00-17:00; PH off", date(2027, 6, 10)) == ""


def test_holiday_rule_is_ignored_where_the_calendar_is_unknown():
    place = build_place("10:00-17:00; PH off", country_code="SA")

    assert get_open_state(place, parse_time("Mo 12:00")) == OpenState.OPEN


def test_sunset_follows_the_date():
    [winter] = list_open_intervals(build_place("08:00-sunset"), date(2027, 12, 21))
    [summer] = list_open_intervals(build_place("08:00-sunset"), date(2027, 6, 21))

    assert (winter.end.hour, summer.end.hour) == (17, 21)


def test_hours_are_in_the_zone_of_the_place():
    place = build_place("20:00-22:00", time_zone="Asia/Tokyo")

    assert get_open_state(place, datetime(2027, 5, 14, 12, tzinfo=UTC)) == OpenState.OPEN


def test_span_across_a_break_is_closed():
    place = build_place("12:00-15:00,16:00-23:00")

    assert get_open_state(place, parse_time("Mo 14:00"), parse_time("Mo 17:00")) == "closed"


def test_span_across_midnight_of_a_continuous_schedule_is_open():
    place = build_place("24/7")

    assert get_open_state(place, parse_time("Mo 23:00"), parse_time("Tu 01:00")) == "open"


def test_span_into_an_open_end_is_unknown():
    place = build_place("17:00-22:00+")

    assert get_open_state(place, parse_time("Mo 21:00"), parse_time("Mo 23:00")) == "unknown"


def test_minutes_to_close_account_for_a_clock_change():
    before_spring_change = datetime(2027, 3, 28, 0, 30, tzinfo=LISBON)

    status = build_hours_status(build_place("22:00-04:00"), before_spring_change)

    assert (status.closes_at, status.minutes_to_close) == ("04:00", 150)


def test_status_of_a_closed_place_gives_the_next_opening():
    status = build_hours_status(build_place("We 09:00-17:00"), parse_time("Mo 12:00"))

    assert (status.opens_on, status.opens_at) == (date(2027, 5, 12), "09:00")


def test_status_of_a_place_that_never_closes():
    status = build_hours_status(build_place("24/7"), parse_time("Mo 23:50"))

    assert (status.is_always_open, status.closes_at) == (True, None)


CLOCK_TIMES = st.builds("{:02}:{:02}".format, st.integers(0, 23), st.sampled_from([0, 30]))
RULES = st.builds(
    "{} {}".format,
    st.sampled_from([*WEEKDAYS, "Mo-Fr", "Fr-Mo", "PH", "Jun-Aug", "Su[1]"]),
    st.just("off") | st.builds("{}-{}".format, CLOCK_TIMES, CLOCK_TIMES | st.just("sunset")),
)


@given(st.lists(RULES, min_size=1, max_size=4), st.dates(date(2027, 4, 1), date(2027, 9, 30)))
def test_weekly_index_includes_every_open_time(rules, day):
    expression = "; ".join(rules)
    ranges = compute_week_minutes(expression)

    for start, end in list_open_intervals(build_place(expression), day):
        for moment in (start, end - timedelta(minutes=1)):
            minute = moment.weekday() * 1440 + moment.hour * 60 + moment.minute
            assert any(low <= minute < high for low, high in ranges)


FRAGMENTS = ["Mo", "PH", "Feb 30", "24:00", "47:00", "99:99", "09:00", "dusk", "off", "||"]


@given(st.lists(st.sampled_from([*FRAGMENTS, *' -+,;"[1]/']), max_size=10).map("".join))
def test_arbitrary_text_never_raises(expression):
    build_hours_status(build_place(expression), parse_time("Mo 12:00"))
