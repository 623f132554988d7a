"""Session tokens. A token is valid only while its `UserSession` row exists."""

from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from roamlark.auth.models import UserSession
from roamlark.core.errors import UnauthorizedError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "roamlark-app"
# Built once, because every request runs it.
SESSION_QUERY = (
    select(UserSession)
    .options(joinedload(UserSession.user, innerjoin=True))
    .where(UserSession.id == bindparam("session_id"))
)


async def create_session_token(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> str:
    session = UserSession(user_id=user_id, expires_at=runtime.clock.now() + SESSION_LIFETIME)
    db.add(session)
    await db.flush()
    claims = {"jti": str(session.id), "aud": TOKEN_AUDIENCE}
    return jwt.encode(claims, runtime.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def authenticate_token(db: AsyncSession, runtime: Runtime, *, token: str) -> UserSession:
    """Return the session of `token` with its user loaded, or raise `UnauthorizedError`."""
    try:
        claims = jwt.decode(
            token,
            runtime.settings.secret_key.get_secret_value(),
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require_aud": True, "require_jti": True},
        )
    # The library lets the `RecursionError` of a deeply nested JSON header propagate.
    except (JWTError, RecursionError):
        raise UnauthorizedError("session token is invalid") from None

    session = await db.scalar(SESSION_QUERY, {"session_id": UUID(claims["jti"])})
    # A sign-in that runs concurrently with the account's deletion can leave a session row.
    if session is None or session.expires_at <= runtime.clock.now() or session.user.deleted_at:
        raise UnauthorizedError("session is expired or revoked")
    return session


async def revoke_session(db: AsyncSession, runtime: Runtime, *, session: UserSession) -> None:
    await db.delete(session)
    # Open sockets check their session again on this topic.
    notify_after_commit(db, runtime, user_ids=[session.user_id], topics=[Topic.PROFILE])
