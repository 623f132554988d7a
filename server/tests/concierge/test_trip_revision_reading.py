"""How a message directly after a draft is read."""

from datetime import date, time

import pytest

from roamlark.concierge.providers.rule_based.trip_omissions import list_unread_clauses
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import Stay
from roamlark.trip_planner import revisions
from roamlark.trip_planner.requests import TimeRange
from roamlark.trip_planner.revisions import StopSelector
from tests.concierge.draft_dialogue import (
    AFTER_DRAFT,
    BRIDGE,
    FRIDAY,
    MET,
    SATURDAY,
    SLOWER_SATURDAY,
    SUNDAY,
    parse_text,
    read_action,
    read_revisions,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("slower", revisions.ChangePace(direction="slower")),
        ("saturday looks exhausting", SLOWER_SATURDAY),
        ("remove day 2", revisions.RemoveDay(day=SATURDAY)),
        ("cheaper restaurants", revisions.MakeCheaper(keeps_sights=True)),
        ("redo day 2", revisions.RedoDay(day=SATURDAY)),
        ("it's raining, change sunday", revisions.MoveIndoors(day=SUNDAY)),
        ("sunday start late", revisions.ClearTime(day=SUNDAY, time_range=TimeRange(end=time(11)))),
        ("keep sunday free", revisions.ClearTime(day=SUNDAY, time_range=TimeRange())),
    ],
)
def test_change_to_a_day(text, expected):
    assert read_revisions(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Remove Belém Tower", revisions.RemoveStop(stop=StopSelector(name="Belém Tower"))),
        ("i'd rather not do the met", revisions.RemoveStop(stop=MET)),
        ("no lunch needed", revisions.RemoveStop(stop=StopSelector(meal="lunch"))),
        (
            "swap the museum on day 2",
            revisions.SwapStop(stop=StopSelector(day=SATURDAY, label="museum")),
        ),
        (
            "the whitney instead of the met",
            revisions.SwapStop(stop=MET, replacement_name="the whitney"),
        ),
        ("can we do the met on the sunday instead", revisions.MoveStop(stop=MET, day=SUNDAY)),
        ("move the met from friday to sunday", revisions.MoveStop(stop=MET, day=SUNDAY)),
        ("we want 3 hours at the met", revisions.ResizeStop(stop=MET, visit_minutes=180)),
        ("add brooklyn museum", revisions.AddPlace(name="brooklyn museum")),
    ],
)
def test_change_to_a_stop(text, expected):
    assert read_revisions(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("day 2 is a bit museum heavy", revisions.LimitStops(label="museum", day=SATURDAY)),
        ("too many museums", revisions.LimitStops(label="museum")),
        (
            "only one museum a day",
            revisions.LimitStops(label="museum", max_count=1, is_per_day=True),
        ),
        (
            "no temples on day 2",
            revisions.LimitStops(label="temple", day=SATURDAY, max_count=0),
        ),
        ("we're not into museums", revisions.AddPreferences(exclusions=["museum"])),
    ],
)
def test_fewer_of_a_kind_is_not_none(text, expected):
    assert read_revisions(text) == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add a day", [revisions.AddDays()]),
        ("add porto for 3 days", [revisions.AddDays(day_count=3)]),
        ("make it 1 day", [revisions.RemoveDay(day_count=2)]),
        ("we're staying until monday", [revisions.AddDays()]),
        ("start on 3 June", [revisions.MoveDates(start_date=date(2027, 6, 3))]),
        (
            "begin on the 18th rather than the 11th",
            [revisions.MoveDates(start_date=date(2027, 6, 18))],
        ),
        (
            "make it thursday to sunday",
            [revisions.AddDays(), revisions.MoveDates(start_date=date(2027, 6, 10))],
        ),
    ],
)
def test_change_to_the_dates(text, expected):
    assert read_revisions(text) == expected


@pytest.mark.parametrize("text", ["we arrive a day later", "move the met", "add porto too"])
def test_incomplete_change_asks_with_answers_that_are_revisions(text):
    question = read_action(text)

    assert question.text.endswith("?")
    assert all(map(read_revisions, question.suggestions))


def test_each_name_of_a_list_is_a_stop():
    stops = [revision.stop for revision in read_revisions("drop the met and smith and wollensky")]

    assert stops == [MET, StopSelector(name="Smith & Wollensky")]


def test_command_replaces_the_remark_before_it():
    assert read_revisions("we've already seen the met, so please leave that out") == [
        revisions.RemoveStop(stop=MET)
    ]


def test_kept_stop_is_not_removed():
    assert read_revisions("keep the met but drop brooklyn bridge") == [
        revisions.RemoveStop(stop=BRIDGE)
    ]


def test_another_city_keeps_the_dates():
    query = read_action("let's do rome instead")

    assert (query.stays, query.start_date, query.day_count) == (
        [Stay(destination="rome")],
        FRIDAY,
        3,
    )


@pytest.mark.parametrize(
    "text", ["on day 2 we need to be back by midnight", "back by 1am on day 2"]
)
def test_return_at_night_clears_no_daytime(text):
    [revision] = read_revisions(text)

    assert revision.time_range.start == time(23, 59)


@pytest.mark.parametrize("hours", ["from 7pm to 9", "from 7 to 9pm", "between 7 and 9pm"])
def test_free_hours_keep_both_ends(hours):
    [revision] = read_revisions(f"keep day 2 free {hours}")

    assert revision.time_range == TimeRange(start=time(19), end=time(21))


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("when do we see the UN", TripLookup(stop_name="United Nations Headquarters")),
        ("is there a museum in there", TripLookup(label="museum")),
        ("what's after the met", TripLookup(date=FRIDAY, stop_name="Smith & Wollensky")),
    ],
)
def test_question_about_stops_changes_nothing(text, expected):
    assert read_action(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("slower, and no queues", ["no queues"]),
        ("replace the museum with lello", []),
        ("drop the met, my feet hurt", []),
    ],
)
def test_only_an_unmet_request_is_reported(text, expected):
    assert list_unread_clauses(parse_text(text), AFTER_DRAFT) == expected


@pytest.mark.parametrize(
    "text",
    [
        "the first suggestion works",
        "run me through saturday",
        "could one day be greenwich",
        "no more than two things a day",
        "add a night walk",
    ],
)
def test_incidental_date_or_length_keeps_the_dates(text):
    changes = getattr(read_action(text), "revisions", [])

    assert not {type(item) for item in changes} & {
        revisions.MoveDates,
        revisions.RemoveDay,
        revisions.AddDays,
    }


def test_sight_with_a_day_needs_no_verb():
    assert read_revisions("katz on saturday") == [revisions.AddPlace(name="katz", day=SATURDAY)]
