from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.ext.orderinglist import ordering_list
from sqlalchemy.orm import Mapped, mapped_column, relationship

from roamlark.core.database import Base
from roamlark.games.engines import ENGINES
from roamlark.games.options import BotLevel, Game
from roamlark.games.state import MatchState
from roamlark.users.models import User

ROOM_CODE_LENGTH = 6


class RoomStatus(StrEnum):
    WAITING = "waiting"
    PLAYING = "playing"
    FINISHED = "finished"


class ReplacementReason(StrEnum):
    AWAY = "away"
    """Ends when the user reconnects."""
    IDLE = "idle"
    """Ends when the user sends `reclaim_seat`."""


class GameSeat(Base):
    __tablename__ = "game_seats"
    __table_args__ = (UniqueConstraint("room_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    room_id: Mapped[UUID] = mapped_column(ForeignKey("game_rooms.id", ondelete="CASCADE"))
    index: Mapped[int]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """None for a computer seat."""
    bot_level: Mapped[BotLevel] = mapped_column(default=BotLevel.MEDIUM)
    replacement_reason: Mapped[ReplacementReason | None]
    is_host: Mapped[bool] = mapped_column(default=False)
    is_ready: Mapped[bool]
    """False from the end of a match until the user accepts the rematch or moves in it."""
    is_connected: Mapped[bool] = mapped_column(default=False)
    connection_id: Mapped[UUID | None]
    """The user's newest connection. Any other connection of this seat closes."""
    last_seen_at: Mapped[datetime]
    consecutive_timeout_count: Mapped[int] = mapped_column(default=0)
    win_count: Mapped[int] = mapped_column(default=0)

    user: Mapped[User | None] = relationship(lazy="raise")

    @property
    def is_bot_controlled(self) -> bool:
        return self.user_id is None or self.replacement_reason is not None


class GameRoom(Base):
    __tablename__ = "game_rooms"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    code: Mapped[str | None] = mapped_column(String(ROOM_CODE_LENGTH), unique=True)
    """None for a solo game."""
    game: Mapped[Game]
    status: Mapped[RoomStatus] = mapped_column(default=RoomStatus.WAITING)
    options: Mapped[dict[str, Any]]
    state: Mapped[dict[str, Any] | None]
    """The current or last match. It refers to seats by index, never to users."""
    latest_event_index: Mapped[int] = mapped_column(default=0)
    """The index in the state's history of the last turn's first event."""
    version: Mapped[int] = mapped_column(default=0)
    turn_index: Mapped[int] = mapped_column(default=0)
    turn_due_at: Mapped[datetime | None]
    """When the turn times out, the bot moves or the next round starts."""
    next_deadline_at: Mapped[datetime] = mapped_column(index=True)
    lease_expires_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    seats: Mapped[list[GameSeat]] = relationship(
        order_by=GameSeat.index,
        collection_class=ordering_list("index"),
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    @property
    def is_solo(self) -> bool:
        return self.code is None

    @property
    def human_seats(self) -> list[GameSeat]:
        return [seat for seat in self.seats if seat.user_id is not None]

    @property
    def player_ids(self) -> list[UUID]:
        return [seat.user_id for seat in self.seats if seat.user_id is not None]

    def find_seat(self, user_id: UUID) -> GameSeat | None:
        return next((seat for seat in self.seats if seat.user_id == user_id), None)

    def parse_state(self) -> MatchState:
        state: MatchState = ENGINES[self.game].state_class.model_validate(self.state)
        return state


class GameActionLog(Base):
    __tablename__ = "game_action_logs"

    room_id: Mapped[UUID] = mapped_column(
        ForeignKey("game_rooms.id", ondelete="CASCADE"), primary_key=True
    )
    action_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int]
    """The room's version after the action."""
    seat_index: Mapped[int]
    content: Mapped[dict[str, Any]]


class GameRecord(Base):
    __tablename__ = "game_records"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    game: Mapped[Game] = mapped_column(primary_key=True)
    played_count: Mapped[int]
    won_count: Mapped[int]
    current_streak: Mapped[int]
    best_streak: Mapped[int]
