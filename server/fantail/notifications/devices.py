"""The push tokens of a player's devices."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fantail.accounts.models import PlayerSession
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.notifications.models import (
    DevicePlatform,
    PushDevice,
)
from fantail.services import get_current_time

MAX_DEVICE_COUNT = 10


def register_device(player_id: int, session_id: UUID, token: str, platform: DevicePlatform) -> None:
    """Make `token` the session's only token, taking it from any session that held it."""
    session = get_session()
    # Serialises the session's registrations with each other and with its revocation.
    if session.get(PlayerSession, session_id, with_for_update=True) is None:
        raise ServiceError(401, "unauthorized", "The token is revoked.")
    session.execute(delete(PushDevice).filter_by(session_id=session_id))
    values = {
        "session_id": session_id,
        "player_id": player_id,
        "platform": platform,
        "registered_at": get_current_time(),
    }
    session.execute(
        insert(PushDevice)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    excess_tokens = (
        select(PushDevice.token)
        .filter_by(player_id=player_id)
        .order_by(PushDevice.registered_at.desc())
        .offset(MAX_DEVICE_COUNT)
    )
    session.execute(delete(PushDevice).where(PushDevice.token.in_(excess_tokens)))
