from typing import Any
from uuid import uuid4

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from fantail.api.idempotency import HEADER_NAME, KEY_PATTERN
from fantail.api.schemas import ApiSchema, Text
from fantail.games.rules import MAX_DRAW_COUNT, GameCode
from fantail.tickets.line_fields import Lines
from fantail.tickets.schemas import SelectionSchema

MAX_STORE_CODE_LENGTH = 1024


class QuoteRequestSchema(ApiSchema):
    """Either `storeCode`, or `game` and `lines` with an optional `withBonus`."""

    store_code = Text(max_length=MAX_STORE_CODE_LENGTH)
    game = fields.Enum(GameCode, by_value=True)
    lines = Lines()
    with_bonus = fields.Boolean()
    draw_count = fields.Integer(
        strict=True, load_default=1, validate=validate.Range(1, MAX_DRAW_COUNT)
    )

    @validates_schema
    def validate_one_source(self, body: dict[str, Any], **_kwargs: Any) -> None:
        if "store_code" in body:
            if body.keys() & {"game", "lines", "with_bonus"}:
                raise ValidationError("Not allowed with game, lines or withBonus.", "storeCode")
        elif "game" not in body or "lines" not in body:
            raise ValidationError("Required unless game and lines are given.", "storeCode")


class SaleRequestSchema(QuoteRequestSchema):
    draw_id = Text(required=True, max_length=32)


class QuoteSchema(SelectionSchema):
    game_name = fields.String(required=True)
    print_name = fields.String(required=True, allow_none=True)
    draw_id = fields.String(required=True, attribute="draw.id")
    draw_number = fields.Integer(required=True, attribute="draw.number")
    closes_at = fields.DateTime(required=True, attribute="draw.closes_at")
    draw_count = fields.Integer(required=True)
    cost_cents = fields.Integer(required=True)


class PaperTicketSchema(SelectionSchema):
    serial = fields.String(required=True)
    validation_code = fields.String(required=True)
    print_name = fields.String(required=True, allow_none=True)
    draw_ids = fields.List(fields.String(), required=True)
    cost_cents = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)
    cancelled_at = fields.DateTime(required=True, allow_none=True)


class ClaimHeadersSchema(Schema):
    # A prize pays once with or without a key. A key lets a terminal recover a lost response.
    idempotency_key = fields.String(
        data_key=HEADER_NAME,
        load_default=lambda: str(uuid4()),
        validate=validate.Regexp(KEY_PATTERN),
    )


class ClaimRequestSchema(ApiSchema):
    validation_code = Text(required=True, max_length=32)


class ClaimSchema(ApiSchema):
    paid_cents = fields.Integer(required=True, attribute="claim.paid_cents")
    draw_ids = fields.List(fields.String(), required=True, attribute="claim.draw_ids")
    claim_in_person_cents = fields.Integer(required=True)
    remaining_draw_count = fields.Integer(required=True)
