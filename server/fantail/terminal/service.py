"""Paper ticket sales."""

import secrets

from sqlalchemy import select

from fantail.database import get_session
from fantail.draws.sales import lock_draws_for_sale
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.terminal.models import Terminal
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order, insert_ticket

VALIDATION_CODE_LENGTH = 8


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


def _generate_validation_code() -> str:
    return str(secrets.randbelow(10**VALIDATION_CODE_LENGTH)).zfill(VALIDATION_CODE_LENGTH)
