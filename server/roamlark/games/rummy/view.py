from roamlark.games.rummy.state import RummyState
from roamlark.games.rummy.tiles import compute_penalty
from roamlark.games.views import MatchView, build_match_view


class RummyView(MatchView):
    table: list[list[str]]
    pool_count: int
    max_value: int
    required_meld_total: int
    """0 once the seat has made its initial meld, and in Quick."""
    remaining_turn_count: int | None
    penalties: list[int] | None
    """By seat. None until the game ends, like `ranks`."""
    ranks: list[int] | None


def build_view(state: RummyState, seat: int) -> RummyView:
    is_finished = bool(state.winner_seats)
    return RummyView(
        **dict(build_match_view(state, seat)),
        table=state.table,
        pool_count=state.undrawn_count,
        max_value=state.rules.max_value,
        required_meld_total=state.get_required_meld_total(seat),
        remaining_turn_count=state.remaining_turn_count,
        penalties=[compute_penalty(hand) for hand in state.hands] if is_finished else None,
        ranks=state.compute_ranks() if is_finished else None,
    )
