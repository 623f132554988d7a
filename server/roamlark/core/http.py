from functools import cache
from typing import Any

import httpx

DEFAULT_TIMEOUT_SECONDS = 10

# Loading the certificate store blocks the event loop, so all clients share one context.
get_ssl_context = cache(httpx.create_ssl_context)


def open_http_client(
    *, timeout: float = DEFAULT_TIMEOUT_SECONDS, **options: Any
) -> httpx.AsyncClient:
    """Return a client for one adapter call. Use it with `async with`."""
    return httpx.AsyncClient(verify=get_ssl_context(), timeout=timeout, **options)
