import pytest

from tests.fakes.scheduler import FakeScheduler


@pytest.fixture
def scheduler(clock):
    return FakeScheduler(clock)
