import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager

import structlog
from redis.asyncio import Redis
from redis.exceptions import RedisError

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


class MessageBus:
    """At-most-once messages between processes, on one Redis subscription per process."""

    def __init__(self, redis: Redis, *, key_prefix: str) -> None:
        self._redis = redis
        self._channel_prefix = f"{key_prefix}:bus:"
        self._queues_by_channel: defaultdict[str, set[asyncio.Queue[str]]] = defaultdict(set)
        self._listener: asyncio.Task[None] | None = None
        self._subscription_attempted = asyncio.Event()
        self._resubscribed = asyncio.Event()

    async def publish(self, channel: str, message: str) -> None:
        await self.publish_batch([(channel, message)])

    async def publish_batch(self, channel_message_pairs: Iterable[tuple[str, str]]) -> None:
        """Use one round trip. A Redis failure is only logged: the reported write is committed."""
        pipeline = self._redis.pipeline(transaction=False)
        for channel, message in channel_message_pairs:
            pipeline.publish(self._channel_prefix + channel, message)
        try:
            await pipeline.execute()
        except RedisError as error:
            logger.warning("publish_failed", error_type=type(error).__name__)

    @asynccontextmanager
    async def subscribe(self, channel: str) -> AsyncIterator[asyncio.Queue[str]]:
        """Yield a queue that receives the messages published to `channel` from now on."""
        if self._listener is None:
            self._listener = asyncio.create_task(self._run_listener())
        await self._subscription_attempted.wait()

        queue: asyncio.Queue[str] = asyncio.Queue()
        self._queues_by_channel[channel].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_channel[channel].remove(queue)
            if not self._queues_by_channel[channel]:
                del self._queues_by_channel[channel]

    async def wait_for_resubscription(self) -> None:
        """Return when the subscription next recovers from a failure, which can lose messages."""
        await self._resubscribed.wait()

    async def close(self) -> None:
        if self._listener is not None:
            self._listener.cancel()
            await asyncio.wait([self._listener])

    async def _run_listener(self) -> None:
        while True:
            try:
                await self._dispatch_messages()
            except RedisError as error:
                logger.warning("subscription_lost", error_type=type(error).__name__)
                self._subscription_attempted.set()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_messages(self) -> None:
        async with self._redis.pubsub() as subscription:
            await subscription.psubscribe(f"{self._channel_prefix}*")
            async for event in subscription.listen():
                if event["type"] == "psubscribe" and self._subscription_attempted.is_set():
                    self._resubscribed.set()
                    self._resubscribed = asyncio.Event()
                self._subscription_attempted.set()
                if event["type"] == "pmessage":
                    channel = event["channel"].removeprefix(self._channel_prefix)
                    for queue in self._queues_by_channel.get(channel, ()):
                        queue.put_nowait(event["data"])
