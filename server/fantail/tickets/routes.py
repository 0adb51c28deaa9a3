from typing import Any

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.idempotency import require_idempotency_key
from fantail.api.rate_limits import limit_spending
from fantail.database import get_session
from fantail.pagination import Page
from fantail.tickets import purchases, queries
from fantail.tickets.orders import Order
from fantail.tickets.results import TicketResult
from fantail.tickets.schemas import (
    PurchaseSchema,
    TicketPageSchema,
    TicketQuerySchema,
    TicketSchema,
)

blueprint = Blueprint("tickets", __name__, description="Online tickets")


@blueprint.post("/tickets")
@require_player
@limit_spending
@require_idempotency_key
@blueprint.arguments(PurchaseSchema)
@blueprint.response(201, TicketSchema)
def purchase_ticket(body: dict[str, Any], player_id: int, idempotency_key: str) -> TicketResult:
    """Buy a ticket.

    Refused with 402 `insufficient_funds`; 403 `unverified`, `self_excluded`,
    `weekly_limit_exceeded` or a location reason; 409 `draw_closed`, with `details.nextDraw`,
    `sales_suspended`, `idempotency_key_reused` or `idempotency_key_void`.
    """
    location = body.pop("location")
    ticket = purchases.purchase_ticket(player_id, Order(**body), location, idempotency_key)
    get_session().commit()
    return ticket


@blueprint.get("/tickets")
@require_player
@blueprint.arguments(TicketQuerySchema, location="query")
@blueprint.response(200, TicketPageSchema)
def list_tickets(query: dict[str, Any], player_id: int) -> Page[TicketResult]:
    """List the player's tickets, newest first."""
    return queries.list_tickets(player_id, **query)


@blueprint.get("/tickets/<id:ticket_id>")
@require_player
@blueprint.response(200, TicketSchema)
def get_ticket(ticket_id: int, player_id: int) -> TicketResult:
    """Get a ticket with its result in each draw."""
    return queries.get_ticket(player_id, ticket_id)
