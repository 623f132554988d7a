"""Moves a locked room through its match."""

from secrets import SystemRandom

from roamlark.games.actions import GameAction
from roamlark.games.dominoes.rules import DominoState, start_next_round
from roamlark.games.engines import ENGINES
from roamlark.games.errors import IllegalActionError, NotYourTurnError
from roamlark.games.models import GameRoom, GameSeat, ReplacementReason, RoomStatus
from roamlark.games.options import MAX_SEAT_COUNT, MIN_SEAT_COUNT, Game, GameOptions
from roamlark.games.records import record_result
from roamlark.games.state import MatchState
from roamlark.games.store import RoomTransaction
from roamlark.games.timing import get_turn_duration


def has_enough_seats(room: GameRoom) -> bool:
    options = GameOptions.model_validate(room.options)
    has_partners = room.game is Game.DOMINOES and options.has_partners
    return len(room.seats) >= (MAX_SEAT_COUNT if has_partners else MIN_SEAT_COUNT)


def start_match(transaction: RoomTransaction) -> None:
    room = transaction.room
    if not has_enough_seats(room):
        raise IllegalActionError(f"seat_count={len(room.seats)} is too low for {room.options}")
    for seat in room.human_seats:
        seat.replacement_reason = None if seat.is_ready else ReplacementReason.IDLE
        seat.consecutive_timeout_count = 0

    room.status = RoomStatus.PLAYING
    options = GameOptions.model_validate(room.options)
    state = ENGINES[room.game].create_state(options, len(room.seats), SystemRandom())
    _begin_turn(transaction, state, latest_event_index=0)
    transaction.refresh_overviews()


def deal_next_round(transaction: RoomTransaction) -> None:
    state = start_next_round(DominoState.model_validate(transaction.room.state), SystemRandom())
    _begin_turn(transaction, state, latest_event_index=0)


def skip_round_pause(transaction: RoomTransaction) -> None:
    """Deal the next round of a solo game now, unless the pause has already ended."""
    room = transaction.room
    if not room.is_solo:
        raise IllegalActionError(f"room_id={room.id} is not a solo game")
    if room.status is RoomStatus.PLAYING and room.parse_state().current_seat is None:
        deal_next_round(transaction)


async def play_turn(transaction: RoomTransaction, seat: GameSeat, action: GameAction) -> None:
    room = transaction.room
    state = room.parse_state() if room.status is RoomStatus.PLAYING else None
    if state is None or state.current_seat != seat.index:
        raise NotYourTurnError(f"seat={seat.index} is not to move at turn_index={room.turn_index}")

    next_state = ENGINES[room.game].apply_action(state, seat.index, action)
    _begin_turn(transaction, next_state, latest_event_index=len(state.history))
    if next_state.winner_seats:
        await _finish_match(transaction, next_state.winner_seats)


def restart_turn_timer(transaction: RoomTransaction, state: MatchState) -> None:
    duration = get_turn_duration(transaction.room, state, transaction.runtime.settings)
    transaction.room.turn_due_at = None if duration is None else transaction.now + duration


def set_replacement_reason(
    transaction: RoomTransaction, seat: GameSeat, reason: ReplacementReason | None
) -> None:
    """Change who controls `seat`. If it is to move, the new controller gets a whole turn."""
    seat.replacement_reason = reason
    seat.consecutive_timeout_count = 0
    if transaction.room.status is RoomStatus.PLAYING:
        state = transaction.room.parse_state()
        if state.current_seat == seat.index:
            restart_turn_timer(transaction, state)


def _begin_turn(
    transaction: RoomTransaction, state: MatchState, *, latest_event_index: int
) -> None:
    room = transaction.room
    room.state = state.model_dump(mode="json", exclude_defaults=True)
    room.latest_event_index = latest_event_index
    room.turn_index += 1
    restart_turn_timer(transaction, state)


async def _finish_match(transaction: RoomTransaction, winner_seats: list[int]) -> None:
    room = transaction.room
    room.status = RoomStatus.FINISHED
    for index in winner_seats:
        room.seats[index].win_count += 1

    winner_ids = {room.seats[index].user_id for index in winner_seats}
    participant_ids = [seat.user_id for seat in room.seats if seat.user_id and seat.is_ready]
    # A fixed lock order prevents a deadlock between two rooms with the same players.
    for user_id in sorted(participant_ids):
        await record_result(
            transaction.db, user_id=user_id, game=room.game, has_won=user_id in winner_ids
        )

    for seat in room.human_seats:
        seat.is_ready = False
        seat.replacement_reason = None
    transaction.refresh_overviews()
