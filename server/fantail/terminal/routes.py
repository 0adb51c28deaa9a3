from typing import Any

from flask import Response, g, request

from fantail.api.auth import require_terminal
from fantail.api.blueprint import Blueprint
from fantail.api.idempotency import require_idempotency_key
from fantail.api.rate_limits import limiter
from fantail.database import get_session
from fantail.favourites.selection import Selection, build_selection
from fantail.favourites.store_codes import decode_store_code
from fantail.terminal import claims, schemas, service
from fantail.terminal.models import Terminal
from fantail.terminal.receipts import render_receipt
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order
from fantail.tickets.serials import parse_serial

blueprint = Blueprint("terminal", __name__, description="Store terminals")

SVG_MEDIA_TYPE = "image/svg+xml"


def _get_claim_attempt_key() -> str:
    serial = parse_serial((request.view_args or {})["serial"])
    return f"terminal:{g.terminal_id}:{serial}"


# Counted for each terminal, so that guessing at one store cannot lock the holder out of another.
limit_incorrect_validation_codes = limiter.limit(
    "10/hour",
    key_func=_get_claim_attempt_key,
    deduct_when=lambda response: response.status_code == 403,
)


@blueprint.post("/terminal/quotes")
@require_terminal
@blueprint.arguments(schemas.QuoteRequestSchema)
@blueprint.response(200, schemas.QuoteSchema)
def quote_ticket(body: dict[str, Any], terminal: Terminal) -> service.Quote:
    """Decode and price a store code for the draw on sale. Nothing is stored."""
    return service.quote_selection(_read_selection(body), body["draw_count"])


@blueprint.post("/terminal/tickets")
@require_terminal
@require_idempotency_key
@blueprint.arguments(schemas.SaleRequestSchema)
@blueprint.response(201, schemas.PaperTicketSchema)
def sell_ticket(body: dict[str, Any], terminal: Terminal, idempotency_key: str) -> Ticket:
    """Sell a paper ticket. After sales close, the answer is 409 `draw_closed`."""
    selection = _read_selection(body)
    order = Order(
        game=selection.game,
        lines=list(selection.lines),
        with_bonus=selection.with_bonus,
        draw_id=body["draw_id"],
        draw_count=body["draw_count"],
    )
    ticket = service.sell_paper_ticket(terminal, order, selection.print_name, idempotency_key)
    get_session().commit()
    return ticket


@blueprint.get("/terminal/tickets/<serial>/receipt")
@require_terminal
@blueprint.response(200, {"type": "string"}, content_type=SVG_MEDIA_TYPE)
def get_receipt(serial: str, terminal: Terminal) -> Response:
    """Get the printable ticket, 80 mm wide. Selling terminal only."""
    svg = render_receipt(service.build_receipt(terminal, serial))
    return Response(svg, mimetype=SVG_MEDIA_TYPE, headers={"Cache-Control": "no-store"})


@blueprint.post("/terminal/tickets/<serial>/cancel")
@require_terminal
@blueprint.response(200, schemas.PaperTicketSchema)
def cancel_ticket(serial: str, terminal: Terminal) -> Ticket:
    """Cancel a ticket before its first draw closes. Selling terminal only."""
    ticket = service.cancel_ticket(terminal, serial)
    get_session().commit()
    return ticket


@blueprint.post("/terminal/tickets/<serial>/claim")
@require_terminal
@limit_incorrect_validation_codes
@blueprint.arguments(schemas.ClaimHeadersSchema, location="headers", as_kwargs=True)
@blueprint.arguments(schemas.ClaimRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.ClaimSchema)
def claim_prizes(
    serial: str, validation_code: str, terminal: Terminal, idempotency_key: str
) -> claims.ClaimResult:
    """Pay every prize now payable. When all is paid, the answer is 409 `already_claimed`."""
    result = claims.claim_prizes(terminal, serial, validation_code, idempotency_key)
    get_session().commit()
    return result


def _read_selection(body: dict[str, Any]) -> Selection:
    if "store_code" in body:
        return decode_store_code(body["store_code"])
    return build_selection(body["game"], body["lines"], body.get("with_bonus", False))
