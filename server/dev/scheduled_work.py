"""Runs due subscriptions and notifications to completion, beside any Celery worker."""

import time

from sqlalchemy import func, select

from fantail.database import get_session
from fantail.draws.models import SalesSuspension
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import TICKET_GAME_CODES
from fantail.notifications.broadcasts import add_jackpot_reminders, announce_next_result
from fantail.notifications.delivery import deliver_next_batch
from fantail.notifications.locks import JobLock
from fantail.subscriptions.purchases import buy_next_batch, select_due_subscriptions

POLL_SECONDS = 0.05


def buy_due_tickets() -> None:
    while _has_due_subscriptions():
        if not buy_next_batch():
            time.sleep(POLL_SECONDS)


def _has_due_subscriptions() -> bool:
    session = get_session()
    suspended_games = set(session.scalars(select(SalesSuspension.game)))
    return any(
        session.scalar(select_due_subscriptions(find_draw_on_sale(game)).limit(1))
        for game in TICKET_GAME_CODES
        if game not in suspended_games
    )


def add_due_notifications() -> None:
    _wait_for_job_lock(JobLock.REMINDERS)
    add_jackpot_reminders()
    _wait_for_job_lock(JobLock.RESULTS)
    while announce_next_result():
        pass
    get_session().commit()


def deliver_notifications() -> None:
    has_more = True
    while has_more:
        _wait_for_job_lock(JobLock.DELIVERY)
        has_more = deliver_next_batch()


def _wait_for_job_lock(lock: JobLock) -> None:
    """Advisory locks are reentrant, so the job's own attempt then succeeds."""
    get_session().execute(select(func.pg_advisory_xact_lock(func.hashtext(lock.value))))


def run_scheduled_work() -> None:
    buy_due_tickets()
    add_due_notifications()
    deliver_notifications()
