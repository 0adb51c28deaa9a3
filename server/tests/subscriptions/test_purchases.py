from datetime import UTC, datetime, time, timedelta

from fantail.draws.queries import get_draw
from fantail.games.rules import GameCode
from fantail.subscriptions import service
from fantail.subscriptions.models import Frequency
from fantail.tickets.models import Ticket
from tests.factories import (
    count_rows,
    get_balance_cents,
)
from tests.notifications.factories import list_notifications
from tests.subscriptions.factories import (
    KENO_LINE,
    LINE_COST_CENTS,
    create_subscription,
    list_bought_draw_numbers,
)


def test_ticket_is_bought_when_its_draw_opens(player, scheduler):
    subscription = create_subscription(player)

    draw = scheduler.open_next_draw()

    assert list_bought_draw_numbers(subscription) == [draw.number]
    assert get_balance_cents(player) == 100_00 - LINE_COST_CENTS


def test_later_ticks_buy_no_second_ticket(player, scheduler):
    create_subscription(player)
    scheduler.open_next_draw()

    scheduler.run_tick()

    assert count_rows(Ticket) == 1


def test_weekly_subscription_buys_only_its_chosen_draw(player, scheduler):
    subscription = create_subscription(player, frequency=Frequency.WEEKLY, weekday="Sat")

    for _ in range(4):
        scheduler.open_next_draw()

    assert list_bought_draw_numbers(subscription) == [2, 4]


def test_weekly_draw_keeps_its_local_time_across_daylight_saving(player, scheduler):
    scheduler.run_tick_at(datetime(2027, 3, 28, tzinfo=UTC))
    subscription = create_subscription(
        player,
        [KENO_LINE],
        GameCode.KENO,
        frequency=Frequency.WEEKLY,
        weekday="Wed",
        close_time=time(13),
    )

    scheduler.run_tick_at(datetime(2027, 3, 30, 22, tzinfo=UTC))
    scheduler.run_tick_at(datetime(2027, 4, 6, 23, tzinfo=UTC))

    draws = [get_draw(f"keno-{number}") for number in list_bought_draw_numbers(subscription)]
    assert [draw.closes_at for draw in draws] == [
        datetime(2027, 3, 31, 0, tzinfo=UTC),
        datetime(2027, 4, 7, 1, tzinfo=UTC),
    ]


def test_downtime_buys_the_draw_on_sale_and_no_closed_draw(player, scheduler, clock):
    subscription = create_subscription(player)

    scheduler.run_tick_at(clock.time + timedelta(days=10))

    assert list_bought_draw_numbers(subscription) == [4]


def test_player_is_told_of_a_draw_missed_in_downtime(player, scheduler, clock):
    create_subscription(player)

    scheduler.run_tick_at(clock.time + timedelta(days=10))

    assert [n.title for n in list_notifications(player)] == [
        "Your Big Six subscription missed a draw"
    ]


def test_weekly_subscription_keeps_its_weekday_after_downtime(player, scheduler, clock):
    subscription = create_subscription(player, frequency=Frequency.WEEKLY, weekday="Sat")

    scheduler.run_tick_at(clock.time + timedelta(days=14))

    assert (list_bought_draw_numbers(subscription), subscription.next_draw_number) == ([], 6)


def test_pausing_keeps_the_bought_ticket_and_stops_the_next(player, scheduler):
    subscription = create_subscription(player)
    scheduler.open_next_draw()

    service.pause_subscription(player.id, subscription.id)
    scheduler.open_next_draw()

    assert list_bought_draw_numbers(subscription) == [2]


def test_resuming_takes_effect_from_the_next_draw_to_open(player, scheduler):
    subscription = create_subscription(player)
    service.pause_subscription(player.id, subscription.id)
    scheduler.open_next_draw()

    service.resume_subscription(player.id, subscription.id)
    scheduler.run_tick()
    scheduler.open_next_draw()

    assert list_bought_draw_numbers(subscription) == [3]
