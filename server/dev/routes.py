"""Routes that exist only under the dev entry."""

import secrets
from dataclasses import replace
from typing import Any

from marshmallow import fields, validate

from dev import draws
from dev.players import add_funds, add_verified_bank_account, create_player
from dev.scheduled_work import run_scheduled_work
from dev.settings import load_dev_accounts
from fantail.accounts.sessions import create_session_token, find_session
from fantail.api.blueprint import Blueprint
from fantail.api.schemas import ApiSchema
from fantail.database import get_session
from fantail.draws.models import Draw, format_draw_id
from fantail.draws.queries import get_draw
from fantail.draws.schemas import DrawSchema
from fantail.games.rules import GameCode, get_draw_group
from fantail.notifications.devices import register_device
from fantail.notifications.models import DevicePlatform

blueprint = Blueprint("dev", __name__, url_prefix="/dev")


class NewPlayerSchema(ApiSchema):
    balance_cents = fields.Integer(strict=True, load_default=0, validate=validate.Range(0, 10**12))
    verified = fields.Boolean(load_default=True)


class GameChoiceSchema(ApiSchema):
    game = fields.Enum(GameCode, by_value=True, required=True)


class DrawRunSchema(GameChoiceSchema):
    result = fields.List(fields.Integer(strict=True), load_default=())
    extra_ball = fields.Integer(strict=True)
    bonus_ball = fields.Integer(strict=True)


@blueprint.post("/players")
@blueprint.arguments(NewPlayerSchema, as_kwargs=True)
def create_dev_player(balance_cents: int, verified: bool) -> dict[str, Any]:
    email = f"player-{secrets.token_hex(6)}@fantail.test"
    password = load_dev_accounts()["players"][0]["password"]
    player = create_player(email, password, verified=verified)
    add_funds(player.id, balance_cents)
    bank_account = add_verified_bank_account(player.id)
    token = create_session_token(player.id)
    # With a device from the start, the player's pushes show in GET /dev/messages.
    register_device(player.id, find_session(token).id, f"dev-{email}", DevicePlatform.ANDROID)
    get_session().commit()
    return {
        "token": token,
        "playerId": str(player.id),
        "bankAccountId": str(bank_account.id),
        "email": email,
        "password": password,
    }


@blueprint.post("/draws/close")
@blueprint.arguments(GameChoiceSchema, as_kwargs=True)
@blueprint.response(200, DrawSchema)
def close_draw(game: GameCode) -> Draw:
    """Close the draw on sale and leave its result to `flask draws`."""
    draw = draws.close_draw(get_draw_group(game)[0])
    run_scheduled_work()
    return draw


@blueprint.post("/draws/run")
@blueprint.arguments(DrawRunSchema, as_kwargs=True)
@blueprint.response(200, DrawSchema)
def run_draw(game: GameCode, result: list[int], **balls: int) -> Draw:
    """Missing balls are random, so `result` may be the four of `order` or the one of `bonus`."""
    if game == GameCode.BONUS and len(result) == 1:
        balls["bonus_ball"], result = result[0], []
    leading_game = get_draw_group(game)[0]
    generated = draws.generate_result(leading_game, tuple(result), balls.get("extra_ball"))
    draw = draws.run_draw(leading_game, replace(generated, **balls))
    run_scheduled_work()
    return get_draw(format_draw_id(game, draw.number))
