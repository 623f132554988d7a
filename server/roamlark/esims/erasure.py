from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.esims.models import EsimOrder


async def erase_user_data(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """Delete settled orders. Detach the others, which the worker refunds and then deletes."""
    await db.execute(
        update(EsimOrder)
        .where(EsimOrder.user_id == user_id, EsimOrder.step.is_not(None))
        .values(user_id=None, encrypted_payment_token=None, due_at=runtime.clock.now())
    )
    await db.execute(delete(EsimOrder).filter_by(user_id=user_id))
