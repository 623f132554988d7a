from roamlark.core.schemas import ResponseModel
from roamlark.games.dominoes.line import DominoPlacement, LineEnd, find_open_ends
from roamlark.games.dominoes.rules import DominoRoundOutcome, DominoState, list_legal_moves
from roamlark.games.dominoes.tiles import count_pips
from roamlark.games.options import DominoVariant
from roamlark.games.views import MatchView, build_match_view


class DominoMove(ResponseModel):
    tile: str
    end: LineEnd


class DominoView(MatchView):
    scores: list[int]
    target_score: int
    round_number: int
    line: list[DominoPlacement]
    open_ends: dict[LineEnd, int]
    end_total: int | None
    """The sum of the ends in All Fives."""
    boneyard_count: int
    legal_moves: list[DominoMove]
    outcome: DominoRoundOutcome | None
    pip_counts: list[int] | None
    """By seat. None until the round ends."""


def build_view(state: DominoState, seat: int) -> DominoView:
    match_view = build_match_view(state, seat)
    ends = find_open_ends(state.line)
    return DominoView(
        **dict(match_view),
        scores=state.scores,
        target_score=state.target_score,
        round_number=state.round_number,
        line=state.line,
        open_ends=ends.numbers,
        end_total=ends.total if state.options.variant is DominoVariant.ALL_FIVES else None,
        boneyard_count=state.boneyard_count,
        legal_moves=[DominoMove(tile=tile, end=end) for tile, end in list_legal_moves(state, seat)],
        outcome=state.outcome,
        pip_counts=[count_pips(hand) for hand in state.hands] if match_view.revealed else None,
    )
