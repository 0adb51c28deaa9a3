from datetime import timedelta

from fantail.draws.queries import find_draw_on_sale, get_draw
from fantail.games.rules import GameCode
from fantail.notifications.models import NotificationKind
from fantail.scheduler import run_tick
from fantail.subscriptions import purchases
from fantail.subscriptions.purchases import buy_next_batch
from fantail.tickets.models import Ticket
from fantail.wallet.service import lock_wallet
from tests.concurrency import run_concurrently
from tests.factories import (
    THREE_MATCH_LINE,
    count_rows,
    create_online_ticket,
    create_player,
    get_balance_cents,
)
from tests.notifications.factories import create_device, enable_reminders
from tests.subscriptions.factories import LINE_COST_CENTS, create_subscription


def buy_all_batches():
    while buy_next_batch():
        pass


def test_two_ticks_at_once_buy_one_ticket_and_send_one_reminder(player, clock, session, services):
    create_subscription(player)
    create_device(player)
    enable_reminders(player)
    draw = get_draw("bonus-2")
    draw.jackpot_cents = 5_000_000_00
    session.commit()
    clock.time = draw.closes_at - timedelta(hours=1)

    run_concurrently([run_tick.apply] * 2)

    assert (count_rows(Ticket), get_balance_cents(player)) == (1, 100_00 - LINE_COST_CENTS)
    assert [message.kind for message in services.push_sender.messages] == [
        NotificationKind.JACKPOT_REMINDER
    ]


def test_parallel_batches_and_purchases_debit_each_ticket_once(clock, monkeypatch):
    monkeypatch.setattr(purchases, "BATCH_SIZE", 3)
    players = [create_player() for _ in range(12)]
    for player in players:
        create_subscription(player)
    for player in reversed(players):
        create_subscription(player, [THREE_MATCH_LINE])
    clock.time = find_draw_on_sale(GameCode.MAIN).closes_at

    run_concurrently([buy_all_batches] * 4 + [lambda: [create_online_ticket(p) for p in players]])
    buy_all_batches()

    assert {get_balance_cents(player) for player in players} == {100_00 - 3 * LINE_COST_CENTS}


def test_batch_skips_a_locked_wallet_and_buys_the_rest(player, clock):
    other_player = create_player()
    create_subscription(player)
    create_subscription(other_player)
    clock.time = find_draw_on_sale(GameCode.MAIN).closes_at
    lock_wallet(player.id)

    run_concurrently([buy_next_batch])

    assert [count_rows(Ticket, player_id=p.id) for p in (player, other_player)] == [0, 1]
