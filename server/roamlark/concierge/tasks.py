from datetime import timedelta

from sqlalchemy import update

from roamlark.concierge.models import RESERVATION_LIFETIME, Message, MessageStatus
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask


async def fail_abandoned_messages(runtime: Runtime) -> None:
    statement = (
        update(Message)
        .where(
            Message.status == MessageStatus.SENDING,
            Message.created_at <= runtime.clock.now() - RESERVATION_LIFETIME,
        )
        .values(status=MessageStatus.FAILED)
        .returning(Message.user_id)
    )
    async with runtime.open_transaction() as db:
        notify_after_commit(db, runtime, user_ids=await db.scalars(statement), topics=[Topic.CHAT])


TASKS = [PeriodicTask(fail_abandoned_messages, timedelta(seconds=15))]
