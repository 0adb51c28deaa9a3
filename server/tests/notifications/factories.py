from uuid import uuid4

from sqlalchemy import select

from fantail.accounts.sessions import create_session_token, find_session
from fantail.database import get_session
from fantail.notifications import devices, preferences, service
from fantail.notifications.models import DevicePlatform, Notification, NotificationKind


def create_device(player, token=None):
    """Register a device under a new session of `player`, and return its token."""
    token = token or uuid4().hex
    session_id = find_session(create_session_token(player.id)).id
    devices.register_device(player.id, session_id, token, DevicePlatform.IOS)
    get_session().commit()
    return token


def create_notification(player, title="Identity verified", kind=NotificationKind.IDENTITY):
    service.add_notification(player.id, kind, title, "You can now play.")
    get_session().commit()
    return list_notifications(player)[-1]


def enable_reminders(player, lead_hours=6):
    preferences.save_preference(player.id, True, lead_hours)
    get_session().commit()


def list_notifications(player):
    statement = select(Notification).filter_by(player_id=player.id).order_by(Notification.id)
    return list(get_session().scalars(statement))
