"""How a message after a draft is read. It is Friday 14 May, and the draft starts on 11 June."""

from dataclasses import replace
from datetime import date, time

import pytest

from roamlark.adapters.ai import OutlineStop, TripOutline
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_actions import choose_trip_action
from roamlark.concierge.providers.rule_based.trip_omissions import list_unread_clauses
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import Stay, TripQuery
from roamlark.concierge.understanding.intents import classify_intent
from roamlark.concierge.understanding.parser import parse_request
from roamlark.trip_planner import revisions
from roamlark.trip_planner.requests import TimeRange
from roamlark.trip_planner.revisions import StopSelector
from tests.fixtures.api import START_TIME

FRIDAY, SATURDAY, SUNDAY = (date(2027, 6, day) for day in (11, 12, 13))
MET = StopSelector(name="The Metropolitan Museum of Art")
BRIDGE = StopSelector(name="Brooklyn Bridge")
STOPS = (
    OutlineStop(MET.name, FRIDAY, frozenset(["sight", "museum"]), 600, 120),
    OutlineStop("Smith & Wollensky", FRIDAY, frozenset(["lunch", "restaurant"]), 780, 60),
    OutlineStop("United Nations Headquarters", FRIDAY, frozenset(["sight", "landmark"]), 900, 45),
    OutlineStop(BRIDGE.name, SATURDAY, frozenset(["sight", "landmark", "bridge"]), 600, 30),
    OutlineStop("Valerie", SATURDAY, frozenset(["dinner", "restaurant"]), 1140, 75),
)
DRAFT = TripQuery(stays=[Stay(destination="New York")], start_date=FRIDAY, day_count=3)
AFTER_DRAFT = DialogueState(
    START_TIME,
    last_query=DRAFT,
    trip=DRAFT,
    is_trip_topic=True,
    outline=TripOutline(
        dict.fromkeys([FRIDAY, SATURDAY, SUNDAY], "New York City"), is_saved=False, stops=STOPS
    ),
)
AFTER_SEARCH = replace(
    AFTER_DRAFT,
    last_query=PlaceSearch(),
    is_trip_topic=False,
    listed_place_ids=["osm:n1", "osm:n2"],
    focused_place_id="osm:n1",
    place_names_by_id={"osm:n1": "Uno", "osm:n2": "Due"},
)
AFTER_RIDE = replace(AFTER_DRAFT, last_query=RideQuery(), is_trip_topic=False)
SLOWER_SATURDAY = revisions.ChangePace(direction="slower", day=SATURDAY)


def parse_text(text):
    return parse_request(text, START_TIME.date(), [FRIDAY, SATURDAY, SUNDAY])


def read_action(text, state=AFTER_DRAFT):
    request = parse_text(text)
    return choose_trip_action(request, classify_intent(request), state)


def read_revisions(text, state=AFTER_DRAFT):
    return read_action(text, state).revisions


def build_state_after(revision, **values):
    return replace(AFTER_DRAFT, last_query=TripQuery(revisions=[revision]), **values)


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


def test_search_result_can_replace_a_meal():
    dinner = StopSelector(day=SATURDAY, meal="dinner")

    assert read_revisions("put the second one in for dinner on saturday", AFTER_SEARCH) == [
        revisions.SwapStop(stop=dinner, replacement_name="Due")
    ]


def test_last_revision_is_repeated_for_another_day():
    assert read_revisions("sunday too", build_state_after(SLOWER_SATURDAY)) == [
        revisions.ChangePace(direction="slower", day=SUNDAY)
    ]


def test_correction_takes_the_last_revision_back():
    assert read_action("sorry, i meant sunday", build_state_after(SLOWER_SATURDAY)).is_undo


def test_pronoun_in_a_change_of_pace_is_not_the_last_stop():
    state = build_state_after(revisions.MoveStop(stop=MET, day=FRIDAY))

    assert read_revisions("day 2 looks like a lot, can you lighten it", state) == [SLOWER_SATURDAY]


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


def test_cutting_the_trip_down_removes_a_day_and_not_the_last_stop():
    state = build_state_after(revisions.MoveStop(stop=MET, day=FRIDAY))

    [revision] = read_revisions("cut it down to two days", state)

    assert isinstance(revision, revisions.RemoveDay)


def test_day_answers_the_planners_question():
    state = build_state_after(revisions.RedoDay(), is_revision_refused=True)

    assert read_revisions("saturday", state) == [revisions.RedoDay(day=SATURDAY)]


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
    ("text", "state"),
    [
        ("coffee near the met", AFTER_DRAFT),
        ("we want sushi", AFTER_DRAFT),
        ("we need a pharmacy", AFTER_DRAFT),
        ("im vegan, where can i eat", AFTER_DRAFT),
        ("is the met open on sunday", AFTER_DRAFT),
        ("something cheaper on saturday", AFTER_SEARCH),
        ("add outdoor seating", AFTER_SEARCH),
        ("move it to saturday", AFTER_RIDE),
        ("change it to the met", AFTER_RIDE),
    ],
)
def test_other_request_is_not_a_revision(text, state):
    assert read_action(text, state) is None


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
