"""Celery, and the one interval tick that starts all scheduled work."""

from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

from fantail.draws.tasks import advance_draws_task
from fantail.notifications.tasks import (
    broadcast_notifications_task,
    deliver_notifications_task,
    purge_notifications_task,
)
from fantail.settings import Settings
from fantail.settlement.tasks import start_settlements_task
from fantail.subscriptions.tasks import start_subscriptions_task
from fantail.wallet.tasks import reconcile_top_ups_task

TICK_INTERVAL_SECONDS = 5
TICK_EXPIRY_SECONDS = 60

# Each task asks the database what is due, so a lost or repeated message changes nothing.
TICK_TASKS = (
    advance_draws_task,
    start_settlements_task,
    start_subscriptions_task,
    broadcast_notifications_task,
    deliver_notifications_task,
    purge_notifications_task,
    reconcile_top_ups_task,
)


@shared_task(name="scheduler.run_tick")
def run_tick() -> None:
    for task in TICK_TASKS:
        task.apply_async(expires=TICK_EXPIRY_SECONDS)


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("fantail", task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        broker_connection_max_retries=None,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        beat_schedule={
            "tick": {
                "task": run_tick.name,
                "schedule": TICK_INTERVAL_SECONDS,
                "options": {"expires": TICK_EXPIRY_SECONDS},
            }
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
