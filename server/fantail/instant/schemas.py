from typing import Any

from marshmallow import fields, pre_dump

from fantail.api.schemas import ApiSchema, Id, PageQuerySchema, PageSchema
from fantail.instant.games import InstantGame, InstantGameId, Mechanic
from fantail.instant.models import InstantPlay
from fantail.instant.outcomes import Symbol
from fantail.location.schemas import LocationSchema
from fantail.services import get_current_time
from fantail.settlement.models import PrizeStatus


class InstantPrizeTierSchema(ApiSchema):
    prize_cents = fields.Integer(required=True)
    winning_count = fields.Integer(
        required=True, metadata={"description": "Out of the game's outcomeCount."}
    )
    odds = fields.Float(required=True, metadata={"description": 'The N of "1 in N".'})


class WheelsSchema(ApiSchema):
    """Prizes in cents of equally likely segments. Stopping on `starIndex` spins `star`."""

    main = fields.List(fields.Integer(), required=True)
    star_index = fields.Integer(required=True)
    star = fields.List(fields.Integer(), required=True)


class InstantGameSchema(ApiSchema):
    id = fields.Enum(InstantGameId, by_value=True, required=True)
    name = fields.String(required=True)
    mechanic = fields.Enum(Mechanic, by_value=True, required=True)
    price_cents = fields.Integer(required=True)
    top_prize_cents = fields.Integer(required=True)
    odds = fields.Float(required=True, metadata={"description": "1 in this many plays wins."})
    return_percent = fields.Float(required=True)
    outcome_count = fields.Integer(required=True)
    prize_table = fields.List(fields.Nested(InstantPrizeTierSchema), required=True)
    wheels = fields.Nested(WheelsSchema, required=True, allow_none=True)

    @pre_dump
    def add_odds(self, game: InstantGame, **_: Any) -> dict[str, Any]:
        return vars(game) | {
            "top_prize_cents": game.top_prize_cents,
            "odds": round(game.overall_odds, 2),
            "return_percent": round(game.return_to_player * 100, 2),
            "prize_table": [
                vars(tier) | {"odds": round(game.outcome_count / tier.winning_count, 2)}
                for tier in game.prize_table
            ],
        }


class InstantGamePageSchema(PageSchema):
    items = fields.List(fields.Nested(InstantGameSchema), required=True)


class InstantCellSchema(ApiSchema):
    symbol = fields.String(required=True, metadata={"enum": [symbol.value for symbol in Symbol]})
    amount_cents = fields.Integer(required=True, allow_none=True)
    is_winning = fields.Boolean(required=True)


class InstantOutcomeSchema(ApiSchema):
    """Nine cells row by row, or for a wheel game the segment index of each spin."""

    cells = fields.List(fields.Nested(InstantCellSchema), required=True)
    stops = fields.List(fields.Integer(), required=True)


class InstantPlaySchema(ApiSchema):
    id = Id(required=True)
    player_id = Id(required=True)
    game_id = fields.Enum(InstantGameId, by_value=True, required=True)
    game_name = fields.String(required=True)
    stake_cents = fields.Integer(required=True)
    outcome = fields.Nested(InstantOutcomeSchema, required=True)
    prize_cents = fields.Integer(required=True)
    prize_status = fields.Enum(PrizeStatus, by_value=True, required=True, allow_none=True)
    claim_by = fields.DateTime(required=True, allow_none=True)
    at = fields.DateTime(required=True)
    revealed_at = fields.DateTime(required=True, allow_none=True)

    def get_attribute(self, obj: InstantPlay, attr: str, default: Any) -> Any:
        if attr == "prize_status":
            return obj.get_prize_status(get_current_time())
        return super().get_attribute(obj, attr, default)


class InstantPlayPageSchema(PageSchema):
    items = fields.List(fields.Nested(InstantPlaySchema), required=True)


class InstantPlayQuerySchema(PageQuerySchema):
    revealed = fields.Boolean(load_default=None)


class InstantPurchaseSchema(ApiSchema):
    game_id = fields.Enum(InstantGameId, by_value=True, required=True)
    location = fields.Nested(LocationSchema, required=True)
