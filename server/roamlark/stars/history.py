from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.models import Place
from roamlark.stars.models import StarEvent
from roamlark.stars.schemas import StarEventPage, StarEventRead
from roamlark.users.models import User


async def list_events(
    db: AsyncSession, *, user: User, limit: int, cursor: int | None = None
) -> StarEventPage:
    """Return the newest events that are older than the event with id `cursor`."""
    query = (
        select(StarEvent, func.coalesce(Place.name, User.display_name))
        .outerjoin(Place, Place.id == StarEvent.place_id)
        .outerjoin(User, User.id == StarEvent.referred_user_id)
        .where(StarEvent.user_id == user.id)
        .order_by(StarEvent.id.desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(StarEvent.id < cursor)
    rows = (await db.execute(query)).all()
    items = [
        StarEventRead(
            id=event.id,
            kind=event.kind,
            points=event.points,
            subject_name=subject_name,
            created_at=event.created_at.astimezone(ZoneInfo(user.time_zone)),
        )
        for event, subject_name in rows[:limit]
    ]
    return StarEventPage(items=items, next_cursor=items[-1].id if len(rows) > limit else None)
