from typing import Any

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.caching import cache_publicly
from fantail.api.idempotency import require_idempotency_key
from fantail.api.rate_limits import limit_spending
from fantail.database import get_session
from fantail.instant import queries, service
from fantail.instant.games import INSTANT_GAMES, InstantGame
from fantail.instant.models import InstantPlay
from fantail.instant.schemas import (
    InstantGamePageSchema,
    InstantPlayPageSchema,
    InstantPlayQuerySchema,
    InstantPlaySchema,
    InstantPurchaseSchema,
)
from fantail.pagination import Page

blueprint = Blueprint("instant", __name__, url_prefix="/instant", description="Instant games")


@blueprint.get("/games")
@cache_publicly
@blueprint.response(200, InstantGamePageSchema)
def list_instant_games() -> Page[InstantGame]:
    """List the instant games with their prize tables and odds."""
    return Page(list(INSTANT_GAMES.values()))


@blueprint.post("/play")
@require_player
@limit_spending
@require_idempotency_key
@blueprint.arguments(InstantPurchaseSchema)
@blueprint.response(201, InstantPlaySchema)
def purchase_play(body: dict[str, Any], player_id: int, idempotency_key: str) -> InstantPlay:
    """Buy a play. Its price is debited and its prize credited before the response.

    Refused with 402 `insufficient_funds`; 403 `unverified`, `self_excluded`,
    `weekly_limit_exceeded` or a location reason; 409 `idempotency_key_reused` or
    `idempotency_key_void`.
    """
    play = service.purchase_play(player_id, body["game_id"], body["location"], idempotency_key)
    get_session().commit()
    return play


@blueprint.get("/plays")
@require_player
@blueprint.arguments(InstantPlayQuerySchema, location="query")
@blueprint.response(200, InstantPlayPageSchema)
def list_plays(query: dict[str, Any], player_id: int) -> Page[InstantPlay]:
    """List the player's instant plays, newest first."""
    return queries.list_plays(player_id, **query)


@blueprint.get("/plays/<id:play_id>")
@require_player
@blueprint.response(200, InstantPlaySchema)
def get_play(play_id: int, player_id: int) -> InstantPlay:
    """Get an instant play."""
    return queries.get_play(player_id, play_id)


@blueprint.post("/plays/<id:play_id>/reveal")
@require_player
@blueprint.response(200, InstantPlaySchema)
def reveal_play(play_id: int, player_id: int) -> InstantPlay:
    """Record that the player has seen the result. It moves no money, and can be repeated."""
    play = service.reveal_play(player_id, play_id)
    get_session().commit()
    return play
