"""Scheduled purchases, in batches that any number of workers can run at once.

A batch locks its draw, then takes only subscriptions whose wallets are free (SKIP LOCKED). It
never waits for a wallet, so it cannot deadlock with a purchase, a settlement or another batch.
Each ticket commits together with its subscription's next draw number.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, func, insert, literal, select, tuple_, update

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.draws.models import Draw, SalesSuspension
from fantail.draws.queries import find_draw_on_sale
from fantail.draws.sales import lock_draws_for_sale
from fantail.errors import ServiceError
from fantail.games.rules import TICKET_GAME_CODES, GameCode
from fantail.live_events import queue_refresh
from fantail.services import get_current_time
from fantail.subscriptions.draw_calendar import advance_draw_number, get_draw_interval
from fantail.subscriptions.messages import notify_missed_draw, notify_refusal
from fantail.subscriptions.models import (
    Refusal,
    Subscription,
    SubscriptionStatus,
    SubscriptionTicket,
)
from fantail.subscriptions.service import cancel_player_subscriptions, pause_for_self_exclusion
from fantail.tickets.models import Ticket
from fantail.tickets.orders import Order, build_ticket_columns
from fantail.tickets.purchases import debit_ticket_cost
from fantail.wallet.models import Wallet

# A batch holds its wallet locks until it commits, so it is kept to a fraction of a second.
BATCH_SIZE = 100
RETRY_INTERVAL = timedelta(hours=1)
LAST_RETRY_MARGIN = timedelta(minutes=5)


def buy_next_batch(player_id: int | None = None) -> bool:
    """Process and commit one batch for each game. Return whether any subscription was due."""
    processed_count = 0
    for game in TICKET_GAME_CODES:
        processed_count += _process_batch(game, player_id)
        get_session().commit()
    return processed_count > 0


def wake_subscriptions(player_id: int) -> None:
    """Make a player's short-of-funds subscriptions due. The caller holds the wallet lock."""
    get_session().execute(
        update(Subscription)
        .filter_by(player_id=player_id, status=SubscriptionStatus.INSUFFICIENT_FUNDS)
        .values(attempt_at=Subscription.created_at)
    )


def buy_player_tickets(player_id: int) -> None:
    """Buy a player's due tickets without waiting for the tick. Call it between transactions."""
    is_short_of_funds = select(Subscription).filter_by(
        player_id=player_id, status=SubscriptionStatus.INSUFFICIENT_FUNDS
    )
    if get_session().scalar(select(is_short_of_funds.exists())):
        buy_next_batch(player_id)


def select_due_subscriptions(draw: Draw) -> Select[Subscription]:
    """Select those due for an earlier draw, and those due for `draw` with no retry waiting."""
    position = (Subscription.next_draw_number, Subscription.attempt_at)
    return (
        select(Subscription)
        .where(
            Subscription.game == draw.game,
            Subscription.next_draw_number.is_not(None),
            tuple_(*position) <= tuple_(literal(draw.number), literal(get_current_time())),
        )
        .order_by(*position)
    )


def _process_batch(game: GameCode, player_id: int | None) -> int:
    draw = find_draw_on_sale(game)
    if draw is None:
        return 0
    subscriptions = _lock_batch(draw, player_id)
    for subscription in subscriptions:
        _skip_closed_draws(subscription, draw)
        queue_refresh(["subscriptions", "tickets", "wallet"], subscription.player_id)
    if subscriptions:
        _buy_tickets(subscriptions, draw)
    return len(subscriptions)


def _lock_batch(draw: Draw, player_id: int | None) -> Sequence[Subscription]:
    session = get_session()
    statement = select_due_subscriptions(draw)
    if player_id is not None:
        statement = statement.where(Subscription.player_id == player_id)
    if session.scalar(statement.limit(1)) is None:
        return []
    try:
        lock_draws_for_sale(draw.game, False, draw.id, 1)
    except ServiceError:
        # Sales are suspended or have just closed. The subscriptions stay due for a later tick.
        return []
    return session.scalars(
        statement.join(Wallet, Wallet.player_id == Subscription.player_id)
        .join(Player, Player.id == Subscription.player_id)
        .limit(BATCH_SIZE)
        .with_for_update(of=[Wallet, Player, Subscription], key_share=True, skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()


def _skip_closed_draws(subscription: Subscription, draw: Draw) -> None:
    if subscription.next_draw_number is None or subscription.next_draw_number >= draw.number:
        return
    if subscription.refusal is None:
        notify_missed_draw(subscription)
    interval = get_draw_interval(subscription.game, subscription.frequency)
    number = advance_draw_number(subscription.next_draw_number, interval, draw.number)
    if number == draw.number:
        # The refusal is kept, so that an unbroken run of refusals is notified once.
        subscription.next_draw_number = number
    else:
        subscription.set_state(SubscriptionStatus.ACTIVE, number)


def _buy_tickets(subscriptions: Sequence[Subscription], draw: Draw) -> None:
    """Debit each wallet, then write the batch's tickets and subscriptions in bulk."""
    session = get_session()
    is_bonus_suspended = session.get(SalesSuspension, GameCode.BONUS) is not None
    ticket_ids = _reserve_ticket_ids(len(subscriptions))
    ticket_rows, link_rows = [], []
    with session.no_autoflush:
        for subscription, ticket_id in zip(subscriptions, ticket_ids, strict=True):
            if subscription.next_draw_number != draw.number:
                continue
            if subscription.with_bonus and is_bonus_suspended:
                _record_refusal(subscription, draw, Refusal.SALES_SUSPENDED)
            elif ticket_row := _pay_for_ticket(subscription, draw, ticket_id):
                ticket_rows.append(ticket_row)
                link_rows.append({"subscription_id": subscription.id, "ticket_id": ticket_id})

    if ticket_rows:
        connection = session.connection()
        connection.execute(insert(Ticket), ticket_rows)
        connection.execute(insert(SubscriptionTicket).values(draw_number=draw.number), link_rows)


def _reserve_ticket_ids(id_count: int) -> Sequence[int]:
    """A debit refers to its ticket's id. Taking the id first leaves a refusal nothing to undo."""
    next_id = func.nextval(func.pg_get_serial_sequence(Ticket.__tablename__, "id"))
    statement = select(next_id).select_from(func.generate_series(1, id_count))
    return get_session().scalars(statement).all()


def _pay_for_ticket(
    subscription: Subscription, draw: Draw, ticket_id: int
) -> dict[str, Any] | None:
    """Return the columns of the ticket to insert, or None if the debit is refused."""
    player_id = subscription.player_id
    order = Order(subscription.game, subscription.lines, subscription.with_bonus, draw.id, 1)
    columns = build_ticket_columns(order, [draw])
    try:
        debit_ticket_cost(player_id, order, ticket_id, columns["cost_cents"], None)
    except ServiceError as error:
        _record_refusal(subscription, draw, Refusal(error.code))
        return None
    subscription.ticket_count += 1
    interval = get_draw_interval(subscription.game, subscription.frequency)
    subscription.set_state(SubscriptionStatus.ACTIVE, draw.number + interval)
    return columns | {"id": ticket_id, "player_id": player_id}


def _record_refusal(subscription: Subscription, draw: Draw, refusal: Refusal) -> None:
    if refusal == Refusal.ACCOUNT_CLOSED:
        cancel_player_subscriptions(subscription.player_id)
        return
    if refusal == Refusal.SELF_EXCLUDED:
        pause_for_self_exclusion(subscription.player_id)
        return

    if refusal != subscription.refusal:
        notify_refusal(subscription, draw, refusal)
    is_short = refusal == Refusal.INSUFFICIENT_FUNDS
    status = SubscriptionStatus.INSUFFICIENT_FUNDS if is_short else SubscriptionStatus.ACTIVE
    subscription.set_state(status, draw.number, refusal)
    subscription.attempt_at = _calculate_retry_time(draw.closes_at)


def _calculate_retry_time(closes_at: datetime) -> datetime:
    now = get_current_time()
    last_retry_at = closes_at - LAST_RETRY_MARGIN
    return min(now + RETRY_INTERVAL, last_retry_at) if now < last_retry_at else closes_at
