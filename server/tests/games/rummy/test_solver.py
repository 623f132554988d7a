from collections import Counter
from itertools import combinations
from random import Random

import highspy
import pytest

from roamlark.games.rummy.search import SolverTimeoutError
from roamlark.games.rummy.sets import read_set
from roamlark.games.rummy.solver import arrange_tiles, preserve_sets
from roamlark.games.rummy.tiles import COLORS, FACES_BY_TILE, Face, flatten_sets, list_tiles
from tests.games.rummy.notation import parse_sets, parse_tiles

JOKER = None
# The search slows sharply with more optional tiles than any rack holds.
MAX_OPTIONAL_COUNT = 25


def list_set_patterns(max_value):
    """Return each set as counts of faces and jokers. A run of 6 or more is two shorter runs."""
    values = range(1, max_value + 1)
    runs = [
        [Face(color, value) for value in values[start : start + length]]
        for color in COLORS
        for length in (3, 4, 5)
        for start in range(max_value - length + 1)
    ]
    groups = [
        [Face(color, value) for color in colors]
        for value in values
        for size in (3, 4)
        for colors in combinations(COLORS, size)
    ]
    return [
        Counter([*kept_faces, *[JOKER] * joker_count])
        for faces in runs + groups
        for joker_count in range(3)
        for kept_faces in combinations(faces, len(faces) - joker_count)
    ]


def solve_integer_program(required, optional, max_value):
    """Return the maximum number of tiles in valid sets, or None if `required` has no solution."""
    required_counts = Counter(FACES_BY_TILE.get(tile, JOKER) for tile in required)
    available_counts = Counter(FACES_BY_TILE.get(tile, JOKER) for tile in required + optional)
    patterns = [pattern for pattern in list_set_patterns(max_value) if pattern <= available_counts]

    model = highspy.Highs()
    model.silent()
    played_counts = {
        face: model.addVariable(lb=required_counts[face], ub=count)
        for face, count in available_counts.items()
    }
    uses = [(pattern, model.addIntegral(ub=2)) for pattern in patterns]
    for face, played_count in played_counts.items():
        terms = [pattern[face] * use_count for pattern, use_count in uses if face in pattern]
        model.addConstr(played_count == model.qsum(terms))
    model.maximize(model.qsum(played_counts.values()))
    is_optimal = model.getModelStatus() == highspy.HighsModelStatus.kOptimal
    return round(model.getObjectiveValue()) if is_optimal else None


def create_position(seed):
    random_generator = Random(seed)
    max_value = random_generator.choice([7, 9, 13])
    tile_count = random_generator.randint(2 * max_value, 5 * max_value)
    tiles = random_generator.sample(list_tiles(max_value), tile_count)
    required_count = random_generator.randint(0, tile_count * 2 // 3)
    return tiles[:required_count], tiles[required_count:][:MAX_OPTIONAL_COUNT], max_value


@pytest.mark.parametrize("seed", range(40))
def test_solver_plays_as_many_tiles_as_an_integer_program(seed):
    required, optional, max_value = create_position(seed)

    sets = arrange_tiles(required, optional, max_value=max_value)

    played_count = None if sets is None else len(flatten_sets(sets))
    assert played_count == solve_integer_program(required, optional, max_value)


def test_solutions_are_valid_sets_with_every_required_tile():
    for seed in range(100):
        required, optional, max_value = create_position(seed)

        sets = arrange_tiles(required, optional, max_value=max_value)

        if sets is not None:
            assert not any(read_set(tiles, max_value).error for tiles in sets)
            assert Counter(required) <= Counter(flatten_sets(sets)) <= Counter(required + optional)


def test_minimum_total_outranks_the_tile_count():
    rack = parse_tiles("r1 r2 r4 r5 b13 g13 J")

    assert arrange_tiles([], rack, max_value=13, min_total=30) == parse_sets("b13 g13 J")


def test_sets_that_need_no_change_are_preserved():
    previous_sets = parse_sets("r1 r2 r3 | r4 r5 r6")

    sets = preserve_sets(previous_sets, parse_sets("r1 r2 r3 r4 r5 r6 r7"), max_value=7)

    assert sets == parse_sets("r1 r2 r3 | r4 r5 r6 r7")


def test_solver_stops_at_its_deadline():
    with pytest.raises(SolverTimeoutError):
        arrange_tiles([], list_tiles(13), max_value=13, deadline=0)
