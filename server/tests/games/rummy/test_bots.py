from random import Random

import pytest

from roamlark.games.actions import DrawTile, PassTurn, SubmitTable
from roamlark.games.options import BotLevel
from roamlark.games.rummy import bots
from roamlark.games.rummy.view import build_view
from tests.games.rummy.notation import build_state, parse_sets


def choose_action(level, rack, **position):
    view = build_view(build_state(rack, "k7", **position), 0)
    return bots.choose_action(view, BotLevel(level), Random(0))


def build_submission(sets):
    return SubmitTable(sets=parse_sets(sets))


def test_easy_plays_rack_sets_and_extends_table_sets():
    action = choose_action("easy", "r5 r4 b1 g1 k1 k5", table="r1 r2 r3")

    assert action == build_submission("r1 r2 r3 r4 r5 | b1 g1 k1")


def test_easy_never_rearranges():
    assert choose_action("easy", "b4 g4", table="r1 r2 r3 r4") == DrawTile()


@pytest.mark.parametrize("level", ["medium", "hard"])
def test_higher_levels_rearrange(level):
    action = choose_action(level, "b4 g4", table="r1 r2 r3 r4")

    assert action == build_submission("r1 r2 r3 | r4 b4 g4")


def test_hard_keeps_its_joker():
    assert choose_action("hard", "b4 g4 J k1") == DrawTile()


def test_hard_spends_its_joker_to_go_out():
    assert choose_action("hard", "b4 g4 J") == build_submission("b4 g4 J")


def test_hard_spends_its_joker_when_the_pool_is_empty():
    assert choose_action("hard", "b4 g4 J k1", pool="") == build_submission("b4 g4 J")


def test_hard_plays_the_medium_move_after_its_timeout(monkeypatch):
    monkeypatch.setattr(bots, "HARD_TIMEOUT_CPU_SECONDS", -1)

    assert choose_action("hard", "b4 g4 J k1") == build_submission("b4 g4 J")


@pytest.mark.parametrize("level", BotLevel)
def test_bot_draws_when_its_sets_are_below_the_initial_meld(level):
    assert choose_action(level, "r7 r8 r9 k1", mode="classic") == DrawTile()


def test_bot_passes_when_the_pool_is_empty():
    assert choose_action("medium", "k1", pool="") == PassTurn()
