import math
from datetime import timedelta
from uuid import uuid4

import pytest

from dev.receipt_images import draw_receipt, encode_jpeg, generate_sale
from roamlark.core.geometry import EARTH_RADIUS_METERS
from roamlark.stars.receipts.reading import read_due_receipts


@pytest.fixture
async def place(create_place):
    return await create_place(name="Taberna do Arco")


@pytest.fixture
def get_stars(client):
    async def get(client=client):
        return (await client.get("/v1/stars")).json()

    return get


@pytest.fixture
def post_check_in(client, clock):
    """Check in from `distance_meters` north of `place`."""

    async def post(place, *, distance_meters=100, position=None, client=client, **fields):
        body = {
            "id": str(uuid4()),
            "placeId": place.id,
            "occurredAt": clock.now().isoformat(),
            "position": {
                "lat": place.lat + math.degrees(distance_meters / EARTH_RADIUS_METERS),
                "lng": place.lng,
                "accuracyMeters": 10,
                "isMocked": False,
                **(position or {}),
            },
        }
        return await client.post("/v1/check-ins", json=body | fields)

    return post


@pytest.fixture(scope="session")
def receipt_photo():
    return encode_jpeg(draw_receipt(generate_sale("Taberna do Arco")))


@pytest.fixture
def upload_receipt(client, place, receipt_photo):
    async def upload(content=receipt_photo, *, receipt_id=None, client=client):
        return await client.put(
            f"/v1/places/{place.id}/receipts/{receipt_id or uuid4()}",
            files={"image": ("photo.jpg", content, "image/jpeg")},
        )

    return upload


@pytest.fixture
def get_latest_receipt(client):
    async def get(client=client):
        return (await client.get("/v1/receipts")).json()["items"][0]

    return get


@pytest.fixture
def upload_and_read(client, runtime, clock, upload_receipt, get_latest_receipt, receipt_photo):
    """Upload a receipt, run the reading job, and return the receipt as the app sees it."""

    async def run(content=receipt_photo, *, client=client):
        clock.advance_time(timedelta(seconds=1))
        await upload_receipt(content, client=client)
        await read_due_receipts(runtime)
        return await get_latest_receipt(client)

    return run
