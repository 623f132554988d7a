import asyncio

from sqlalchemy import text

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


async def wait_until_blocking(db):
    """Return once another connection waits for a lock that `db` holds."""
    async with asyncio.timeout(10):
        while not await db.scalar(IS_BLOCKING_QUERY):
            pass
