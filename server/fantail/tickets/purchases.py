"""Online ticket purchases."""

from fantail.draws.sales import lock_draws_for_sale
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.live_events import queue_refresh
from fantail.location.service import LocationFix, validate_location_fix
from fantail.tickets.orders import Order, insert_ticket
from fantail.tickets.queries import get_ticket
from fantail.tickets.results import TicketResult, evaluate_ticket
from fantail.wallet.service import debit_wallet, get_transaction_by_key


def purchase_ticket(
    player_id: int, order: Order, location: LocationFix, idempotency_key: str
) -> TicketResult:
    """Buy from a device. A repeated key returns the first ticket before any other check."""
    if not reserve_key(KeyOwner.PLAYER, player_id, idempotency_key, Operation.PURCHASE, order):
        return get_ticket(player_id, int(get_transaction_by_key(player_id, idempotency_key).ref))
    validate_location_fix(location)
    ticket = issue_online_ticket(player_id, order, idempotency_key)
    queue_refresh(["tickets", "wallet"], player_id)
    return ticket


def issue_online_ticket(player_id: int, order: Order, idempotency_key: str | None) -> TicketResult:
    """Insert the ticket and debit its cost. After a refusal the caller must roll back."""
    draws = lock_draws_for_sale(order.game, order.with_bonus, order.draw_id, order.draw_count)
    ticket = insert_ticket(order, draws, player_id=player_id)
    debit_ticket_cost(player_id, order, ticket.id, ticket.cost_cents, idempotency_key)
    return evaluate_ticket(ticket, {draw.id: draw for draw in draws}, {})


def debit_ticket_cost(
    player_id: int, order: Order, ticket_id: int, cost_cents: int, idempotency_key: str | None
) -> None:
    debit_wallet(
        player_id,
        cost_cents,
        ref=str(ticket_id),
        details={"source": "ticket", "game": order.game, "line_count": len(order.lines)},
        idempotency_key=idempotency_key,
    )
