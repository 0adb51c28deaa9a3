"""A player's saved selections."""

from sqlalchemy import delete, func, select

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.favourites.models import Favourite
from fantail.favourites.selection import Selection
from fantail.live_events import queue_refresh
from fantail.services import get_current_time

MAX_FAVOURITE_COUNT = 100


def list_favourites(player_id: int) -> list[Favourite]:
    statement = select(Favourite).filter_by(player_id=player_id, deleted_at=None)
    return list(get_session().scalars(statement.order_by(Favourite.id.desc())))


def get_favourite(player_id: int, favourite_id: int, *, include_deleted: bool = False) -> Favourite:
    favourite = get_session().scalar(
        select(Favourite).filter_by(id=favourite_id, player_id=player_id)
    )
    if favourite is None or (favourite.deleted_at is not None and not include_deleted):
        raise NotFoundError("favourite", favourite_id)
    return favourite


def create_favourite(player_id: int, selection: Selection) -> Favourite:
    _begin_change(player_id)
    _validate_capacity(player_id)
    favourite = Favourite(player_id=player_id, created_at=get_current_time())
    favourite.set_selection(selection)
    get_session().add(favourite)
    get_session().flush()
    return favourite


def update_favourite(player_id: int, favourite_id: int, selection: Selection) -> Favourite:
    _begin_change(player_id)
    favourite = get_favourite(player_id, favourite_id)
    favourite.set_selection(selection)
    return favourite


def delete_favourite(player_id: int, favourite_id: int) -> None:
    """Hide the favourite. It can be restored until the player deletes another, which erases it."""
    _begin_change(player_id)
    favourite = get_favourite(player_id, favourite_id)
    get_session().execute(
        delete(Favourite).where(Favourite.player_id == player_id, Favourite.deleted_at.is_not(None))
    )
    favourite.deleted_at = get_current_time()


def restore_favourite(player_id: int, favourite_id: int) -> Favourite:
    _begin_change(player_id)
    favourite = get_favourite(player_id, favourite_id, include_deleted=True)
    if favourite.deleted_at is not None:
        _validate_capacity(player_id)
        favourite.deleted_at = None
    return favourite


def _begin_change(player_id: int) -> None:
    """Serialise the player's changes, so that concurrent requests cannot exceed the limit."""
    get_session().execute(select(Player.id).filter_by(id=player_id).with_for_update(key_share=True))
    queue_refresh(["favourites"], player_id)


def _validate_capacity(player_id: int) -> None:
    statement = select(func.count(Favourite.id)).filter_by(player_id=player_id, deleted_at=None)
    if get_session().scalars(statement).one() >= MAX_FAVOURITE_COUNT:
        raise ServiceError(
            409,
            "favourite_limit_reached",
            f"A player can have at most {MAX_FAVOURITE_COUNT} favourites.",
            {"maxCount": MAX_FAVOURITE_COUNT},
        )
