from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.account_deletion.models import AppleTokenRevocation
from roamlark.account_deletion.tasks import TASKS
from roamlark.auth.models import Identity, SignInChallenge, UserSession
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import enqueue_after_commit
from roamlark.subscriptions.models import Subscription
from roamlark.users.service import lock_user


async def request_deletion(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """End all access now, and leave the user's records to `erase_deleted_users`.

    Identities and subscriptions are released at once, so that a new account can use them.
    """
    now = runtime.clock.now()
    user = await lock_user(db, user_id=user_id)
    user.deleted_at = now
    await db.execute(delete(UserSession).filter_by(user_id=user_id))
    await db.execute(delete(Subscription).filter_by(user_id=user_id))

    identities = await db.scalars(delete(Identity).filter_by(user_id=user_id).returning(Identity))
    for identity in identities.all():
        await db.execute(
            delete(SignInChallenge).filter_by(provider=identity.provider, address=identity.subject)
        )
        if token := identity.encrypted_refresh_token:
            db.add(AppleTokenRevocation(encrypted_refresh_token=token, requested_at=now))

    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.PROFILE])
    for task in TASKS:
        enqueue_after_commit(db, runtime, task)
