"""Hints that tell connected apps what to refetch. Nothing depends on their delivery."""

from collections.abc import Sequence
from urllib.parse import urlsplit

from socketio import RedisManager
from sqlalchemy import event
from sqlalchemy.orm import Session

from fantail.database import get_session
from fantail.services import get_services

REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}


def format_redis_channel(redis_url: str) -> str:
    # Redis shares channels among its databases, so the name includes the URL's database index.
    return f"fantail-events{urlsplit(redis_url).path}"


def format_player_room(player_id: int) -> str:
    return f"player:{player_id}"


class RedisEventPublisher:
    """Reaches the sockets of every API process. RedisManager logs and drops a failed publish."""

    def __init__(self, redis_url: str) -> None:
        self._manager = RedisManager(
            redis_url,
            channel=format_redis_channel(redis_url),
            write_only=True,
            redis_options=REDIS_TIMEOUT_OPTIONS,
        )

    def publish(self, resources: Sequence[str], player_id: int | None) -> None:
        room = None if player_id is None else format_player_room(player_id)
        payload = {"resources": list(resources), "broadcast": player_id is None}
        self._manager.emit("refresh", payload, room=room)


def queue_refresh(resources: Sequence[str], player_id: int | None = None) -> None:
    """Send `refresh` to one player, or to everyone, when the current transaction commits."""
    get_session().info.setdefault("refresh_events", []).append((resources, player_id))


@event.listens_for(Session, "after_commit")
def _publish_queued_events(session: Session) -> None:
    # The event also fires when a savepoint is released.
    if session.in_nested_transaction():
        return
    for resources, player_id in session.info.pop("refresh_events", ()):
        get_services().event_publisher.publish(resources, player_id)


@event.listens_for(Session, "after_rollback")
def _discard_queued_events(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("refresh_events", None)
