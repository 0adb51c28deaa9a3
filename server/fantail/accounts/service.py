"""Registration and sign-in."""

from datetime import date

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.games.schedule import NEW_ZEALAND
from fantail.services import get_current_time, get_settings
from fantail.wallet.models import Wallet

MIN_AGE_YEARS = 18

password_hasher = PasswordHasher()


def register_player(email: str, password_hash: str, name: str, dob: date, mobile: str) -> Player:
    now = get_current_time()
    if relativedelta(now.astimezone(NEW_ZEALAND).date(), dob).years < MIN_AGE_YEARS:
        raise ServiceError(403, "under_age", f"dob is less than {MIN_AGE_YEARS} years ago.")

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
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Player)
    )
    if player is None:
        raise ServiceError(409, "email_taken", "An account with this email exists.")
    session.add(Wallet(player_id=player.id))
    session.flush()
    return player


def authenticate_player(email: str, password: str) -> Player:
    refusal = ServiceError(401, "invalid_credentials", "The email or password is incorrect.")
    player = get_session().scalar(select(Player).where(Player.email == email))
    if player is None:
        raise refusal
    try:
        password_hasher.verify(player.password_hash, password)
    except VerifyMismatchError as error:
        raise refusal from error
    return player


def get_player(player_id: int) -> Player:
    return get_session().get_one(Player, player_id)
