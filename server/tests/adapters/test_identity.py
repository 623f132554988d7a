import pytest

from roamlark.adapters.identity import MIN_REFETCH_INTERVAL, RemoteKeySet
from roamlark.core.errors import UnavailableError

KEY_SET_URL = "https://identity.example/keys"


@pytest.fixture
def key_set_route(respx_mock):
    return respx_mock.get(KEY_SET_URL).respond(json={"keys": [{"kid": "key-1"}]})


@pytest.fixture
def key_set(clock):
    return RemoteKeySet(KEY_SET_URL, clock)


async def test_repeated_lookups_fetch_once(key_set, key_set_route):
    keys = [await key_set.get_key(key_id) for key_id in ("key-1", "unknown", "unknown")]

    assert keys == [{"kid": "key-1"}, None, None]
    assert key_set_route.call_count == 1


async def test_rotated_key_is_fetched_after_the_minimum_interval(key_set, key_set_route, clock):
    await key_set.get_key("key-1")
    key_set_route.respond(json={"keys": [{"kid": "key-2"}]})
    clock.advance_time(MIN_REFETCH_INTERVAL)

    assert await key_set.get_key("key-2") == {"kid": "key-2"}


@pytest.mark.parametrize(("status_code", "body"), [(503, ""), (200, "<html>"), (200, "{}")])
async def test_failed_fetch_raises_unavailable(key_set, key_set_route, status_code, body):
    key_set_route.respond(status_code, text=body)

    with pytest.raises(UnavailableError):
        await key_set.get_key("key-1")
