"""Quotes, sales, receipts and cancellations of paper tickets."""

import secrets
from dataclasses import dataclass

from sqlalchemy import select

from fantail.database import get_session
from fantail.draws.models import UNCLOSED_STATUSES, Draw
from fantail.draws.queries import find_draw_on_sale, get_draw
from fantail.draws.sales import lock_draws_for_sale
from fantail.errors import ServiceError
from fantail.favourites.selection import Selection
from fantail.games.lines import Line
from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode
from fantail.games.schedule import calculate_claim_deadline
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.services import get_current_time, get_settings
from fantail.terminal.models import Terminal
from fantail.terminal.receipts import Receipt, format_game_name
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order, insert_ticket
from fantail.tickets.scan import get_paper_ticket

VALIDATION_CODE_LENGTH = 8


@dataclass(frozen=True, kw_only=True)
class Quote:
    game: GameCode
    game_name: str
    lines: tuple[Line, ...]
    with_bonus: bool
    print_name: str | None
    draw: Draw
    draw_count: int
    cost_cents: int


def sell_paper_ticket(
    terminal: Terminal, order: Order, print_name: str | None, idempotency_key: str
) -> Ticket:
    session = get_session()
    request_values = (order, print_name)
    if not reserve_key(
        KeyOwner.TERMINAL, terminal.id, idempotency_key, Operation.TERMINAL_SALE, request_values
    ):
        return session.scalars(
            select(Ticket).filter_by(terminal_id=terminal.id, idempotency_key=idempotency_key)
        ).one()

    draws = lock_draws_for_sale(order.game, order.with_bonus, order.draw_id, order.draw_count)
    return insert_ticket(
        order,
        draws,
        terminal_id=terminal.id,
        idempotency_key=idempotency_key,
        print_name=print_name,
        validation_code=_generate_validation_code(),
    )


def quote_selection(selection: Selection, draw_count: int) -> Quote:
    """Price `selection` from the draw now on sale, with the same checks as a sale."""
    draw = find_draw_on_sale(selection.game)
    if draw is None:
        raise ServiceError(503, "service_unavailable", f"No {selection.game} draw is on sale.")
    lock_draws_for_sale(selection.game, selection.with_bonus, draw.id, draw_count)
    cost_cents = calculate_ticket_cost(
        selection.game, len(selection.lines), selection.with_bonus, draw_count
    )
    return Quote(
        game=selection.game,
        game_name=format_game_name(selection.game, selection.with_bonus),
        lines=selection.lines,
        with_bonus=selection.with_bonus,
        print_name=selection.print_name,
        draw=draw,
        draw_count=draw_count,
        cost_cents=cost_cents,
    )


def get_sold_ticket(terminal: Terminal, serial: str) -> Ticket:
    ticket = get_paper_ticket(serial)
    if ticket.terminal_id != terminal.id:
        raise ServiceError(403, "not_selling_terminal", "Another terminal sold this ticket.")
    return ticket


def cancel_ticket(terminal: Terminal, serial: str) -> Ticket:
    """Cancel the ticket before its first draw closes. Cancelling it again changes nothing."""
    ticket = get_sold_ticket(terminal, serial)
    lock_ticket(ticket)
    if ticket.cancelled_at is not None:
        return ticket

    now = get_current_time()
    first_draw_id = ticket.draw_ids[0]
    # The same lock as a sale's: closing the draw waits for it, so settlement sees the cancellation.
    unclosed_draw_id = get_session().scalar(
        select(Draw.id)
        .where(Draw.id == first_draw_id, Draw.status.in_(UNCLOSED_STATUSES), Draw.closes_at > now)
        .with_for_update(read=True, key_share=True)
    )
    if unclosed_draw_id is None:
        raise ServiceError(409, "draw_closed", f"The first draw, {first_draw_id}, has closed.")
    ticket.cancelled_at = now
    return ticket


def lock_ticket(ticket: Ticket) -> None:
    """Reload `ticket`, and serialise its cancellations and claims until the transaction ends."""
    get_session().refresh(ticket, with_for_update={"key_share": True})


def build_receipt(terminal: Terminal, serial: str) -> Receipt:
    ticket = get_sold_ticket(terminal, serial)
    first_draw, last_draw = get_draw(ticket.draw_ids[0]), get_draw(ticket.draw_ids[-1])
    return Receipt(
        selection=Selection(ticket.game, tuple(ticket.lines), ticket.with_bonus, ticket.print_name),
        first_draw_number=first_draw.number,
        last_draw_number=last_draw.number,
        first_draw_at=first_draw.draw_at,
        last_draw_at=last_draw.draw_at,
        cost_cents=ticket.cost_cents,
        store_name=f"{terminal.store.name}, {terminal.store.town}",
        serial=ticket.serial,
        validation_code=ticket.validation_code or "",
        claim_by=calculate_claim_deadline(first_draw.draw_at, get_settings().claim_period_months),
        sold_at=ticket.created_at,
        is_cancelled=ticket.cancelled_at is not None,
    )


def _generate_validation_code() -> str:
    return str(secrets.randbelow(10**VALIDATION_CODE_LENGTH)).zfill(VALIDATION_CODE_LENGTH)
