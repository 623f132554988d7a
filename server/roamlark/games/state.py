"""The parts of a match's state that both games share."""

from collections.abc import Sequence
from enum import StrEnum
from itertools import zip_longest
from random import Random
from typing import Self

from pydantic import BaseModel, Field

from roamlark.core.schemas import ResponseModel
from roamlark.games.options import GameOptions


class GameEventKind(StrEnum):
    PLAY = "play"
    DRAW = "draw"
    PASS = "pass"


class GameEvent(ResponseModel):
    """An entry of the public history. It never names a hidden tile."""

    kind: GameEventKind
    seat: int
    played_tiles: list[str] = Field(default_factory=list)
    drawn_count: int = 0
    points: int = 0
    open_numbers: list[int] = Field(default_factory=list)
    """The numbers that a Dominoes seat could not match when it drew or passed."""


class DrawOrderEntry(ResponseModel):
    tile: str
    seat: int | None
    """None if nobody drew the tile."""


class MatchState(BaseModel):
    options: GameOptions
    hands: list[list[str]]
    stock: list[str]
    """The boneyard or pool as dealt, in draw order. Drawn tiles stay in the list."""
    drawing_seats: list[int] = Field(default_factory=list)
    """The seat that drew each tile of `stock`."""
    history: list[GameEvent] = Field(default_factory=list)
    current_seat: int | None = None
    """None between rounds and after the match."""
    winner_seats: list[int] = Field(default_factory=list)
    """Empty until the match ends."""

    @property
    def undrawn_count(self) -> int:
        return len(self.stock) - len(self.drawing_seats)

    def copy_for_update(self) -> Self:
        """Return a copy whose hands, draws and history can change without affecting this state."""
        return self.model_copy(
            update={
                "hands": [list(hand) for hand in self.hands],
                "drawing_seats": list(self.drawing_seats),
                "history": list(self.history),
            }
        )

    def draw_tile(self, seat: int) -> None:
        self.hands[seat].append(self.stock[len(self.drawing_seats)])
        self.drawing_seats.append(seat)

    def list_draw_order(self) -> list[DrawOrderEntry]:
        return [
            DrawOrderEntry(tile=tile, seat=seat)
            for tile, seat in zip_longest(self.stock, self.drawing_seats)
        ]


def deal_tiles(
    tiles: Sequence[str], *, seat_count: int, hand_size: int, random_generator: Random
) -> tuple[list[list[str]], list[str]]:
    """Shuffle `tiles` and return the hands and the stock."""
    shuffled = random_generator.sample(tiles, len(tiles))
    hands = [shuffled[seat * hand_size : (seat + 1) * hand_size] for seat in range(seat_count)]
    return hands, shuffled[seat_count * hand_size :]
