from collections.abc import Sequence
from datetime import datetime

from fantail.notifications.sender import PushMessage, PushUnavailableError


class FakePushSender:
    """Records each message. It can be unavailable, or report `invalid_tokens`."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []
        self.invalid_tokens: set[str] = set()
        self.is_available = True
        self.call_count = 0

    def send(self, messages: Sequence[PushMessage], now: datetime) -> set[str]:
        self.call_count += 1
        if not self.is_available:
            raise PushUnavailableError("is_available is False.")
        self.messages += messages
        return self.invalid_tokens & {message.token for message in messages}
