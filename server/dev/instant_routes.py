"""A route that buys an instant play with a chosen prize."""

from marshmallow import fields

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.schemas import ApiSchema
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.instant.games import INSTANT_GAMES, InstantGameId
from fantail.instant.models import InstantPlay
from fantail.instant.schemas import InstantPlaySchema
from fantail.instant.service import issue_play

blueprint = Blueprint("dev_instant", __name__, url_prefix="/dev")


class ChosenPlaySchema(ApiSchema):
    game_id = fields.Enum(InstantGameId, by_value=True, required=True)
    prize_cents = fields.Integer(strict=True, required=True)


@blueprint.post("/instant/plays")
@require_player
@blueprint.arguments(ChosenPlaySchema, as_kwargs=True)
@blueprint.response(201, InstantPlaySchema)
def create_play(player_id: int, game_id: InstantGameId, prize_cents: int) -> InstantPlay:
    try:
        play = issue_play(player_id, INSTANT_GAMES[game_id], prize_cents, None)
    except ValueError as error:
        raise ServiceError(422, "invalid_prize", str(error)) from error
    get_session().commit()
    return play
