from datetime import timedelta

from sqlalchemy import delete

from dev.players import add_funds
from fantail.draws.models import SalesSuspension
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.notifications.models import NotificationKind
from fantail.subscriptions.models import Frequency, Refusal, SubscriptionStatus
from fantail.subscriptions.purchases import RETRY_INTERVAL, buy_next_batch, buy_player_tickets
from fantail.tickets.models import Ticket
from tests.factories import (
    THREE_MATCH_LINE,
    count_rows,
    create_player,
    update_player,
)
from tests.notifications.factories import create_device, list_notifications
from tests.subscriptions.factories import (
    LINE_COST_CENTS,
    create_subscription,
    credit_top_up,
    list_bought_draw_numbers,
)


def test_short_funds_set_the_status(scheduler):
    subscription = create_subscription(create_player(balance_cents=0))

    scheduler.open_next_draw()

    assert subscription.status == SubscriptionStatus.INSUFFICIENT_FUNDS


def test_short_funds_send_a_push(scheduler, services):
    player = create_player(balance_cents=0)
    create_device(player)
    subscription = create_subscription(player)

    scheduler.open_next_draw()

    assert [(message.kind, message.ref) for message in services.push_sender.messages] == [
        (NotificationKind.INSUFFICIENT_FUNDS, str(subscription.id))
    ]


def test_refused_purchase_leaves_no_ticket(scheduler):
    create_subscription(create_player(balance_cents=0))

    scheduler.open_next_draw()

    assert count_rows(Ticket) == 0


def test_refusal_does_not_undo_the_rest_of_its_batch(player, scheduler):
    subscription = create_subscription(player)
    create_subscription(create_player(balance_cents=0))

    scheduler.open_next_draw()

    assert list_bought_draw_numbers(subscription) == [2]


def test_unbroken_shortage_is_notified_once(scheduler, clock):
    player = create_player(balance_cents=0)
    create_subscription(player)
    scheduler.open_next_draw()

    scheduler.run_tick_at(clock.time + RETRY_INTERVAL)
    scheduler.open_next_draw()

    assert len(list_notifications(player)) == 1


def test_new_shortage_after_a_purchase_is_notified_again(scheduler):
    player = create_player(balance_cents=0)
    create_subscription(player)
    scheduler.open_next_draw()
    credit_top_up(player, LINE_COST_CENTS)
    scheduler.run_tick()

    scheduler.open_next_draw()

    assert len(list_notifications(player)) == 2


def test_refused_subscription_is_not_due_before_its_retry(scheduler, clock):
    create_subscription(create_player(balance_cents=0))
    scheduler.open_next_draw()

    clock.advance(minutes=59)

    assert buy_next_batch() is False


def test_last_retry_comes_shortly_before_close(scheduler):
    player = create_player(balance_cents=0)
    subscription = create_subscription(player)
    draw = scheduler.open_next_draw()
    scheduler.run_tick_at(draw.closes_at - timedelta(minutes=20))
    add_funds(player.id, 5_00)

    scheduler.run_tick_at(draw.closes_at - timedelta(minutes=4))

    assert list_bought_draw_numbers(subscription) == [draw.number]


def test_top_up_buys_the_ticket_without_a_tick(scheduler):
    player = create_player(balance_cents=0)
    subscription = create_subscription(player)
    scheduler.open_next_draw()

    credit_top_up(player, 5_00)
    buy_player_tickets(player.id)

    assert list_bought_draw_numbers(subscription) == [2]
    assert (subscription.status, subscription.refusal) == (SubscriptionStatus.ACTIVE, None)


def test_weekly_subscription_is_active_again_when_its_unpaid_draw_closes(scheduler):
    player = create_player(balance_cents=0)
    subscription = create_subscription(player, frequency=Frequency.WEEKLY, weekday="Sat")
    scheduler.open_next_draw()

    scheduler.open_next_draw()

    assert (subscription.status, subscription.next_draw_number) == (SubscriptionStatus.ACTIVE, 4)


def test_weekly_limit_stops_the_purchase(scheduler):
    subscription = create_subscription(create_player(weekly_limit_cents=LINE_COST_CENTS - 1))

    scheduler.open_next_draw()

    assert (count_rows(Ticket), subscription.refusal) == (0, Refusal.WEEKLY_LIMIT_EXCEEDED)


def test_player_is_told_of_a_purchase_that_the_weekly_limit_stopped(scheduler):
    player = create_player(weekly_limit_cents=LINE_COST_CENTS - 1)
    create_subscription(player)

    scheduler.open_next_draw()

    assert "over your weekly limit" in list_notifications(player)[0].body


def test_self_exclusion_pauses_every_subscription_with_one_message(player, scheduler, clock):
    subscriptions = [create_subscription(player), create_subscription(player, [THREE_MATCH_LINE])]
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    scheduler.open_next_draw()

    assert {(s.status, s.refusal) for s in subscriptions} == {
        (SubscriptionStatus.PAUSED, Refusal.SELF_EXCLUDED)
    }
    assert [n.title for n in list_notifications(player)] == ["Your subscriptions are paused"]


def test_nothing_is_bought_when_a_self_exclusion_ends(player, scheduler, clock):
    create_subscription(player)
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))
    scheduler.open_next_draw()

    scheduler.run_tick_at(clock.time + timedelta(days=40))

    assert count_rows(Ticket) == 0


def test_closed_account_has_its_subscription_cancelled(player, scheduler, clock):
    subscription = create_subscription(player)
    update_player(player, closed_at=clock.time)

    scheduler.open_next_draw()

    assert (count_rows(Ticket), subscription.status) == (0, SubscriptionStatus.CANCELLED)


def test_purchase_follows_when_suspended_sales_restart(player, scheduler, session):
    subscription = create_subscription(player)
    session.add(SalesSuspension(game=GameCode.MAIN))
    scheduler.open_next_draw()
    bought_while_suspended = list_bought_draw_numbers(subscription)

    session.execute(delete(SalesSuspension))
    scheduler.run_tick()

    assert (bought_while_suspended, list_bought_draw_numbers(subscription)) == ([], [2])


def test_suspended_bonus_ball_holds_only_subscriptions_that_have_it(player, scheduler, session):
    plain = create_subscription(player)
    with_bonus = create_subscription(player, [Line((1, 2, 3, 4, 5, 6), 7)], with_bonus=True)
    session.add(SalesSuspension(game=GameCode.BONUS))

    scheduler.open_next_draw()

    assert (plain.ticket_count, with_bonus.refusal) == (1, Refusal.SALES_SUSPENDED)


def test_funds_for_one_ticket_go_to_the_older_subscription(scheduler, clock):
    player = create_player(balance_cents=LINE_COST_CENTS)
    older = create_subscription(player)
    clock.advance(minutes=1)
    newer = create_subscription(player, [THREE_MATCH_LINE])

    scheduler.open_next_draw()

    assert (older.ticket_count, newer.status) == (1, SubscriptionStatus.INSUFFICIENT_FUNDS)
