from typing import Any

from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.rate_limits import get_player_key, limiter
from fantail.database import get_session
from fantail.favourites import service
from fantail.favourites.models import Favourite
from fantail.favourites.schemas import FavouritePageSchema, FavouriteRequestSchema, FavouriteSchema
from fantail.favourites.selection import build_selection
from fantail.pagination import Page

blueprint = Blueprint("favourites", __name__, description="Saved numbers")

limit_changes = limiter.shared_limit("300/minute", scope="favourites", key_func=get_player_key)


@blueprint.get("/favourites")
@require_player
@blueprint.response(200, FavouritePageSchema)
def list_favourites(player_id: int) -> Page[Favourite]:
    """List all favourites on one page, newest first, so the app can cache every store code."""
    return Page(service.list_favourites(player_id))


@blueprint.post("/favourites")
@require_player
@limit_changes
@blueprint.arguments(FavouriteRequestSchema)
@blueprint.response(201, FavouriteSchema)
def create_favourite(body: dict[str, Any], player_id: int) -> Favourite:
    """Save a favourite.

    Refusals: 422 `print_name_too_long` or `print_name_unprintable`; 409 `favourite_limit_reached`.
    """
    favourite = service.create_favourite(player_id, build_selection(**body))
    get_session().commit()
    return favourite


@blueprint.get("/favourites/<id:favourite_id>")
@require_player
@blueprint.response(200, FavouriteSchema)
def get_favourite(favourite_id: int, player_id: int) -> Favourite:
    """Get a favourite."""
    return service.get_favourite(player_id, favourite_id)


@blueprint.put("/favourites/<id:favourite_id>")
@require_player
@limit_changes
@blueprint.arguments(FavouriteRequestSchema)
@blueprint.response(200, FavouriteSchema)
def update_favourite(body: dict[str, Any], favourite_id: int, player_id: int) -> Favourite:
    """Replace a favourite's game, lines and name."""
    favourite = service.update_favourite(player_id, favourite_id, build_selection(**body))
    get_session().commit()
    return favourite


@blueprint.delete("/favourites/<id:favourite_id>")
@require_player
@limit_changes
@blueprint.response(204)
def delete_favourite(favourite_id: int, player_id: int) -> None:
    """Delete a favourite."""
    service.delete_favourite(player_id, favourite_id)
    get_session().commit()


@blueprint.post("/favourites/<id:favourite_id>/restore")
@require_player
@limit_changes
@blueprint.response(200, FavouriteSchema)
def restore_favourite(favourite_id: int, player_id: int) -> Favourite:
    """Undo the player's latest deletion."""
    favourite = service.restore_favourite(player_id, favourite_id)
    get_session().commit()
    return favourite
