from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, Id
from fantail.wallet.models import TransactionStatus, TransactionType


class WalletSchema(ApiSchema):
    balance_cents = fields.Integer(required=True)
    pending_withdraw_cents = fields.Integer(required=True)
    available_cents = fields.Integer(required=True)


class TransactionDetailsSchema(ApiSchema):
    """What a transaction was for. Which fields are present depends on `source`."""

    source = fields.String(
        required=True, validate=validate.OneOf(["ticket", "instant", "card", "bank"])
    )
    game = fields.String()
    line_count = fields.Integer()
    draw_number = fields.Integer()


class TransactionSchema(ApiSchema):
    id = Id(required=True)
    type = fields.Enum(TransactionType, by_value=True, required=True)
    amount_cents = fields.Integer(required=True)
    status = fields.Enum(TransactionStatus, by_value=True, required=True)
    ref = fields.String(
        required=True, metadata={"description": "The id of the ticket or instant play, if any."}
    )
    details = fields.Nested(TransactionDetailsSchema, required=True)
    idempotency_key = fields.String(required=True, allow_none=True)
    at = fields.DateTime(required=True)
