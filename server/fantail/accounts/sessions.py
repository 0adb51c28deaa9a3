"""Revocable session tokens."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import Row, bindparam, delete, select

from fantail.accounts.models import PlayerSession
from fantail.database import get_session
from fantail.services import get_current_time, get_settings

JWT_ALGORITHM = "HS256"

_SELECT_LIVE_SESSION = select(PlayerSession.id, PlayerSession.player_id).where(
    PlayerSession.id == bindparam("session_id"), PlayerSession.expires_at > bindparam("now")
)


def create_session_token(player_id: int) -> str:
    expires_at = get_current_time() + timedelta(days=get_settings().session_lifetime_days)
    player_session = PlayerSession(player_id=player_id, expires_at=expires_at)
    get_session().add(player_session)
    get_session().flush()
    return encode_session_token(player_session.id)


def encode_session_token(session_id: UUID) -> str:
    return jwt.encode({"jti": str(session_id)}, _load_key(get_settings().secret_key), JWT_ALGORITHM)


def find_session(token: str) -> Row[UUID, int] | None:
    """Return the `id` and `player_id` of the token's session, unless it is revoked or expired."""
    try:
        claims = jwt.decode(token, _load_key(get_settings().secret_key), [JWT_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    parameters = {"session_id": UUID(claims["jti"]), "now": get_current_time()}
    return get_session().connection().execute(_SELECT_LIVE_SESSION, parameters).first()


def revoke_session(session_id: UUID) -> None:
    get_session().execute(delete(PlayerSession).where(PlayerSession.id == session_id))


@cache
def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, JWT_ALGORITHM)
