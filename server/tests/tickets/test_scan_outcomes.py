from datetime import datetime

import pytest

from dev.draws import close_draw, generate_result, publish_result, run_draw
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from tests.factories import LOSING_LINE, MAIN_RESULT, THREE_MATCH_LINE, create_paper_ticket
from tests.tickets.scan_helpers import FIVE_AND_EXTRA_LINE, claim_ticket, scan_ticket

# Matches no number of THREE_MATCH_LINE or LOSING_LINE.
OTHER_RESULT = DrawResult((10, 12, 13, 15, 16, 17), extra_ball=19, bonus_ball=1)


def get_totals(body):
    names = ("outcome", "prizeCents", "paidCents", "claimableCents", "claimInPersonCents")
    return tuple(body[name] for name in names)


def test_prize_up_to_the_limit_is_claimable_at_a_store(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("winner", 280, 0, 280, 0)


def test_prize_above_the_limit_is_claimed_in_person(client, terminal):
    ticket = create_paper_ticket(terminal, [FIVE_AND_EXTRA_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("winner", 20_000_00, 0, 0, 20_000_00)


def test_prize_equal_to_the_limit_is_claimable_at_a_store(client, terminal, settings):
    settings.automatic_prize_limit_cents = 280
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert scan_ticket(client, ticket)["claimableCents"] == 280


def test_claim_deadline_is_a_year_after_the_draw(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    [draw] = scan_ticket(client, ticket)["draws"]

    period = datetime.fromisoformat(draw["claimBy"]) - datetime.fromisoformat(draw["drawAt"])
    assert period.days in (365, 366)


def test_settled_ticket_without_a_prize_is_not_a_winner(client, terminal):
    ticket = create_paper_ticket(terminal, [LOSING_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("not_winner", 0, 0, 0, 0)


def test_ticket_for_an_open_draw_is_not_drawn(client, terminal):
    body = scan_ticket(client, create_paper_ticket(terminal))

    assert (body["outcome"], body["draws"][0]["result"]) == ("not_drawn", None)


def test_ticket_for_a_closed_draw_without_a_result_is_not_drawn(client, terminal):
    ticket = create_paper_ticket(terminal)
    close_draw(GameCode.MAIN)

    assert scan_ticket(client, ticket)["outcome"] == "not_drawn"


def test_drawn_ticket_shows_matches_but_no_amount_until_settled(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    body = scan_ticket(client, ticket)

    [line] = body["draws"][0]["lines"]
    assert body["outcome"] == "settling"
    assert (line["matchedIndexes"], line["prizeCents"]) == ([0, 2, 5], None)


def test_ticket_that_lost_one_draw_and_has_another_is_in_progress(client, terminal):
    ticket = create_paper_ticket(terminal, [LOSING_LINE], draw_count=2)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("in_progress", 0, 0, 0, 0)


def test_ticket_in_progress_separates_paid_from_claimable_prizes(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE], draw_count=3)
    run_draw(GameCode.MAIN, MAIN_RESULT)
    claim_ticket(client, terminal, ticket)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("in_progress", 560, 280, 280, 0)


def test_ticket_that_won_only_its_first_draw_is_a_winner(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE], draw_count=2)
    run_draw(GameCode.MAIN, MAIN_RESULT)
    run_draw(GameCode.MAIN, OTHER_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("winner", 280, 0, 280, 0)


def test_fully_paid_ticket_is_claimed(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)
    claim_ticket(client, terminal, ticket)

    assert get_totals(scan_ticket(client, ticket)) == ("claimed", 280, 280, 0, 0)


def test_ticket_with_a_prize_after_its_last_claim_is_a_winner(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE], draw_count=2)
    run_draw(GameCode.MAIN, MAIN_RESULT)
    claim_ticket(client, terminal, ticket)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("winner", 560, 280, 280, 0)


@pytest.mark.parametrize(("delay_seconds", "expected_outcome"), [(0, "winner"), (1, "expired")])
def test_prize_expires_after_its_deadline(client, terminal, clock, delay_seconds, expected_outcome):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)
    clock.time = datetime.fromisoformat(scan_ticket(client, ticket)["draws"][0]["claimBy"])
    clock.advance(seconds=delay_seconds)

    assert scan_ticket(client, ticket)["outcome"] == expected_outcome


def test_paid_ticket_stays_claimed_after_its_deadline(client, terminal, clock):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)
    claim_ticket(client, terminal, ticket)
    clock.advance(days=400)

    assert scan_ticket(client, ticket)["outcome"] == "claimed"


def test_cancelled_ticket_wins_nothing_with_winning_numbers(client, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    client.post(f"/terminal/tickets/{ticket.serial}/cancel", headers=terminal.build_headers())
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_totals(scan_ticket(client, ticket)) == ("cancelled", 0, 0, 0, 0)


def test_bonus_ball_prize_is_added_to_its_line(client, terminal):
    numbers = THREE_MATCH_LINE.numbers
    ticket = create_paper_ticket(terminal, [Line(numbers, 7), Line(numbers, 2)])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    lines = scan_ticket(client, ticket)["draws"][0]["lines"]

    assert [(line["bonusMatched"], line["prizeCents"]) for line in lines] == [
        (True, 17_80),
        (False, 2_80),
    ]


def test_exact_four_matches_by_position(client, terminal):
    ticket = create_paper_ticket(terminal, [Line((22, 14, 40, 3))], GameCode.ORDER)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    [line] = scan_ticket(client, ticket)["draws"][0]["lines"]

    assert (line["matchedIndexes"], line["division"], line["prizeCents"]) == ([0, 2], 3, 70_00)


@pytest.mark.parametrize(("line_count", "draw_count"), [(1, 1), (20, 10)])
def test_scan_costs_at_most_three_statements(
    client, terminal, player, statements, line_count, draw_count
):
    lines = [Line(THREE_MATCH_LINE.numbers, 7)] * line_count
    serial = create_paper_ticket(terminal, lines, draw_count=draw_count).serial
    for _ in range(draw_count):
        run_draw(GameCode.MAIN, generate_result(GameCode.MAIN, MAIN_RESULT.numbers))
    statements.clear()

    response = client.post("/tickets/scan", json={"serial": serial}, headers=player.headers)

    assert response.json["outcome"] == "winner"
    assert 1 <= len(statements) <= 3
