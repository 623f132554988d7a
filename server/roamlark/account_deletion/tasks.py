from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from roamlark.account_deletion.models import AppleTokenRevocation
from roamlark.core.encryption import decrypt_text
from roamlark.core.errors import NotFoundError
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask, isolate_row_failure
from roamlark.esims import erasure as esim_erasure
from roamlark.games import erasure as game_erasure
from roamlark.plans import erasure as plan_erasure
from roamlark.stars import erasure as star_erasure
from roamlark.users.models import User
from roamlark.users.service import lock_user

FEATURES_WITH_ERASURE = [esim_erasure, game_erasure, plan_erasure, star_erasure]
REVOCATION_RETRY_PERIOD = timedelta(days=14)


async def erase_deleted_users(runtime: Runtime) -> None:
    async with runtime.open_transaction() as db:
        user_ids = (await db.scalars(select(User.id).where(User.deleted_at.is_not(None)))).all()
    for user_id in user_ids:
        # Another worker can erase the user first.
        with isolate_row_failure("user_erasure_failed"), suppress(NotFoundError):
            await _erase_user(runtime, user_id)


async def revoke_apple_tokens(runtime: Runtime) -> None:
    oldest_time = runtime.clock.now() - REVOCATION_RETRY_PERIOD
    async with runtime.open_transaction() as db:
        await db.execute(
            delete(AppleTokenRevocation).where(AppleTokenRevocation.requested_at <= oldest_time)
        )
        revocations = (await db.scalars(select(AppleTokenRevocation))).all()
    for revocation in revocations:
        with isolate_row_failure("apple_token_revocation_failed"):
            await _revoke_apple_token(runtime, revocation)


async def _erase_user(runtime: Runtime, user_id: UUID) -> None:
    async with runtime.open_transaction() as db:
        # The lock waits for a receipt upload in progress, whose file would otherwise remain.
        await lock_user(db, user_id=user_id)
        for feature in FEATURES_WITH_ERASURE:
            await feature.erase_user_data(db, runtime, user_id=user_id)
        # Foreign keys delete or detach all remaining rows.
        await db.execute(delete(User).filter_by(id=user_id))


async def _revoke_apple_token(runtime: Runtime, revocation: AppleTokenRevocation) -> None:
    token_client = runtime.adapters.apple_token_client
    if token_client is None:
        return
    await token_client.revoke_refresh_token(
        decrypt_text(runtime.settings, revocation.encrypted_refresh_token)
    )
    async with runtime.open_transaction() as db:
        await db.execute(delete(AppleTokenRevocation).filter_by(id=revocation.id))


TASKS = [
    PeriodicTask(erase_deleted_users, timedelta(minutes=5)),
    PeriodicTask(revoke_apple_tokens, timedelta(hours=1)),
]
