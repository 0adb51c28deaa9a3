"""What each part of the seed receives."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from dev.draws import publish_closed_draws, publish_result, settle_draws
from fantail.database import get_session
from fantail.draws.queries import find_draw_on_sale
from fantail.draws.schedule import advance_draws
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from fantail.terminal.models import Terminal
from fantail.terminal.service import sell_paper_ticket
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order
from fantail.tickets.purchases import issue_online_ticket
from tests.fakes.clock import FakeClock

FAMILY_LINES = [
    Line((3, 9, 14, 22, 27, 35), 7),
    Line((1, 8, 17, 22, 31, 38), 4),
    Line((3, 11, 14, 25, 33, 40), 2),
    Line((5, 12, 19, 26, 28, 36), 9),
]


@dataclass(frozen=True)
class SeedContext:
    clock: FakeClock
    player_id: int
    terminal: Terminal

    def advance_to(self, time: datetime) -> None:
        """Set the clock, and hold every draw that closed before it with a random result."""
        get_session().commit()
        self.clock.time = time
        advance_draws()
        publish_closed_draws()
        settle_draws()

    def hold_draw(self, game: GameCode, result: DrawResult) -> None:
        """Advance to the time of `game`'s next draw, which has `result`."""
        get_session().commit()
        draw = find_draw_on_sale(game)
        self.clock.time = draw.draw_at
        advance_draws()
        publish_result(draw.id, result)
        self.advance_to(draw.draw_at)

    def buy_online(self, game: GameCode, lines: list[Line], draw_count: int = 1) -> None:
        issue_online_ticket(self.player_id, build_order(game, lines, draw_count), None)

    def sell_paper(
        self, game: GameCode, lines: list[Line], draw_count: int = 1, print_name: str | None = None
    ) -> Ticket:
        order = build_order(game, lines, draw_count)
        return sell_paper_ticket(self.terminal, order, print_name, str(uuid4()))


def build_order(game: GameCode, lines: list[Line], draw_count: int = 1) -> Order:
    """Return an order for the draw on sale, with the add-on if the lines have a bonus."""
    return Order(game, lines, lines[0].bonus is not None, find_draw_on_sale(game).id, draw_count)
