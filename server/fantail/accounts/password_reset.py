"""Password reset by an emailed single-use code."""

import hmac
import secrets
from datetime import timedelta

from fantail.accounts.hashing import hash_password
from fantail.accounts.models import PasswordReset, Player
from fantail.accounts.passwords import replace_password
from fantail.accounts.service import find_open_player
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.mail import send_mail
from fantail.services import get_current_time, get_settings
from fantail.wallet.service import lock_wallet

RESET_CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5

# The name is left out: whoever registered an address chose that text, not the address's owner.
MAIL_BODY = """\
Kia ora,

Your code to reset your Fantail password is {code}

Enter it in the app within {minutes} minutes. It works once. Don’t share it with anyone.

If you didn’t ask for a code, you can ignore this email. Your password hasn’t changed.
"""


def send_reset_code(email: str) -> None:
    """Replace the account's code, commit and mail it. An unknown `email` gets nothing."""
    player = _lock_player_by_email(email)
    if player is None:
        return
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    get_session().merge(
        PasswordReset(
            player_id=player.id,
            code_digest=_compute_code_digest(player.id, code),
            failed_attempt_count=0,
            expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    get_session().commit()
    body = MAIL_BODY.format(code=code, minutes=CODE_LIFETIME_MINUTES)
    send_mail(email, "Your Fantail password reset code", body)


def reset_password(email: str, code: str, new_password: str) -> Player:
    """Use up `code`. A wrong code is counted and committed before the refusal."""
    refusal = ServiceError(403, "invalid_reset_code", "code is incorrect, used or expired.")
    # Hashing first holds no connection, and takes as long for an unknown email as a known one.
    password_hash = hash_password(new_password)
    player = _lock_player_by_email(email)
    if player is None:
        raise refusal
    reset = get_session().get(PasswordReset, player.id)
    if reset is None or not _is_usable(reset):
        raise refusal
    if not hmac.compare_digest(reset.code_digest, _compute_code_digest(player.id, code)):
        reset.failed_attempt_count += 1
        get_session().commit()
        raise refusal
    replace_password(player, password_hash)
    return player


def _lock_player_by_email(email: str) -> Player | None:
    player = find_open_player(email)
    if player is None:
        return None
    _, player = lock_wallet(player.id)
    # The account may have closed or changed its address while this request waited for the lock.
    return player if player.email == email and player.closed_at is None else None


def _is_usable(reset: PasswordReset) -> bool:
    return (
        reset.failed_attempt_count < MAX_FAILED_ATTEMPT_COUNT
        and get_current_time() < reset.expires_at
    )


def _compute_code_digest(player_id: int, code: str) -> str:
    # Keyed, because an unkeyed digest of six digits is reversed by enumeration.
    message = f"password-reset:{player_id}:{code}".encode()
    return hmac.digest(get_settings().secret_key.encode(), message, "sha256").hex()
