"""Instant prizes above the automatic limit, which are paid in person and outside the wallet."""

from collections.abc import Sequence

from sqlalchemy import Row, select

from fantail.accounts.models import Player
from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.games.schedule import NEW_ZEALAND
from fantail.instant.models import InstantPlay
from fantail.live_events import queue_refresh
from fantail.money import format_cents
from fantail.services import get_current_time
from fantail.settlement.models import PrizeStatus


def list_in_person_plays(status: PrizeStatus, limit: int) -> Sequence[Row[InstantPlay, Player]]:
    now = get_current_time()
    statement = select(InstantPlay, Player).join(Player).where(InstantPlay.claim_by.is_not(None))
    unpaid = statement.where(InstantPlay.paid_at.is_(None))
    if status == PrizeStatus.PAID:
        paid = statement.where(InstantPlay.paid_at.is_not(None))
        statement = paid.order_by(InstantPlay.paid_at.desc())
    elif status == PrizeStatus.EXPIRED:
        statement = unpaid.where(InstantPlay.claim_by < now).order_by(InstantPlay.claim_by.desc())
    else:
        statement = unpaid.where(InstantPlay.claim_by >= now).order_by(InstantPlay.claim_by)
    return get_session().execute(statement.order_by(InstantPlay.id).limit(limit)).all()


def get_any_play(play_id: int, *, lock: bool = False) -> InstantPlay:
    play = get_session().get(InstantPlay, play_id, with_for_update=lock, populate_existing=True)
    if play is None:
        raise NotFoundError("instant play", play_id)
    return play


def record_play_claim(play_id: int, claimant: str, operator: str) -> InstantPlay:
    """Mark the in-person prize of `play_id` as paid to `claimant`."""
    play, now = get_any_play(play_id, lock=True), get_current_time()
    if play.prize_cents == 0:
        raise ServiceError(404, "no_prize", f"Instant play {play_id} won no prize.")
    description = f"The prize of {format_cents(play.prize_cents)} in instant play {play_id}"
    if play.claim_by is None:
        raise ServiceError(409, "already_claimed", f"{description} was credited to the wallet.")
    if play.paid_at is not None:
        paid_date = play.paid_at.astimezone(NEW_ZEALAND).date()
        raise ServiceError(409, "already_claimed", f"{description} was paid on {paid_date}.")
    if play.get_prize_status(now) == PrizeStatus.EXPIRED:
        expiry_date = play.claim_by.astimezone(NEW_ZEALAND).date()
        raise ServiceError(409, "prize_expired", f"{description} expired on {expiry_date}.")

    play.paid_at = now
    play.revealed_at = play.revealed_at or now
    append_audit_entry(
        operator,
        "prizes.claim_instant",
        play_id=play_id,
        amount_cents=play.prize_cents,
        claimant=claimant,
    )
    queue_refresh(["instant"], play.player_id)
    return play
