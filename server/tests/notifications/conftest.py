import pytest

from tests.fakes.scheduler import FakeScheduler


@pytest.fixture
def scheduler(clock):
    return FakeScheduler(clock)


@pytest.fixture
def push_sender(services):
    return services.push_sender
