"""Records outgoing messages for GET /dev/messages."""

import json
from collections.abc import Sequence
from datetime import datetime
from typing import Any

import redis
from flask import Flask
from flask_mail import Message

from fantail.api.blueprint import Blueprint
from fantail.database import build_engine_url
from fantail.notifications.sender import PushMessage
from fantail.services import get_current_time, get_settings
from fantail.settings import Settings

MAX_MESSAGE_COUNT = 1_000
CHANNELS = ("mail", "push")

blueprint = Blueprint("dev_messages", __name__, url_prefix="/dev")


class MessageLog:
    """One channel's latest messages. They are in Redis, which the API and the worker share."""

    def __init__(self, settings: Settings, channel: str) -> None:
        database_name = build_engine_url(settings.database_url).database
        self._key = f"fantail-dev:{database_name}:{channel}"
        self._redis = redis.Redis.from_url(settings.redis_url)

    def append_message(self, message: dict[str, Any]) -> None:
        self._redis.rpush(self._key, json.dumps(message))
        self._redis.ltrim(self._key, -MAX_MESSAGE_COUNT, -1)

    def list_messages(self) -> list[dict[str, Any]]:
        return [json.loads(text) for text in self._redis.lrange(self._key, 0, -1)]


class RecordingPushSender:
    def __init__(self, settings: Settings) -> None:
        self._log = MessageLog(settings, "push")

    def send(self, messages: Sequence[PushMessage], now: datetime) -> set[str]:
        for message in messages:
            self._log.append_message(
                {
                    "token": message.token,
                    "platform": message.platform,
                    "title": message.title,
                    "body": message.body,
                    "data": message.data,
                    "sentAt": now.isoformat(),
                }
            )
        return set()


def record_mail(_app: Flask, message: Message) -> None:
    """Receives Flask-Mail's `email_dispatched` signal, which a suppressed message also sends."""
    MessageLog(get_settings(), "mail").append_message(
        {
            "to": message.recipients[0],
            "subject": message.subject,
            "body": message.body,
            "sentAt": get_current_time().isoformat(),
        }
    )


@blueprint.get("/messages")
def list_messages() -> dict[str, Any]:
    """List each channel's messages, oldest first."""
    return {channel: MessageLog(get_settings(), channel).list_messages() for channel in CHANNELS}
