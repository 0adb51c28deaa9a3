from typing import Any

from flask import g

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.schemas import PageQuerySchema
from fantail.database import get_session
from fantail.notifications import devices, preferences, service
from fantail.notifications.models import Notification, NotificationPreference
from fantail.notifications.schemas import (
    MarkAllReadSchema,
    NotificationPageSchema,
    NotificationPreferenceSchema,
    PushDeviceSchema,
)
from fantail.pagination import Page

blueprint = Blueprint("notifications", __name__, description="The inbox, reminders and devices")


@blueprint.get("/notifications")
@require_player
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: dict[str, Any], player_id: int) -> Page[Notification]:
    """List the player's messages, newest first."""
    return service.list_notifications(player_id, **query)


@blueprint.post("/notifications/<id:notification_id>/read")
@require_player
@blueprint.response(204)
def mark_read(notification_id: int, player_id: int) -> None:
    """Mark one message as read."""
    service.mark_read(player_id, notification_id)
    get_session().commit()


@blueprint.post("/notifications/read")
@require_player
@blueprint.arguments(MarkAllReadSchema)
@blueprint.response(204)
def mark_all_read(body: dict[str, Any], player_id: int) -> None:
    """Mark every message up to `throughId` as read."""
    service.mark_all_read(player_id, body["through_id"])
    get_session().commit()


@blueprint.get("/notification-preferences")
@require_player
@blueprint.response(200, NotificationPreferenceSchema)
def get_preference(player_id: int) -> NotificationPreference:
    """Get the jackpot reminder settings."""
    return preferences.get_preference(player_id)


@blueprint.put("/notification-preferences")
@require_player
@blueprint.arguments(NotificationPreferenceSchema)
@blueprint.response(200, NotificationPreferenceSchema)
def save_preference(body: dict[str, Any], player_id: int) -> dict[str, Any]:
    """Set the jackpot reminder settings."""
    preferences.save_preference(player_id, **body)
    get_session().commit()
    return body


@blueprint.put("/push-device")
@require_player
@blueprint.arguments(PushDeviceSchema)
@blueprint.response(204)
def register_device(body: dict[str, Any], player_id: int) -> None:
    """Set the device token of the request's session. Signing out removes it."""
    devices.register_device(player_id, g.session_id, **body)
    get_session().commit()
