import hashlib
import math
import time
from dataclasses import dataclass
from ipaddress import IPv6Interface

import limits
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from roamlark.core.errors import RateLimitError

IPV6_CLIENT_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` library, for example "5/hour"."""


class RateLimiter:
    """Counts events in Redis, so that all API processes share each limit."""

    def __init__(self, redis: Redis, *, key_prefix: str) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{key_prefix}:limits",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)

    async def consume(self, limit: RateLimit, key: str) -> None:
        """Count one event for `key`. Raise `RateLimitError` if it exceeds `limit`."""
        if not await self._limiter.hit(*_build_arguments(limit, key)):
            raise await self._build_error(limit, key)

    async def require_capacity(self, limit: RateLimit, key: str) -> None:
        """Raise `RateLimitError` if `key` has reached `limit`, without counting an event."""
        if not await self._limiter.test(*_build_arguments(limit, key)):
            raise await self._build_error(limit, key)

    async def _build_error(self, limit: RateLimit, key: str) -> RateLimitError:
        window = await self._limiter.get_window_stats(*_build_arguments(limit, key))
        return RateLimitError(
            f"rate limit {limit.name} of {limit.rate} exceeded",
            retry_after_minutes=max(1, math.ceil((window.reset_time - time.time()) / 60)),
        )


def normalize_client_ip(host: str) -> str:
    """Return the network of an IPv6 `host`, whose addresses one client can all use, or `host`."""
    try:
        interface = IPv6Interface((host, IPV6_CLIENT_PREFIX_LENGTH))
    except ValueError:
        return host
    return str(interface.ipv4_mapped or interface.network)


def _build_arguments(limit: RateLimit, key: str) -> tuple[limits.RateLimitItem, str, str]:
    # The hash keeps e-mail and IP addresses out of Redis keys.
    return limits.parse(limit.rate), limit.name, hashlib.sha256(key.encode()).hexdigest()
