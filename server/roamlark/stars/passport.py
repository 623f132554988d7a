from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.cities import get_city
from roamlark.places.models import Place
from roamlark.places.schemas import CityRead
from roamlark.stars.models import PassportStamp
from roamlark.stars.schemas import PassportStampRead


async def stamp_passport(
    db: AsyncSession, *, user_id: UUID, place: Place, visit_date: date
) -> None:
    """Record the first visit to the city of `place`. A place outside any city gives no stamp."""
    if place.city_id is not None:
        await db.execute(
            insert(PassportStamp)
            .values(user_id=user_id, city_id=place.city_id, first_visit_date=visit_date)
            .on_conflict_do_nothing()
        )


async def list_stamps(db: AsyncSession, *, user_id: UUID) -> list[PassportStampRead]:
    stamps = await db.scalars(
        select(PassportStamp)
        .filter_by(user_id=user_id)
        .order_by(PassportStamp.first_visit_date.desc(), PassportStamp.city_id)
    )
    return [
        PassportStampRead(
            city=CityRead.model_validate(get_city(stamp.city_id)),
            first_visit_date=stamp.first_visit_date,
        )
        for stamp in stamps
    ]
