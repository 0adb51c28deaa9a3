from datetime import timedelta

import pytest

from dev.draws import close_draw, publish_result, run_draw
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import GameCode
from fantail.notifications.broadcasts import announce_next_result
from fantail.notifications.models import Notification
from fantail.notifications.wording import format_jackpot
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    count_rows,
    create_online_ticket,
    create_paper_ticket,
    create_player,
    update_player,
)
from tests.notifications.factories import enable_reminders, list_notifications


@pytest.fixture
def draw(app):
    return find_draw_on_sale(GameCode.BONUS)


def test_reminders_are_off_by_default(player, scheduler, draw):
    scheduler.run_tick_at(draw.closes_at - timedelta(hours=1))

    assert list_notifications(player) == []


@pytest.mark.parametrize("lead_hours", [2, 6, 24])
def test_reminder_is_written_at_its_lead_time(player, scheduler, draw, lead_hours):
    enable_reminders(player, lead_hours)
    due_time = draw.closes_at - timedelta(hours=lead_hours)

    scheduler.run_tick_at(due_time - timedelta(seconds=1))
    scheduler.run_tick_at(due_time)

    assert [n.created_at for n in list_notifications(player)] == [due_time]


def test_reminder_states_the_jackpot_and_the_close_time(player, scheduler, draw):
    enable_reminders(player)

    scheduler.run_tick_at(draw.closes_at - timedelta(hours=1))

    assert [(n.title, n.body) for n in list_notifications(player)] == [
        ("Bonus Ball jackpot: $4 million", "Big Six sales close at 7:30 pm on Wed 13 Jan.")
    ]


def test_changing_the_lead_time_does_not_repeat_a_reminder(player, scheduler, draw):
    enable_reminders(player, 24)
    scheduler.run_tick_at(draw.closes_at - timedelta(hours=24))

    enable_reminders(player, 2)
    scheduler.run_tick_at(draw.closes_at - timedelta(hours=2))

    assert len(list_notifications(player)) == 1


def test_reminder_waits_until_the_jackpot_is_published(player, scheduler, draw):
    enable_reminders(player)
    draw.jackpot_cents = None
    scheduler.run_tick_at(draw.closes_at - timedelta(hours=6))

    draw.jackpot_cents = 9_000_000_00
    scheduler.run_tick_at(draw.closes_at - timedelta(hours=5))

    assert [n.title for n in list_notifications(player)] == ["Bonus Ball jackpot: $9 million"]


def test_no_reminder_is_written_after_the_draw_closes(player, scheduler, draw):
    enable_reminders(player)

    scheduler.run_tick_at(draw.closes_at)

    assert list_notifications(player) == []


def test_self_excluded_player_gets_no_reminder(player, scheduler, draw):
    enable_reminders(player)
    update_player(player, self_excluded_until=draw.closes_at)

    scheduler.run_tick_at(draw.closes_at - timedelta(hours=1))

    assert list_notifications(player) == []


def test_winner_and_loser_get_the_same_results_message(player, scheduler):
    winner = create_player()
    create_online_ticket(player)
    create_online_ticket(winner, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    scheduler.run_tick()

    [loser_message], [winner_message] = list_notifications(player), list_notifications(winner)
    assert (loser_message.title, loser_message.body) == (winner_message.title, winner_message.body)


def test_results_message_refers_to_the_only_ticket(player, scheduler):
    ticket = create_online_ticket(player)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    scheduler.run_tick()

    assert [n.ref for n in list_notifications(player)] == [str(ticket.id)]


def test_several_tickets_in_a_draw_give_one_message(player, scheduler):
    create_online_ticket(player)
    create_online_ticket(player)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    scheduler.run_tick()
    scheduler.run_tick()

    assert [n.ref for n in list_notifications(player)] == [None]


def test_only_online_players_in_the_draw_are_told(player, terminal, scheduler):
    create_paper_ticket(terminal)
    run_draw(GameCode.MAIN, MAIN_RESULT)
    create_online_ticket(player)

    scheduler.run_tick()

    assert count_rows(Notification) == 0


def test_results_are_not_announced_before_settlement(player):
    create_online_ticket(player)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    assert announce_next_result() is False


@pytest.mark.parametrize(
    ("cents", "expected_text"),
    [
        (17_000_000_00, "$17 million"),
        (17_250_000_00, "$17.25 million"),
        (17_255_000_00, "$17,255,000"),
        (400_000_00, "$400,000"),
    ],
)
def test_jackpot_is_formatted_without_rounding_up(cents, expected_text):
    assert format_jackpot(cents) == expected_text
