"""Serves one member's WebSocket connection to a room."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.auth.sockets import receive_frame
from roamlark.core.concurrency import run_until_first_completes
from roamlark.core.errors import AppError
from roamlark.core.runtime import Runtime
from roamlark.core.schemas import ResponseModel
from roamlark.games.errors import ConnectionReplacedError, RoomNotFoundError, SeatRemovedError
from roamlark.games.messages import (
    ClientMessage,
    DraftRequest,
    ErrorReply,
    HintRequest,
    PongReply,
    RoomCommand,
    SyncRequest,
    parse_message,
)
from roamlark.games.presence import RoomConnection, connect_seat, disconnect_seat, record_activity
from roamlark.games.room_commands import execute_command
from roamlark.games.room_requests import answer_draft_request, compute_hint
from roamlark.games.schemas import RoomSnapshot
from roamlark.games.snapshots import RoomPublication, build_snapshot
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
        self._pushed_snapshot_json = ""
        self._pushed_version = 0

    async def serve(self) -> None:
        # Subscribing first ensures that no change falls between the first snapshot and the next.
        channel = get_room_channel(self._connection.room_id)
        try:
            async with self._runtime.bus.subscribe(channel) as publications:
                await self._push_snapshot(await connect_seat(self._runtime, self._connection))
                await run_until_first_completes(
                    self._push_snapshots(publications), self._answer_messages()
                )
        except CLOSING_ERRORS as error:
            await self._websocket.close(CLOSE_CODES[type(error)], error.code)
        finally:
            with suppress(*CLOSING_ERRORS):
                await disconnect_seat(self._runtime, self._connection)

    async def _push_snapshots(self, publications: asyncio.Queue[str]) -> None:
        while True:
            publication = RoomPublication.model_validate_json(await publications.get())
            if publication.version <= self._pushed_version:
                continue
            if snapshot_json := publication.snapshot_json_by_connection_id.get(self._connection.id):
                await self._push_snapshot_json(snapshot_json, publication.version)
            else:
                # Loading raises the reason if this connection has lost its seat.
                await self._push_snapshot(await self._load_snapshot())

    async def _push_snapshot(self, snapshot: RoomSnapshot) -> None:
        await self._push_snapshot_json(snapshot.model_dump_json(by_alias=True), snapshot.version)

    async def _push_snapshot_json(self, snapshot_json: str, version: int) -> None:
        self._pushed_snapshot_json, self._pushed_version = snapshot_json, version
        await self._websocket.send_text(snapshot_json)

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
                return answer_draft_request(await self._get_snapshot(version), message)
            case HintRequest():
                return await compute_hint(self._runtime, await self._get_snapshot(version), message)

    async def _get_snapshot(self, min_version: int) -> RoomSnapshot:
        if self._pushed_version >= min_version:
            return RoomSnapshot.model_validate_json(self._pushed_snapshot_json)
        return await self._load_snapshot()

    async def _load_snapshot(self) -> RoomSnapshot:
        async with open_autocommit_connection(self._runtime) as bind, AsyncSession(bind) as db:
            room = await load_room(db, room_id=self._connection.room_id)
        return build_snapshot(self._runtime, room, self._connection.get_seat(room))

    async def _send_message(self, message: ResponseModel) -> None:
        await self._websocket.send_text(message.model_dump_json(by_alias=True))
