from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.entitlement import Entitlement
from roamlark.core.errors import ConflictError, InvalidRequestError, UnauthorizedError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.subscriptions.models import Subscription
from roamlark.users.models import Tier, User
from roamlark.users.service import lock_user

TIERS_IN_ASCENDING_ORDER = [Tier.FREE, Tier.PLUS, Tier.PLATINUM]


class ProofRejectedError(InvalidRequestError):
    code = "proof_rejected"


class SubscriptionInUseError(ConflictError):
    code = "subscription_in_use"


async def activate_subscription(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, proof: str
) -> User:
    # Releases the connection for the duration of the call to the store.
    await db.commit()
    entitlement = await _fetch_active_entitlement(runtime, proof)
    if entitlement is None:
        raise ProofRejectedError("proof names no active subscription")
    # Account deletion also locks the user before the subscription.
    user = await lock_user(db, user_id=user_id)
    if user.deleted_at:
        raise UnauthorizedError(f"user_id={user_id} is deleted")
    await _store_subscription(db, user_id=user_id, proof=proof, entitlement=entitlement)
    await _update_tier(db, runtime, user=user)
    return user


async def renew_or_end_subscription(runtime: Runtime, subscription: Subscription) -> None:
    """Ask the store about a subscription whose period has ended, and apply the answer."""
    entitlement = await _fetch_active_entitlement(runtime, subscription.proof)
    async with runtime.open_transaction() as db:
        user = await lock_user(db, user_id=subscription.user_id)
        if entitlement and not user.deleted_at:
            await _store_subscription(
                db, user_id=subscription.user_id, proof=subscription.proof, entitlement=entitlement
            )
        else:
            # The condition on `expires_at` keeps a renewal that the app reported meanwhile.
            await db.execute(
                delete(Subscription).filter_by(
                    id=subscription.id, expires_at=subscription.expires_at
                )
            )
        await _update_tier(db, runtime, user=user)


async def _fetch_active_entitlement(runtime: Runtime, proof: str) -> Entitlement | None:
    verifier = runtime.adapters.entitlement_verifier
    entitlement = await verifier.verify_proof(proof) if verifier else None
    return entitlement if entitlement and entitlement.expires_at > runtime.clock.now() else None


async def _store_subscription(
    db: AsyncSession, *, user_id: UUID, proof: str, entitlement: Entitlement
) -> None:
    state = {"tier": entitlement.tier, "proof": proof, "expires_at": entitlement.expires_at}
    stored_id = await db.scalar(
        insert(Subscription)
        .values(id=entitlement.subscription_id, user_id=user_id, **state)
        .on_conflict_do_update(
            index_elements=["id"], set_=state, where=Subscription.user_id == user_id
        )
        .returning(Subscription.id)
    )
    if stored_id is None:
        raise SubscriptionInUseError("the subscription of this proof belongs to another account")


async def _update_tier(db: AsyncSession, runtime: Runtime, *, user: User) -> None:
    tiers = await db.scalars(select(Subscription.tier).where(Subscription.user_id == user.id))
    user.tier = max(tiers, key=TIERS_IN_ASCENDING_ORDER.index, default=Tier.FREE)
    notify_after_commit(db, runtime, user_ids=[user.id], topics=[Topic.PROFILE, Topic.CHAT])
