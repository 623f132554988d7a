from datetime import timedelta

from sqlalchemy import delete

from roamlark.analytics.models import DailyEventCount
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask

RETENTION_PERIOD = timedelta(days=90)


async def delete_old_event_counts(runtime: Runtime) -> None:
    oldest_day = runtime.clock.now().date() - RETENTION_PERIOD
    async with runtime.open_transaction() as db:
        await db.execute(delete(DailyEventCount).where(DailyEventCount.day <= oldest_day))


TASKS = [PeriodicTask(delete_old_event_counts, timedelta(hours=1))]
