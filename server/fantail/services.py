"""The outside services that an entry point hands to the app factory."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol, cast

from flask import current_app

from fantail.notifications.sender import PushSender
from fantail.settings import Settings
from fantail.wallet.gateway import PaymentGateway


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


class EventPublisher(Protocol):
    def publish(self, resources: Sequence[str], player_id: int | None) -> None: ...


@dataclass(frozen=True)
class Services:
    clock: Clock
    event_publisher: EventPublisher
    payment_gateway: PaymentGateway | None
    push_sender: PushSender | None


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_current_time() -> datetime:
    return get_services().clock.get_time()
