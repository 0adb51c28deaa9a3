"""A player's inbox, preferences and devices."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.errors import NotFoundError
from fantail.live_events import queue_refresh
from fantail.notifications.models import (
    DEFAULT_LEAD_HOURS,
    DevicePlatform,
    Notification,
    NotificationKind,
    NotificationPreference,
    PushDevice,
)
from fantail.pagination import Page, paginate
from fantail.services import get_current_time

DEFAULT_PUSH_LIFETIME = timedelta(days=2)
INBOX_RETENTION = timedelta(days=90)
PURGE_BATCH_SIZE = 1_000
MAX_DEVICE_COUNT = 10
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


def get_preference(player_id: int) -> NotificationPreference:
    preference = get_session().get(NotificationPreference, player_id, populate_existing=True)
    return preference or NotificationPreference(
        player_id=player_id, jackpot_reminder=False, lead_hours=DEFAULT_LEAD_HOURS
    )


def save_preference(player_id: int, jackpot_reminder: bool, lead_hours: int) -> None:
    values = {"jackpot_reminder": jackpot_reminder, "lead_hours": lead_hours}
    get_session().execute(
        insert(NotificationPreference)
        .values(player_id=player_id, **values)
        .on_conflict_do_update(index_elements=["player_id"], set_=values)
    )
    queue_refresh(["notifications"], player_id)


def register_device(player_id: int, session_id: UUID, token: str, platform: DevicePlatform) -> None:
    """Make `token` the session's only token, taking it from any session that held it."""
    session = get_session()
    # Serialises a player's registrations, which would otherwise collide on `session_id`.
    session.get_one(Player, player_id, with_for_update={"key_share": True})
    session.execute(delete(PushDevice).filter_by(session_id=session_id))
    values = {
        "session_id": session_id,
        "player_id": player_id,
        "platform": platform,
        "registered_at": get_current_time(),
    }
    session.execute(
        insert(PushDevice)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    excess_tokens = (
        select(PushDevice.token)
        .filter_by(player_id=player_id)
        .order_by(PushDevice.registered_at.desc())
        .offset(MAX_DEVICE_COUNT)
    )
    session.execute(delete(PushDevice).where(PushDevice.token.in_(excess_tokens)))
