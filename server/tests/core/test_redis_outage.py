import socket

import pytest


@pytest.fixture
async def client(create_client, user, start_app, settings):
    """A client of an app whose Redis port is bound but refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        app = await start_app(settings.model_copy(update={"redis_url": redis_url}))
        yield await create_client(user, app)


async def test_write_that_publishes_and_enqueues_succeeds(client):
    assert (await client.delete("/v1/profile")).status_code == 204


async def test_rate_limited_request_is_unavailable(client):
    assert (await client.post("/v1/auth/nonces")).status_code == 503
