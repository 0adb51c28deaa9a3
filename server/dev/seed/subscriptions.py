"""Subscriptions in each state, and the inbox that they and the draws fill."""

from datetime import time, timedelta

from sqlalchemy import update

from dev.scheduled_work import add_due_notifications, buy_due_tickets
from dev.seed.context import SeedContext
from fantail.accounts.sessions import create_session_token, find_session
from fantail.database import get_session
from fantail.draws.queries import find_draw_on_sale
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.notifications.devices import register_device
from fantail.notifications.models import DevicePlatform, Notification
from fantail.notifications.preferences import save_preference
from fantail.subscriptions import service
from fantail.subscriptions.models import Frequency
from fantail.subscriptions.service import SubscriptionPlan

UNREAD_AGE = timedelta(days=4)
REMINDER_LEAD_HOURS = 6

# Its lines win nothing in the seeded draws, so the seeded balance does not depend on them.
RUNNING_PLAN = SubscriptionPlan(
    GameCode.MAIN, [Line((5, 11, 19, 26, 33, 38), 3), Line((1, 12, 17, 25, 28, 36), 9)], True
)
PAUSED_PLAN = SubscriptionPlan(
    GameCode.KENO, [Line((7, 19, 33, 48, 62))], False, Frequency.WEEKLY, "Fri", time(18)
)
CANCELLED_PLAN = SubscriptionPlan(GameCode.TARGET, [Line((2, 7, 0, 3, 9, 5))])


def create_subscriptions(context: SeedContext) -> None:
    player_id = context.player_id
    service.cancel_subscription(
        player_id, service.create_subscription(player_id, CANCELLED_PLAN).id
    )
    service.pause_subscription(player_id, service.create_subscription(player_id, PAUSED_PLAN).id)
    service.create_subscription(player_id, RUNNING_PLAN)
    save_preference(player_id, True, REMINDER_LEAD_HOURS)


def run_due_work() -> None:
    get_session().commit()
    buy_due_tickets()
    add_due_notifications()


def add_reminder(context: SeedContext) -> None:
    closes_at = find_draw_on_sale(GameCode.MAIN).closes_at
    context.advance_to(closes_at - timedelta(hours=REMINDER_LEAD_HOURS))
    run_due_work()


def finish_inbox(context: SeedContext) -> None:
    """Mark the history as pushed and its older part as read, and give the player a device."""
    run_due_work()
    session = get_session()
    session.execute(update(Notification).values(push_pending=False))
    session.execute(
        update(Notification)
        .where(Notification.created_at < context.clock.time - UNREAD_AGE)
        .values(read_at=Notification.created_at)
    )
    session_id = find_session(create_session_token(context.player_id)).id
    register_device(context.player_id, session_id, "dev-seeded-player", DevicePlatform.IOS)
