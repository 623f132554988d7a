from datetime import timedelta

from sqlalchemy import delete

from roamlark.auth.models import SignInChallenge, UserSession
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask

# Longer than the maximum lockout, so that deleting a challenge never ends one.
CHALLENGE_RETENTION = timedelta(days=7)


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.clock.now()
    async with runtime.open_transaction() as db:
        await db.execute(delete(UserSession).where(UserSession.expires_at <= now))
        await db.execute(
            delete(SignInChallenge).where(SignInChallenge.expires_at <= now - CHALLENGE_RETENTION)
        )


TASKS = [PeriodicTask(delete_expired_credentials, timedelta(hours=1))]
