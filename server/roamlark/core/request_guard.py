from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roamlark.core.error_handlers import build_error_response
from roamlark.core.errors import InvalidRequestError

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 11 * 1024 * 1024


class RequestGuardMiddleware:
    """Refuses a NUL in the URL and an oversized body, with the API's JSON error format.

    Starlette's own body limit middleware answers in plain text and has one limit for all types.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif "\x00" in scope["path"] or b"%00" in scope["query_string"]:
            error = InvalidRequestError("URL contains the unsupported character U+0000")
            await build_error_response(error)(scope, receive, send)
        else:
            await self._app(scope, _limit_body(receive, Headers(scope=scope)), send)


def _limit_body(receive: Receive, headers: Headers) -> Receive:
    is_upload = headers.get("content-type", "").startswith("multipart/form-data")
    max_byte_count = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
    byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        message = await receive()
        byte_count += len(message.get("body", b""))
        if byte_count > max_byte_count:
            # FastAPI converts any other exception type raised while reading a body into 400.
            raise HTTPException(413, f"request body exceeds {max_byte_count} bytes")
        return message

    return receive_within_limit
