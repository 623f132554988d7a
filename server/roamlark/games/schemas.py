from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.games.dominoes.view import DominoView
from roamlark.games.models import ReplacementReason, RoomStatus
from roamlark.games.options import MAX_SEAT_COUNT, BotLevel, Game, GameOptions
from roamlark.games.rummy.view import RummyView
from roamlark.games.state import GameEvent


class SoloOpponents(RequestModel):
    count: Annotated[int, Field(ge=1, le=MAX_SEAT_COUNT - 1)]
    level: BotLevel


class GameRoomCreate(RequestModel):
    id: UUID
    game: Game
    options: GameOptions = GameOptions()
    solo_opponents: SoloOpponents | None = None
    """If given, the room has no code and the match starts at once."""


class GameRoomJoin(RequestModel):
    code: Annotated[str, Field(max_length=40)]


class GameSeatRead(ResponseModel):
    id: UUID
    name: str | None
    """None for a computer seat."""
    bot_level: BotLevel
    replacement_reason: ReplacementReason | None
    replacement_remaining_ms: int | None
    is_host: bool
    is_ready: bool
    is_connected: bool
    win_count: int


class RoomSnapshot(ResponseModel):
    type: Literal["snapshot"] = "snapshot"
    room_id: UUID
    code: str | None
    game: Game
    options: GameOptions
    status: RoomStatus
    version: int
    turn_index: int
    seats: list[GameSeatRead]
    own_seat_index: int
    view: DominoView | RummyView | None
    """None while the room is waiting."""
    turn_remaining_ms: int | None
    """Until a human's turn times out or the next round starts."""
    turn_duration_ms: int | None
    events: list[GameEvent]


class MatchProgressRead(ResponseModel):
    is_own_turn: bool
    own_tile_count: int
    scores: list[int]
    """By side, the user's first. Empty in Tile Rummy."""


class GameRoomSummary(ResponseModel):
    id: UUID
    code: str | None
    game: Game
    options: GameOptions
    other_player_names: list[str]
    solo_bot_level: BotLevel | None
    progress: MatchProgressRead | None
    """None while the room is waiting."""
    updated_at: datetime


class GameRecordRead(ResponseModel):
    game: Game
    played_count: int
    won_count: int
    current_streak: int
    best_streak: int


class GamesOverview(ResponseModel):
    rooms: list[GameRoomSummary]
    records: list[GameRecordRead]
