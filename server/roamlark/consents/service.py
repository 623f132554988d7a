from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.consents.models import Consent, ConsentPurpose
from roamlark.consents.recipients import SPEECH_RECIPIENTS
from roamlark.core.errors import ForbiddenError, InvalidRequestError, NotFoundError
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.users.service import lock_user


class ConsentRequiredError(ForbiddenError):
    code = "consent_required"


class UnknownRecipientError(InvalidRequestError):
    code = "unknown_recipient"


async def list_active_consents(db: AsyncSession, *, user_id: UUID) -> Sequence[Consent]:
    query = select(Consent).where(Consent.user_id == user_id, Consent.revoked_at.is_(None))
    return (await db.scalars(query.order_by(Consent.granted_at, Consent.recipient))).all()


async def find_active_consent(
    db: AsyncSession, *, user_id: UUID, purpose: ConsentPurpose, recipient: str
) -> Consent | None:
    query = select(Consent).filter_by(
        user_id=user_id, purpose=purpose, recipient=recipient, revoked_at=None
    )
    return (await db.scalars(query)).one_or_none()


async def require_ai_consent(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    recipient = runtime.adapters.ai_provider.recipient
    consent = await find_active_consent(
        db, user_id=user_id, purpose=ConsentPurpose.AI, recipient=recipient
    )
    if consent is None:
        raise ConsentRequiredError(f"no active consent for {recipient=}", recipient=recipient)


async def grant_consent(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, recipient: str
) -> Consent:
    purpose = _get_purpose(runtime, recipient)
    await lock_user(db, user_id=user_id)
    consent = await find_active_consent(db, user_id=user_id, purpose=purpose, recipient=recipient)
    if consent is None:
        consent = Consent(
            user_id=user_id, purpose=purpose, recipient=recipient, granted_at=runtime.clock.now()
        )
        db.add(consent)
        await db.flush()
        notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.CONSENTS])
    return consent


async def revoke_consent(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, consent_id: UUID
) -> None:
    consent = await db.get(Consent, consent_id)
    if consent is None or consent.user_id != user_id:
        raise NotFoundError(f"consent_id={consent_id} not found")
    consent.revoked_at = consent.revoked_at or runtime.clock.now()
    await db.flush()
    notify_after_commit(db, runtime, user_ids=[user_id], topics=[Topic.CONSENTS])


def _get_purpose(runtime: Runtime, recipient: str) -> ConsentPurpose:
    if recipient == runtime.adapters.ai_provider.recipient:
        return ConsentPurpose.AI
    if recipient in SPEECH_RECIPIENTS:
        return ConsentPurpose.SPEECH
    raise UnknownRecipientError("recipient is neither the AI provider nor a speech recogniser")
