"""Messages for many players at once. Each is one INSERT ... SELECT, committed with its marker."""

from datetime import datetime, timedelta

from sqlalchemy import (
    CTE,
    ColumnElement,
    Text,
    and_,
    case,
    cast,
    exists,
    func,
    insert,
    literal,
    or_,
    select,
    update,
)

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.draws.models import Draw
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import GAME_RULES, GameCode
from fantail.live_events import queue_refresh
from fantail.notifications.locks import JobLock, try_job_lock
from fantail.notifications.models import (
    LEAD_HOUR_CHOICES,
    Notification,
    NotificationKind,
    NotificationPreference,
    PushDevice,
    ResultAnnouncement,
)
from fantail.notifications.service import DEFAULT_PUSH_LIFETIME, INBOX_RESOURCES
from fantail.notifications.wording import format_close_time, format_day, format_jackpot
from fantail.services import get_current_time
from fantail.settlement.matching import build_entry_condition
from fantail.settlement.models import Settlement
from fantail.tickets.models import Ticket

# After a longer outage, a draw's results are no longer news.
MAX_ANNOUNCEMENT_DELAY = timedelta(days=7)


def add_jackpot_reminders() -> None:
    """Remind each player whose lead time has come, once a draw, if its jackpot is published."""
    draw = find_draw_on_sale(GameCode.BONUS)
    if draw is None or draw.jackpot_cents is None:
        return
    now = get_current_time()
    due_lead_hours = [
        hours for hours in LEAD_HOUR_CHOICES if now >= draw.closes_at - timedelta(hours=hours)
    ]
    if not due_lead_hours or not try_job_lock(JobLock.REMINDERS):
        return

    recipients = (
        update(NotificationPreference)
        .where(
            NotificationPreference.jackpot_reminder,
            NotificationPreference.lead_hours.in_(due_lead_hours),
            NotificationPreference.reminded_draw_number < draw.number,
        )
        .values(reminded_draw_number=draw.number)
        .returning(NotificationPreference.player_id, literal(draw.id).label("ref"))
        .cte("recipients")
    )
    is_active = and_(
        Player.closed_at.is_(None),
        or_(Player.self_excluded_until.is_(None), Player.self_excluded_until <= now),
    )
    _insert_notifications(
        recipients,
        is_active,
        NotificationKind.JACKPOT_REMINDER,
        f"Bonus Ball jackpot: {format_jackpot(draw.jackpot_cents)}",
        f"Big Six sales close at {format_close_time(draw.closes_at)}.",
        push_expires_at=draw.closes_at,
    )


def announce_next_result() -> bool:
    """Tell the online players of one settled draw. Return whether there was such a draw."""
    if not try_job_lock(JobLock.RESULTS):
        return False
    session = get_session()
    now = get_current_time()
    draw = session.scalar(
        select(Draw)
        .join(Settlement)
        .where(
            Settlement.finished_at > now - MAX_ANNOUNCEMENT_DELAY,
            ~exists().where(ResultAnnouncement.draw_id == Settlement.draw_id),
        )
        .order_by(Settlement.finished_at)
        .limit(1)
    )
    if draw is None:
        return False

    session.add(ResultAnnouncement(draw_id=draw.id))
    only_ticket_id = case((func.count() == 1, cast(func.min(Ticket.id), Text)))
    recipients = (
        select(Ticket.player_id, only_ticket_id.label("ref"))
        .where(build_entry_condition(draw), Ticket.player_id.is_not(None))
        .group_by(Ticket.player_id)
        .cte("recipients")
    )
    # Winners and losers get the same words, so the message does not give the result away.
    _insert_notifications(
        recipients,
        Player.closed_at.is_(None),
        NotificationKind.RESULTS_READY,
        f"Your {GAME_RULES[draw.game].name} results are ready",
        f"Draw {draw.number} was held on {format_day(draw.draw_at)}. See how your numbers went.",
        push_expires_at=now + DEFAULT_PUSH_LIFETIME,
    )
    return True


def _insert_notifications(
    recipients: CTE,
    player_condition: ColumnElement[bool],
    kind: NotificationKind,
    title: str,
    body: str,
    push_expires_at: datetime,
) -> None:
    """Write a message for each `player_id` and `ref` row that satisfies `player_condition`."""
    columns = {
        "player_id": recipients.c.player_id,
        "ref": recipients.c.ref,
        "kind": literal(kind.value),
        "title": literal(title),
        "body": literal(body),
        "created_at": literal(get_current_time()),
        "push_pending": exists().where(PushDevice.player_id == recipients.c.player_id),
        "push_expires_at": literal(push_expires_at),
    }
    rows = (
        select(*columns.values())
        .join_from(recipients, Player, Player.id == recipients.c.player_id)
        .where(player_condition)
    )
    statement = insert(Notification).from_select(list(columns), rows)
    connection = get_session().connection()
    if connection.execute(statement.execution_options(preserve_rowcount=True)).rowcount:
        queue_refresh(INBOX_RESOURCES)
