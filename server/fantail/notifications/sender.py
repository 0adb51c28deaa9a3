"""The interface through which messages reach devices."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from fantail.notifications.models import DevicePlatform, NotificationKind


@dataclass(frozen=True)
class PushMessage:
    """One notification for one device."""

    token: str
    platform: DevicePlatform
    notification_id: int
    kind: NotificationKind
    ref: str | None
    title: str
    body: str
    expires_at: datetime

    @property
    def data(self) -> dict[str, str | None]:
        """What the app receives when the message is tapped."""
        return {"id": str(self.notification_id), "kind": self.kind, "ref": self.ref}


class PushUnavailableError(Exception):
    """The messages were not all accepted, and sending them again later may succeed."""


class PushSender(Protocol):
    def send(self, messages: Sequence[PushMessage], now: datetime) -> set[str]:
        """Return the tokens that are no longer valid, or raise PushUnavailableError."""
