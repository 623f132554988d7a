from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.plans.changes import save_ride_change
from roamlark.rides import drivers, options, replies, service
from roamlark.rides.cards import build_ride_read
from roamlark.rides.schemas import (
    MAX_LOCATION_TEXT_LENGTH,
    RideBookingCreate,
    RideDriverRead,
    RideLocationOption,
    RideRead,
    RideReply,
    RideReplyResult,
    RideUpdate,
)

router = APIRouter(tags=["rides"])


@router.get("/rides/{ride_id}")
async def get_ride(
    ride_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> RideRead:
    ride = await service.get_ride(db, ride_id=ride_id, user_id=user.id)
    return build_ride_read(ride, runtime)


@router.put("/rides/{ride_id}")
async def update_ride(
    ride_id: UUID, body: RideUpdate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> RideRead:
    ride = await service.update_ride(db, runtime, ride_id=ride_id, user_id=user.id, changes=body)
    await save_ride_change(db, runtime, ride_id=ride.id)
    return build_ride_read(ride, runtime)


@router.post("/rides/{ride_id}/booking")
async def book_ride(
    ride_id: UUID,
    body: RideBookingCreate,
    user: AuthenticatedUser,
    db: Database,
    runtime: AppRuntime,
) -> RideRead:
    ride = await service.book_ride(
        db, runtime, ride_id=ride_id, user_id=user.id, driver_id=body.driver_id
    )
    await save_ride_change(db, runtime, ride_id=ride.id)
    return build_ride_read(ride, runtime)


@router.post("/rides/{ride_id}/cancellation")
async def cancel_ride(
    ride_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> RideRead:
    ride = await service.cancel_ride(db, runtime, ride_id=ride_id, user_id=user.id)
    await save_ride_change(db, runtime, ride_id=ride.id)
    return build_ride_read(ride, runtime)


@router.get("/rides/{ride_id}/drivers")
async def list_ride_drivers(
    ride_id: UUID, user: AuthenticatedUser, db: Database
) -> list[RideDriverRead]:
    ride = await service.get_ride(db, ride_id=ride_id, user_id=user.id)
    return await drivers.list_drivers(db, ride=ride)


@router.get("/rides/{ride_id}/locations")
async def list_ride_locations(
    ride_id: UUID,
    user: AuthenticatedUser,
    db: Database,
    query: Annotated[str, Query(max_length=MAX_LOCATION_TEXT_LENGTH)] = "",
) -> list[RideLocationOption]:
    ride = await service.get_ride(db, ride_id=ride_id, user_id=user.id)
    return await options.list_location_options(db, ride=ride, text=query.strip())


@router.post("/ride-replies")
async def receive_ride_reply(
    body: RideReply,
    roamlark_timestamp: Annotated[int, Header(ge=0, lt=2**40)],
    roamlark_signature: Annotated[str, Header(max_length=64)],
    request: Request,
    db: Database,
    runtime: AppRuntime,
) -> RideReplyResult:
    """The ride provider's callback. Its signature takes the place of a session token."""
    replies.verify_signature(
        runtime,
        timestamp=roamlark_timestamp,
        body=await request.body(),
        signature=roamlark_signature,
    )
    ride = await replies.apply_reply(db, runtime, reply=body)
    await save_ride_change(db, runtime, ride_id=ride.id)
    return RideReplyResult(status=ride.status)
