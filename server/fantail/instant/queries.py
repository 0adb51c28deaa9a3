"""Read-only views of instant plays."""

from sqlalchemy import ColumnElement, ScalarSelect, Text, and_, cast, func, select

from fantail.database import get_session
from fantail.errors import NotFoundError
from fantail.instant.models import InstantPlay
from fantail.pagination import Page, paginate
from fantail.wallet.models import Transaction, TransactionType


def get_play(player_id: int, play_id: int) -> InstantPlay:
    play = get_session().scalar(select(InstantPlay).filter_by(id=play_id, player_id=player_id))
    if play is None:
        raise NotFoundError("instant play", play_id)
    return play


def list_plays(
    player_id: int, revealed: bool | None, cursor: int | None, limit: int
) -> Page[InstantPlay]:
    statement = select(InstantPlay).filter_by(player_id=player_id)
    if revealed is not None:
        is_unrevealed = InstantPlay.revealed_at.is_(None)
        statement = statement.where(~is_unrevealed if revealed else is_unrevealed)
    return paginate(statement, InstantPlay.id, cursor, limit)


def match_unrevealed_plays(player_id: int) -> ColumnElement[bool]:
    return and_(InstantPlay.player_id == player_id, InstantPlay.revealed_at.is_(None))


def select_unrevealed_prize_sum(player_id: int) -> ScalarSelect[int]:
    """Select the part of the player's balance that unrevealed plays have credited."""
    return (
        select(func.coalesce(func.sum(InstantPlay.prize_cents), 0))
        .where(match_unrevealed_plays(player_id), InstantPlay.claim_by.is_(None))
        .scalar_subquery()
    )


def match_unrevealed_prize_transactions(player_id: int) -> ColumnElement[bool]:
    play_ids = select(cast(InstantPlay.id, Text)).where(match_unrevealed_plays(player_id))
    return and_(
        Transaction.type == TransactionType.PRIZE,
        Transaction.details["source"].astext == "instant",
        Transaction.ref.in_(play_ids),
    )
