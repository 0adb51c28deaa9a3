from typing import Any

from fantail.api.auth import require_terminal
from fantail.api.blueprint import Blueprint
from fantail.api.idempotency import require_idempotency_key
from fantail.database import get_session
from fantail.terminal import service
from fantail.terminal.models import Terminal
from fantail.terminal.schemas import PaperTicketSchema
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order
from fantail.tickets.schemas import OrderSchema

blueprint = Blueprint("terminal", __name__, description="Store terminals")


@blueprint.post("/terminal/tickets")
@require_terminal
@require_idempotency_key
@blueprint.arguments(OrderSchema)
@blueprint.response(201, PaperTicketSchema)
def sell_ticket(body: dict[str, Any], terminal: Terminal, idempotency_key: str) -> Ticket:
    """Sell a paper ticket."""
    ticket = service.sell_paper_ticket(terminal, Order(**body), None, idempotency_key)
    get_session().commit()
    return ticket
