from typing import Any

from marshmallow import fields, validate

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.idempotency import validate_idempotency_key
from fantail.api.rate_limits import limit_spending
from fantail.api.schemas import ApiSchema
from fantail.database import get_session
from fantail.idempotency import service
from fantail.idempotency.models import Operation
from fantail.instant.queries import get_play
from fantail.instant.schemas import InstantPlaySchema
from fantail.tickets.queries import get_ticket
from fantail.tickets.schemas import TicketSchema
from fantail.wallet.schemas import TransactionSchema
from fantail.wallet.service import get_transaction_by_key

blueprint = Blueprint("idempotency", __name__, description="Recovery from a lost reply")


class KeyResolutionSchema(ApiSchema):
    status = fields.String(required=True, validate=validate.OneOf(["completed", "void"]))
    operation = fields.Enum(Operation, by_value=True)
    transaction = fields.Nested(TransactionSchema)
    ticket = fields.Nested(TicketSchema)
    instant_play = fields.Nested(InstantPlaySchema)


@blueprint.post("/idempotency-keys/<key>/resolve")
@require_player
@limit_spending
@blueprint.response(200, KeyResolutionSchema)
def resolve_key(key: str, player_id: int) -> dict[str, Any]:
    """Get the outcome of the request that used a key, or void the key if none did."""
    operation = service.resolve_key(player_id, validate_idempotency_key(key))
    get_session().commit()
    if operation == Operation.VOID:
        return {"status": "void"}

    transaction = get_transaction_by_key(player_id, key)
    resolution: dict[str, Any] = {
        "status": "completed",
        "operation": operation,
        "transaction": transaction,
    }
    if operation == Operation.PURCHASE:
        resolution["ticket"] = get_ticket(player_id, int(transaction.ref))
    if operation == Operation.INSTANT_PLAY:
        resolution["instant_play"] = get_play(player_id, int(transaction.ref))
    return resolution
