import asyncio
import json
from unittest.mock import AsyncMock

import pytest
from redis.asyncio.client import PubSub
from redis.exceptions import ConnectionError as RedisConnectionError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from websockets.asyncio.client import connect

from roamlark.auth import sockets
from roamlark.core.live_updates import Topic, notify_after_commit
from tests.fixtures.api import build_client


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), timeout=10))


@pytest.fixture
async def token(user, create_token):
    return await create_token(user)


@pytest.fixture
async def socket(socket_url, token):
    async with connect(f"{socket_url}/v1/live") as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": token}))
        assert await receive_message(socket) == {"type": "changed", "topics": list(Topic)}
        yield socket


async def test_change_on_another_process_reaches_the_socket(socket, token, start_app):
    await build_client(await start_app(), token).patch("/v1/profile", json={"currency": "GBP"})

    assert await receive_message(socket) == {"type": "changed", "topics": ["profile"]}


async def test_rolled_back_change_is_not_announced(socket, db, runtime, user):
    notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.PLANS])
    await db.rollback()
    notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.STARS])
    await db.commit()

    assert (await receive_message(socket))["topics"] == ["stars"]


async def test_sign_out_closes_the_socket(socket, app, token):
    await build_client(app, token).delete("/v1/auth/sessions/current")
    await asyncio.wait_for(socket.wait_closed(), timeout=10)

    assert socket.close_code == 4401


@pytest.mark.parametrize("message", ['{"type": "authenticate", "token": "x"}', "{", b"\x00"])
async def test_invalid_first_message_closes_the_socket(socket_url, message):
    async with connect(f"{socket_url}/v1/live") as socket:
        await socket.send(message)
        await socket.wait_closed()

    assert socket.close_code == 4401


async def test_lost_redis_subscription_makes_the_app_reconnect(socket, runtime, monkeypatch):
    async def fail_once(*arguments, **options):
        monkeypatch.undo()
        raise RedisConnectionError

    monkeypatch.setattr(PubSub, "parse_response", fail_once)
    await runtime.bus.publish("channel", "message")

    await asyncio.wait_for(socket.wait_closed(), timeout=10)
    assert socket.close_code == 1012


async def test_database_outage_closes_the_socket_without_signing_out(
    socket_url, token, monkeypatch
):
    monkeypatch.setattr(sockets, "authenticate_token", AsyncMock(side_effect=PoolTimeoutError))

    async with connect(f"{socket_url}/v1/live") as socket:
        await socket.send(json.dumps({"type": "authenticate", "token": token}))
        await socket.wait_closed()

    assert socket.close_code == 1013
