import asyncio
from datetime import timedelta
from unittest.mock import DEFAULT, patch
from uuid import uuid4

import pytest
from sqlalchemy import event, select

from dev.fakes.payment import PAYMENT_CONTROL
from roamlark.esims.models import EsimOrder


@pytest.fixture
def charge_spy(runtime):
    processor = runtime.adapters.payment_processor
    with patch.object(processor, "create_charge", wraps=processor.create_charge) as spy:
        yield spy


async def test_paid_order_has_its_activation_code(submit_order):
    order = (await submit_order()).json()

    assert order["status"] == "paid"
    assert order["activation"]["code"].startswith("LPA:1$rsp.example.com$")


@pytest.mark.parametrize(
    ("currency", "amount_minor", "wallet_amount"), [("JPY", 1440, "1440"), ("KWD", 3015, "3.015")]
)
async def test_wallet_and_charge_use_the_currency_exponent(
    create_user, create_client, submit_order, charge_spy, currency, amount_minor, wallet_amount
):
    client = await create_client(await create_user(currency=currency))

    checkout = (await client.get("/v1/esim-packages/pt-3gb-7d/checkout")).json()
    await submit_order(client, priceMinor=amount_minor, currency=currency)

    assert checkout["applePay"]["amount"] == wallet_amount
    assert charge_spy.call_args.kwargs["amount_minor"] == amount_minor


@pytest.mark.parametrize("fields", [{"priceMinor": 899}, {"priceMinor": 901}, {"currency": "USD"}])
async def test_other_price_is_refused_before_charging(submit_order, charge_spy, fields):
    response = await submit_order(**fields)

    assert response.json()["code"] == "esim_price_changed"
    charge_spy.assert_not_called()


async def test_unknown_package_is_refused(submit_order):
    assert (await submit_order(packageId="moon")).json()["code"] == "esim_package_not_found"


async def test_replay_with_a_new_token_charges_once(submit_order, charge_spy):
    order = (await submit_order()).json()

    assert (await submit_order(id=order["id"])).json() == order
    charge_spy.assert_called_once()


async def test_concurrent_duplicates_create_one_paid_order(submit_order, list_orders):
    order_id = str(uuid4())

    await asyncio.gather(*(submit_order(id=order_id) for _ in range(4)))

    assert [order["status"] for order in await list_orders()] == ["paid"]


async def test_second_checkout_resumes_the_pending_order(submit_order, dev_store, charge_spy):
    PAYMENT_CONTROL.set_value(dev_store, "timeout")
    pending_order = (await submit_order()).json()

    assert (await submit_order()).json()["id"] == pending_order["id"]
    charge_spy.assert_called_once()


async def test_checkout_names_an_unused_order_for_the_destination(client, submit_order):
    order = (await submit_order()).json()

    checkout = (await client.get("/v1/esim-packages/pt-1gb-7d/checkout")).json()

    assert checkout["unusedOrderId"] == order["id"]


async def test_id_of_another_users_order_is_refused(create_user, create_client, submit_order):
    order = (await submit_order()).json()

    response = await submit_order(await create_client(await create_user()), id=order["id"])

    assert response.status_code == 409


async def test_declined_order_has_no_esim(submit_order):
    order = (await submit_order(paymentToken="decline_1")).json()

    assert (order["failure"], order["activation"]) == ("payment_declined", None)


async def test_retry_replaces_a_declined_order_in_the_list(submit_order, list_orders, clock):
    await submit_order(paymentToken="decline_1")
    clock.advance_time(timedelta(minutes=1))

    await submit_order()

    assert [order["status"] for order in await list_orders()] == ["paid"]


async def test_payment_token_is_deleted_after_the_charge(submit_order, db):
    await submit_order()

    assert await db.scalar(select(EsimOrder.encrypted_payment_token)) is None


@pytest.fixture
def tasks_by_connection(runtime):
    """The task that holds each pooled connection. The game poller uses the same pool."""
    tasks = {}
    listeners = {
        "checkout": lambda connection, *_: tasks.update({connection: asyncio.current_task()}),
        "checkin": lambda connection, *_: tasks.pop(connection, None),
    }
    for name, listener in listeners.items():
        event.listen(runtime.engine.pool, name, listener)
    yield tasks
    for name, listener in listeners.items():
        event.remove(runtime.engine.pool, name, listener)


async def test_no_connection_is_held_during_the_charge(
    submit_order, tasks_by_connection, charge_spy
):
    connection_counts = []

    def record_connection_count(**_):
        connection_counts.append(list(tasks_by_connection.values()).count(asyncio.current_task()))
        return DEFAULT

    charge_spy.side_effect = record_connection_count

    await submit_order()

    assert connection_counts == [0]


async def test_nothing_is_charged_without_a_provisioner(
    start_app, create_client, user, submit_order, charge_spy
):
    client = await create_client(user, await start_app(esim_provisioner=None))

    assert (await submit_order(client)).json()["code"] == "esim_store_unavailable"
    charge_spy.assert_not_called()
