from datetime import timedelta

import pytest

from dev.fakes.esim import USAGE_CONTROL
from roamlark.esims.orders import parse_activation_code
from roamlark.esims.tasks import expire_esim_orders, update_esim_usage
from roamlark.esims.transitions import USAGE_INTERVAL


@pytest.fixture
def report_usage(client, dev_store):
    async def report(mode):
        USAGE_CONTROL.set_value(dev_store, mode)
        (await client.post("/v1/esim-orders/usage-refresh")).raise_for_status()

    return report


async def test_user_confirms_the_installation(client, submit_order):
    order = (await submit_order()).json()

    response = await client.post(f"/v1/esim-orders/{order['id']}/installation")

    assert response.json()["status"] == "installed"


async def test_unissued_order_cannot_be_installed(client, submit_order):
    order = (await submit_order(paymentToken="decline_1")).json()

    response = await client.post(f"/v1/esim-orders/{order['id']}/installation")

    assert response.json()["code"] == "esim_not_issued"


async def test_task_records_the_provisioners_usage(submit_order, list_orders, runtime, dev_store):
    await submit_order()
    USAGE_CONTROL.set_value(dev_store, "in use")
    runtime.clock.advance_time(USAGE_INTERVAL)

    await update_esim_usage(runtime)

    [order] = await list_orders()
    assert (order["status"], round(order["remainingGb"], 1)) == ("active", 2.1)


async def test_outdated_report_reverts_nothing(submit_order, list_orders, report_usage):
    await submit_order()
    await report_usage("in use")
    expected_orders = await list_orders()

    await report_usage("installed")

    assert await list_orders() == expected_orders


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=7, seconds=-1), "active"), (timedelta(days=7), "expired")],
)
async def test_order_expires_at_its_expiry_time(
    submit_order, list_orders, report_usage, runtime, elapsed, expected_status
):
    await submit_order()
    await report_usage("in use")
    runtime.clock.advance_time(elapsed)

    await expire_esim_orders(runtime)

    assert (await list_orders())[0]["status"] == expected_status


@pytest.mark.parametrize(
    ("code", "expected_code", "expected_matching_id"),
    [
        ("LPA:1$rsp.example$AB-12", "LPA:1$rsp.example$AB-12", "AB-12"),
        ("1$rsp.example$AB-12$$1", "LPA:1$rsp.example$AB-12$$1", "AB-12"),
        ("1$rsp.example$", "LPA:1$rsp.example$", ""),
    ],
)
def test_activation_code_is_parsed(code, expected_code, expected_matching_id):
    activation = parse_activation_code(code, confirmation_code=None)

    assert (activation.code, activation.matching_id) == (expected_code, expected_matching_id)
