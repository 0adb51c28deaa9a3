from datetime import datetime

from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import GameCode
from fantail.scheduler import run_tick
from tests.fakes.clock import FakeClock


class FakeScheduler:
    """Stands in for Celery beat: it sets the clock and runs the real tick with eager tasks."""

    def __init__(self, clock: FakeClock) -> None:
        self._clock = clock

    def run_tick(self) -> None:
        get_session().commit()
        run_tick.apply()
        get_session().expire_all()

    def run_tick_at(self, time: datetime) -> None:
        self._clock.time = time
        self.run_tick()

    def open_next_draw(self, game: GameCode = GameCode.MAIN) -> Draw:
        """Run a tick at the close of `game`'s draw on sale, and return the draw that opens."""
        self.run_tick_at(find_draw_on_sale(game).closes_at)
        return find_draw_on_sale(game)
