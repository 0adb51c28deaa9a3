from marshmallow import fields, validate

from fantail.api.schemas import ApiSchema, PageQuerySchema, PageSchema
from fantail.draws.models import DrawStatus
from fantail.games.rules import MAX_DRAW_COUNT, MAX_LINE_COUNT, GameCode
from fantail.services import get_settings
from fantail.tickets.line_fields import Lines


class DividendSchema(ApiSchema):
    division = fields.Integer(required=True)
    amount_cents = fields.Integer(required=True, metadata={"description": "For one line."})
    winners = fields.Integer(required=True)


class UpcomingDrawSchema(ApiSchema):
    id = fields.String(required=True)
    number = fields.Integer(required=True)
    closes_at = fields.DateTime(required=True)
    draw_at = fields.DateTime(required=True)


class DrawSchema(UpcomingDrawSchema):
    game = fields.Enum(GameCode, by_value=True, required=True)
    status = fields.Enum(DrawStatus, by_value=True, required=True)
    result = fields.List(fields.Integer(), required=True, allow_none=True)
    extra_ball = fields.Integer(required=True, allow_none=True)
    bonus_ball = fields.Integer(required=True, allow_none=True)
    jackpot_cents = fields.Integer(required=True, allow_none=True)
    dividends = fields.List(fields.Nested(DividendSchema), required=True)


class DrawPageSchema(PageSchema):
    items = fields.List(fields.Nested(DrawSchema), required=True)


class DrawQuerySchema(PageQuerySchema):
    game = fields.Enum(GameCode, by_value=True, load_default=GameCode.MAIN)


class DivisionSchema(ApiSchema):
    division = fields.Integer(required=True, attribute="number")
    prize_cents = fields.Integer(
        required=True, allow_none=True, metadata={"description": "Null for the jackpot."}
    )
    odds = fields.Float(required=True, metadata={"description": "The N of 1 in N, for one line."})
    match_count = fields.Integer(required=True, allow_none=True)
    with_extra = fields.Boolean(required=True)
    spots = fields.Integer(required=True, allow_none=True)
    min_distance = fields.Integer(required=True, allow_none=True)
    max_distance = fields.Integer(required=True, allow_none=True)


class GameSchema(ApiSchema):
    code = fields.Enum(GameCode, by_value=True, required=True, attribute="rules.code")
    name = fields.String(required=True, attribute="rules.name")
    min_pick_count = fields.Integer(required=True, attribute="rules.min_pick_count")
    pick_count = fields.Integer(required=True, attribute="rules.pick_count")
    pool_min = fields.Integer(required=True, attribute="rules.pool_min")
    pool_max = fields.Integer(required=True, attribute="rules.pool_max")
    is_ordered = fields.Boolean(required=True, attribute="rules.is_ordered")
    allows_repeats = fields.Boolean(required=True, attribute="rules.allows_repeats")
    line_price_cents = fields.Integer(required=True, attribute="rules.line_price_cents")
    max_line_count = fields.Function(lambda _: MAX_LINE_COUNT, metadata={"type": "integer"})
    max_draw_count = fields.Function(lambda _: MAX_DRAW_COUNT, metadata={"type": "integer"})
    automatic_prize_limit_cents = fields.Function(
        lambda _: get_settings().automatic_prize_limit_cents, metadata={"type": "integer"}
    )
    draw_days = fields.List(fields.String(), required=True, attribute="rules.schedule.draw_days")
    close_times = fields.List(
        fields.Time("%H:%M"), required=True, attribute="rules.schedule.close_times"
    )
    prize_table = fields.List(
        fields.Nested(DivisionSchema), required=True, attribute="rules.divisions"
    )
    sales_suspended = fields.Boolean(required=True)
    next_draw = fields.Nested(DrawSchema, required=True, allow_none=True)
    upcoming_draws = fields.List(
        fields.Nested(UpcomingDrawSchema),
        required=True,
        metadata={"description": "nextDraw and the draws after it."},
    )
    latest_draw = fields.Nested(DrawSchema, required=True, allow_none=True)


class GamePageSchema(PageSchema):
    items = fields.List(fields.Nested(GameSchema), required=True)


class QuickPickRequestSchema(ApiSchema):
    lines = Lines(required=True, metadata={"description": "Empty or partly picked lines."})
    with_bonus = fields.Boolean(load_default=False)
    spots = fields.Integer(strict=True, load_default=None, validate=validate.Range(1, 10))


class QuickPickSchema(ApiSchema):
    game = fields.Enum(GameCode, by_value=True, required=True)
    lines = Lines(required=True)
