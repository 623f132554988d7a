"""The parts of a seat's view that both games share. Every field is listed explicitly."""

from roamlark.core.schemas import ResponseModel
from roamlark.games.options import GameOptions
from roamlark.games.state import DrawOrderEntry, GameEvent, MatchState


class RevealedTiles(ResponseModel):
    hands: list[list[str]]
    draw_order: list[DrawOrderEntry]


class MatchView(ResponseModel):
    options: GameOptions
    seat: int
    hand: list[str]
    hand_sizes: list[int]
    current_seat: int | None
    winner_seats: list[int]
    history: list[GameEvent]
    revealed: RevealedTiles | None
    """None until the round ends."""


def build_match_view(state: MatchState, seat: int) -> MatchView:
    revealed = None
    if state.current_seat is None:
        revealed = RevealedTiles(hands=state.hands, draw_order=state.list_draw_order())
    return MatchView(
        options=state.options,
        seat=seat,
        hand=state.hands[seat],
        hand_sizes=[len(hand) for hand in state.hands],
        current_seat=state.current_seat,
        winner_seats=state.winner_seats,
        history=state.history,
        revealed=revealed,
    )
