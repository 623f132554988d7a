from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from roamlark.core.rate_limits import normalize_client_ip
from roamlark.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_request_transaction(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.open_transaction() as db:
        yield db


# scope="function" commits before the response is sent, so a failed commit cannot answer 2xx.
Database = Annotated[AsyncSession, Depends(open_request_transaction, scope="function")]


async def get_client_ip(connection: HTTPConnection) -> str:
    """Return the rate limit key of the peer, which a proxy in `FORWARDED_ALLOW_IPS` can name."""
    return normalize_client_ip(connection.client.host) if connection.client else "unknown"


ClientIp = Annotated[str, Depends(get_client_ip)]
