"""What the in-person claims of tickets and of instant plays share."""

from datetime import datetime
from typing import TypeVarTuple

from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from fantail.errors import ServiceError
from fantail.games.schedule import NEW_ZEALAND
from fantail.services import get_current_time
from fantail.settlement.models import PrizeStatus

Entities = TypeVarTuple("Entities")
TimeColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]


def filter_by_prize_status(
    statement: Select[*Entities], status: PrizeStatus, paid_at: TimeColumn, expires_at: TimeColumn
) -> Select[*Entities]:
    """Keep the prizes with `status`: the latest paid or expired first, or the soonest to expire."""
    if status == PrizeStatus.PAID:
        return statement.where(paid_at.is_not(None)).order_by(paid_at.desc())

    unpaid, now = statement.where(paid_at.is_(None)), get_current_time()
    if status == PrizeStatus.EXPIRED:
        return unpaid.where(expires_at < now).order_by(expires_at.desc())
    return unpaid.where(expires_at >= now).order_by(expires_at)


def validate_unclaimed(description: str, paid_at: datetime | None, expires_at: datetime) -> None:
    """Raise a 409, whose message starts with `description`, if the prize is paid or expired."""
    if paid_at is not None:
        paid_date = paid_at.astimezone(NEW_ZEALAND).date()
        raise ServiceError(409, "already_claimed", f"{description} was paid on {paid_date}.")
    if get_current_time() > expires_at:
        expiry_date = expires_at.astimezone(NEW_ZEALAND).date()
        raise ServiceError(409, "prize_expired", f"{description} expired on {expiry_date}.")
