from enum import StrEnum
from typing import Self

from pydantic import model_validator

from roamlark.core.schemas import RequestModel

MIN_SEAT_COUNT = 2
MAX_SEAT_COUNT = 4


class Game(StrEnum):
    DOMINOES = "dominoes"
    TILES = "tiles"


class GameMode(StrEnum):
    QUICK = "quick"
    CLASSIC = "classic"


class DominoVariant(StrEnum):
    DRAW = "draw"
    BLOCK = "block"
    ALL_FIVES = "all_fives"


class BotLevel(StrEnum):
    EASY = "easy"
    MEDIUM = "medium"
    HARD = "hard"


class GameOptions(RequestModel):
    """Tile Rummy ignores `variant` and `has_partners`."""

    mode: GameMode = GameMode.QUICK
    variant: DominoVariant = DominoVariant.DRAW
    has_partners: bool = False
    has_hints: bool = False

    @model_validator(mode="after")
    def reject_partners_in_draw(self) -> Self:
        if self.has_partners and self.variant is DominoVariant.DRAW:
            raise ValueError("has_partners requires variant block or all_fives")
        return self
