import asyncio

import pytest
from sqlalchemy import select, update

from dev.fakes.esim import PROVISIONER_CONTROL
from dev.fakes.payment import PAYMENT_CONTROL, REFUND_CONTROL
from roamlark.esims.erasure import erase_user_data
from roamlark.esims.models import EsimOrder, OrderStep
from tests.locks import wait_until_blocking


@pytest.fixture
def erase_orders(runtime, user):
    """Erase the user's orders, and return the rows that remain."""

    async def erase():
        async with runtime.open_transaction() as db:
            await erase_user_data(db, runtime, user_id=user.id)
            return list(await db.scalars(select(EsimOrder)))

    return erase


async def test_settled_order_is_deleted_at_once(submit_order, erase_orders):
    await submit_order()

    assert await erase_orders() == []


async def test_order_whose_refund_starts_during_the_erasure_is_kept(submit_order, erase_orders, db):
    await submit_order()
    await db.execute(update(EsimOrder).values(step=OrderStep.REFUND))
    erasure = asyncio.create_task(erase_orders())
    await wait_until_blocking(db)

    await db.commit()

    assert len(await erasure) == 1


@pytest.mark.parametrize(
    ("control", "mode"),
    [
        pytest.param(PAYMENT_CONTROL, "timeout", id="charge"),
        pytest.param(PROVISIONER_CONTROL, "timeout", id="provision"),
        pytest.param(PROVISIONER_CONTROL, "error", id="refund"),
    ],
)
async def test_unsettled_order_is_refunded_and_then_deleted(
    submit_order, erase_orders, reconcile_orders, runtime, dev_store, db, control, mode
):
    control.set_value(dev_store, mode)
    REFUND_CONTROL.set_value(dev_store, "fail")
    await submit_order()
    REFUND_CONTROL.set_value(dev_store, "instant")

    [order] = await erase_orders()
    await reconcile_orders()

    refund = await runtime.adapters.payment_processor.find_refund(key=order.refund_key)
    assert refund.status == "succeeded"
    assert await db.get(EsimOrder, order.id) is None


async def test_unsent_charge_is_cancelled(
    submit_order, erase_orders, reconcile_orders, runtime, dev_store
):
    PAYMENT_CONTROL.set_value(dev_store, "outage")
    await submit_order()
    PAYMENT_CONTROL.set_value(dev_store, "approve")

    [order] = await erase_orders()
    await reconcile_orders()

    charge = await runtime.adapters.payment_processor.find_charge(key=order.charge_key)
    assert charge.status == "cancelled"
