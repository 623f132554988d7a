from random import Random

import numpy as np

from roamlark.games.actions import PlayDomino
from roamlark.games.dominoes.inference import estimate_no_fit_probability
from roamlark.games.dominoes.line import extend_line, find_open_ends, score_line
from roamlark.games.dominoes.playouts import evaluate_moves
from roamlark.games.dominoes.sampling import sample_deals
from roamlark.games.dominoes.tiles import (
    HALVES_BY_TILE,
    count_pips,
    get_weight,
    has_any_number,
    is_double,
)
from roamlark.games.dominoes.view import DominoMove, DominoView
from roamlark.games.options import BotLevel

# A fixed count instead of a time limit keeps seeded games reproducible.
SAMPLE_COUNT = 1000


def choose_action(view: DominoView, level: BotLevel, random_generator: Random) -> PlayDomino:
    if level is BotLevel.EASY or len(view.legal_moves) == 1:
        return choose_heaviest_tile(view)
    if level is BotLevel.MEDIUM:
        move = max(view.legal_moves, key=lambda move: _rate_move(view, move))
    else:
        move = _search_best_move(view, random_generator)
    return PlayDomino(tile=move.tile, end=move.end)


def choose_heaviest_tile(view: DominoView) -> PlayDomino:
    move = max(view.legal_moves, key=lambda move: get_weight(move.tile))
    return PlayDomino(tile=move.tile, end=move.end)


def _rate_move(view: DominoView, move: DominoMove) -> float:
    line = extend_line(view.line, move.tile, move.end, view.options.variant)
    end_numbers = list(find_open_ends(line).numbers.values())
    kept_tiles = [tile for tile in view.hand if tile != move.tile]
    kept_numbers = {number for tile in kept_tiles for number in HALVES_BY_TILE[tile]}
    next_seat = (view.seat + 1) % len(view.hand_sizes)
    return (
        0.5 * count_pips([move.tile])
        + 4 * is_double(move.tile)
        + len(kept_numbers)
        + 2 * sum(number in kept_numbers for number in end_numbers)
        + sum(has_any_number(tile, end_numbers) for tile in kept_tiles)
        + 12 * estimate_no_fit_probability(view, next_seat, end_numbers)
        + score_line(line, view.options.variant)
    )


def _search_best_move(view: DominoView, random_generator: Random) -> DominoMove:
    generator = np.random.default_rng(random_generator.getrandbits(64))
    values = evaluate_moves(view, view.legal_moves, sample_deals(view, SAMPLE_COUNT, generator))
    return view.legal_moves[int(values.mean(axis=1).argmax())]
