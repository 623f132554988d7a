"""The line of play and its open ends."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from roamlark.core.schemas import ResponseModel
from roamlark.games.dominoes.tiles import HALVES_BY_TILE, is_double
from roamlark.games.options import DominoVariant

SCORING_MULTIPLE = 5


class LineEnd(StrEnum):
    """`LEAD` is the empty table. `TOP` and `BOTTOM` are the spinner's short ends."""

    LEAD = "lead"
    LEFT = "left"
    RIGHT = "right"
    TOP = "top"
    BOTTOM = "bottom"


class DominoPlacement(ResponseModel):
    """For the lead, `inner_number` faces left and `outer_number` faces right."""

    tile: str
    end: LineEnd
    inner_number: int
    outer_number: int
    is_spinner: bool


@dataclass
class OpenEnds:
    numbers: dict[LineEnd, int] = field(default_factory=dict)
    counts: dict[LineEnd, int] = field(default_factory=dict)
    """What each end adds to the All Fives sum, apart from the spinner."""
    spinner_number: int | None = None
    uncovered_spinner_sides: set[LineEnd] = field(default_factory=set)

    @property
    def total(self) -> int:
        total = sum(self.counts.values())
        if self.spinner_number is not None and self.uncovered_spinner_sides:
            total += 2 * self.spinner_number
        return total


def find_open_ends(line: Sequence[DominoPlacement]) -> OpenEnds:
    ends = OpenEnds()
    for placement in line:
        if placement.end is LineEnd.LEAD:
            numbers = {LineEnd.LEFT: placement.inner_number, LineEnd.RIGHT: placement.outer_number}
        else:
            numbers = {placement.end: placement.outer_number}
        ends.numbers |= numbers
        ends.uncovered_spinner_sides.discard(placement.end)

        if placement.is_spinner:
            ends.spinner_number = placement.outer_number
            ends.uncovered_spinner_sides = set(numbers)
            ends.counts |= dict.fromkeys(numbers, 0)
        elif is_double(placement.tile) and placement.end is not LineEnd.LEAD:
            ends.counts[placement.end] = 2 * placement.outer_number
        else:
            ends.counts |= numbers

    if ends.spinner_number is not None and not ends.uncovered_spinner_sides:
        ends.numbers.setdefault(LineEnd.TOP, ends.spinner_number)
        ends.numbers.setdefault(LineEnd.BOTTOM, ends.spinner_number)
    return ends


def extend_line(
    line: Sequence[DominoPlacement], tile: str, end: LineEnd, variant: DominoVariant
) -> list[DominoPlacement]:
    """Return `line` with `tile` joined to `end`, which it must fit."""
    high, low = HALVES_BY_TILE[tile]
    ends = find_open_ends(line)
    inner_number = high if end is LineEnd.LEAD else ends.numbers[end]
    is_first_double = high == low and ends.spinner_number is None
    placement = DominoPlacement(
        tile=tile,
        end=end,
        inner_number=inner_number,
        outer_number=high + low - inner_number,
        is_spinner=is_first_double and variant is DominoVariant.ALL_FIVES,
    )
    return [*line, placement]


def score_line(line: Sequence[DominoPlacement], variant: DominoVariant) -> int:
    """Return the points that the last play of `line` scores."""
    if variant is not DominoVariant.ALL_FIVES:
        return 0
    total = find_open_ends(line).total
    return total if total % SCORING_MULTIPLE == 0 else 0
