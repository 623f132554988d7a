"""Builds all that a seat may know about its room."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel

from roamlark.core.runtime import Runtime
from roamlark.games.engines import ENGINES
from roamlark.games.models import GameRoom, GameSeat, RoomStatus
from roamlark.games.options import GameOptions
from roamlark.games.schemas import GameSeatRead, RoomSnapshot
from roamlark.games.settings import GameSettings
from roamlark.games.state import MatchState
from roamlark.games.timing import get_replacement_time, get_turn_duration


class RoomPublication(BaseModel):
    """A committed change. It carries the snapshots, so that no socket has to read the room."""

    version: int
    snapshot_json_by_connection_id: dict[UUID, str]


def build_publication(runtime: Runtime, room: GameRoom) -> RoomPublication:
    seats_by_connection_id = {
        seat.connection_id: seat for seat in room.seats if seat.connection_id and seat.is_connected
    }
    snapshots = _build_snapshots(runtime, room, list(seats_by_connection_id.values()))
    return RoomPublication(
        version=room.version,
        snapshot_json_by_connection_id={
            connection_id: snapshot.model_dump_json(by_alias=True)
            for connection_id, snapshot in zip(seats_by_connection_id, snapshots, strict=True)
        },
    )


def build_snapshot(runtime: Runtime, room: GameRoom, own_seat: GameSeat) -> RoomSnapshot:
    [snapshot] = _build_snapshots(runtime, room, [own_seat])
    return snapshot


def _build_snapshots(
    runtime: Runtime, room: GameRoom, own_seats: Sequence[GameSeat]
) -> list[RoomSnapshot]:
    now = runtime.clock.now()
    options = GameOptions.model_validate(room.options)
    seats = [_build_seat(room, seat, now) for seat in room.seats]
    state = None if room.status is RoomStatus.WAITING else room.parse_state()
    duration = _get_countdown_duration(room, state, runtime.settings) if state else None
    return [
        RoomSnapshot(
            room_id=room.id,
            code=room.code,
            game=room.game,
            options=options,
            status=room.status,
            version=room.version,
            turn_index=room.turn_index,
            seats=seats,
            own_seat_index=own_seat.index,
            view=ENGINES[room.game].build_view(state, own_seat.index) if state else None,
            turn_remaining_ms=_compute_remaining_ms(room.turn_due_at, now) if duration else None,
            turn_duration_ms=_convert_to_ms(duration) if duration else None,
            events=state.history[room.latest_event_index :] if state else [],
        )
        for own_seat in own_seats
    ]


def _get_countdown_duration(
    room: GameRoom, state: MatchState, settings: GameSettings
) -> timedelta | None:
    """Return the duration of the current turn or round pause. A bot's delay has no countdown."""
    if state.current_seat is not None and room.seats[state.current_seat].is_bot_controlled:
        return None
    return get_turn_duration(room, state, settings)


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
