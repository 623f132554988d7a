from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import Coordinates
from roamlark.core.runtime import Runtime
from roamlark.places.models import Place
from roamlark.places.service import get_place
from roamlark.stars.check_in_rules import validate_age, validate_position, validate_travel
from roamlark.stars.ledger import POINTS_BY_KIND, award_stars
from roamlark.stars.models import CheckIn, StarEventKind
from roamlark.stars.passport import stamp_passport
from roamlark.stars.schemas import CheckInCreate, CheckInRead
from roamlark.users.service import lock_user


def get_local_date(place: Place, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(place.time_zone)).date()


def get_next_midnight(place: Place, local_date: date) -> datetime:
    return datetime.combine(local_date + timedelta(days=1), time(), ZoneInfo(place.time_zone))


async def create_check_in(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, request: CheckInCreate
) -> CheckInRead:
    """Award a visit. A replay, or another check-in on the place's same day, awards nothing."""
    place = await get_place(db, place_id=request.place_id)
    now = runtime.clock.now()
    # A phone whose clock is ahead must not claim the next day's visit.
    occurred_at = min(request.occurred_at, now)
    validate_age(occurred_at, now)
    validate_position(request.position, place)
    local_date = get_local_date(place, occurred_at)
    next_check_in_at = get_next_midnight(place, local_date)

    # The row lock prevents concurrent check-ins in two cities from both passing the speed check.
    await lock_user(db, user_id=user_id)
    await _validate_adjacent_check_ins(db, user_id=user_id, place=place, occurred_at=occurred_at)
    inserted_id = await db.scalar(
        insert(CheckIn)
        .values(
            user_id=user_id,
            place_id=place.id,
            local_date=local_date,
            request_id=request.id,
            occurred_at=occurred_at,
        )
        .on_conflict_do_nothing()
        .returning(CheckIn.request_id)
    )
    if inserted_id is None:
        return CheckInRead(points=0, next_check_in_at=next_check_in_at)

    await stamp_passport(db, user_id=user_id, place=place, visit_date=local_date)
    await award_stars(
        db,
        runtime,
        user_id=user_id,
        kind=StarEventKind.VISIT,
        ref_id=f"{place.id}/{local_date}",
        place_id=place.id,
    )
    return CheckInRead(
        points=POINTS_BY_KIND[StarEventKind.VISIT], next_check_in_at=next_check_in_at
    )


async def _validate_adjacent_check_ins(
    db: AsyncSession, *, user_id: UUID, place: Place, occurred_at: datetime
) -> None:
    # A queued check-in can arrive after a later one, so both neighbours in time are compared.
    check_ins = (
        select(CheckIn.occurred_at, Place.lat, Place.lng)
        .join(Place)
        .where(CheckIn.user_id == user_id)
        .limit(1)
    )
    previous_query = check_ins.where(CheckIn.occurred_at <= occurred_at).order_by(
        CheckIn.occurred_at.desc()
    )
    next_query = check_ins.where(CheckIn.occurred_at > occurred_at).order_by(CheckIn.occurred_at)
    for other_time, lat, lng in await db.execute(previous_query.union_all(next_query)):
        validate_travel(Coordinates(lat, lng), place, abs(occurred_at - other_time))
