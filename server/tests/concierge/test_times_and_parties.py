"""Dates, times and party sizes, alone and as changes to a table. It is Friday 14 May 2027."""

from datetime import date, time

import pytest

from roamlark.concierge.providers.rule_based.actions import choose_action
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.times import TimeRole
from roamlark.places.categories import Category
from tests.fixtures.api import START_TIME

TODAY = START_TIME.date()
TABLE = PlaceSearch(
    categories=[Category.RESTAURANT],
    schedule=Schedule(date=date(2027, 5, 27), time=time(19)),
    party_size=4,
    is_table_request=True,
)


def change_table(text, *, table=TABLE):
    state = DialogueState(START_TIME, last_query=table, answered_queries=[table], search=table)
    return choose_action(parse_request(text, TODAY), state)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("not 7, 8", time(20)),
        ("at 8, no wait, 9", time(21)),
        ("can we push it to 8", time(20)),
        ("an hour and a half later", time(20, 30)),
        ("no, quarter to", time(18, 45)),
        ("my show ends at 9 so make it 9:45", time(21, 45)),
        ("friday evening instead", time(19)),
        ("we're 5 now", time(19)),
    ],
)
def test_time_of_a_table_after_a_follow_up(text, expected):
    assert change_table(text).schedule.time == expected


@pytest.mark.parametrize("text", ["the day after", "sorry, I meant Friday", "push it back a day"])
def test_new_day_is_relative_to_the_tables_date(text):
    assert change_table(text).schedule.date == date(2027, 5, 28)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("two more people", 6),
        ("my sister's coming too", 5),
        ("Paul can't come", 3),
        ("our friends cannot come, so it will be just two", 2),
        ("not 4, 6", 6),
    ],
)
def test_party_changes_relative_to_the_table(text, expected):
    assert change_table(text).party_size == expected


def test_number_that_fits_the_hour_and_the_party_offers_both():
    new_time, new_party = map(change_table, change_table("make it 6").suggestions)

    assert (new_time.schedule.time, new_party.party_size) == (time(18), 6)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("flight at 10, leave at 7", [TimeRole.FLIGHT, TimeRole.DEPARTURE]),
        ("meeting at 6 so a car at 5:15", [TimeRole.APPOINTMENT, TimeRole.PICKUP]),
        ("taxi to the airport by 6", [TimeRole.DEADLINE]),
        ("leave the hotel by 6", [TimeRole.DEPARTURE]),
    ],
)
def test_time_takes_the_role_of_the_nearest_cue(text, expected):
    assert [mention.role for mention in parse_request(text, TODAY).timing.times] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("me, my wife and our two kids", 4),
        ("five of us plus a baby", 6),
        ("six of us, 2 adults and 4 kids", 6),
        ("two couples", 4),
    ],
)
def test_party_is_the_sum_of_its_members(text, expected):
    assert parse_request(text, TODAY).party_size == expected


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("a week on monday at 8", date(2027, 5, 24), None),
        ("mid june", date(2027, 6, 15), None),
        ("easter sunday", date(2028, 4, 16), None),
        ("3rd to 5th", date(2027, 6, 3), date(2027, 6, 5)),
        ("3 nights in august, from the 20th", date(2027, 8, 20), None),
        ("from 5. to 7. July", date(2027, 7, 5), date(2027, 7, 7)),
        ("over october break 18th to 22nd", date(2027, 10, 18), date(2027, 10, 22)),
        ("a table for 23rd at 8 pm", date(2027, 5, 23), None),
        ("friday to sunday next week", date(2027, 5, 21), date(2027, 5, 23)),
    ],
)
def test_indirect_dates(text, start, end):
    mention = parse_request(text, TODAY).timing.date

    assert (mention.start, mention.end) == (start, end)


def test_table_for_the_known_hour_keeps_the_known_party():
    table = change_table("ok can you get us a table for 7")

    assert (table.schedule.time, table.party_size) == (time(19), 4)


@pytest.mark.parametrize("schedule", [TABLE.schedule, Schedule()])
def test_table_for_a_likely_hour_offers_the_hour_and_the_party(schedule):
    table = TABLE.model_copy(update={"schedule": schedule})

    reply = change_table("can you get us a table for 8", table=table)

    assert reply.text == "Do you mean 20:00, or eight people?"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("a table for 7 people", 7), ("actually a table for 7", 7), ("a table for 3", 3)],
)
def test_table_for_a_clear_party_changes_the_party(text, expected):
    assert change_table(text).party_size == expected
