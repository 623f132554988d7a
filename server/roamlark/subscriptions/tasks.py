from datetime import timedelta

from sqlalchemy import select

from roamlark.core.runtime import Runtime
from roamlark.core.tasks import PeriodicTask, isolate_row_failure
from roamlark.subscriptions.models import Subscription
from roamlark.subscriptions.service import renew_or_end_subscription


async def review_expired_subscriptions(runtime: Runtime) -> None:
    async with runtime.open_transaction() as db:
        subscriptions = (
            await db.scalars(
                select(Subscription).where(Subscription.expires_at <= runtime.clock.now())
            )
        ).all()
    for subscription in subscriptions:
        with isolate_row_failure("subscription_review_failed"):
            await renew_or_end_subscription(runtime, subscription)


TASKS = [PeriodicTask(review_expired_subscriptions, timedelta(minutes=1))]
