"""Instant prizes above the automatic limit, which are paid in person and outside the wallet."""

from collections.abc import Sequence

from sqlalchemy import Row, select

from fantail.accounts.models import Player
from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.instant.models import InstantPlay
from fantail.live_events import queue_refresh
from fantail.money import format_cents
from fantail.services import get_current_time
from fantail.settlement.claim_rules import filter_by_prize_status, validate_unclaimed
from fantail.settlement.models import PrizeStatus


def list_in_person_plays(status: PrizeStatus, limit: int) -> Sequence[Row[InstantPlay, Player]]:
    statement = select(InstantPlay, Player).join(Player).where(InstantPlay.claim_by.is_not(None))
    statement = filter_by_prize_status(statement, status, InstantPlay.paid_at, InstantPlay.claim_by)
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
    validate_unclaimed(description, play.paid_at, play.claim_by)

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
