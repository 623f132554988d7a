"""A ride provider with model-written sample fares. It replies through the API's signed callback.

The replies come from a task of the dev router's lifespan, so an app without that router gets none.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from html import escape
from pathlib import Path
from uuid import UUID

import httpx
import structlog
from fastapi import APIRouter, FastAPI, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ride import RideProvider, create_ride_provider
from roamlark.core.clock import Clock
from roamlark.core.runtime import Runtime
from roamlark.rides.fares import load_fare_table
from roamlark.rides.models import RideRequest, RideStatus
from roamlark.rides.replies import compute_signature
from roamlark.rides.schemas import RideReply
from roamlark.settings import Settings

RIDE_CONTROL = Control("ride", "Ride provider's reply", ("confirm", "decline", "none"))
CONTROLS = [RIDE_CONTROL]
PROVIDER_NAME = "Tejo Cars"
CALLBACK_SECRET = "development-only-ride-callback-secret"
SAMPLE_FARES_PATH = Path(__file__).with_name("sample_fares.json")
POLL_INTERVAL_SECONDS = 1.5

logger = structlog.get_logger()


def create_fake_ride_provider(settings: Settings, store: DevStore, clock: Clock) -> RideProvider:
    return create_ride_provider(settings) or RideProvider(
        name=PROVIDER_NAME,
        link_template=(
            f"{settings.public_url}/dev/rides/booking?reference={{reference}}"
            "&pickup={pickup_address}&dropoff={dropoff_address}&time={pickup_time}"
        ),
        fare_table=load_fare_table(SAMPLE_FARES_PATH),
        callback_secret=CALLBACK_SECRET,
    )


async def send_reply(app: FastAPI, reference: UUID) -> None:
    """Answer the booking `reference` as `RIDE_CONTROL` says."""
    runtime: Runtime = app.state.runtime
    mode = RIDE_CONTROL.get_value(DevStore(runtime.settings))
    if mode == "none":
        return
    body = _build_reply(reference, mode).model_dump_json(by_alias=True).encode()
    timestamp = int(runtime.clock.now().timestamp())
    headers = {
        "Content-Type": "application/json",
        "Roamlark-Timestamp": str(timestamp),
        "Roamlark-Signature": compute_signature(CALLBACK_SECRET, timestamp=timestamp, body=body),
    }
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        url = f"{runtime.settings.public_url}/v1/ride-replies"
        (await client.post(url, content=body, headers=headers)).raise_for_status()


def _build_reply(reference: UUID, mode: str) -> RideReply:
    if mode == "decline":
        return RideReply(reference=reference, status="declined", note="No cars are free then.")
    return RideReply(
        reference=reference,
        status="confirmed",
        external_ref=f"TC-{reference.hex[:5].upper()}",
        note="Rui will meet you in a black estate car.",
    )


async def _list_pending_references(runtime: Runtime) -> set[UUID]:
    async with runtime.open_transaction() as db:
        references = await db.scalars(
            select(RideRequest.booking_reference).where(
                RideRequest.status == RideStatus.REQUESTED,
                RideRequest.provider_name == PROVIDER_NAME,
            )
        )
    return {reference for reference in references if reference}


async def _reply_to_bookings(app: FastAPI) -> None:
    """Answer each booking on the second poll that finds it, so that "requested" can be seen."""
    previous_references: set[UUID] = set()
    while True:
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
        try:
            references = await _list_pending_references(app.state.runtime)
            for reference in references & previous_references:
                await send_reply(app, reference)
            previous_references = references
        except Exception:
            logger.exception("fake_ride_reply_failed")


@asynccontextmanager
async def run_reply_task(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(_reply_to_bookings(app))
    yield
    task.cancel()


router = APIRouter(lifespan=run_reply_task)


@router.get("/dev/rides/booking")
async def show_fake_booking_page(request: Request) -> HTMLResponse:
    rows = "".join(
        f"<dt>{escape(name)}</dt><dd>{escape(value)}</dd>"
        for name, value in request.query_params.items()
    )
    return HTMLResponse(
        '<meta name="viewport" content="width=device-width">'
        f"<h1>{PROVIDER_NAME} (stand-in)</h1><dl>{rows}</dl>"
        "<p>Return to Roamlark. The reply arrives in a few seconds.</p>"
    )
