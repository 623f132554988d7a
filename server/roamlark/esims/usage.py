"""Reads the installation state, data use and expiry of issued eSIMs from the provisioner."""

import asyncio
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.esims.fulfilment import notify_order_owner
from roamlark.esims.models import EsimOrder
from roamlark.esims.providers import get_provisioner
from roamlark.esims.transitions import apply_usage

# Issued and not expired.
IS_USABLE = and_(EsimOrder.step.is_(None), EsimOrder.due_at.is_not(None))
REFRESH_LIMIT = RateLimit("esim_usage_refreshes", "10/minute")


async def update_usage(runtime: Runtime, snapshot: EsimOrder) -> None:
    profile = await get_provisioner(runtime).find_profile(key=snapshot.provision_key)
    if profile is None:
        return
    async with runtime.open_transaction() as db:
        statement = select(EsimOrder).filter_by(id=snapshot.id).where(IS_USABLE)
        if order := await db.scalar(statement.with_for_update()):
            apply_usage(order, profile, runtime.clock.now())
            if db.is_modified(order):
                notify_order_owner(db, runtime, order)


async def refresh_user_usage(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> None:
    await runtime.rate_limiter.consume(REFRESH_LIMIT, str(user_id))
    orders = list(await db.scalars(select(EsimOrder).filter_by(user_id=user_id).where(IS_USABLE)))
    # Releases the connection before the provider calls.
    await db.commit()
    await asyncio.gather(*(update_usage(runtime, order) for order in orders))
