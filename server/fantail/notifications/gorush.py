"""A PushSender for a self-hosted gorush gateway (https://github.com/appleboy/gorush)."""

import logging
from collections.abc import Sequence
from datetime import datetime
from typing import Any

import requests

from fantail.notifications.models import DevicePlatform
from fantail.notifications.sender import PushMessage, PushUnavailableError

logger = logging.getLogger(__name__)

# The default of gorush's `core.max_notification`. A longer request is refused with 400.
MAX_REQUEST_MESSAGE_COUNT = 100
TIMEOUT_SECONDS = 10
PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
ANDROID_CHANNEL_ID = "default"

# gorush relays the error text of APNs and FCM.
INVALID_TOKEN_ERRORS = (
    "Unregistered",
    "BadDeviceToken",
    "NotRegistered",
    "Requested entity was not found",
)
QUEUE_FULL_ERROR = "max capacity reached"
PROVIDER_ERROR = "fcm service send message error"


class GorushPushSender:
    def __init__(
        self, gateway_url: str, ios_bundle_id: str, timeout_seconds: float = TIMEOUT_SECONDS
    ) -> None:
        self._push_url = f"{gateway_url.rstrip('/')}/api/push"
        self._ios_bundle_id = ios_bundle_id
        self._timeout_seconds = timeout_seconds
        self._http = requests.Session()

    def send(self, messages: Sequence[PushMessage], now: datetime) -> set[str]:
        invalid_tokens: set[str] = set()
        for start in range(0, len(messages), MAX_REQUEST_MESSAGE_COUNT):
            chunk = messages[start : start + MAX_REQUEST_MESSAGE_COUNT]
            invalid_tokens |= self._send_chunk(chunk, now)
        return invalid_tokens

    def _send_chunk(self, messages: Sequence[PushMessage], now: datetime) -> set[str]:
        # gorush masks the tokens in its response, so `notif_id` identifies a failed message.
        messages_by_id = {str(index): message for index, message in enumerate(messages)}
        failures = self._post_notifications(
            [
                {"notif_id": message_id, **self._build_notification(message, now)}
                for message_id, message in messages_by_id.items()
            ]
        )
        # A retry repeats the whole request. If part of it was delivered, a lasting FCM failure
        # would alert the other devices again every minute and hold up all later messages.
        is_all_failed = len(failures) >= len(messages)
        invalid_tokens = set()
        for failure in failures:
            error = failure.get("error", "")
            message = messages_by_id.get(failure.get("notif_id", ""))
            if error.startswith(QUEUE_FULL_ERROR) or (
                is_all_failed and error.startswith(PROVIDER_ERROR)
            ):
                raise PushUnavailableError(f"The gateway reported: {error}")
            if message is not None and error.startswith(INVALID_TOKEN_ERRORS):
                invalid_tokens.add(message.token)
            else:
                logger.warning("The push gateway failed to deliver a message: %s", error)
        return invalid_tokens

    def _post_notifications(self, notifications: list[dict[str, Any]]) -> list[dict[str, str]]:
        """Return the response's `logs`, which lists failures when `core.sync` is true."""
        try:
            response = self._http.post(
                self._push_url, json={"notifications": notifications}, timeout=self._timeout_seconds
            )
            response.raise_for_status()
            return response.json().get("logs") or []
        except requests.RequestException as error:
            raise PushUnavailableError(f"POST /api/push failed: {error}") from error

    def _build_notification(self, message: PushMessage, now: datetime) -> dict[str, Any]:
        notification_id = str(message.notification_id)
        notification = {
            "tokens": [message.token],
            "platform": PLATFORM_CODES[message.platform],
            "title": message.title,
            "message": message.body,
            "sound": "default",
            # expo-notifications reads a remote message's data from the key `body`.
            "data": {"body": message.data},
        }
        # With `collapse_id` or `tag`, a message that is sent again replaces the first on screen.
        if message.platform == DevicePlatform.IOS:
            return notification | {
                "topic": self._ios_bundle_id,
                "push_type": "alert",
                "collapse_id": notification_id,
                "expiration": int(message.expires_at.timestamp()),
            }
        return notification | {
            "android": {
                "ttl": f"{int((message.expires_at - now).total_seconds())}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": notification_id},
            }
        }
