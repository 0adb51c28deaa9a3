"""Registration and the profile."""

from datetime import date

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from fantail.accounts.models import IdentityStatus, PasswordReset, Player
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.games.schedule import NEW_ZEALAND
from fantail.live_events import queue_refresh
from fantail.services import get_current_time, get_settings
from fantail.wallet.models import Wallet
from fantail.wallet.service import lock_wallet

MIN_AGE_YEARS = 18


class EmailTakenError(ServiceError):
    def __init__(self) -> None:
        super().__init__(409, "email_taken", "An account with this email exists.")


def register_player(email: str, password_hash: str, name: str, dob: date, mobile: str) -> Player:
    validate_age(dob)
    # Closing an account and opening another must not end a self-exclusion.
    earlier_exclusion_end = (
        select(func.max(Player.self_excluded_until))
        .where(Player.email == email, Player.closed_at.is_not(None))
        .scalar_subquery()
    )
    session = get_session()
    player = session.scalar(
        insert(Player)
        .values(
            email=email,
            password_hash=password_hash,
            name=name,
            dob=dob,
            mobile=mobile,
            weekly_limit_cents=get_settings().default_weekly_limit_cents,
            self_excluded_until=earlier_exclusion_end,
            created_at=get_current_time(),
        )
        .on_conflict_do_nothing()
        .returning(Player)
    )
    if player is None:
        raise EmailTakenError
    session.add(Wallet(player_id=player.id))
    session.flush()
    return player


def validate_age(dob: date) -> None:
    """Judge by the New Zealand date. A 29 February birthday falls on 1 March in other years."""
    today = get_current_time().astimezone(NEW_ZEALAND).date()
    if (dob.year + MIN_AGE_YEARS, dob.month, dob.day) > (today.year, today.month, today.day):
        raise ServiceError(403, "under_age", f"dob is less than {MIN_AGE_YEARS} years ago.")


def get_player(player_id: int) -> Player:
    return get_session().get_one(Player, player_id)


def find_open_player(email: str) -> Player | None:
    return get_session().scalar(select(Player).filter_by(email=email, closed_at=None))


def lock_open_player(player_id: int) -> Player:
    """Take the wallet lock, and tell the player's devices to refetch when the change commits."""
    _, player = lock_wallet(player_id)
    if player.closed_at is not None:
        raise ServiceError(403, "account_closed", "The account is closed.")
    queue_refresh(["player"], player_id)
    return player


def update_profile(
    player_id: int, name: str | None = None, dob: date | None = None, mobile: str | None = None
) -> Player:
    player = lock_open_player(player_id)
    name, dob = name or player.name, dob or player.dob
    if (name, dob) != (player.name, player.dob):
        if player.identity_status in (IdentityStatus.IN_REVIEW, IdentityStatus.VERIFIED):
            message = f"name and dob are fixed while identityStatus is {player.identity_status}."
            raise ServiceError(409, "identity_locked", message)
        validate_age(dob)
    player.name, player.dob, player.mobile = name, dob, mobile or player.mobile
    return player


def change_email(player_id: int, email: str) -> Player:
    player = lock_open_player(player_id)
    # A code that went to the previous address must stop working.
    get_session().execute(delete(PasswordReset).filter_by(player_id=player_id))
    player.email = email
    try:
        get_session().flush()
    except IntegrityError as error:
        raise EmailTakenError from error
    return player
