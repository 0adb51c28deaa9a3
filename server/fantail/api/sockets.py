"""The Socket.IO endpoint. Clients only listen; a player's token admits them to their own room."""

from typing import Any

from flask import Flask
from flask_socketio import SocketIO, join_room

from fantail.accounts.sessions import find_session
from fantail.live_events import format_player_room, format_redis_channel
from fantail.settings import Settings

MAX_MESSAGE_BYTES = 4096


def configure_sockets(app: Flask, settings: Settings) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        manage_session=False,
        message_queue=settings.redis_url,
        channel=format_redis_channel(settings.redis_url),
        # Long polling needs sticky sessions, which gunicorn's workers do not have.
        transports=["websocket"],
        # No cookie authenticates a socket, so another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    socket_server.on_event("connect", _join_player_room)


def _join_player_room(auth: Any = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    player_session = find_session(token) if isinstance(token, str) else None
    if player_session is not None:
        join_room(format_player_room(player_session.player_id))
