from datetime import timedelta

from jose import jwt
from sqlalchemy import func, select

from roamlark.auth.models import UserSession
from roamlark.auth.tasks import delete_expired_credentials
from tests.fixtures.api import build_client


async def test_missing_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/v1/profile")

    assert response.status_code == 401


async def test_token_signed_with_another_key_is_refused(app, user, create_token):
    claims = jwt.get_unverified_claims(await create_token(user))

    response = await build_client(app, jwt.encode(claims, "another key")).get("/v1/profile")

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(client):
    await client.delete("/v1/auth/sessions/current")

    response = await client.get("/v1/profile")

    assert response.status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, user, create_client):
    other_device_client = await create_client(user)
    await client.delete("/v1/auth/sessions/current")

    response = await other_device_client.get("/v1/profile")

    assert response.status_code == 200


async def test_token_expires_after_thirty_days(client, clock):
    clock.advance_time(timedelta(days=30))

    response = await client.get("/v1/profile")

    assert response.status_code == 401


async def test_cleanup_deletes_only_expired_sessions(user, create_token, runtime, clock, db):
    await create_token(user)
    clock.advance_time(timedelta(days=30))
    await create_token(user)

    await delete_expired_credentials(runtime)

    assert await db.scalar(select(func.count(UserSession.id))) == 1
