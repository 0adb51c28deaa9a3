"""What a buyer asks for, and the ticket row that it becomes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import insert

from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.games.lines import Line, validate_lines
from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode
from fantail.services import get_current_time
from fantail.tickets.models import Ticket
from fantail.tickets.serials import generate_serial

_INSERT_TICKET = insert(Ticket).returning(Ticket.id)


@dataclass(frozen=True)
class Order:
    """Raises GameRuleError when its lines break the game's rules."""

    game: GameCode
    lines: list[Line]
    with_bonus: bool
    draw_id: str
    draw_count: int

    def __post_init__(self) -> None:
        validate_lines(self.game, self.lines, self.with_bonus)


def build_ticket_columns(order: Order, draws: Sequence[Draw]) -> dict[str, Any]:
    return {
        "serial": generate_serial(),
        "game": order.game,
        "lines": order.lines,
        "with_bonus": order.with_bonus,
        "first_draw_number": draws[0].number,
        "last_draw_number": draws[-1].number,
        "cost_cents": calculate_ticket_cost(
            order.game, len(order.lines), order.with_bonus, len(draws)
        ),
        "created_at": get_current_time(),
    }


def insert_ticket(order: Order, draws: Sequence[Draw], **channel_columns: Any) -> Ticket:
    """Insert a ticket for `draws`, which `lock_draws_for_sale` returned. It is in no session."""
    columns = build_ticket_columns(order, draws) | channel_columns
    ticket_id = get_session().connection().execute(_INSERT_TICKET, columns).scalar_one()
    return Ticket(id=ticket_id, **columns)
