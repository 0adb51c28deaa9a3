from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, Id, PageQuerySchema, PageSchema
from fantail.wallet.models import TransactionStatus, TransactionType


class WalletSchema(ApiSchema):
    balance_cents = fields.Integer(required=True)
    pending_withdraw_cents = fields.Integer(required=True)
    available_cents = fields.Integer(required=True)
    pending_top_up_cents = fields.Integer(required=True)
    unrevealed_prize_cents = fields.Integer(
        required=True,
        metadata={"description": "Credited by instant plays whose reveal has not ended."},
    )
    weekly_spend_cents = fields.Integer(required=True)
    weekly_limit_cents = fields.Integer(required=True)
    payments_available = fields.Boolean(required=True)
    min_top_up_cents = fields.Integer(required=True)
    max_top_up_cents = fields.Integer(required=True)
    min_withdrawal_cents = fields.Integer(required=True)


class TransactionDetailsSchema(ApiSchema):
    """What a transaction was for. Which fields are present depends on `source`."""

    source = fields.String(
        required=True, validate=validate.OneOf(["ticket", "instant", "card", "bank"])
    )
    game = fields.String()
    game_name = fields.String(metadata={"description": "The name of an instant game."})
    line_count = fields.Integer()
    draw_number = fields.Integer()
    card_ending = fields.String()
    account_ending = fields.String()


class TransactionSchema(ApiSchema):
    id = Id(required=True)
    type = fields.Enum(TransactionType, by_value=True, required=True)
    amount_cents = fields.Integer(required=True)
    status = fields.Enum(TransactionStatus, by_value=True, required=True)
    ref = fields.String(
        required=True,
        metadata={"description": "A ticket or instant play id, or a payment's reference."},
    )
    details = fields.Nested(TransactionDetailsSchema, required=True)
    idempotency_key = fields.String(required=True, allow_none=True)
    at = fields.DateTime(required=True)


class TransactionQuerySchema(PageQuerySchema):
    hide_unrevealed = fields.Boolean(
        load_default=False,
        metadata={"description": "Omit the prizes of instant plays whose reveal has not ended."},
    )


class TransactionPageSchema(PageSchema):
    items = fields.List(fields.Nested(TransactionSchema), required=True)
