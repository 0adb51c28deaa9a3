"""Revocable session tokens."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import Row, bindparam, delete, select

from fantail.accounts.models import PlayerSession
from fantail.database import get_session
from fantail.live_events import queue_refresh
from fantail.services import get_current_time, get_settings

JWT_ALGORITHM = "HS256"

_SELECT_LIVE_SESSION = select(PlayerSession.id, PlayerSession.player_id).where(
    PlayerSession.id == bindparam("session_id"), PlayerSession.expires_at > bindparam("now")
)


def create_session_token(player_id: int) -> str:
    now = get_current_time()
    get_session().execute(
        delete(PlayerSession).where(
            PlayerSession.player_id == player_id, PlayerSession.expires_at <= now
        )
    )
    expires_at = now + timedelta(days=get_settings().session_lifetime_days)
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


def revoke_player_sessions(player_id: int, except_session_id: UUID | None = None) -> None:
    statement = delete(PlayerSession).filter_by(player_id=player_id)
    if except_session_id is not None:
        statement = statement.where(PlayerSession.id != except_session_id)
    get_session().execute(statement)
    # Each device refetches, and one whose token was revoked signs out on the 401.
    queue_refresh(["player"], player_id)
