import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from roamlark.core.error_handlers import build_error_response
from roamlark.core.errors import InternalError

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Logs one line per HTTP request and returns its id in the `X-Request-Id` header.

    The line has the route template, because a URL can hold tokens and coordinates.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        start_time = time.perf_counter()
        has_started_response = False
        # Each request has its own task, in which uvicorn also logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_and_log(message: Message) -> None:
            nonlocal has_started_response
            if message["type"] == "http.response.start":
                has_started_response = True
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
                logger.info(
                    "request",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
            await send(message)

        try:
            await self._app(scope, receive, send_and_log)
        except Exception:
            # Starlette's own status 500 is plain text and bypasses this middleware.
            if scope["type"] == "http" and not has_started_response:
                error = InternalError(f"unhandled exception in {request_id=}")
                await build_error_response(error)(scope, receive, send_and_log)
            raise
