import json
from typing import Any

from redis import Redis

from roamlark.settings import Settings


class DevStore:
    """JSON values in Redis, shared by the fakes of the API and the worker.

    The client is synchronous, so one store serves any number of event loops.
    """

    def __init__(self, settings: Settings) -> None:
        self._redis: Any = Redis.from_url(settings.redis_url)
        self._hash_key = f"{settings.redis_key_prefix}:dev"

    def get_value(self, key: str, default: Any = None) -> Any:
        encoded_value = self._redis.hget(self._hash_key, key)
        return default if encoded_value is None else json.loads(encoded_value)

    def set_value(self, key: str, value: Any) -> None:
        self._redis.hset(self._hash_key, key, json.dumps(value))

    def set_value_if_absent(self, key: str, value: Any) -> bool:
        """Store `value` atomically unless `key` exists. Return whether it was stored."""
        return bool(self._redis.hsetnx(self._hash_key, key, json.dumps(value)))


def delete_redis_keys(settings: Settings, pattern: str = "*") -> None:
    """Delete the keys that match `pattern` under the prefix of `settings`."""
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:{pattern}", count=1000):
            redis.delete(key)
