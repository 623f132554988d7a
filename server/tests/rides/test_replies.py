import json
from datetime import timedelta
from uuid import UUID

import httpx
import pytest

from dev.fakes.ride import CALLBACK_SECRET, RIDE_CONTROL, send_reply
from roamlark.rides.replies import compute_signature


@pytest.fixture
async def reference(client, ride):
    """Book `ride`, and return the reference in the provider's link."""
    response = await client.post(f"/v1/rides/{ride.id}/booking", json={})
    return httpx.URL(response.json()["handoffUrl"]).params["reference"]


@pytest.fixture
def build_reply(anonymous_client, clock, reference):
    def build(status, secret=CALLBACK_SECRET):
        body = json.dumps({"reference": reference, "status": status, "externalRef": "A7"}).encode()
        timestamp = int(clock.now().timestamp())
        headers = {
            "Content-Type": "application/json",
            "Roamlark-Timestamp": str(timestamp),
            "Roamlark-Signature": compute_signature(secret, timestamp=timestamp, body=body),
        }
        return anonymous_client.build_request(
            "POST", "/v1/ride-replies", content=body, headers=headers
        )

    return build


@pytest.fixture
def read_ride(client, ride):
    async def read():
        return (await client.get(f"/v1/rides/{ride.id}")).json()

    return read


async def test_signed_reply_confirms_the_ride(anonymous_client, build_reply, read_ride):
    await anonymous_client.send(build_reply("confirmed"))

    ride = await read_ride()
    assert (ride["status"], ride["externalRef"]) == ("confirmed", "A7")


async def test_reply_with_another_secret_is_refused(anonymous_client, build_reply, read_ride):
    response = await anonymous_client.send(build_reply("confirmed", secret="another secret"))

    assert response.status_code == 403
    assert (await read_ride())["status"] == "requested"


async def test_reply_expires_after_five_minutes(anonymous_client, build_reply, clock):
    reply = build_reply("confirmed")
    clock.advance_time(timedelta(minutes=5, seconds=1))

    assert (await anonymous_client.send(reply)).status_code == 403


async def test_replayed_confirmation_does_not_undo_a_decline(anonymous_client, build_reply):
    confirmation = build_reply("confirmed")
    await anonymous_client.send(confirmation)
    await anonymous_client.send(build_reply("declined"))

    response = await anonymous_client.send(confirmation)

    assert response.json() == {"status": "cancelled"}


async def test_reply_does_not_confirm_a_later_booking(
    client, anonymous_client, ride, build_reply, read_ride
):
    cancelled = (await client.post(f"/v1/rides/{ride.id}/cancellation")).json()
    changes = {name: cancelled[name] for name in ("pickup", "dropoff", "passengerCount")}
    await client.put(f"/v1/rides/{ride.id}", json=changes | {"pickupAt": "2027-05-17T06:30"})
    await client.post(f"/v1/rides/{ride.id}/booking", json={})

    await anonymous_client.send(build_reply("confirmed"))

    assert (await read_ride())["status"] == "requested"


@pytest.mark.parametrize(
    ("mode", "expected_status"),
    [("confirm", "confirmed"), ("decline", "cancelled"), ("none", "requested")],
)
async def test_fake_provider_follows_its_control(
    app, dev_store, reference, read_ride, mode, expected_status
):
    RIDE_CONTROL.set_value(dev_store, mode)

    await send_reply(app, UUID(reference))

    assert (await read_ride())["status"] == expected_status
