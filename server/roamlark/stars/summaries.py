"""Builds the responses of the Stars screen and of a place's reward tiles."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.prices import get_price_symbol
from roamlark.places.service import get_place
from roamlark.stars.check_in_rules import CHECK_IN_RADIUS_METERS, MAX_ACCURACY_METERS
from roamlark.stars.check_ins import get_local_date, get_next_midnight
from roamlark.stars.history import list_events
from roamlark.stars.ledger import POINTS_BY_KIND, STAGE_THRESHOLDS
from roamlark.stars.models import CheckIn, Companion, PriceReport
from roamlark.stars.passport import list_stamps
from roamlark.stars.price_reports import can_report_price
from roamlark.stars.receipts.service import list_receipts
from roamlark.stars.referrals import DAILY_REFERRAL_LIMIT
from roamlark.stars.schemas import CompanionRead, PlaceRewardsRead, StarRulesRead, StarsRead
from roamlark.users.models import User

RECENT_ITEM_COUNT = 3
RULES = StarRulesRead(
    points=POINTS_BY_KIND,
    stage_thresholds=STAGE_THRESHOLDS,
    check_in_radius_meters=CHECK_IN_RADIUS_METERS,
    max_accuracy_meters=MAX_ACCURACY_METERS,
    daily_referral_limit=DAILY_REFERRAL_LIMIT,
)


async def build_stars_summary(db: AsyncSession, runtime: Runtime, *, user: User) -> StarsRead:
    event_page = await list_events(db, user=user, limit=RECENT_ITEM_COUNT)
    receipt_page = await list_receipts(db, user=user, limit=RECENT_ITEM_COUNT)
    return StarsRead(
        balance=user.star_balance,
        companion=CompanionRead.model_validate(await db.get_one(Companion, user.id)),
        referral_code=user.referral_code,
        referral_url=f"{runtime.settings.public_url}/referrals/{user.referral_code}",
        recent_events=event_page.items,
        recent_receipts=receipt_page.items,
        stamps=await list_stamps(db, user_id=user.id),
        rules=RULES,
    )


async def build_place_rewards(
    db: AsyncSession, runtime: Runtime, *, user: User, place_id: str
) -> PlaceRewardsRead:
    place = await get_place(db, place_id=place_id)
    today = get_local_date(place, runtime.clock.now())
    check_in = await db.get(CheckIn, (user.id, place.id, today))
    price_report = await db.get(PriceReport, (place.id, user.id))
    receipt_page = await list_receipts(db, user=user, place_id=place.id, limit=1)
    return PlaceRewardsRead(
        next_check_in_at=get_next_midnight(place, today) if check_in else None,
        latest_receipt=receipt_page.items[0] if receipt_page.items else None,
        can_report_price=await can_report_price(db, user_id=user.id, place_id=place.id),
        own_price_level=price_report.price_level if price_report else None,
        price_symbol=get_price_symbol(place.country_code),
    )
