from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, UploadFile

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.errors import ForbiddenError
from roamlark.core.rate_limits import RateLimit
from roamlark.stars import check_ins, companions, history, price_reports, referrals, summaries
from roamlark.stars.receipts import service as receipts
from roamlark.stars.schemas import (
    MAX_REFERRAL_INPUT_LENGTH,
    CelebrationCreate,
    CelebrationRead,
    CheckInCreate,
    CheckInRead,
    CompanionRead,
    CompanionUpdate,
    PlaceRewardsRead,
    PriceReportUpdate,
    ReceiptPage,
    ReceiptRead,
    ReferralCodeRead,
    StarEventPage,
    StarsRead,
)
from roamlark.users.models import User

PAGE_SIZE = 30
MAX_EVENT_ID = 2**53
REFERRAL_LOOKUP_LIMIT = RateLimit("referral_lookups", "30/hour")
# Refused and repeated uploads are decoded too, but do not count towards the daily receipt limit.
UPLOAD_ATTEMPT_LIMIT = RateLimit("receipt_uploads", "60/hour")

router = APIRouter(tags=["stars"])


async def get_onboarded_user(user: AuthenticatedUser) -> User:
    if not user.is_onboarded:
        raise ForbiddenError(f"user_id={user.id} has not completed Onboarding")
    return user


OnboardedUser = Annotated[User, Depends(get_onboarded_user)]


@router.get("/stars")
async def get_stars(user: OnboardedUser, db: Database, runtime: AppRuntime) -> StarsRead:
    return await summaries.build_stars_summary(db, runtime, user=user)


@router.get("/stars/events")
async def list_star_events(
    user: OnboardedUser,
    db: Database,
    cursor: Annotated[int | None, Query(ge=1, le=MAX_EVENT_ID)] = None,
) -> StarEventPage:
    return await history.list_events(db, user=user, limit=PAGE_SIZE, cursor=cursor)


@router.patch("/companion")
async def update_companion(
    body: CompanionUpdate, user: OnboardedUser, db: Database, runtime: AppRuntime
) -> CompanionRead:
    companion = await companions.rename_companion(db, runtime, user_id=user.id, name=body.name)
    return CompanionRead.model_validate(companion)


@router.post("/companion/celebrations")
async def claim_celebration(
    body: CelebrationCreate, user: OnboardedUser, db: Database, runtime: AppRuntime
) -> CelebrationRead:
    return await companions.claim_celebration(db, runtime, user_id=user.id, stage=body.stage)


@router.post("/check-ins")
async def create_check_in(
    body: CheckInCreate, user: OnboardedUser, db: Database, runtime: AppRuntime
) -> CheckInRead:
    return await check_ins.create_check_in(db, runtime, user_id=user.id, request=body)


@router.get("/places/{place_id}/rewards")
async def get_place_rewards(
    place_id: str, user: OnboardedUser, db: Database, runtime: AppRuntime
) -> PlaceRewardsRead:
    return await summaries.build_place_rewards(db, runtime, user=user, place_id=place_id)


@router.put("/places/{place_id}/price-report", status_code=204)
async def save_price_report(
    place_id: str, body: PriceReportUpdate, user: OnboardedUser, db: Database
) -> None:
    await price_reports.save_price_report(
        db, user_id=user.id, place_id=place_id, price_level=body.price_level
    )


@router.put("/places/{place_id}/receipts/{receipt_id}")
async def upload_receipt(
    place_id: str,
    receipt_id: UUID,
    image: UploadFile,
    user: OnboardedUser,
    db: Database,
    runtime: AppRuntime,
) -> ReceiptRead:
    await runtime.rate_limiter.consume(UPLOAD_ATTEMPT_LIMIT, str(user.id))
    return await receipts.create_receipt(
        db, runtime, user=user, place_id=place_id, receipt_id=receipt_id, content=await image.read()
    )


@router.get("/receipts")
async def list_receipts(
    user: OnboardedUser, db: Database, cursor: UUID | None = None
) -> ReceiptPage:
    return await receipts.list_receipts(db, user=user, limit=PAGE_SIZE, cursor=cursor)


@router.get("/referral-codes/{code}")
async def check_referral_code(
    code: Annotated[str, Path(max_length=MAX_REFERRAL_INPUT_LENGTH)],
    user: AuthenticatedUser,
    db: Database,
    runtime: AppRuntime,
) -> ReferralCodeRead:
    await runtime.rate_limiter.consume(REFERRAL_LOOKUP_LIMIT, str(user.id))
    return ReferralCodeRead(is_valid=await referrals.is_valid_code(db, code=code, new_user=user))
