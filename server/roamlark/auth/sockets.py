"""WebSocket authentication. The token is in the first message, because URLs get logged."""

import asyncio
from collections.abc import Callable, Coroutine
from contextlib import suppress
from typing import Any, Literal

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from roamlark.auth.sessions import authenticate_token
from roamlark.core.concurrency import run_until_first_completes
from roamlark.core.error_handlers import STORAGE_ERRORS, log_storage_error
from roamlark.core.errors import UnauthorizedError
from roamlark.core.live_updates import Topic, get_user_channel
from roamlark.core.runtime import Runtime
from roamlark.core.schemas import RequestModel
from roamlark.users.models import User

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401
TIMEOUT_CLOSE_CODE = 4408


class MissedMessagesError(Exception):
    pass


class AuthenticateMessage(RequestModel):
    type: Literal["authenticate"]
    token: str


async def serve_authenticated_socket(
    websocket: WebSocket, runtime: Runtime, handler: Callable[[User], Coroutine[Any, Any, None]]
) -> None:
    """Accept `websocket`, then run `handler(user)` until it returns or the session is revoked."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            token = await asyncio.wait_for(
                _receive_token(websocket), AUTHENTICATION_TIMEOUT_SECONDS
            )
            user = await _get_token_user(runtime, token)
            await run_until_first_completes(
                _raise_on_revocation(runtime, user, token),
                _raise_on_resubscription(runtime),
                handler(user),
            )
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except TimeoutError:
            await websocket.close(TIMEOUT_CLOSE_CODE)
        except MissedMessagesError:
            await websocket.close(status.WS_1012_SERVICE_RESTART)
        except STORAGE_ERRORS as error:
            log_storage_error(error)
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_frame(websocket: WebSocket) -> str | bytes:
    """Return the next frame's payload. `receive_text` raises `KeyError` on a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def _receive_token(websocket: WebSocket) -> str:
    try:
        return AuthenticateMessage.model_validate_json(await receive_frame(websocket)).token
    except ValidationError:
        raise UnauthorizedError("first message has no token") from None


async def _get_token_user(runtime: Runtime, token: str) -> User:
    async with runtime.open_transaction() as db:
        session = await authenticate_token(db, runtime, token=token)
        return session.user


async def _raise_on_revocation(runtime: Runtime, user: User, token: str) -> None:
    async with runtime.bus.subscribe(get_user_channel(user.id)) as topics:
        while True:
            if await topics.get() == Topic.PROFILE:
                await _get_token_user(runtime, token)


async def _raise_on_resubscription(runtime: Runtime) -> None:
    """End the socket, because the app's reconnection checks the session and refetches its data."""
    await runtime.bus.wait_for_resubscription()
    raise MissedMessagesError
