"""What the public history reveals about the other hands."""

from collections.abc import Collection

from roamlark.games.dominoes.tiles import TILES_HEAVIEST_FIRST, has_any_number
from roamlark.games.dominoes.view import DominoView
from roamlark.games.state import GameEventKind


def list_hidden_tiles(view: DominoView) -> list[str]:
    visible_tiles = {*view.hand, *(placement.tile for placement in view.line)}
    return [tile for tile in TILES_HEAVIEST_FIRST if tile not in visible_tiles]


def infer_excluded_numbers(view: DominoView, seat: int) -> list[frozenset[int]]:
    """Return, for each tile that `seat` holds, the numbers that it cannot show.

    A draw or pass excludes the open numbers from every tile then held. The entries are in order
    of arrival in the hand, so each one is a superset of the next.
    """
    events = [event for event in view.history if event.seat == seat]
    dealt_count = view.hand_sizes[seat] + sum(
        len(event.played_tiles) - event.drawn_count for event in events
    )
    exclusions: list[frozenset[int]] = [frozenset()] * dealt_count
    for event in events:
        open_numbers = frozenset(event.open_numbers)
        exclusions = [numbers | open_numbers for numbers in exclusions]
        if event.kind is GameEventKind.DRAW:
            # Only the last tile drawn can fit.
            exclusions += [open_numbers] * (event.drawn_count - 1) + [frozenset()]
        for tile in event.played_tiles:
            # Removing the strictest possible entry never rules out the true hand.
            exclusions.remove(next(item for item in exclusions if not has_any_number(tile, item)))
    return exclusions


def estimate_no_fit_probability(view: DominoView, seat: int, numbers: Collection[int]) -> float:
    """Return the probability that no tile of `seat` shows one of `numbers`."""
    hidden_tiles = list_hidden_tiles(view)
    probability = 1.0
    for assigned_count, excluded_numbers in enumerate(infer_excluded_numbers(view, seat)):
        candidates = [tile for tile in hidden_tiles if not has_any_number(tile, excluded_numbers)]
        no_fit_count = sum(not has_any_number(tile, numbers) for tile in candidates)
        probability *= max(0, no_fit_count - assigned_count) / (len(candidates) - assigned_count)
    return probability
