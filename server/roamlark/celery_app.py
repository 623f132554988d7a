import asyncio

import structlog
from celery import Celery

import roamlark.models  # noqa: F401 (registers the targets of all foreign keys)
from roamlark.account_deletion import tasks as account_deletion_tasks
from roamlark.adapters.container import Adapters
from roamlark.analytics import tasks as analytics_tasks
from roamlark.auth import tasks as auth_tasks
from roamlark.concierge import tasks as concierge_tasks
from roamlark.core.runtime import open_runtime
from roamlark.core.task_queue import create_task_queue
from roamlark.core.tasks import PeriodicTask
from roamlark.esims import tasks as esims_tasks
from roamlark.settings import Settings
from roamlark.stars import tasks as stars_tasks
from roamlark.subscriptions import tasks as subscriptions_tasks

TASKS = [
    *account_deletion_tasks.TASKS,
    *analytics_tasks.TASKS,
    *auth_tasks.TASKS,
    *concierge_tasks.TASKS,
    *esims_tasks.TASKS,
    *stars_tasks.TASKS,
    *subscriptions_tasks.TASKS,
]

logger = structlog.get_logger()


def create_celery_app(settings: Settings, adapters: Adapters) -> Celery:
    celery_app = create_task_queue(settings)

    async def run_task(task: PeriodicTask) -> None:
        async with open_runtime(settings, adapters) as runtime:
            await task.run(runtime)

    def register_task(task: PeriodicTask) -> None:
        def run_in_event_loop() -> None:
            try:
                asyncio.run(run_task(task))
            except Exception:
                # Celery would log the exception's message, which can quote a row.
                logger.exception("task_failed", task=task.name)

        celery_task = celery_app.task(run_in_event_loop, name=task.name, shared=False)
        # `expires` discards the runs that accumulate while no worker is available.
        celery_app.add_periodic_task(
            task.interval, celery_task.s(), expires=task.interval.total_seconds()
        )

    for task in TASKS:
        register_task(task)
    return celery_app
