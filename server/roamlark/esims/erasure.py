from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.esims.models import EsimOrder


async def erase_user_data(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    """Delete settled orders. Detach the others, which the worker refunds and then deletes."""
    # The row locks keep a refund from starting between the check of `step` and the deletion.
    for order in await db.scalars(select(EsimOrder).filter_by(user_id=user_id).with_for_update()):
        if order.step is None:
            await db.delete(order)
        else:
            order.user_id = order.encrypted_payment_token = None
            order.due_at = runtime.clock.now()
    await db.flush()
