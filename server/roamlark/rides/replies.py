"""The provider's signed callback.

A replay has no effect: the signature expires, a reply only moves a booking forward, and a ride that
is booked again has a new reference.
"""

import hashlib
import hmac

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import NotFoundError
from roamlark.core.runtime import Runtime
from roamlark.rides.errors import InvalidSignatureError
from roamlark.rides.models import RideRequest, RideStatus
from roamlark.rides.schemas import RideReply
from roamlark.rides.service import notify_ride_change

SIGNATURE_TOLERANCE_SECONDS = 300


def compute_signature(secret: str, *, timestamp: int, body: bytes) -> str:
    return hmac.new(secret.encode(), f"{timestamp}.".encode() + body, hashlib.sha256).hexdigest()


def verify_signature(runtime: Runtime, *, timestamp: int, body: bytes, signature: str) -> None:
    provider = runtime.adapters.ride_provider
    if provider is None or provider.callback_secret is None:
        raise InvalidSignatureError("no ride callback secret is configured")
    expected_signature = compute_signature(provider.callback_secret, timestamp=timestamp, body=body)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise InvalidSignatureError("signature does not match the timestamp and body")
    if abs(runtime.clock.now().timestamp() - timestamp) > SIGNATURE_TOLERANCE_SECONDS:
        raise InvalidSignatureError(f"{timestamp=} is outside {SIGNATURE_TOLERANCE_SECONDS=}")


async def apply_reply(db: AsyncSession, runtime: Runtime, *, reply: RideReply) -> RideRequest:
    ride = await db.scalar(
        select(RideRequest)
        .where(RideRequest.booking_reference == reply.reference)
        .with_for_update()
    )
    if ride is None:
        raise NotFoundError(f"no booking has reference={reply.reference}")

    is_declined = reply.status == "declined"
    next_status = RideStatus.CANCELLED if is_declined else RideStatus.CONFIRMED
    if ride.status not in (next_status, RideStatus.CANCELLED):
        ride.status = next_status
        ride.is_declined = is_declined
        ride.external_ref = reply.external_ref or ride.external_ref
        ride.provider_note = reply.note
        notify_ride_change(db, runtime, ride)
    return ride
