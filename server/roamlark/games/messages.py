"""The messages of a room's WebSocket, apart from `RoomSnapshot`."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError

from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.games.actions import GameAction, TileId, TileSets
from roamlark.games.errors import InvalidMessageError
from roamlark.games.options import MAX_SEAT_COUNT, BotLevel, GameOptions
from roamlark.games.rummy.drafts import DraftCheck
from roamlark.games.rummy.tiles import MAX_TILE_COUNT

MAX_MESSAGE_LENGTH = 8192


class SetOptions(RequestModel):
    type: Literal["set_options"]
    options: GameOptions


class AddBot(RequestModel):
    type: Literal["add_bot"]
    level: BotLevel


class SetBotLevel(RequestModel):
    type: Literal["set_bot_level"]
    seat_id: UUID
    level: BotLevel


class MoveSeat(RequestModel):
    type: Literal["move_seat"]
    seat_id: UUID
    index: Annotated[int, Field(ge=0, lt=MAX_SEAT_COUNT)]


class RemoveSeat(RequestModel):
    type: Literal["remove_seat"]
    seat_id: UUID


RoomChange = SetOptions | AddBot | SetBotLevel | MoveSeat | RemoveSeat


class ActionCommand(RequestModel):
    type: Literal["action"]
    action_id: UUID
    turn_index: int
    action: Annotated[GameAction, Field(discriminator="type")]


class ConfigureCommand(RequestModel):
    type: Literal["configure_room"]
    action_id: UUID
    change: Annotated[RoomChange, Field(discriminator="type")]


class SeatCommand(RequestModel):
    type: Literal["start_game", "reclaim_seat", "leave_room", "request_rematch", "skip_round_pause"]
    action_id: UUID


class SyncRequest(RequestModel):
    type: Literal["ping", "request_snapshot"]


class DraftRequest(RequestModel):
    type: Literal["check_draft"]
    request_id: UUID
    sets: TileSets
    selected_tiles: list[TileId] = Field(default_factory=list, max_length=MAX_TILE_COUNT)


class HintRequest(RequestModel):
    type: Literal["request_hint"]
    request_id: UUID


RoomCommand = ActionCommand | ConfigureCommand | SeatCommand
ClientMessage = RoomCommand | SyncRequest | DraftRequest | HintRequest

CLIENT_MESSAGE_ADAPTER: TypeAdapter[ClientMessage] = TypeAdapter(
    Annotated[ClientMessage, Field(discriminator="type")]
)


class AckReply(ResponseModel):
    type: Literal["ack"] = "ack"
    action_id: UUID
    version: int


class ErrorReply(ResponseModel):
    type: Literal["error"] = "error"
    action_id: UUID | None
    request_id: UUID | None
    code: str
    detail: str
    version: int


class PongReply(ResponseModel):
    type: Literal["pong"] = "pong"
    version: int


class DraftReply(DraftCheck):
    type: Literal["draft_result"] = "draft_result"
    request_id: UUID


class HintReply(ResponseModel):
    type: Literal["hint"] = "hint"
    request_id: UUID
    action: GameAction


def parse_message(frame: str | bytes) -> ClientMessage:
    if len(frame) > MAX_MESSAGE_LENGTH:
        raise InvalidMessageError(f"message length={len(frame)} exceeds {MAX_MESSAGE_LENGTH=}")
    try:
        return CLIENT_MESSAGE_ADAPTER.validate_json(frame)
    except ValidationError as error:
        first_error = error.errors()[0]
        raise InvalidMessageError(f"{first_error['type']} at {first_error['loc']}") from None
