"""Advisory locks that keep each kind of notification work on one worker at a time."""

from enum import StrEnum

from sqlalchemy import func, select

from fantail.database import get_session


class JobLock(StrEnum):
    REMINDERS = "notifications:reminders"
    RESULTS = "notifications:results"
    DELIVERY = "notifications:delivery"


def try_job_lock(lock: JobLock) -> bool:
    """Take `lock` until the transaction ends, or return False if another transaction holds it."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtext(lock.value)))
    return bool(get_session().scalar(statement))
