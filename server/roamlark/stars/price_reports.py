from statistics import median_high
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ForbiddenError
from roamlark.places.models import Place
from roamlark.stars.models import CheckIn, PriceReport, Receipt, ReceiptStatus

MIN_REPORT_COUNT = 3


class VisitRequiredError(ForbiddenError):
    code = "visit_required"


async def can_report_price(db: AsyncSession, *, user_id: UUID, place_id: str) -> bool:
    has_check_in = exists().where(CheckIn.user_id == user_id, CheckIn.place_id == place_id)
    has_receipt = exists().where(
        Receipt.user_id == user_id,
        Receipt.place_id == place_id,
        Receipt.status == ReceiptStatus.APPROVED,
    )
    return bool(await db.scalar(select(has_check_in | has_receipt)))


async def save_price_report(
    db: AsyncSession, *, user_id: UUID, place_id: str, price_level: int
) -> None:
    if not await can_report_price(db, user_id=user_id, place_id=place_id):
        raise VisitRequiredError(f"{user_id=} has no check-in or approved receipt at the place")
    await db.execute(
        insert(PriceReport)
        .values(place_id=place_id, user_id=user_id, price_level=price_level)
        .on_conflict_do_update(
            index_elements=[PriceReport.place_id, PriceReport.user_id],
            set_={PriceReport.price_level: price_level},
        )
    )
    await update_reported_price(db, place_id=place_id)


async def update_reported_price(db: AsyncSession, *, place_id: str) -> None:
    # Locking before reading makes the last of several concurrent reports see all the others.
    place = await db.get_one(
        Place, place_id, with_for_update={"key_share": True}, populate_existing=True
    )
    levels = (await db.scalars(select(PriceReport.price_level).filter_by(place_id=place_id))).all()
    place.reported_price_level = median_high(levels) if len(levels) >= MIN_REPORT_COUNT else None
    await db.flush()
