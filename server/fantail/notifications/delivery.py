"""Pushes pending notifications in batches, at least once each."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select, update

from fantail.accounts.models import Player, PlayerStatus
from fantail.database import get_session
from fantail.notifications.locks import JobLock, try_job_lock
from fantail.notifications.models import (
    Notification,
    NotificationKind,
    NotificationPreference,
    PushBackoff,
    PushDevice,
)
from fantail.notifications.sender import PushMessage, PushUnavailableError
from fantail.services import get_current_time, get_services

logger = logging.getLogger(__name__)

DELIVERY_BATCH_SIZE = 500
BACKOFF_DURATION = timedelta(minutes=1)
# These invite spending, so they are pushed only to a player who is still active.
SPENDING_KINDS = (NotificationKind.JACKPOT_REMINDER, NotificationKind.INSUFFICIENT_FUNDS)


def deliver_next_batch() -> bool:
    """Push the oldest pending notifications and commit. Return whether any were completed.

    The job lock replaces row locks, so a slow gateway occupies one worker and blocks no request.
    """
    session = get_session()
    is_completed = try_job_lock(JobLock.DELIVERY) and _deliver_batch(get_current_time())
    session.commit()
    return is_completed


def _deliver_batch(now: datetime) -> bool:
    session = get_session()
    if session.scalar(select(exists().where(PushBackoff.retry_at > now))):
        return False
    notification_ids = session.scalars(
        select(Notification.id)
        .where(Notification.push_pending)
        .order_by(Notification.id)
        .limit(DELIVERY_BATCH_SIZE)
    ).all()
    if not notification_ids:
        return False

    try:
        _send_messages(_list_messages(notification_ids, now), now)
    except PushUnavailableError as error:
        logger.warning("Push delivery is postponed for %s. %s", BACKOFF_DURATION, error)
        session.execute(delete(PushBackoff))
        session.add(PushBackoff(retry_at=get_current_time() + BACKOFF_DURATION))
        return False
    session.execute(
        update(Notification).where(Notification.id.in_(notification_ids)).values(push_pending=False)
    )
    return True


def _send_messages(messages: list[PushMessage], now: datetime) -> None:
    push_sender = get_services().push_sender
    if push_sender is None or not messages:
        return
    if invalid_tokens := push_sender.send(messages, now):
        get_session().execute(delete(PushDevice).where(PushDevice.token.in_(invalid_tokens)))


def _list_messages(notification_ids: Sequence[int], now: datetime) -> list[PushMessage]:
    rows = get_session().execute(
        select(Notification, PushDevice, Player, NotificationPreference.jackpot_reminder)
        .join(PushDevice, PushDevice.player_id == Notification.player_id)
        .join(Player, Player.id == Notification.player_id)
        .outerjoin(NotificationPreference, NotificationPreference.player_id == Player.id)
        .where(Notification.id.in_(notification_ids), Notification.push_expires_at > now)
        .order_by(Notification.id, PushDevice.token)
        .execution_options(populate_existing=True)
    )
    return [
        PushMessage(
            token=device.token,
            platform=device.platform,
            notification_id=notification.id,
            kind=notification.kind,
            ref=notification.ref,
            title=notification.title,
            body=notification.body,
            expires_at=notification.push_expires_at,
        )
        for notification, device, player, has_reminders_on in rows
        if _is_push_allowed(notification.kind, player.get_status(now), has_reminders_on)
    ]


def _is_push_allowed(kind: NotificationKind, status: PlayerStatus, has_reminders_on: bool) -> bool:
    if kind == NotificationKind.JACKPOT_REMINDER and not has_reminders_on:
        return False
    return status == PlayerStatus.ACTIVE or kind not in SPENDING_KINDS
