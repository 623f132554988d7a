"""Replays past trips through the real services, so that the ledger, stamps and stage agree."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes.clock import FrozenClock
from dev.logins import Login, get_or_create_login_user
from dev.receipt_images import draw_receipt, encode_jpeg, generate_sale
from roamlark.core.runtime import Runtime, open_runtime
from roamlark.places.categories import Category
from roamlark.places.cities import search_cities
from roamlark.places.models import Place
from roamlark.stars.check_ins import create_check_in
from roamlark.stars.models import Companion, Receipt, RejectionReason, ReviewReason
from roamlark.stars.receipts.decisions import approve_receipt, reject_receipt, request_review
from roamlark.stars.receipts.storage import write_private_file
from roamlark.stars.referrals import apply_referral
from roamlark.stars.schemas import CheckInCreate, DevicePosition
from roamlark.users.models import User


@dataclass(frozen=True)
class PastTrip:
    city_name: str
    age_days: int
    visit_count: int
    friend_name: str | None = None
    rejection_reason: RejectionReason | None = None
    review_reason: ReviewReason | None = None


PAST_TRIPS = [
    PastTrip("Tokyo", age_days=190, visit_count=7, friend_name="Amara"),
    PastTrip("New York", age_days=110, visit_count=5),
    PastTrip(
        "Paris",
        age_days=45,
        visit_count=5,
        friend_name="Tomás",
        rejection_reason=RejectionReason.UNREADABLE,
    ),
    PastTrip("Barcelona", age_days=5, visit_count=3, review_reason=ReviewReason.TOTAL_NOT_FOUND),
    PastTrip("Lisbon", age_days=1, visit_count=1, friend_name="Inês"),
]


async def seed_stars(runtime: Runtime, user: User) -> None:
    """Give `user` 420 Stars from visits, receipts and referrals, unless they have any."""
    if user.star_balance > 0:
        return
    now = runtime.clock.now()
    clock = FrozenClock(now)
    async with (
        open_runtime(runtime.settings, replace(runtime.adapters, clock=clock)) as past_runtime,
        past_runtime.open_transaction() as db,
    ):
        for trip in PAST_TRIPS:
            clock.set_time(now - timedelta(days=trip.age_days))
            await _replay_trip(db, past_runtime, user, trip)
        companion = await db.get_one(Companion, user.id)
        companion.celebrated_stage = companion.stage


async def _replay_trip(db: AsyncSession, runtime: Runtime, user: User, trip: PastTrip) -> None:
    if trip.friend_name:
        login = Login(email=f"{uuid4().hex}@example.com", display_name=trip.friend_name)
        friend = await get_or_create_login_user(db, runtime, login)
        await apply_referral(db, runtime, code=user.referral_code, new_user=friend)

    [city] = search_cities(trip.city_name, limit=1)
    places = select(Place).filter_by(city_id=city.id).order_by(Place.quality_score.desc(), Place.id)
    for restaurant in await db.scalars(places.filter_by(category=Category.RESTAURANT).limit(1)):
        await _create_receipt(db, runtime, user, trip, restaurant)
    for index, place in enumerate(await db.scalars(places.limit(trip.visit_count))):
        occurred_at = runtime.clock.now() - timedelta(hours=index)
        position = DevicePosition(lat=place.lat, lng=place.lng, accuracy_meters=5, is_mocked=False)
        request = CheckInCreate(
            id=uuid4(), place_id=place.id, position=position, occurred_at=occurred_at
        )
        await create_check_in(db, runtime, user_id=user.id, request=request)


async def _create_receipt(
    db: AsyncSession, runtime: Runtime, user: User, trip: PastTrip, place: Place
) -> None:
    receipt_id = uuid4()
    image_path = f"{user.id}/{receipt_id}.jpg"
    content = encode_jpeg(draw_receipt(generate_sale(place.name)))
    write_private_file(runtime.settings.receipt_directory / image_path, content)
    db.add(
        Receipt(
            id=receipt_id,
            user_id=user.id,
            place_id=place.id,
            image_path=image_path,
            created_at=runtime.clock.now(),
        )
    )
    if trip.rejection_reason:
        await reject_receipt(db, runtime, receipt_id=receipt_id, reason=trip.rejection_reason)
    elif trip.review_reason:
        await request_review(db, runtime, receipt_id=receipt_id, reason=trip.review_reason)
    else:
        await approve_receipt(db, runtime, receipt_id=receipt_id)
