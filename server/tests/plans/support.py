from datetime import UTC, datetime, time
from uuid import uuid4

from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind
from roamlark.rides.models import RideRequest, RideStatus
from tests.fixtures.api import START_TIME
from tests.fixtures.places import LISBON_ID


def build_note(text, at=None, **fields):
    return NewItem(ItemKind.NOTE, note=text, time=at and time.fromisoformat(at), **fields)


def build_stop(place, at=None, **fields):
    return NewItem(ItemKind.PLACE, place_id=place.id, time=at and time.fromisoformat(at), **fields)


def build_ride_item(ride):
    return NewItem(ItemKind.RIDE, ride_id=ride.id)


def build_ride(user, status=RideStatus.CONFIRMED):
    """Return a ride at 18:00 in Lisbon on the clock's date."""
    return RideRequest(
        user_id=user.id,
        status=status,
        pickup="Rua da Madalena 12",
        dropoff="Travessa do Cabral 5",
        pickup_at=datetime(2027, 5, 14, 17, 0, tzinfo=UTC),
        city_id=LISBON_ID,
        time_zone="Europe/Lisbon",
        created_at=START_TIME,
    )


def build_note_body(text, **fields):
    return {"id": str(uuid4()), "day": 1, "kind": "note", "note": text, **fields}


def list_notes_by_day(response):
    return [[item["note"] for item in day["items"]] for day in response.json()["days"]]


async def get_detail(client, plan):
    return (await client.get(f"/v1/plans/{plan.id}")).raise_for_status().json()


async def list_day_items(client, plan, day=1):
    return (await get_detail(client, plan))["days"][day - 1]["items"]


async def answer_invitation(client, token, rsvp="going", **fields):
    return await client.put(f"/v1/invitations/{token}/answer", json={"rsvp": rsvp, **fields})


async def invite_guest(client, plan, name="Tomás"):
    """Return the guest's id and the token of their personal link."""
    guest_id = str(uuid4())
    response = await client.post(f"/v1/plans/{plan.id}/guests", json={"id": guest_id, "name": name})
    [guest] = [guest for guest in response.json()["guests"] if guest["id"] == guest_id]
    return guest_id, guest["invitationUrl"].rpartition("/")[2]
