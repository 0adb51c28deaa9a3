from datetime import timedelta

import pytest

from dev.draws import close_draw, run_draw
from fantail.draws.models import SalesSuspension
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import GameCode
from fantail.tickets.models import Ticket
from fantail.wallet.models import Transaction
from tests.concurrency import run_concurrently
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    build_location,
    build_purchase,
    count_rows,
    create_online_ticket,
    create_player,
    get_balance_cents,
    post_purchase,
    update_player,
)


def test_four_lines_with_bonus_cost_six_dollars(client, player):
    lines = [{"numbers": [1, 2, 3, 4, 5, 6], "bonus": 7}] * 4

    response = post_purchase(client, player, build_purchase(lines=lines, withBonus=True))

    assert (response.status_code, response.json["costCents"]) == (201, 6_00)
    assert get_balance_cents(player) == 94_00


def test_multi_draw_ticket_holds_consecutive_draws(client, player):
    response = post_purchase(client, player, build_purchase(drawCount=3))

    assert response.json["drawIds"] == ["main-1", "main-2", "main-3"]


def test_keno_spots_are_derived_from_the_numbers(client, player):
    body = build_purchase(game="keno", drawId="keno-1", lines=[{"numbers": [80, 1], "spots": 9}])

    response = post_purchase(client, player, body)

    assert response.json["lines"] == [{"numbers": [80, 1], "spots": 2}]


def test_settled_prize_reaches_the_balance(client, player):
    ticket = create_online_ticket(player, [THREE_MATCH_LINE])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    body = client.get(f"/tickets/{ticket.id}", headers=player.headers).json
    assert (body["status"], body["paidCents"]) == ("settled", 2_80)
    assert get_balance_cents(player) == 100_00 - 70 + 2_80


def test_insufficient_funds_reports_the_shortfall(client):
    response = post_purchase(client, create_player(balance_cents=1_00), build_purchase(10))

    assert (response.status_code, response.json["details"]["shortfallCents"]) == (402, 6_00)
    assert count_rows(Ticket) == 0


def test_unverified_player_is_refused(client):
    response = post_purchase(client, create_player(verified=False), build_purchase())

    assert (response.status_code, response.json["code"]) == (403, "unverified")


def test_self_excluded_player_is_refused(client, player, clock):
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    response = post_purchase(client, player, build_purchase())

    assert (response.status_code, response.json["code"]) == (403, "self_excluded")


def test_fix_outside_new_zealand_is_refused(client, player):
    sydney = build_location(lat=-33.87, lng=151.21)

    response = post_purchase(client, player, build_purchase(location=sydney))

    assert (response.status_code, response.json["code"]) == (403, "outside_new_zealand")


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(167, 403), (168, 201)])
def test_weekly_limit_counts_the_last_seven_days(client, clock, elapsed_hours, expected_status):
    player = create_player(weekly_limit_cents=70)
    create_online_ticket(player)
    clock.advance(hours=elapsed_hours)

    response = post_purchase(client, player, build_purchase())

    assert response.status_code == expected_status


def test_closed_draw_is_refused_with_the_next_draw(client, player):
    body = build_purchase()
    close_draw(GameCode.MAIN)

    response = post_purchase(client, player, body)

    assert (response.status_code, response.json["code"]) == (409, "draw_closed")
    assert response.json["details"]["nextDraw"]["id"] == "main-2"


@pytest.mark.parametrize(("draw_id", "expected_status"), [("main-1", 409), ("main-2", 201)])
def test_sales_move_to_the_next_draw_without_the_scheduler(
    client, player, clock, draw_id, expected_status
):
    clock.time = find_draw_on_sale(GameCode.MAIN).closes_at

    response = post_purchase(client, player, build_purchase(drawId=draw_id))

    assert response.status_code == expected_status


def test_suspended_game_is_refused(client, player, session):
    session.add(SalesSuspension(game=GameCode.MAIN))
    session.commit()

    response = post_purchase(client, player, build_purchase())

    assert (response.status_code, response.json["code"]) == (409, "sales_suspended")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"game": "poker"}, "game"),
        ({"game": "bonus"}, "game"),
        ({"lines": []}, "lines"),
        ({"lines": "1 2 3"}, "lines"),
        ({"lines": [{"numbers": [1, 2, 3, 4, 5, 6]}] * 21}, "lines"),
        ({"lines": [None]}, "lines.0"),
        ({"lines": [{}]}, "lines.0.numbers"),
        ({"lines": [{"numbers": [1, 2, 3, 4, 5, 5]}]}, "lines.0.numbers"),
        ({"lines": [{"numbers": [1, 2, 3, 4, 5, 41]}]}, "lines.0.numbers"),
        ({"lines": [{"numbers": [1, 2, 3, 4, 5, 6.5]}]}, "lines.0.numbers.5"),
        ({"lines": [{"numbers": [True, 2, 3, 4, 5, 6]}]}, "lines.0.numbers.0"),
        ({"withBonus": True}, "lines.0.bonus"),
        ({"drawCount": 0}, "drawCount"),
        ({"drawCount": 11}, "drawCount"),
        ({"drawId": "keno-1"}, "drawId"),
        ({"drawId": "main-2"}, "drawId"),
        ({"drawId": "main-\0"}, "drawId"),
        ({"location": None}, "location"),
        ({"costCents": 1}, "costCents"),
    ],
)
def test_malformed_purchase_names_the_field_and_changes_nothing(
    client, player, overrides, expected_field
):
    response = post_purchase(client, player, build_purchase(**overrides))

    assert (response.status_code, list(response.json["details"]["fields"])) == (
        422,
        [expected_field],
    )
    assert (count_rows(Ticket), get_balance_cents(player)) == (0, 100_00)


def post_concurrently(client, player, body, idempotency_key=None):
    return run_concurrently([lambda: post_purchase(client, player, body, idempotency_key)] * 20)


def test_twenty_concurrent_requests_with_one_key_buy_one_ticket(client, player):
    responses = post_concurrently(client, player, build_purchase(), "one-key")

    assert len({response.json["id"] for response in responses}) == 1
    assert (count_rows(Ticket), count_rows(Transaction, type="purchase")) == (1, 1)


def test_twenty_concurrent_purchases_never_overdraw(client):
    player = create_player(balance_cents=5 * 70)

    responses = post_concurrently(client, player, build_purchase())

    assert sorted(response.status_code for response in responses) == [201] * 5 + [402] * 15
    assert get_balance_cents(player) == 0


def test_twenty_concurrent_purchases_never_pass_the_weekly_limit(client):
    player = create_player(weekly_limit_cents=5 * 70)

    responses = post_concurrently(client, player, build_purchase())

    assert sorted(response.status_code for response in responses) == [201] * 5 + [403] * 15
