from fantail.database import get_session
from fantail.live_events import queue_refresh
from fantail.notifications.models import Notification
from fantail.services import get_current_time


def add_notification(player_id: int, kind: str, title: str, body: str) -> None:
    """Add a message, in the player's words, to the current transaction."""
    get_session().add(
        Notification(
            player_id=player_id, kind=kind, title=title, body=body, created_at=get_current_time()
        )
    )
    queue_refresh(["notifications"], player_id)
