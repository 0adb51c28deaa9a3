import pytest

from fantail.draws.queries import get_draw
from fantail.draws.schedule import advance_draws


@pytest.fixture
def held_draws(clock):
    """Moves to the draw time of `main-1`, when the first draw of every game awaits its result."""
    clock.time = get_draw("main-1").draw_at
    advance_draws()
