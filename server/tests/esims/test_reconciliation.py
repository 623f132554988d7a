from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from dev.fakes.esim import PROVISIONER_CONTROL
from dev.fakes.payment import PAYMENT_CONTROL, REFUND_CONTROL
from roamlark.adapters.json_api import UnknownOutcomeError
from roamlark.esims.fulfilment import advance_order
from roamlark.esims.models import EsimOrder
from roamlark.esims.transitions import STEP_TIMEOUT


async def load_order(runtime):
    async with runtime.open_transaction() as db:
        return (await db.scalars(select(EsimOrder))).one()


async def test_charge_timeout_leaves_the_order_pending(submit_order, dev_store):
    PAYMENT_CONTROL.set_value(dev_store, "timeout")

    assert (await submit_order()).json()["status"] == "pending"


@pytest.mark.parametrize("control", [PAYMENT_CONTROL, PROVISIONER_CONTROL], ids=["charge", "esim"])
@pytest.mark.parametrize("mode", ["timeout", "outage"])
async def test_worker_completes_an_interrupted_order(
    submit_order, reconcile_orders, runtime, dev_store, control, mode
):
    control.set_value(dev_store, mode)
    await submit_order()
    control.set_value(dev_store, control.options[0])

    await reconcile_orders()

    assert (await load_order(runtime)).iccid is not None


@pytest.mark.parametrize(
    ("control", "mode", "expected_status"),
    [
        pytest.param(PAYMENT_CONTROL, "timeout", "paid", id="charge applied"),
        pytest.param(PAYMENT_CONTROL, "outage", "failed", id="charge not applied"),
        pytest.param(PROVISIONER_CONTROL, "timeout", "paid", id="profile issued"),
        pytest.param(PROVISIONER_CONTROL, "outage", "refunded", id="profile not issued"),
    ],
)
async def test_overdue_step_follows_the_providers_record(
    submit_order, reconcile_orders, runtime, dev_store, control, mode, expected_status
):
    control.set_value(dev_store, mode)
    await submit_order()
    control.set_value(dev_store, control.options[0])

    await reconcile_orders(after=STEP_TIMEOUT)

    assert (await load_order(runtime)).status == expected_status


async def test_refund_waits_for_the_provisioners_answer(
    submit_order, reconcile_orders, runtime, dev_store
):
    PROVISIONER_CONTROL.set_value(dev_store, "outage")
    await submit_order()

    await reconcile_orders(after=timedelta(days=1))

    assert (await load_order(runtime)).step == "provision"


@pytest.mark.parametrize("refund_mode", ["delayed", "fail"])
async def test_provisioning_error_is_failed_until_a_refund_succeeds(
    submit_order, reconcile_orders, runtime, dev_store, refund_mode
):
    PROVISIONER_CONTROL.set_value(dev_store, "error")
    REFUND_CONTROL.set_value(dev_store, refund_mode)
    assert (await submit_order()).json()["status"] == "failed"
    REFUND_CONTROL.set_value(dev_store, "instant")

    await reconcile_orders()

    assert (await load_order(runtime)).status == "refunded"


async def test_late_profile_is_not_delivered_once_revocation_has_started(
    submit_order, reconcile_orders, runtime, dev_store
):
    provisioner = runtime.adapters.esim_provisioner
    PROVISIONER_CONTROL.set_value(dev_store, "outage")
    await submit_order()
    PROVISIONER_CONTROL.set_value(dev_store, "issue")
    with patch.object(provisioner, "cancel_profile", side_effect=UnknownOutcomeError("timeout")):
        await reconcile_orders(after=STEP_TIMEOUT)
    order = await load_order(runtime)
    await provisioner.create_profile(
        key=order.provision_key, order_id=order.id, package_id=order.package_id
    )

    await reconcile_orders()

    assert (await load_order(runtime)).status == "refunded"


async def test_unused_esim_revoked_by_the_provisioner_is_refunded(
    client, submit_order, reconcile_orders, runtime
):
    await submit_order()
    order = await load_order(runtime)
    await runtime.adapters.esim_provisioner.cancel_profile(key=order.provision_key)

    await client.post("/v1/esim-orders/usage-refresh")
    await reconcile_orders()

    assert (await load_order(runtime)).status == "refunded"


async def test_stale_refund_failure_keeps_the_current_key(submit_order, runtime, dev_store):
    PROVISIONER_CONTROL.set_value(dev_store, "error")
    REFUND_CONTROL.set_value(dev_store, "fail")
    await submit_order()
    stale_order = await load_order(runtime)
    await advance_order(runtime, stale_order)
    current_key = (await load_order(runtime)).refund_key

    await advance_order(runtime, stale_order)

    assert (await load_order(runtime)).refund_key == current_key


async def test_challenged_charge_has_an_action_url(submit_order):
    order = (await submit_order(paymentToken="challenge_1")).json()

    assert "/challenges/" in order["actionUrl"]


async def test_unsettled_payment_can_be_cancelled(client, submit_order):
    order = (await submit_order(paymentToken="challenge_1")).json()

    response = await client.post(f"/v1/esim-orders/{order['id']}/cancellation")

    assert response.json()["failure"] == "payment_cancelled"


async def test_cancelling_an_applied_charge_delivers_the_esim(client, submit_order, dev_store):
    PAYMENT_CONTROL.set_value(dev_store, "timeout")
    order = (await submit_order()).json()

    response = await client.post(f"/v1/esim-orders/{order['id']}/cancellation")

    assert response.json()["iccid"] is not None
