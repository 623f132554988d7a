from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute

from roamlark.core.error_handlers import STORAGE_ERRORS, log_storage_error
from roamlark.pages.rendering import render_page


class PageRoute(APIRoute):
    """A route for browsers. During an outage it answers with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except STORAGE_ERRORS as error:
                log_storage_error(error)
                return render_page(
                    "pages/templates/unavailable.html",
                    public_url=request.app.state.runtime.settings.public_url,
                    status_code=503,
                )

        return handle_page_request
