import pytest

from dev.draws import close_draw, publish_result, run_draw, settle_draws
from fantail.draws.publishing import enter_result
from fantail.draws.queries import get_draw
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from tests.factories import (
    LOSING_LINE,
    MAIN_RESULT,
    THREE_MATCH_LINE,
    create_online_ticket,
    create_paper_ticket,
    get_balance_cents,
    split_digits,
)
from tests.settlement.factories import FIVE_MATCH_LINE, JACKPOT_LINE, fetch_ticket
from tests.tickets.scan_helpers import scan_ticket

KENO_RESULT = DrawResult(tuple(range(1, 21)))
# THREE_MATCH_LINE matches none of these.
OTHER_MAIN_RESULT = DrawResult((1, 2, 4, 5, 6, 8), extra_ball=10, bonus_ball=1)


def test_jackpot_is_shared_by_paper_and_online_lines(client, player, terminal):
    online_ticket = create_online_ticket(player, [JACKPOT_LINE])
    paper_ticket = create_paper_ticket(terminal, [JACKPOT_LINE, JACKPOT_LINE])

    draw = run_draw(GameCode.MAIN, MAIN_RESULT)

    assert draw.dividends[0] == {"division": 1, "amount_cents": 333_333_33, "winners": 3}
    assert fetch_ticket(client, player, online_ticket)["claimInPersonCents"] == 333_333_33
    assert scan_ticket(client, paper_ticket)["claimInPersonCents"] == 666_666_66


def test_cancelled_ticket_takes_no_share(client, player, terminal):
    ticket = create_online_ticket(player, [JACKPOT_LINE])
    serial = create_paper_ticket(terminal, [JACKPOT_LINE]).serial
    client.post(f"/terminal/tickets/{serial}/cancel", headers=terminal.build_headers())

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert fetch_ticket(client, player, ticket)["prizeCents"] == 1_000_000_00


@pytest.mark.parametrize(
    ("line", "expected_cents"),
    [
        (THREE_MATCH_LINE._replace(bonus=7), 2_80 + 15_00),
        (THREE_MATCH_LINE._replace(bonus=6), 2_80),
        (LOSING_LINE._replace(bonus=7), 0),
        (JACKPOT_LINE._replace(bonus=7), 1_000_000_00 + 4_000_000_00),
    ],
)
def test_bonus_prize_is_paid_on_top_of_a_main_prize(client, player, line, expected_cents):
    ticket = create_online_ticket(player, [line])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert fetch_ticket(client, player, ticket)["prizeCents"] == expected_cents


def test_main_and_bonus_prizes_count_together_against_the_automatic_limit(client, player):
    ticket = create_online_ticket(player, [FIVE_MATCH_LINE._replace(bonus=7)])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert fetch_ticket(client, player, ticket)["claimInPersonCents"] == 600_00 + 650_00
    assert get_balance_cents(player) == 100_00 - 1_50


def test_prize_equal_to_the_automatic_limit_is_credited(player):
    create_online_ticket(player, [Line((1, 2, 3, 4, 5, 6))], GameCode.KENO)

    run_draw(GameCode.KENO, KENO_RESULT)

    assert get_balance_cents(player) == 100_00 - 1_00 + 1_000_00


def test_automatic_limit_applies_to_each_ticket(player):
    for _ in range(2):
        create_online_ticket(player, [FIVE_MATCH_LINE])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_balance_cents(player) == 100_00 - 1_40 + 1_200_00


def test_official_dividend_is_paid(session, player):
    create_online_ticket(player, [THREE_MATCH_LINE])
    close_draw(GameCode.MAIN)
    for operator in ("aroha", "ben"):
        enter_result("main-1", operator, MAIN_RESULT, {GameCode.MAIN: {7: 3_10}})
    session.commit()

    settle_draws()

    assert get_balance_cents(player) == 100_00 - 70 + 3_10


def test_order_ticket_is_settled_by_the_first_four_main_balls(client, player):
    ticket = create_online_ticket(player, [Line((22, 3, 40, 9))], GameCode.ORDER)

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert fetch_ticket(client, player, ticket)["paidCents"] == 700_00


def test_keno_pays_three_dollars_for_none_of_ten(player):
    create_online_ticket(player, [Line(tuple(range(71, 81)))], GameCode.KENO)

    run_draw(GameCode.KENO, KENO_RESULT)

    assert get_balance_cents(player) == 100_00 - 1_00 + 3_00


def test_keno_cap_is_shared_across_tickets(client, player, terminal):
    line = Line(tuple(range(1, 11)))
    ticket = create_online_ticket(player, [line], GameCode.KENO)
    create_paper_ticket(terminal, [line] * 4, GameCode.KENO)

    run_draw(GameCode.KENO, KENO_RESULT)

    assert fetch_ticket(client, player, ticket)["prizeCents"] == 200_000_00


@pytest.mark.parametrize(
    ("pick", "result", "expected_cents"),
    [
        ("999999", "000000", 10_000_00),
        ("000020", "999990", 500_00),
        ("000042", "000042", 100_000_00),
        ("000042", "420000", 0),
    ],
)
def test_target_is_settled_across_zero_and_with_leading_zeros(
    client, player, pick, result, expected_cents
):
    ticket = create_online_ticket(player, [Line(split_digits(pick))], GameCode.TARGET)

    run_draw(GameCode.TARGET, DrawResult(split_digits(result)))

    assert fetch_ticket(client, player, ticket)["prizeCents"] == expected_cents


def test_multi_draw_ticket_is_paid_in_each_of_its_draws_and_no_later(client, player):
    ticket = create_online_ticket(player, [THREE_MATCH_LINE], draw_count=3)

    for result in (MAIN_RESULT, OTHER_MAIN_RESULT, MAIN_RESULT, MAIN_RESULT):
        run_draw(GameCode.MAIN, result)

    draws = fetch_ticket(client, player, ticket)["draws"]
    assert [draw["prizeCents"] for draw in draws] == [2_80, 0, 2_80]
    assert get_balance_cents(player) == 100_00 - 2_10 + 5_60


@pytest.mark.parametrize(("held_count", "expected_status"), [(1, "active"), (2, "settled")])
def test_multi_draw_ticket_is_listed_as_active_until_its_last_draw(
    client, player, held_count, expected_status
):
    create_online_ticket(player, draw_count=2)

    for _ in range(held_count):
        run_draw(GameCode.MAIN, MAIN_RESULT)

    page = client.get(f"/tickets?status={expected_status}", headers=player.headers).json
    assert [ticket["status"] for ticket in page["items"]] == [expected_status]


def test_ticket_bought_after_the_close_is_not_in_that_draw(player):
    close_draw(GameCode.MAIN)
    create_online_ticket(player, [THREE_MATCH_LINE])

    publish_result("main-1", MAIN_RESULT)
    settle_draws()

    assert get_draw("main-1").dividends[-1]["winners"] == 0


def test_matches_are_shown_without_amounts_before_settlement(client, player):
    ticket = create_online_ticket(player, [THREE_MATCH_LINE])

    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    (line,) = fetch_ticket(client, player, ticket)["draws"][0]["lines"]
    assert (line["matchedIndexes"], line["division"], line["prizeCents"]) == ([0, 2, 5], 7, None)
