"""Serves one member's WebSocket connection to a room."""

import asyncio
from contextlib import suppress
from random import Random

from fastapi import WebSocket
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth.sockets import receive_frame
from roamlark.core.concurrency import run_until_first_completes
from roamlark.core.errors import AppError
from roamlark.core.runtime import Runtime
from roamlark.core.schemas import ResponseModel
from roamlark.games.engines import ENGINES
from roamlark.games.errors import (
    ConnectionReplacedError,
    IllegalActionError,
    NotYourTurnError,
    RoomNotFoundError,
    SeatRemovedError,
)
from roamlark.games.messages import (
    ClientMessage,
    DraftReply,
    DraftRequest,
    ErrorReply,
    HintReply,
    HintRequest,
    PongReply,
    RoomCommand,
    SyncRequest,
    parse_message,
)
from roamlark.games.options import BotLevel
from roamlark.games.presence import RoomConnection, connect_seat, disconnect_seat, record_activity
from roamlark.games.room_commands import execute_command
from roamlark.games.rummy.drafts import check_draft
from roamlark.games.rummy.view import RummyView
from roamlark.games.schemas import RoomSnapshot
from roamlark.games.snapshots import build_snapshot
from roamlark.games.store import get_room_channel, load_room, open_autocommit_connection

# The app does not reconnect after these.
CLOSE_CODES: dict[type[AppError], int] = {
    SeatRemovedError: 4403,
    RoomNotFoundError: 4404,
    ConnectionReplacedError: 4409,
}
CLOSING_ERRORS = tuple(CLOSE_CODES)


class RoomSocket:
    def __init__(self, websocket: WebSocket, runtime: Runtime, connection: RoomConnection) -> None:
        self._websocket = websocket
        self._runtime = runtime
        self._connection = connection

    async def serve(self) -> None:
        # Subscribing first ensures that no change falls between the first snapshot and the next.
        channel = get_room_channel(self._connection.room_id)
        try:
            async with self._runtime.bus.subscribe(channel) as versions:
                await connect_seat(self._runtime, self._connection)
                await run_until_first_completes(
                    self._push_snapshots(versions), self._answer_messages()
                )
        except CLOSING_ERRORS as error:
            await self._websocket.close(CLOSE_CODES[type(error)], error.code)
        finally:
            with suppress(*CLOSING_ERRORS):
                await disconnect_seat(self._runtime, self._connection)

    async def _push_snapshots(self, versions: asyncio.Queue[str]) -> None:
        while True:
            snapshot = await self._load_snapshot()
            await self._send_message(snapshot)
            published_version = snapshot.version
            while published_version <= snapshot.version:
                published_version = int(await versions.get())

    async def _answer_messages(self) -> None:
        while True:
            frame = await receive_frame(self._websocket)
            await self._send_message(await self._answer_frame(frame))

    async def _answer_frame(self, frame: str | bytes) -> ResponseModel:
        message = None
        try:
            message = parse_message(frame)
            return await self._build_reply(message)
        except CLOSING_ERRORS:
            raise
        except AppError as error:
            return ErrorReply(
                action_id=getattr(message, "action_id", None),
                request_id=getattr(message, "request_id", None),
                code=error.code,
                detail=error.detail,
                version=await record_activity(self._runtime, self._connection),
            )

    async def _build_reply(self, message: ClientMessage) -> ResponseModel:
        if isinstance(message, RoomCommand):
            return await execute_command(self._runtime, self._connection, message)

        version = await record_activity(self._runtime, self._connection)
        match message:
            case SyncRequest(type="ping"):
                return PongReply(version=version)
            case SyncRequest():
                return await self._load_snapshot()
            case DraftRequest():
                return await self._check_draft(message)
            case HintRequest():
                return await self._compute_hint(message)

    async def _check_draft(self, request: DraftRequest) -> DraftReply:
        snapshot = await self._load_snapshot()
        if not isinstance(snapshot.view, RummyView):
            raise IllegalActionError(
                f"game={snapshot.game} in status={snapshot.status} has no draft"
            )
        check = check_draft(snapshot.view, request.sets, request.selected_tiles)
        return DraftReply(request_id=request.request_id, **dict(check))

    async def _compute_hint(self, request: HintRequest) -> HintReply:
        snapshot = await self._load_snapshot()
        view = snapshot.view
        if not snapshot.options.has_hints:
            raise IllegalActionError("room has has_hints=False")
        if view is None or view.current_seat != view.seat:
            raise NotYourTurnError(f"seat={snapshot.own_seat_index} is not to move")
        choose_action = ENGINES[snapshot.game].choose_action
        action = await self._runtime.bot_pool.run(choose_action, view, BotLevel.MEDIUM, Random())
        return HintReply(request_id=request.request_id, action=action)

    async def _load_snapshot(self) -> RoomSnapshot:
        async with open_autocommit_connection(self._runtime) as bind, AsyncSession(bind) as db:
            room = await load_room(db, room_id=self._connection.room_id)
        return build_snapshot(self._runtime, room, self._connection.get_seat(room))

    async def _send_message(self, message: ResponseModel) -> None:
        await self._websocket.send_text(message.model_dump_json(by_alias=True))
