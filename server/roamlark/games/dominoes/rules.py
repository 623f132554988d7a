"""Draw, Block and All Fives. Draws and passes are part of the preceding action."""

from random import Random

from pydantic import Field

from roamlark.core.schemas import ResponseModel
from roamlark.games.actions import GameAction, PlayDomino
from roamlark.games.dominoes.line import (
    SCORING_MULTIPLE,
    DominoPlacement,
    LineEnd,
    extend_line,
    find_open_ends,
    score_line,
)
from roamlark.games.dominoes.tiles import (
    HALVES_BY_TILE,
    TILES_HEAVIEST_FIRST,
    count_pips,
    get_weight,
    has_any_number,
    is_double,
)
from roamlark.games.errors import IllegalActionError
from roamlark.games.options import DominoVariant, GameMode, GameOptions
from roamlark.games.state import GameEvent, GameEventKind, MatchState, deal_tiles

TARGET_SCORES = {
    DominoVariant.DRAW: {GameMode.QUICK: 50, GameMode.CLASSIC: 100},
    DominoVariant.BLOCK: {GameMode.QUICK: 50, GameMode.CLASSIC: 100},
    DominoVariant.ALL_FIVES: {GameMode.QUICK: 150, GameMode.CLASSIC: 250},
}


class DominoRoundOutcome(ResponseModel):
    is_blocked: bool
    winner_seat: int | None
    """The seat that leads the next round. None after a tie."""
    award: int


class DominoState(MatchState):
    scores: list[int]
    """By seat. Partners have equal scores."""
    round_number: int = 1
    line: list[DominoPlacement] = Field(default_factory=list)
    required_lead: str | None = None
    outcome: DominoRoundOutcome | None = None
    """None during a round, and when a play reached the target before the round's end."""

    @property
    def boneyard_count(self) -> int:
        return 0 if self.options.variant is DominoVariant.BLOCK else self.undrawn_count

    @property
    def target_score(self) -> int:
        return TARGET_SCORES[self.options.variant][self.options.mode]


def list_sides(options: GameOptions, seat_count: int) -> list[list[int]]:
    return [[0, 2], [1, 3]] if options.has_partners else [[seat] for seat in range(seat_count)]


def create_state(options: GameOptions, seat_count: int, random_generator: Random) -> DominoState:
    return _deal_round(options, [0] * seat_count, None, random_generator)


def start_next_round(state: DominoState, random_generator: Random) -> DominoState:
    assert state.outcome is not None
    lead_seat = state.outcome.winner_seat
    next_state = _deal_round(state.options, state.scores, lead_seat, random_generator)
    next_state.round_number = state.round_number + 1
    return next_state


def list_legal_moves(state: DominoState, seat: int) -> list[tuple[str, LineEnd]]:
    if seat != state.current_seat:
        return []
    if not state.line:
        tiles = [state.required_lead] if state.required_lead else state.hands[seat]
        return [(tile, LineEnd.LEAD) for tile in tiles]
    numbers = find_open_ends(state.line).numbers
    open_ends = [end for end in LineEnd if end in numbers]
    return [
        (tile, end)
        for tile in state.hands[seat]
        for end in open_ends
        if numbers[end] in HALVES_BY_TILE[tile]
    ]


def apply_action(state: DominoState, seat: int, action: GameAction) -> DominoState:
    if not isinstance(action, PlayDomino):
        raise IllegalActionError(f"action type={action.type} does not exist in Dominoes")
    if (action.tile, action.end) not in list_legal_moves(state, seat):
        raise IllegalActionError(f"seat={seat} cannot play tile={action.tile} on end={action.end}")

    state = state.copy_for_update()
    state.hands[seat].remove(action.tile)
    state.line = extend_line(state.line, action.tile, action.end, state.options.variant)
    points = score_line(state.line, state.options.variant)
    state.history.append(
        GameEvent(kind=GameEventKind.PLAY, seat=seat, played_tiles=[action.tile], points=points)
    )
    state.current_seat = None
    _add_points(state, seat, points)
    if state.winner_seats:
        return state

    if state.hands[seat]:
        _advance_turn(state, seat)
    else:
        _award_round(state, seat, is_blocked=False)
    return state


def _deal_round(
    options: GameOptions, scores: list[int], lead_seat: int | None, random_generator: Random
) -> DominoState:
    side_count = len(list_sides(options, len(scores)))
    hands, stock = deal_tiles(
        TILES_HEAVIEST_FIRST,
        seat_count=len(scores),
        hand_size=7 if side_count == 2 or options.variant is DominoVariant.BLOCK else 5,
        random_generator=random_generator,
    )
    state = DominoState(
        options=options, hands=hands, stock=stock, scores=scores, current_seat=lead_seat
    )
    if lead_seat is None:
        seats_by_tile = {tile: seat for seat, hand in enumerate(hands) for tile in hand}
        lead = max(seats_by_tile, key=lambda tile: (is_double(tile), get_weight(tile)))
        state.required_lead = lead
        state.current_seat = seats_by_tile[lead]
    return state


def _advance_turn(state: DominoState, seat: int) -> None:
    """Draw and pass for the seats after `seat` until one can play or the round is blocked."""
    numbers = sorted(set(find_open_ends(state.line).numbers.values()))

    def can_play(hand: list[str]) -> bool:
        return any(has_any_number(tile, numbers) for tile in hand)

    while state.boneyard_count or any(can_play(hand) for hand in state.hands):
        seat = (seat + 1) % len(state.hands)
        draw = GameEvent(kind=GameEventKind.DRAW, seat=seat, open_numbers=numbers)
        while state.boneyard_count and not can_play(state.hands[seat]):
            state.draw_tile(seat)
            draw.drawn_count += 1
        if draw.drawn_count:
            state.history.append(draw)
        if can_play(state.hands[seat]):
            state.current_seat = seat
            return
        state.history.append(GameEvent(kind=GameEventKind.PASS, seat=seat, open_numbers=numbers))
    _end_blocked_round(state)


def _end_blocked_round(state: DominoState) -> None:
    pip_counts = [count_pips(hand) for hand in state.hands]
    sides = list_sides(state.options, len(state.hands))
    totals = [sum(pip_counts[seat] for seat in side) for side in sides]
    if totals.count(min(totals)) > 1:
        state.outcome = DominoRoundOutcome(is_blocked=True, winner_seat=None, award=0)
        return
    winning_side = sides[totals.index(min(totals))]
    _award_round(state, min(winning_side, key=lambda seat: pip_counts[seat]), is_blocked=True)


def _award_round(state: DominoState, winner_seat: int, *, is_blocked: bool) -> None:
    side = _get_side(state, winner_seat)
    award = sum(count_pips(hand) for seat, hand in enumerate(state.hands) if seat not in side)
    if state.options.variant is DominoVariant.ALL_FIVES:
        award = SCORING_MULTIPLE * round(award / SCORING_MULTIPLE)
    state.outcome = DominoRoundOutcome(is_blocked=is_blocked, winner_seat=winner_seat, award=award)
    _add_points(state, winner_seat, award)


def _add_points(state: DominoState, scoring_seat: int, points: int) -> None:
    side = _get_side(state, scoring_seat)
    state.scores = [
        score + points if seat in side else score for seat, score in enumerate(state.scores)
    ]
    if state.scores[scoring_seat] >= state.target_score:
        state.winner_seats = side


def _get_side(state: DominoState, seat: int) -> list[int]:
    return next(side for side in list_sides(state.options, len(state.hands)) if seat in side)
