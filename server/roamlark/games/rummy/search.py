"""Dynamic programming over faces, by value and then colour, that minimises unplayed tiles."""

import math
import time
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from roamlark.games.rummy.sets import MIN_SET_SIZE
from roamlark.games.rummy.tiles import COLORS, JOKERS, Face, list_faces
from roamlark.games.rummy.transitions import (
    FaceSupply,
    FaceUse,
    OpenRuns,
    count_groups,
    list_face_uses,
)

STATES_PER_DEADLINE_CHECK = 1024

# Face index; open runs per colour, starting with that face's colour; unused jokers; tiles in the
# current value's groups; the most of those tiles in one colour. A plain tuple, for speed.
SearchState = tuple[int, tuple[OpenRuns, ...], int, int, int]
# The use of the face; jokers added to the value's groups; the resulting state.
Transition = tuple[FaceUse, int, SearchState]


class SolverTimeoutError(Exception):
    pass


@dataclass(frozen=True)
class SolutionStep:
    face: Face
    use: FaceUse
    group_joker_count: int


class TileSearch:
    def __init__(
        self, required: Sequence[str], optional: Sequence[str], max_value: int, deadline: float
    ) -> None:
        """`deadline` is a value of `time.process_time`."""
        self._deadline = deadline
        self._optional_joker_count = sum(tile in JOKERS for tile in optional)
        self._joker_count = self._optional_joker_count + sum(tile in JOKERS for tile in required)
        self._faces = [Face(color, value) for value in range(1, max_value + 1) for color in COLORS]

        required_counts = Counter(list_faces(required))
        counts = required_counts + Counter(list_faces(optional))
        self._supplies = [
            FaceSupply(
                required_counts[face],
                counts[face],
                counts[Face(face.color, face.value + 1)],
                counts[Face(face.color, face.value + 2)],
            )
            for face in self._faces
        ]
        self._later_color_counts = [
            sum(counts[Face(color, face.value)] for color in COLORS[COLORS.index(face.color) + 1 :])
            for face in self._faces
        ]
        self._results: dict[tuple[SearchState, int], tuple[float, Transition | None]] = {}

    def find_steps(self, min_total: int) -> list[SolutionStep] | None:
        """Return an optimal use of each face, with sets worth `min_total` or more in all."""
        state: SearchState = (0, (OpenRuns(),) * len(COLORS), self._joker_count, 0, 0)
        if self._minimize_unplayed(state, min_total) == math.inf:
            return None
        steps = []
        for face in self._faces:
            _, transition = self._results[state, min_total]
            assert transition is not None
            use, group_joker_count, state = transition
            min_total = _subtract_played_value(min_total, face, transition)
            steps.append(SolutionStep(face, use, group_joker_count))
        return steps

    def _minimize_unplayed(self, state: SearchState, min_total: int) -> float:
        if known_result := self._results.get((state, min_total)):
            return known_result[0]
        face_index = state[0]
        if face_index == len(self._faces):
            return math.inf if min_total else self._count_unplayed_jokers(state)

        best_count, best_transition = math.inf, None
        for transition in self._iterate_transitions(state):
            use, _, next_state = transition
            if use.unplayed_count >= best_count:
                break
            next_total = min_total and _subtract_played_value(
                min_total, self._faces[face_index], transition
            )
            count = use.unplayed_count + self._minimize_unplayed(next_state, next_total)
            if count < best_count:
                best_count, best_transition = count, transition

        state_count = len(self._results)
        if state_count % STATES_PER_DEADLINE_CHECK == 0 and time.process_time() > self._deadline:
            raise SolverTimeoutError(f"deadline={self._deadline} passed at {state_count=}")
        self._results[state, min_total] = best_count, best_transition
        return best_count

    def _iterate_transitions(self, state: SearchState) -> Iterator[Transition]:
        index, runs, joker_count, group_tile_count, max_copy_count = state
        is_last_color = (index + 1) % len(COLORS) == 0
        for use in list_face_uses(runs[0], self._supplies[index], joker_count):
            jokers = joker_count - use.run_joker_count
            tile_count = group_tile_count + use.group_tile_count
            copy_count = max(max_copy_count, use.group_tile_count)
            if tile_count + self._later_color_counts[index] + jokers < MIN_SET_SIZE * copy_count:
                continue
            next_runs = (*runs[1:], use.open_runs)
            if not is_last_color:
                yield use, 0, (index + 1, next_runs, jokers, tile_count, copy_count)
                continue
            for group_jokers in range(jokers + 1):
                if count_groups(tile_count + group_jokers, copy_count) is not None:
                    yield use, group_jokers, (index + 1, next_runs, jokers - group_jokers, 0, 0)

    def _count_unplayed_jokers(self, final_state: SearchState) -> float:
        _, runs_by_color, joker_count, _, _ = final_state
        has_incomplete_run = any(runs.length_one or runs.length_two for runs in runs_by_color)
        if has_incomplete_run or joker_count > self._optional_joker_count:
            return math.inf
        return joker_count


def _subtract_played_value(total: int, face: Face, transition: Transition) -> int:
    use, group_joker_count, _ = transition
    tile_count = use.run_tile_count + use.run_joker_count + use.group_tile_count + group_joker_count
    return max(0, total - face.value * tile_count)
