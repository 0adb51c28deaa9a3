from celery import shared_task
from kombu.exceptions import OperationalError

from fantail.accounts.password_reset import send_reset_code
from fantail.errors import ServiceError
from fantail.services import get_settings

# Flask-Mail sets no socket timeout.
SEND_TIME_LIMIT_SECONDS = 30
QUEUE_EXPIRY_SECONDS = 600


@shared_task(
    name="accounts.send_reset_code",
    autoretry_for=(OSError,),
    retry_backoff=5,
    time_limit=SEND_TIME_LIMIT_SECONDS,
)
def send_reset_code_task(email: str) -> None:
    send_reset_code(email)


def queue_reset_code(email: str) -> None:
    """Leave the lookup to the worker, so that neither response nor timing reveals an account."""
    if get_settings().mail_default_sender is None:
        raise ServiceError(503, "mail_unavailable", "MAIL_DEFAULT_SENDER is not set.")
    try:
        send_reset_code_task.apply_async((email,), expires=QUEUE_EXPIRY_SECONDS, retry=False)
    except OperationalError as error:
        raise ServiceError(503, "mail_unavailable", "The task queue is unreachable.") from error
