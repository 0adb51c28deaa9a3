from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, Id, PageQuerySchema, PageSchema
from fantail.games.rules import WEEKDAYS, GameCode
from fantail.location.schemas import LocationSchema
from fantail.subscriptions.models import Frequency, Refusal, SubscriptionStatus
from fantail.tickets.line_fields import Lines
from fantail.tickets.schemas import SelectionSchema

TIME_FORMAT = "%H:%M"


class NewSubscriptionSchema(SelectionSchema):
    frequency = fields.Enum(Frequency, by_value=True, required=True)
    weekday = fields.String(
        load_default=None,
        validate=validate.OneOf(WEEKDAYS),
        metadata={"description": "Weekly only: one of the game's drawDays."},
    )
    close_time = fields.Time(
        TIME_FORMAT,
        load_default=None,
        metadata={"description": "Weekly only: one of the game's closeTimes, if it has several."},
    )
    location = fields.Nested(LocationSchema, required=True)


class ResumeSchema(ApiSchema):
    location = fields.Nested(LocationSchema, required=True)


class SubscriptionDrawSchema(ApiSchema):
    id = fields.String(required=True)
    number = fields.Integer(required=True)
    opens_at = fields.DateTime(
        required=True,
        allow_none=True,
        metadata={"description": "When the ticket is bought. Null if the draw is on sale."},
    )
    closes_at = fields.DateTime(required=True)
    weekday = fields.String(required=True)
    close_time = fields.Time(TIME_FORMAT, required=True)


class SubscriptionDrawPageSchema(PageSchema):
    items = fields.List(fields.Nested(SubscriptionDrawSchema), required=True)


class SubscriptionDrawQuerySchema(ApiSchema):
    game = fields.Enum(GameCode, by_value=True, required=True)


class SubscriptionSchema(ApiSchema):
    id = Id(required=True, attribute="subscription.id")
    player_id = Id(required=True, attribute="subscription.player_id")
    game = fields.Enum(GameCode, by_value=True, required=True)
    lines = Lines(required=True, attribute="subscription.lines")
    with_bonus = fields.Boolean(required=True, attribute="subscription.with_bonus")
    frequency = fields.Enum(
        Frequency, by_value=True, required=True, attribute="subscription.frequency"
    )
    weekday = fields.String(required=True, allow_none=True, attribute="subscription.weekday")
    close_time = fields.Time(
        TIME_FORMAT, required=True, allow_none=True, attribute="subscription.close_time"
    )
    status = fields.Enum(
        SubscriptionStatus, by_value=True, required=True, attribute="subscription.status"
    )
    refusal = fields.Enum(
        Refusal,
        by_value=True,
        required=True,
        allow_none=True,
        attribute="subscription.refusal",
        metadata={"description": "Why the latest purchase was refused."},
    )
    cost_cents = fields.Integer(
        required=True, attribute="subscription.cost_cents", metadata={"description": "One draw."}
    )
    weekly_cost_cents = fields.Integer(required=True)
    next_draw_id = fields.String(
        required=True, allow_none=True, attribute="next_draw.id", dump_default=None
    )
    next_draw = fields.Nested(SubscriptionDrawSchema, required=True, allow_none=True)
    ticket_count = fields.Integer(required=True, attribute="subscription.ticket_count")
    created_at = fields.DateTime(required=True, attribute="subscription.created_at")


class SubscriptionPageSchema(PageSchema):
    items = fields.List(fields.Nested(SubscriptionSchema), required=True)


class SubscriptionQuerySchema(PageQuerySchema):
    cancelled = fields.Boolean(
        load_default=False, metadata={"description": "List the cancelled ones instead."}
    )
