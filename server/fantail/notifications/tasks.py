from celery import shared_task

from fantail.database import get_session
from fantail.notifications.broadcasts import add_jackpot_reminders, announce_next_result
from fantail.notifications.delivery import deliver_next_batch
from fantail.notifications.service import purge_old_notifications
from fantail.task_batches import run_batches


@shared_task(name="notifications.broadcast")
def broadcast_notifications_task() -> None:
    add_jackpot_reminders()
    get_session().commit()
    while announce_next_result():
        get_session().commit()


@shared_task(name="notifications.deliver")
def deliver_notifications_task(deadline: float | None = None) -> None:
    run_batches(deliver_notifications_task, deliver_next_batch, deadline)


@shared_task(name="notifications.purge")
def purge_notifications_task() -> None:
    purge_old_notifications()
    get_session().commit()
