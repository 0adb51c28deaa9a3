"""A player's jackpot reminder settings."""

from sqlalchemy.dialects.postgresql import insert

from fantail.database import get_session
from fantail.live_events import queue_refresh
from fantail.notifications.models import (
    DEFAULT_LEAD_HOURS,
    NotificationPreference,
)


def get_preference(player_id: int) -> NotificationPreference:
    preference = get_session().get(NotificationPreference, player_id, populate_existing=True)
    return preference or NotificationPreference(
        player_id=player_id, jackpot_reminder=False, lead_hours=DEFAULT_LEAD_HOURS
    )


def save_preference(player_id: int, jackpot_reminder: bool, lead_hours: int) -> None:
    values = {"jackpot_reminder": jackpot_reminder, "lead_hours": lead_hours}
    get_session().execute(
        insert(NotificationPreference)
        .values(player_id=player_id, **values)
        .on_conflict_do_update(index_elements=["player_id"], set_=values)
    )
    queue_refresh(["notifications"], player_id)
