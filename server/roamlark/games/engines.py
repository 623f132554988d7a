"""One interface to the rules and bots of both games."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import timedelta
from random import Random
from typing import Any, Generic, TypeVar

from roamlark.games.actions import GameAction
from roamlark.games.dominoes import bots as domino_bots
from roamlark.games.dominoes import rules as domino_rules
from roamlark.games.dominoes import view as domino_view
from roamlark.games.options import BotLevel, Game, GameMode, GameOptions
from roamlark.games.rummy import bots as rummy_bots
from roamlark.games.rummy import rules as rummy_rules
from roamlark.games.rummy import view as rummy_view
from roamlark.games.rummy.state import RummyState
from roamlark.games.state import MatchState
from roamlark.games.views import MatchView

State = TypeVar("State", bound=MatchState)
View = TypeVar("View", bound=MatchView)


@dataclass(frozen=True)
class Engine(Generic[State, View]):
    state_class: type[State]
    create_state: Callable[[GameOptions, int, Random], State]
    apply_action: Callable[[State, int, GameAction], State]
    build_view: Callable[[State, int], View]
    choose_action: Callable[[View, BotLevel, Random], GameAction]
    choose_timeout_action: Callable[[View], GameAction]
    turn_timeouts: Mapping[GameMode, timedelta]


ENGINES: dict[Game, Engine[Any, Any]] = {
    Game.DOMINOES: Engine(
        state_class=domino_rules.DominoState,
        create_state=domino_rules.create_state,
        apply_action=domino_rules.apply_action,
        build_view=domino_view.build_view,
        choose_action=domino_bots.choose_action,
        choose_timeout_action=domino_bots.choose_heaviest_tile,
        turn_timeouts=dict.fromkeys(GameMode, timedelta(seconds=30)),
    ),
    Game.TILES: Engine(
        state_class=RummyState,
        create_state=rummy_rules.create_state,
        apply_action=rummy_rules.apply_action,
        build_view=rummy_view.build_view,
        choose_action=rummy_bots.choose_action,
        choose_timeout_action=rummy_bots.choose_draw_or_pass,
        turn_timeouts={
            GameMode.QUICK: timedelta(seconds=60),
            GameMode.CLASSIC: timedelta(seconds=90),
        },
    ),
}
