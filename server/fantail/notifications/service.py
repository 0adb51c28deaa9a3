"""A player's inbox."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select, update

from fantail.database import get_session
from fantail.errors import NotFoundError
from fantail.live_events import queue_refresh
from fantail.notifications.models import (
    Notification,
    NotificationKind,
)
from fantail.pagination import Page, paginate
from fantail.services import get_current_time

DEFAULT_PUSH_LIFETIME = timedelta(days=2)
INBOX_RETENTION = timedelta(days=90)
PURGE_BATCH_SIZE = 1_000
# The unread count is a field of the player.
INBOX_RESOURCES = ("notifications", "player")


def add_notification(
    player_id: int,
    kind: NotificationKind,
    title: str,
    body: str,
    *,
    ref: str | None = None,
    push_expires_at: datetime | None = None,
) -> None:
    """Add a message, in the player's words, to the current transaction."""
    now = get_current_time()
    get_session().add(
        Notification(
            player_id=player_id,
            kind=kind,
            ref=ref,
            title=title,
            body=body,
            created_at=now,
            push_pending=True,
            push_expires_at=push_expires_at or now + DEFAULT_PUSH_LIFETIME,
        )
    )
    queue_refresh(INBOX_RESOURCES, player_id)


def list_notifications(player_id: int, cursor: int | None, limit: int) -> Page[Notification]:
    statement = select(Notification).filter_by(player_id=player_id)
    return paginate(statement, Notification.id, cursor, limit)


def count_unread(player_id: int) -> int:
    statement = select(func.count(Notification.id)).filter_by(player_id=player_id, read_at=None)
    return get_session().scalars(statement).one()


def mark_read(player_id: int, notification_id: int) -> None:
    statement = select(Notification).filter_by(id=notification_id, player_id=player_id)
    notification = get_session().scalar(statement)
    if notification is None:
        raise NotFoundError("notification", notification_id)
    notification.read_at = notification.read_at or get_current_time()
    queue_refresh(INBOX_RESOURCES, player_id)


def mark_all_read(player_id: int, through_id: int) -> None:
    get_session().execute(
        update(Notification)
        .filter_by(player_id=player_id, read_at=None)
        .where(Notification.id <= through_id)
        .values(read_at=get_current_time())
    )
    queue_refresh(INBOX_RESOURCES, player_id)


def purge_old_notifications() -> None:
    """Delete a batch past INBOX_RETENTION. Ids rise with time, so `created_at` needs no index."""
    oldest_ids = select(Notification.id).order_by(Notification.id).limit(PURGE_BATCH_SIZE)
    get_session().execute(
        delete(Notification).where(
            Notification.id.in_(oldest_ids),
            Notification.created_at < get_current_time() - INBOX_RETENTION,
        )
    )
