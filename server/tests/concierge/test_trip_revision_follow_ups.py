"""How an earlier revision, search or ride changes the reading of a message about a draft."""

import pytest

from roamlark.trip_planner import revisions
from roamlark.trip_planner.revisions import StopSelector
from tests.concierge.draft_dialogue import (
    AFTER_DRAFT,
    AFTER_RIDE,
    AFTER_SEARCH,
    FRIDAY,
    MET,
    SATURDAY,
    SLOWER_SATURDAY,
    SUNDAY,
    build_state_after,
    read_action,
    read_revisions,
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


def test_cutting_the_trip_down_removes_a_day_and_not_the_last_stop():
    state = build_state_after(revisions.MoveStop(stop=MET, day=FRIDAY))

    [revision] = read_revisions("cut it down to two days", state)

    assert isinstance(revision, revisions.RemoveDay)


def test_day_answers_the_planners_question():
    state = build_state_after(revisions.RedoDay(), is_revision_refused=True)

    assert read_revisions("saturday", state) == [revisions.RedoDay(day=SATURDAY)]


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
