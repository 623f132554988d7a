from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fakes.esim_catalogue import build_sample_catalogue
from dev.fakes.payment import REFUND_CONTROL
from roamlark.esims.catalogue import replace_catalogue
from roamlark.esims.tasks import reconcile_esim_orders

DESTINATION_IDS = {"de", "gb", "gr", "it", "jp", "nl", "pt", "tr", "ua", "europe", "worldwide"}


@pytest.fixture(autouse=True)
async def prepare_store(runtime, dev_store):
    REFUND_CONTROL.set_value(dev_store, "instant")
    destinations = [
        item for item in build_sample_catalogue().destinations if item.id in DESTINATION_IDS
    ]
    async with runtime.open_transaction() as db:
        await replace_catalogue(db, destinations=destinations, now=runtime.clock.now())


@pytest.fixture
def submit_order(client):
    """Order 3 GB for Portugal at €9.00 with an approved card, and return the response."""

    async def submit(client=client, **fields):
        body = {
            "id": str(uuid4()),
            "packageId": "pt-3gb-7d",
            "priceMinor": 900,
            "currency": "EUR",
            "paymentToken": f"approve_{uuid4()}",
        }
        return await client.post("/v1/esim-orders", json=body | fields)

    return submit


@pytest.fixture
def list_orders(client):
    async def fetch():
        return (await client.get("/v1/esim-orders")).json()

    return fetch


@pytest.fixture
def reconcile_orders(runtime):
    async def reconcile(after=timedelta(seconds=5)):
        runtime.clock.advance_time(after)
        await reconcile_esim_orders(runtime)

    return reconcile
