"""The connections and adapters of one API process, Celery task or CLI command."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cached_property

from celery import Celery
from redis.asyncio import BlockingConnectionPool, Redis

from roamlark.adapters.container import Adapters
from roamlark.core.database import DatabaseSession, create_database_engine
from roamlark.core.message_bus import MessageBus
from roamlark.core.process_pool import ProcessPool
from roamlark.core.rate_limits import RateLimiter
from roamlark.core.task_queue import create_task_queue
from roamlark.settings import Settings


class Runtime:
    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.clock = adapters.clock
        self.engine = create_database_engine(
            settings.database_url, pool_size=settings.database_pool_size
        )
        self.redis = Redis.from_pool(
            BlockingConnectionPool.from_url(
                settings.redis_url, decode_responses=True, socket_connect_timeout=2
            )
        )
        self.bus = MessageBus(self.redis, key_prefix=settings.redis_key_prefix)
        self.rate_limiter = RateLimiter(self.redis, key_prefix=settings.redis_key_prefix)
        self.planner_pool = ProcessPool(
            worker_count=settings.planner_worker_count, max_pending_count=32
        )
        self.bot_pool = ProcessPool(worker_count=settings.bot_worker_count, max_pending_count=256)

    @cached_property
    def task_queue(self) -> Celery:
        return create_task_queue(self.settings)

    @asynccontextmanager
    async def open_transaction(self) -> AsyncIterator[DatabaseSession]:
        """Yield a session that commits on exit, or rolls back on an exception."""
        async with DatabaseSession(self.engine, expire_on_commit=False) as db:
            yield db
            await db.commit()

    async def close(self) -> None:
        self.planner_pool.close()
        self.bot_pool.close()
        await self.bus.close()
        await self.redis.aclose()
        await self.engine.dispose()


@asynccontextmanager
async def open_runtime(settings: Settings, adapters: Adapters) -> AsyncIterator[Runtime]:
    runtime = Runtime(settings, adapters)
    try:
        yield runtime
    finally:
        await runtime.close()
