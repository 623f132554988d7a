from datetime import datetime, timedelta

from roamlark.core.runtime import Runtime
from roamlark.games.engines import ENGINES
from roamlark.games.models import GameRoom, GameSeat, RoomStatus
from roamlark.games.options import GameOptions
from roamlark.games.schemas import GameSeatRead, RoomSnapshot
from roamlark.games.store import parse_state
from roamlark.games.timing import get_replacement_time
from roamlark.games.turns import get_turn_duration


def build_snapshot(runtime: Runtime, room: GameRoom, own_seat: GameSeat) -> RoomSnapshot:
    """Return all that `own_seat` may know about `room`, which `load_room` has read."""
    now = runtime.clock.now()
    snapshot = RoomSnapshot(
        room_id=room.id,
        code=room.code,
        game=room.game,
        options=GameOptions.model_validate(room.options),
        status=room.status,
        version=room.version,
        turn_index=room.turn_index,
        seats=[_build_seat(room, seat, now) for seat in room.seats],
        own_seat_index=own_seat.index,
        view=None,
        turn_remaining_ms=None,
        turn_duration_ms=None,
        events=[],
    )
    if room.status is RoomStatus.WAITING:
        return snapshot

    state = parse_state(room)
    snapshot.view = ENGINES[room.game].build_view(state, own_seat.index)
    snapshot.events = state.history[room.latest_event_index :]
    is_bot_turn = (
        state.current_seat is not None and room.seats[state.current_seat].is_bot_controlled
    )
    duration = get_turn_duration(room, state, runtime.settings)
    if duration is not None and not is_bot_turn:
        snapshot.turn_duration_ms = _convert_to_ms(duration)
        snapshot.turn_remaining_ms = _compute_remaining_ms(room.turn_due_at, now)
    return snapshot


def _build_seat(room: GameRoom, seat: GameSeat, now: datetime) -> GameSeatRead:
    return GameSeatRead(
        id=seat.id,
        name=seat.user.display_name if seat.user else None,
        bot_level=seat.bot_level,
        replacement_reason=seat.replacement_reason,
        replacement_remaining_ms=_compute_remaining_ms(get_replacement_time(room, seat), now),
        is_host=seat.is_host,
        is_ready=seat.is_ready,
        is_connected=seat.is_connected,
        win_count=seat.win_count,
    )


def _compute_remaining_ms(deadline: datetime | None, now: datetime) -> int | None:
    return None if deadline is None else max(0, _convert_to_ms(deadline - now))


def _convert_to_ms(duration: timedelta) -> int:
    return duration // timedelta(milliseconds=1)
