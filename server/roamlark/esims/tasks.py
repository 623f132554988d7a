import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from sqlalchemy import ColumnElement, select

from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask, isolate_row_failure
from roamlark.esims.catalogue import sync_esim_catalogue
from roamlark.esims.fulfilment import advance_order, notify_order_owner
from roamlark.esims.models import EsimOrder, OrderStatus
from roamlark.esims.transitions import close_order, schedule_next_run
from roamlark.esims.usage import IS_USABLE, update_usage

BATCH_SIZE = 20


async def reconcile_esim_orders(runtime: Runtime) -> None:
    await _process_due_orders(runtime, EsimOrder.step.is_not(None), advance_order)


async def update_esim_usage(runtime: Runtime) -> None:
    await _process_due_orders(runtime, IS_USABLE, update_usage)


async def expire_esim_orders(runtime: Runtime) -> None:
    async with runtime.open_transaction() as db:
        for order in await db.scalars(
            select(EsimOrder)
            .where(IS_USABLE, EsimOrder.expires_at <= runtime.clock.now())
            .with_for_update(skip_locked=True)
        ):
            close_order(order, OrderStatus.EXPIRED)
            notify_order_owner(db, runtime, order)


async def _process_due_orders(
    runtime: Runtime,
    condition: ColumnElement[bool],
    process_order: Callable[[Runtime, EsimOrder], Awaitable[None]],
) -> None:
    async def process_in_isolation(order: EsimOrder) -> None:
        with isolate_row_failure(f"{process_order.__name__}_failed"):
            await process_order(runtime, order)

    is_due = EsimOrder.due_at <= runtime.clock.now()
    while orders := await _claim_orders(runtime, condition & is_due):
        await asyncio.gather(*map(process_in_isolation, orders))


async def _claim_orders(runtime: Runtime, condition: ColumnElement[bool]) -> list[EsimOrder]:
    """Return a batch after committing its next due time, so that other workers skip it."""
    async with runtime.open_transaction() as db:
        statement = select(EsimOrder).where(condition).order_by(EsimOrder.due_at).limit(BATCH_SIZE)
        orders = list(await db.scalars(statement.with_for_update(skip_locked=True)))
        for order in orders:
            schedule_next_run(order, runtime.clock.now())
    return orders


TASKS = [
    PeriodicTask(reconcile_esim_orders, timedelta(seconds=5)),
    PeriodicTask(update_esim_usage, timedelta(minutes=1)),
    PeriodicTask(expire_esim_orders, timedelta(minutes=1)),
    PeriodicTask(sync_esim_catalogue, timedelta(minutes=1)),
]
