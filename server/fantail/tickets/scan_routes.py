from uuid import UUID

from flask import g
from flask_limiter.util import get_remote_address
from marshmallow import fields

from fantail.api.blueprint import Blueprint
from fantail.api.rate_limits import limiter
from fantail.api.schemas import ApiSchema, Text
from fantail.database import disable_transaction
from fantail.services import get_settings
from fantail.tickets import scan
from fantail.tickets.results import TicketResult
from fantail.tickets.schemas import TicketResultSchema

blueprint = Blueprint("scan", __name__, description="Paper ticket checks")


class ScanRequestSchema(ApiSchema):
    serial = Text(required=True, max_length=64)
    client_id = fields.UUID(
        load_default=None,
        metadata={"description": "A random value that gives the caller its own rate limit."},
    )


class ScanSchema(TicketResultSchema):
    outcome = fields.Function(
        scan.find_scan_outcome,
        metadata={"type": "string", "enum": [outcome.value for outcome in scan.ScanOutcome]},
    )


@blueprint.post("/tickets/scan")
@blueprint.arguments(ScanRequestSchema, as_kwargs=True)
@blueprint.response(200, ScanSchema)
def scan_ticket(serial: str, client_id: UUID | None) -> TicketResult:
    """Check a paper ticket. An unknown serial is 404 `ticket_not_recognised`."""
    disable_transaction()
    try:
        return scan.check_paper_ticket(serial)
    except scan.TicketNotRecognisedError:
        _count_unknown_serial(client_id)
        raise


def _get_client_key() -> str:
    return f"{get_remote_address()}:{g.scan_client_id}"


def _count_unknown_serial(client_id: UUID | None) -> None:
    """Raise 429 past either limit. A real ticket is never counted or refused.

    Many phones share a mobile carrier's address, so each client there has its own limit. The
    larger limit of the address bounds a caller that keeps changing its `client_id`.
    """
    settings = get_settings()
    g.scan_client_id = client_id
    # Flask-Limiter identifies a limit by the line of its `with`, so these cannot be combined.
    with limiter.limit(
        settings.unknown_serial_rate_limit, key_func=_get_client_key, scope="scan_client"
    ):
        pass
    with limiter.limit(settings.unknown_serial_address_rate_limit, scope="scan_address"):
        pass
