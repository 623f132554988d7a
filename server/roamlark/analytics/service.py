from datetime import date

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.analytics.models import DailyEventCount, EventName


async def record_event(db: AsyncSession, *, name: EventName, day: date) -> None:
    await db.execute(
        insert(DailyEventCount)
        .values(day=day, name=name, count=1)
        .on_conflict_do_update(
            index_elements=["day", "name"], set_={"count": DailyEventCount.count + 1}
        )
    )
