"""Checking and changing a password.

Argon2 takes tens of milliseconds, so the checks commit first, which returns the connection to the
pool. Call them before any write or lock.
"""

from uuid import UUID

from sqlalchemy import delete

from fantail.accounts.hashing import hash_password, is_password_correct
from fantail.accounts.models import PasswordReset, Player
from fantail.accounts.service import find_open_player, lock_open_player
from fantail.accounts.sessions import revoke_player_sessions
from fantail.database import get_session
from fantail.errors import ServiceError


def authenticate_player(email: str, password: str) -> Player:
    """Return the player, locked so that a password change cannot miss the new session."""
    refusal = ServiceError(401, "invalid_credentials", "The email or password is incorrect.")
    player = find_open_player(email)
    password_hash = player.password_hash if player else None
    get_session().commit()
    if not is_password_correct(password_hash, password) or player is None:
        raise refusal
    get_session().refresh(player, with_for_update={"read": True})
    if player.password_hash != password_hash or player.closed_at is not None:
        raise refusal
    return player


def verify_password(player: Player, password: str) -> None:
    """Refuse a signed-in player's request with 403, since a 401 would end their session."""
    get_session().commit()
    if not is_password_correct(player.password_hash, password):
        raise ServiceError(403, "wrong_password", "The current password is incorrect.")


def change_password(player_id: int, new_password: str, session_id: UUID) -> None:
    password_hash = hash_password(new_password)
    replace_password(lock_open_player(player_id), password_hash, session_id)


def replace_password(player: Player, password_hash: str, session_id: UUID | None = None) -> None:
    """Store `password_hash`, and revoke the reset code and every session but `session_id`."""
    player.password_hash = password_hash
    get_session().execute(delete(PasswordReset).filter_by(player_id=player.id))
    revoke_player_sessions(player.id, except_session_id=session_id)
