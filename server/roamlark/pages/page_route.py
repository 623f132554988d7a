from collections.abc import Callable, Coroutine
from typing import Any

import structlog
from fastapi import Request, Response
from fastapi.routing import APIRoute

from roamlark.core.error_handlers import STORAGE_ERRORS, log_storage_error
from roamlark.pages.rendering import render_page

logger = structlog.get_logger()


class PageRoute(APIRoute):
    """A route for browsers. It answers a server error with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except STORAGE_ERRORS as error:
                log_storage_error(error)
                return _render_error_page(request, status_code=503)
            except Exception:
                logger.exception("page_failed")
                return _render_error_page(request, status_code=500)

        return handle_page_request


def _render_error_page(request: Request, *, status_code: int) -> Response:
    return render_page(
        "pages/templates/unavailable.html",
        public_url=request.app.state.runtime.settings.public_url,
        status_code=status_code,
    )
