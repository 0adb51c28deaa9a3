from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, Id, PageQuerySchema, PageSchema, PrebuiltList, Text
from fantail.draws.models import DrawStatus
from fantail.games.rules import MAX_DRAW_COUNT, GameCode
from fantail.location.schemas import LocationSchema
from fantail.settlement.models import PrizeStatus
from fantail.tickets.line_fields import Lines
from fantail.tickets.models import TicketChannel
from fantail.tickets.results import TicketStatus


class SelectionSchema(ApiSchema):
    """A game and its lines: the base of orders, favourites and subscriptions."""

    game = fields.Enum(GameCode, by_value=True, required=True)
    lines = Lines(required=True)
    with_bonus = fields.Boolean(load_default=False)


class OrderSchema(SelectionSchema):
    draw_id = Text(required=True, max_length=32)
    draw_count = fields.Integer(
        strict=True, load_default=1, validate=validate.Range(1, MAX_DRAW_COUNT)
    )


class PurchaseSchema(OrderSchema):
    location = fields.Nested(LocationSchema, required=True)


class LineResultSchema(ApiSchema):
    matched_indexes = fields.List(
        fields.Integer(),
        required=True,
        metadata={"description": "Indexes in the line's numbers that match the result."},
    )
    extra_matched = fields.Boolean(required=True)
    bonus_matched = fields.Boolean(required=True)
    distance = fields.Integer(required=True, allow_none=True, metadata={"description": "Target."})
    division = fields.Integer(required=True, allow_none=True)
    prize_cents = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "With the Bonus Ball prize. Null until the draw is settled."},
    )


class TicketDrawSchema(ApiSchema):
    id = fields.String(required=True, attribute="draw.id")
    number = fields.Integer(required=True, attribute="draw.number")
    status = fields.Enum(DrawStatus, by_value=True, required=True, attribute="draw.status")
    closes_at = fields.DateTime(required=True, attribute="draw.closes_at")
    draw_at = fields.DateTime(required=True, attribute="draw.draw_at")
    result = PrebuiltList(fields.Integer(), required=True, allow_none=True, attribute="draw.result")
    extra_ball = fields.Integer(required=True, allow_none=True, attribute="draw.extra_ball")
    bonus_ball = fields.Integer(required=True, allow_none=True, attribute="draw.bonus_ball")
    lines = PrebuiltList(
        fields.Nested(LineResultSchema),
        required=True,
        metadata={"description": "One for each ticket line. Empty until the draw is drawn."},
    )
    prize_cents = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Null until settled."}
    )
    prize_status = fields.Enum(PrizeStatus, by_value=True, required=True, allow_none=True)
    claim_in_person = fields.Boolean(
        required=True,
        attribute="prize.in_person",
        dump_default=False,
        metadata={"description": "The prize is above the automatic limit, paid or not."},
    )
    claim_by = fields.DateTime(
        required=True, allow_none=True, attribute="prize.expires_at", dump_default=None
    )


class TicketResultSchema(ApiSchema):
    """What ticket detail and a scan both show. It identifies no person and no store."""

    serial = fields.String(required=True, attribute="ticket.serial")
    game = fields.Enum(GameCode, by_value=True, required=True)
    lines = Lines(required=True, attribute="ticket.lines")
    with_bonus = fields.Boolean(required=True, attribute="ticket.with_bonus")
    cost_cents = fields.Integer(required=True, attribute="ticket.cost_cents")
    prize_cents = fields.Integer(required=True, metadata={"description": "In settled draws."})
    paid_cents = fields.Integer(required=True)
    claimable_cents = fields.Integer(required=True, metadata={"description": "At any store."})
    claim_in_person_cents = fields.Integer(required=True)
    draws = fields.List(fields.Nested(TicketDrawSchema), required=True)


class TicketSchema(TicketResultSchema):
    id = Id(required=True, attribute="ticket.id")
    player_id = Id(required=True, attribute="ticket.player_id")
    channel = fields.Enum(TicketChannel, by_value=True, required=True, attribute="ticket.channel")
    draw_ids = fields.List(fields.String(), required=True, attribute="ticket.draw_ids")
    status = fields.Enum(TicketStatus, by_value=True, required=True)
    created_at = fields.DateTime(required=True, attribute="ticket.created_at")


class TicketPageSchema(PageSchema):
    items = fields.List(fields.Nested(TicketSchema), required=True)


class TicketQuerySchema(PageQuerySchema):
    status = fields.Enum(TicketStatus, by_value=True, load_default=None)
