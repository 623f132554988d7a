"""The contract of `PaymentProcessor`, for the fake and for the HTTP adapter in front of a mock."""

from uuid import uuid4

import pytest

from dev.fakes.payment import PAYMENT_CONTROL, REFUND_CONTROL
from roamlark.adapters.json_api import UnknownOutcomeError
from roamlark.adapters.payment import HttpPaymentProcessor
from tests.fixtures.mock_providers import PROVIDER_API, mount_mock_providers

CHARGE_KEY, REFUND_KEY, ORDER_ID = uuid4(), uuid4(), uuid4()
HTTP_PROCESSOR = HttpPaymentProcessor(PROVIDER_API, card_page_url="", apple_merchant_id=None)
STATUSES_BY_MODE = {"decline": "declined", "delayed": "pending", "fail": "failed"}


@pytest.fixture
def mock_providers(respx_mock, dev_store):
    def choose_status(collection):
        control = PAYMENT_CONTROL if collection == "charges" else REFUND_CONTROL
        return STATUSES_BY_MODE.get(control.get_value(dev_store), "succeeded")

    return mount_mock_providers(
        respx_mock,
        choose_status=choose_status,
        get_mode=lambda: PAYMENT_CONTROL.get_value(dev_store),
    )


@pytest.fixture(params=["http", "fake"])
def processor(request, mock_providers, runtime):
    return HTTP_PROCESSOR if request.param == "http" else runtime.adapters.payment_processor


async def create_charge(processor):
    return await processor.create_charge(
        key=CHARGE_KEY, order_id=ORDER_ID, token="approve_1", amount_minor=3015, currency="KWD"
    )


@pytest.mark.parametrize(("mode", "expected"), [("approve", "succeeded"), ("decline", "declined")])
async def test_charge_reports_its_outcome(processor, dev_store, mode, expected):
    PAYMENT_CONTROL.set_value(dev_store, mode)

    assert (await create_charge(processor)).status == expected


async def test_repeated_key_returns_the_first_outcome(processor, dev_store):
    await create_charge(processor)
    PAYMENT_CONTROL.set_value(dev_store, "decline")

    assert (await create_charge(processor)).status == "succeeded"


async def test_unknown_keys_are_not_found(processor):
    assert await processor.find_charge(key=CHARGE_KEY) is None
    assert await processor.find_refund(key=REFUND_KEY) is None


async def test_lookup_resolves_a_timeout(processor, dev_store):
    PAYMENT_CONTROL.set_value(dev_store, "timeout")

    with pytest.raises(UnknownOutcomeError):
        await create_charge(processor)

    assert (await processor.find_charge(key=CHARGE_KEY)).status == "succeeded"


async def test_outage_is_not_reported_as_a_missing_charge(processor, dev_store):
    PAYMENT_CONTROL.set_value(dev_store, "outage")

    with pytest.raises(UnknownOutcomeError):
        await processor.find_charge(key=CHARGE_KEY)


async def test_cancellation_blocks_a_late_charge(processor):
    await processor.cancel_charge(key=CHARGE_KEY)

    assert (await create_charge(processor)).status == "cancelled"


async def test_cancellation_leaves_a_settled_charge(processor):
    await create_charge(processor)

    assert (await processor.cancel_charge(key=CHARGE_KEY)).status == "succeeded"


@pytest.mark.parametrize(
    ("mode", "expected"), [("instant", "succeeded"), ("delayed", "pending"), ("fail", "failed")]
)
async def test_refund_reports_its_outcome(processor, dev_store, mode, expected):
    await create_charge(processor)
    REFUND_CONTROL.set_value(dev_store, mode)

    await processor.create_refund(key=REFUND_KEY, charge_key=CHARGE_KEY)

    assert (await processor.find_refund(key=REFUND_KEY)).status == expected


async def test_http_charge_sends_minor_units(mock_providers):
    await create_charge(HTTP_PROCESSOR)

    charge = mock_providers.records["charges"][CHARGE_KEY]
    assert (charge["amountMinor"], charge["currency"]) == (3015, "KWD")
