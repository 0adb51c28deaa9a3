"""Subscriptions as a player sees them."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from fantail.games.rules import GameCode
from fantail.pagination import Page, paginate
from fantail.subscriptions.draw_calendar import (
    CalendarDraw,
    advance_draw_number,
    count_weekly_draws,
    get_draw_interval,
    load_calendars,
)
from fantail.subscriptions.models import Subscription, SubscriptionStatus, SubscriptionTicket
from fantail.subscriptions.service import get_subscription
from fantail.tickets.models import Ticket
from fantail.tickets.results import TicketResult, load_ticket_results


@dataclass(frozen=True)
class SubscriptionView:
    subscription: Subscription
    next_draw: CalendarDraw | None

    @property
    def game(self) -> GameCode:
        return self.subscription.game

    @property
    def weekly_cost_cents(self) -> int:
        interval = get_draw_interval(self.game, self.subscription.frequency)
        return self.subscription.cost_cents * count_weekly_draws(self.game) // interval


def build_views(subscriptions: Sequence[Subscription]) -> list[SubscriptionView]:
    calendars = load_calendars({subscription.game for subscription in subscriptions})
    return [
        SubscriptionView(subscription, _find_next_draw(subscription, calendars[subscription.game]))
        for subscription in subscriptions
    ]


def _find_next_draw(subscription: Subscription, draws: list[CalendarDraw]) -> CalendarDraw | None:
    if subscription.next_draw_number is None:
        return None
    interval = get_draw_interval(subscription.game, subscription.frequency)
    number = advance_draw_number(subscription.next_draw_number, interval, draws[0].number)
    return next((draw for draw in draws if draw.number == number), None)


def list_subscriptions(
    player_id: int, cancelled: bool, cursor: int | None, limit: int
) -> Page[SubscriptionView]:
    is_cancelled = Subscription.status == SubscriptionStatus.CANCELLED
    statement = select(Subscription).where(
        Subscription.player_id == player_id, is_cancelled if cancelled else ~is_cancelled
    )
    page = paginate(statement, Subscription.id, cursor, limit)
    return Page(build_views(page.items), page.next_cursor)


def list_subscription_tickets(
    player_id: int, subscription_id: int, cursor: int | None, limit: int
) -> Page[TicketResult]:
    get_subscription(player_id, subscription_id)
    statement = (
        select(Ticket)
        .join(SubscriptionTicket, SubscriptionTicket.ticket_id == Ticket.id)
        .filter_by(subscription_id=subscription_id)
    )
    page = paginate(statement, Ticket.id, cursor, limit)
    return Page(load_ticket_results(page.items), page.next_cursor)
