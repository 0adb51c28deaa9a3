"""Operators' changes to jackpots and to sales."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.draws.models import UNCLOSED_STATUSES, SalesSuspension
from fantail.draws.queries import get_draw
from fantail.draws.schedule import lock_draw_group
from fantail.errors import ServiceError
from fantail.games.dividends import validate_jackpot
from fantail.games.rules import GameCode
from fantail.live_events import queue_refresh
from fantail.services import get_current_time


def set_jackpot(draw_id: str, jackpot_cents: int, operator: str) -> None:
    """Set the jackpot of a draw whose sales have not closed. Rollover does not replace it."""
    lock_draw_group(get_draw(draw_id).game)
    draw = get_draw(draw_id)
    validate_jackpot(draw.game, jackpot_cents)
    if draw.status not in UNCLOSED_STATUSES or draw.closes_at <= get_current_time():
        raise ServiceError(
            409, "draw_closed", f"Sales for draw {draw_id} have closed, so its jackpot is fixed."
        )
    append_audit_entry(
        operator,
        "draws.set_jackpot",
        draw_id=draw_id,
        previous_cents=draw.jackpot_cents,
        jackpot_cents=jackpot_cents,
    )
    draw.jackpot_cents = jackpot_cents
    queue_refresh(["games", "draws"])


def suspend_sales(game: GameCode, reason: str, operator: str) -> None:
    statement = insert(SalesSuspension).values(game=game).on_conflict_do_nothing()
    if get_session().scalar(statement.returning(SalesSuspension.game)) is None:
        raise ServiceError(409, "already_suspended", f"Sales of {game} are already suspended.")
    append_audit_entry(operator, "draws.suspend", game=game, reason=reason)
    queue_refresh(["games"])


def resume_sales(game: GameCode, operator: str) -> None:
    statement = delete(SalesSuspension).filter_by(game=game)
    if get_session().scalar(statement.returning(SalesSuspension.game)) is None:
        raise ServiceError(409, "not_suspended", f"Sales of {game} are not suspended.")
    append_audit_entry(operator, "draws.resume", game=game)
    queue_refresh(["games"])
