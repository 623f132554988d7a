"""Computes a room's deadlines from its rows, so that no timer lives only in memory."""

from datetime import datetime, timedelta

from roamlark.games.engines import ENGINES
from roamlark.games.models import GameRoom, GameSeat, ReplacementReason, RoomStatus
from roamlark.games.settings import GameSettings
from roamlark.games.state import MatchState

PRESENCE_TIMEOUT = timedelta(seconds=15)
ABSENCE_TIMEOUT = timedelta(seconds=60)
ROOM_LIFETIME = timedelta(minutes=30)
SOLO_ROOM_LIFETIME = timedelta(days=7)


def is_paused(room: GameRoom, now: datetime) -> bool:
    return _get_last_seen_time(room) + PRESENCE_TIMEOUT <= now


def get_turn_duration(
    room: GameRoom, state: MatchState, settings: GameSettings
) -> timedelta | None:
    if state.winner_seats:
        return None
    if state.current_seat is None:
        return timedelta(seconds=settings.game_round_pause_seconds)
    if room.seats[state.current_seat].is_bot_controlled:
        return timedelta(seconds=settings.game_bot_delay_seconds)
    return None if room.is_solo else ENGINES[room.game].turn_timeouts[state.options.mode]


def get_expiry_time(room: GameRoom) -> datetime:
    if not room.human_seats:
        return room.updated_at
    return _get_last_seen_time(room) + (SOLO_ROOM_LIFETIME if room.is_solo else ROOM_LIFETIME)


def get_replacement_time(room: GameRoom, seat: GameSeat) -> datetime | None:
    """Return when the computer takes `seat`, or None if no replacement is pending."""
    is_replaceable = room.status is RoomStatus.PLAYING and not room.is_solo
    is_away = seat.user_id is not None and not seat.is_connected
    if is_replaceable and is_away and seat.replacement_reason is not ReplacementReason.AWAY:
        return seat.last_seen_at + ABSENCE_TIMEOUT
    return None


def get_host_transfer_time(room: GameRoom, seat: GameSeat) -> datetime | None:
    """Return when `seat` stops being the host, or None if no transfer is pending."""
    has_successor = any(other_seat.is_connected for other_seat in room.human_seats)
    if seat.is_host and not seat.is_connected and has_successor:
        return seat.last_seen_at + ABSENCE_TIMEOUT
    return None


def compute_next_deadline(room: GameRoom, now: datetime) -> datetime:
    deadlines: list[datetime | None] = [get_expiry_time(room)]
    if not is_paused(room, now):
        deadlines.append(room.turn_due_at)
        for seat in room.human_seats:
            deadlines += [get_replacement_time(room, seat), get_host_transfer_time(room, seat)]
            if seat.is_connected:
                deadlines.append(seat.last_seen_at + PRESENCE_TIMEOUT)
    return min(deadline for deadline in deadlines if deadline is not None)


def is_due(deadline: datetime | None, now: datetime) -> bool:
    return deadline is not None and deadline <= now


def _get_last_seen_time(room: GameRoom) -> datetime:
    return max((seat.last_seen_at for seat in room.human_seats), default=room.updated_at)
