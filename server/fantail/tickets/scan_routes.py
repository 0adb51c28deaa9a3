from marshmallow import fields

from fantail.api.blueprint import Blueprint
from fantail.api.rate_limits import limiter
from fantail.api.schemas import ApiSchema, Text
from fantail.services import get_settings
from fantail.tickets import scan
from fantail.tickets.results import TicketResult, load_ticket_results
from fantail.tickets.schemas import TicketResultSchema

blueprint = Blueprint("scan", __name__, description="Paper ticket checks")


class ScanRequestSchema(ApiSchema):
    serial = Text(required=True, max_length=64)


class ScanSchema(TicketResultSchema):
    outcome = fields.Function(
        scan.find_scan_outcome,
        metadata={"type": "string", "enum": [outcome.value for outcome in scan.ScanOutcome]},
    )


@blueprint.post("/tickets/scan")
@blueprint.arguments(ScanRequestSchema, as_kwargs=True)
@blueprint.response(200, ScanSchema)
def scan_ticket(serial: str) -> TicketResult:
    """Check a paper ticket. An unknown serial is 404 `ticket_not_recognised`."""
    try:
        ticket = scan.get_paper_ticket(serial)
    except scan.TicketNotRecognisedError:
        # Only unknown serials are counted or refused, since many phones share a carrier address.
        with limiter.limit(get_settings().unknown_serial_rate_limit, scope="unknown_serial"):
            raise
    return load_ticket_results([ticket])[0]
