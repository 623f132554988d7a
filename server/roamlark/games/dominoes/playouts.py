"""Plays thousands of rounds to their end at once, one array column per round.

Every seat plays as Easy. A test holds the results equal to those of `rules.apply_action`.
"""

from collections.abc import Sequence

import numpy as np

from roamlark.games.dominoes.line import (
    SCORING_MULTIPLE,
    LineEnd,
    extend_line,
    find_open_ends,
    score_line,
)
from roamlark.games.dominoes.rules import list_sides
from roamlark.games.dominoes.sampling import TILE_BITS, IntArray, SampledDeals
from roamlark.games.dominoes.tiles import HALVES_BY_TILE, NUMBERS, TILES_HEAVIEST_FIRST
from roamlark.games.dominoes.view import DominoMove, DominoView
from roamlark.games.options import DominoVariant

ROUND_WIN_BONUS = 5
NO_NUMBER = 7

MASKS_BY_NUMBER = np.array(
    [
        sum(bit for tile, bit in TILE_BITS.items() if number in HALVES_BY_TILE[tile])
        for number in [*NUMBERS, NO_NUMBER]
    ]
)
TILE_PIPS = np.array([sum(HALVES_BY_TILE[tile]) for tile in TILES_HEAVIEST_FIRST])
MASKS_BY_PIP_COUNT = {
    pip_count: sum(1 << index for index, pips in enumerate(TILE_PIPS) if pips == pip_count)
    for pip_count in set(TILE_PIPS.tolist())
}


def evaluate_moves(view: DominoView, moves: Sequence[DominoMove], deals: SampledDeals) -> IntArray:
    """Return the value of each move in each deal for `view.seat`, with shape (move, sample).

    The value is the award plus `ROUND_WIN_BONUS` plus the points scored in play. Each term is
    negative when another side receives it.
    """
    return PlayoutBatch(view, moves, deals).play_to_end().reshape(len(moves), -1)


class PlayoutBatch:
    def __init__(self, view: DominoView, moves: Sequence[DominoMove], deals: SampledDeals) -> None:
        """Create one round per move and deal, in the position after that move."""
        variant = view.options.variant
        self._own_seat = view.seat
        self._sides = list_sides(view.options, len(view.hand_sizes))
        self._is_all_fives = variant is DominoVariant.ALL_FIVES
        end_names = [LineEnd.LEFT, LineEnd.RIGHT]
        if self._is_all_fives:
            end_names += [LineEnd.TOP, LineEnd.BOTTOM]

        def repeat_per_deal(values_by_move: Sequence[object]) -> IntArray:
            return np.repeat(np.array(values_by_move, dtype=np.int64).T, len(deals.boneyards), -1)

        lines = [extend_line(view.line, move.tile, move.end, variant) for move in moves]
        ends_by_move = [find_open_ends(line) for line in lines]
        self._end_numbers = repeat_per_deal(
            [[ends.numbers.get(name, NO_NUMBER) for name in end_names] for ends in ends_by_move]
        )
        self._end_counts = repeat_per_deal(
            [[ends.counts.get(name, 0) for name in end_names] for ends in ends_by_move]
        )
        self._uncovered_spinner_sides = repeat_per_deal(
            [[name in ends.uncovered_spinner_sides for name in end_names] for ends in ends_by_move]
        )
        self._spinner_numbers = repeat_per_deal(
            [
                NO_NUMBER if ends.spinner_number is None else ends.spinner_number
                for ends in ends_by_move
            ]
        )
        self._values = repeat_per_deal([score_line(line, variant) for line in lines])
        self._hands = np.tile(deals.hands, len(moves))
        self._hands[view.seat] ^= repeat_per_deal([TILE_BITS[move.tile] for move in moves])
        self._boneyards = np.tile(deals.boneyards, (len(moves), 1))

    def play_to_end(self) -> IntArray:
        seat_count = len(self._hands)
        seat = self._own_seat
        pass_counts = np.zeros_like(self._values)
        is_active = self._hands[seat] != 0
        while is_active.any():
            seat = (seat + 1) % seat_count
            fitting_masks = np.bitwise_or.reduce(MASKS_BY_NUMBER[self._end_numbers])
            if self._boneyards.size:
                must_draw = is_active & (self._hands[seat] & fitting_masks == 0)
                self._draw_until_fit(seat, np.flatnonzero(must_draw), fitting_masks)
            playable_masks = self._hands[seat] & fitting_masks
            rounds = np.flatnonzero(is_active & (playable_masks != 0))
            self._play_heaviest_tile(seat, rounds, playable_masks[rounds])
            pass_counts += 1
            pass_counts[rounds] = 0
            is_active &= (self._hands[seat] != 0) & (pass_counts < seat_count)
        return self._values + self._compute_signed_awards()

    def _draw_until_fit(self, seat: int, rounds: IntArray, fitting_masks: IntArray) -> None:
        boneyards = self._boneyards[rounds]
        stops_drawing = boneyards & fitting_masks[rounds, None] != 0
        stops_drawing[:, -1] = True
        is_drawn = np.arange(boneyards.shape[1]) <= stops_drawing.argmax(axis=1)[:, None]
        drawn_bits = boneyards * is_drawn
        self._hands[seat][rounds] |= drawn_bits.sum(axis=1)
        self._boneyards[rounds] = boneyards ^ drawn_bits

    def _play_heaviest_tile(self, seat: int, rounds: IntArray, playable_masks: IntArray) -> None:
        lowest_bits = playable_masks & -playable_masks
        fits_end = MASKS_BY_NUMBER[self._end_numbers[:, rounds]] & lowest_bits != 0
        ends = fits_end.argmax(axis=0)
        inner_numbers = self._end_numbers[ends, rounds]
        outer_numbers = TILE_PIPS[np.bitwise_count(lowest_bits - 1)] - inner_numbers
        self._hands[seat][rounds] ^= lowest_bits
        self._end_numbers[ends, rounds] = outer_numbers
        if self._is_all_fives:
            self._update_end_counts(rounds, ends, is_double=inner_numbers == outer_numbers)
            self._score_ends(seat, rounds)

    def _update_end_counts(self, rounds: IntArray, ends: IntArray, *, is_double: IntArray) -> None:
        numbers = self._end_numbers[ends, rounds]
        is_spinner = is_double & (self._spinner_numbers[rounds] == NO_NUMBER)
        covers_spinner = self._uncovered_spinner_sides[ends, rounds] == 1
        self._spinner_numbers[rounds[is_spinner]] = numbers[is_spinner]
        self._uncovered_spinner_sides[ends, rounds] = is_spinner
        self._end_counts[ends, rounds] = np.where(is_spinner, 0, numbers * (1 + is_double))
        opened = rounds[covers_spinner & ~self._uncovered_spinner_sides[:, rounds].any(axis=0)]
        self._end_numbers[2:, opened] = self._spinner_numbers[opened]

    def _score_ends(self, seat: int, rounds: IntArray) -> None:
        spinner_counts = 2 * self._spinner_numbers * self._uncovered_spinner_sides.any(axis=0)
        totals = (self._end_counts.sum(axis=0) + spinner_counts)[rounds]
        sign = 1 if self._get_side_index(seat) == self._get_side_index(self._own_seat) else -1
        self._values[rounds] += sign * totals * (totals % SCORING_MULTIPLE == 0)

    def _compute_signed_awards(self) -> IntArray:
        seat_pips = np.zeros_like(self._hands)
        for pip_count, mask in MASKS_BY_PIP_COUNT.items():
            seat_pips += pip_count * np.bitwise_count(self._hands & mask)
        side_pips = np.array([seat_pips[side].sum(axis=0) for side in self._sides])
        has_gone_out = np.array([(self._hands[side] == 0).any(axis=0) for side in self._sides])

        ranks = np.where(has_gone_out, -1, side_pips)
        is_winner = ranks == ranks.min(axis=0)
        awards = (side_pips * ~is_winner).sum(axis=0)
        if self._is_all_fives:
            awards = SCORING_MULTIPLE * np.rint(awards / SCORING_MULTIPLE).astype(np.int64)
        signs = np.where(is_winner[self._get_side_index(self._own_seat)], 1, -1)
        is_tie = is_winner.sum(axis=0) > 1
        return np.where(is_tie, 0, signs * (awards + ROUND_WIN_BONUS))

    def _get_side_index(self, seat: int) -> int:
        return next(index for index, side in enumerate(self._sides) if seat in side)
