from collections.abc import Sequence
from datetime import UTC, datetime

from fantail.services import Services
from tests.fakes.clock import FakeClock
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.push_sender import FakePushSender

# Monday 11 January 2027, 9 am in New Zealand.
START_TIME = datetime(2027, 1, 10, 20, tzinfo=UTC)


class RecordingEventPublisher:
    def __init__(self) -> None:
        self.events: list[tuple[list[str], int | None]] = []

    def publish(self, resources: Sequence[str], player_id: int | None) -> None:
        self.events.append((list(resources), player_id))


def create_fake_services() -> Services:
    return Services(
        clock=FakeClock(START_TIME),
        push_sender=FakePushSender(),
        event_publisher=RecordingEventPublisher(),
        payment_gateway=FakePaymentGateway(),
    )
