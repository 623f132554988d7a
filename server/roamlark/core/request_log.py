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
        status_code = None
        # Each request has its own task, in which uvicorn also logs an unhandled exception.
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_with_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_id)
        except Exception:
            # Starlette's own status 500 is plain text and bypasses this middleware.
            if scope["type"] == "http" and status_code is None:
                error = InternalError(f"unhandled exception in {request_id=}")
                await build_error_response(error)(scope, receive, send_with_id)
            raise
        finally:
            # Logging after the response keeps its cost out of the client's wait.
            if status_code is not None:
                logger.info(
                    "request",
                    method=scope.get("method"),
                    route=getattr(scope.get("route"), "path", None),
                    status=status_code,
                    duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                )
