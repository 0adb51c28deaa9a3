from typing import Any

from fantail.api.blueprint import Blueprint
from fantail.api.caching import cache_publicly
from fantail.draws import queries
from fantail.draws.models import Draw
from fantail.draws.schemas import (
    DrawPageSchema,
    DrawQuerySchema,
    DrawSchema,
    GamePageSchema,
    QuickPickRequestSchema,
    QuickPickSchema,
)
from fantail.games.quick_pick import complete_lines
from fantail.games.rules import GameCode
from fantail.pagination import Page

blueprint = Blueprint("draws", __name__, description="Games, draws and results")


@blueprint.get("/games")
@cache_publicly
@blueprint.response(200, GamePageSchema)
def list_games() -> Page[queries.GameOverview]:
    """List each game's rules, prize table, upcoming draws and latest result."""
    return Page(queries.list_game_overviews())


@blueprint.post("/games/<any(main, order, keno, target):code>/quick-pick")
@blueprint.arguments(QuickPickRequestSchema)
@blueprint.response(200, QuickPickSchema)
def create_quick_pick(body: dict[str, Any], code: str) -> dict[str, Any]:
    """Complete lines with random numbers."""
    game = GameCode(code)
    return {"game": game, "lines": complete_lines(game, **body)}


@blueprint.get("/draws")
@cache_publicly
@blueprint.arguments(DrawQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DrawPageSchema)
def list_draws(game: GameCode, cursor: int | None, limit: int) -> Page[Draw]:
    """List a game's published draws, newest first."""
    return queries.list_published_draws(game, cursor, limit)


@blueprint.get("/draws/<draw_id:draw_id>")
@cache_publicly
@blueprint.response(200, DrawSchema)
def get_draw(draw_id: str) -> Draw:
    """Get a draw."""
    return queries.get_draw(draw_id)
