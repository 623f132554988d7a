from dataclasses import dataclass

from pydantic import Field

from roamlark.games.options import GameMode
from roamlark.games.rummy.tiles import MAX_VALUE, compute_penalty
from roamlark.games.state import GameEventKind, MatchState

QUICK_MAX_VALUES_BY_SEAT_COUNT = {2: 7, 3: 9, 4: 10}


@dataclass(frozen=True)
class ModeRules:
    max_value: int
    rack_size: int
    initial_meld_total: int
    turn_limit: int | None


def get_mode_rules(mode: GameMode, seat_count: int) -> ModeRules:
    if mode is GameMode.CLASSIC:
        return ModeRules(max_value=MAX_VALUE, rack_size=14, initial_meld_total=30, turn_limit=None)
    max_value = QUICK_MAX_VALUES_BY_SEAT_COUNT[seat_count]
    return ModeRules(max_value=max_value, rack_size=10, initial_meld_total=0, turn_limit=48)


class RummyState(MatchState):
    """`history` has exactly one event per turn."""

    table: list[list[str]] = Field(default_factory=list)

    @property
    def rules(self) -> ModeRules:
        return get_mode_rules(self.options.mode, len(self.hands))

    @property
    def remaining_turn_count(self) -> int | None:
        turn_limit = self.rules.turn_limit
        return None if turn_limit is None else turn_limit - len(self.history)

    def get_required_meld_total(self, seat: int) -> int:
        """Return the total that the initial meld of `seat` needs, or 0 if none is due."""
        has_played = any(
            event.seat == seat and event.kind is GameEventKind.PLAY for event in self.history
        )
        return 0 if has_played else self.rules.initial_meld_total

    def compute_ranks(self) -> list[int]:
        """Rank the seats from 1 by rack penalty, then by tile count. Equal seats share a rank."""
        keys = [(compute_penalty(hand), len(hand)) for hand in self.hands]
        return [1 + sum(other_key < key for other_key in keys) for key in keys]
