from celery import Celery

from roamlark.settings import Settings


def create_task_queue(settings: Settings) -> Celery:
    """Create a Celery app without tasks. The API sends through it; the worker adds the tasks."""
    celery_app = Celery("roamlark", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # A request must not wait for Redis to return; the task's next interval covers it.
            "max_retries": 0,
            # The next interval also replaces a lost message, so none needs redelivery. With this
            # emulation, Celery 5.7 exits if Redis stops while a message is unacknowledged.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
    )
    return celery_app
