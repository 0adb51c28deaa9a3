from functools import partial

import pytest
from sqlalchemy import select, update

from dev.draws import close_draw, publish_result, run_draw, settle_draws
from fantail.draws.models import Draw, DrawStatus
from fantail.games.rules import GameCode
from fantail.settlement.models import Prize
from tests import factories
from tests.concurrency import run_after_statement, run_concurrently
from tests.factories import get_refusal
from tests.tickets.scan_helpers import FIVE_AND_EXTRA_LINE

PRIZE_CENTS = 2_80


def post_claim(client, terminal, ticket, validation_code=None, idempotency_key=None):
    return client.post(
        f"/terminal/tickets/{ticket.serial}/claim",
        json={"validationCode": validation_code or ticket.validation_code},
        headers=terminal.build_headers(idempotency_key) if idempotency_key else terminal.headers,
    )


def create_drawn_ticket(terminal, line=factories.THREE_MATCH_LINE, draw_count=1):
    ticket = factories.create_paper_ticket(terminal, [line], draw_count=draw_count)
    run_draw(GameCode.MAIN, factories.MAIN_RESULT)
    return ticket


def build_incorrect_code(ticket):
    return str(int(ticket.validation_code) + 1).zfill(8)


@pytest.fixture
def ticket(terminal):
    return create_drawn_ticket(terminal)


def test_any_store_pays_a_prize(client, ticket):
    assert post_claim(client, factories.create_terminal(), ticket).json == {
        "paidCents": PRIZE_CENTS,
        "drawIds": ticket.draw_ids,
        "claimInPersonCents": 0,
        "remainingDrawCount": 0,
    }


def test_validation_code_is_accepted_as_printed(client, terminal, ticket):
    printed_code = f"{ticket.validation_code[:4]} {ticket.validation_code[4:]}"

    assert post_claim(client, terminal, ticket, printed_code).status_code == 200


def test_second_claim_is_refused(client, terminal, ticket):
    post_claim(client, terminal, ticket)

    assert get_refusal(post_claim(client, terminal, ticket)) == (409, "already_claimed")


def test_repeated_key_returns_the_first_payment(client, terminal, ticket):
    first_payment = post_claim(client, terminal, ticket, idempotency_key="claim-1").json

    assert post_claim(client, terminal, ticket, idempotency_key="claim-1").json == first_payment


def test_refused_claim_does_not_use_up_its_key(client, terminal):
    ticket = factories.create_paper_ticket(terminal, [factories.THREE_MATCH_LINE])
    post_claim(client, terminal, ticket, idempotency_key="claim-1")
    run_draw(GameCode.MAIN, factories.MAIN_RESULT)

    assert post_claim(client, terminal, ticket, idempotency_key="claim-1").status_code == 200


def test_concurrent_claims_from_different_stores_pay_once(app, ticket):
    claims = [
        partial(post_claim, app.test_client(), factories.create_terminal(), ticket)
        for _ in range(8)
    ]

    responses = run_concurrently(claims)

    paid_amounts = [
        response.json["paidCents"] for response in responses if "paidCents" in response.json
    ]
    refusal_codes = [response.json["code"] for response in responses if "code" in response.json]
    assert (paid_amounts, refusal_codes) == ([PRIZE_CENTS], ["already_claimed"] * 7)


def test_collecting_one_draw_leaves_the_next_intact(client, terminal):
    ticket = create_drawn_ticket(terminal, draw_count=3)
    post_claim(client, terminal, ticket)
    run_draw(GameCode.MAIN, factories.MAIN_RESULT)

    payment = post_claim(client, terminal, ticket).json

    assert (payment["paidCents"], payment["drawIds"], payment["remainingDrawCount"]) == (
        PRIZE_CENTS,
        ticket.draw_ids[1:2],
        1,
    )


def test_one_claim_pays_every_settled_draw(client, terminal):
    ticket = create_drawn_ticket(terminal, draw_count=2)
    run_draw(GameCode.MAIN, factories.MAIN_RESULT)

    assert post_claim(client, terminal, ticket).json["paidCents"] == 2 * PRIZE_CENTS


def test_prize_is_not_paid_before_its_draw_has_settled(client, session, terminal, ticket):
    session.execute(update(Draw).filter_by(id=ticket.draw_ids[0]).values(status=DrawStatus.DRAWN))
    session.commit()

    assert get_refusal(post_claim(client, terminal, ticket)) == (409, "not_drawn")


def test_incorrect_validation_code_is_refused(client, terminal, ticket):
    response = post_claim(client, terminal, ticket, build_incorrect_code(ticket))

    assert get_refusal(response) == (403, "validation_code_incorrect")


def test_terminal_is_locked_out_of_a_ticket_after_ten_incorrect_codes(client, terminal, ticket):
    for _ in range(10):
        post_claim(client, terminal, ticket, build_incorrect_code(ticket))

    assert get_refusal(post_claim(client, terminal, ticket)) == (429, "rate_limited")


def test_lockout_does_not_affect_another_store(client, terminal, ticket):
    for _ in range(10):
        post_claim(client, terminal, ticket, build_incorrect_code(ticket))

    assert post_claim(client, factories.create_terminal(), ticket).status_code == 200


def test_prize_above_the_store_limit_is_claimed_in_person(client, terminal):
    response = post_claim(client, terminal, create_drawn_ticket(terminal, FIVE_AND_EXTRA_LINE))

    assert get_refusal(response) == (409, "claim_in_person")
    assert response.json["details"]["claimInPersonCents"] == 20_000_00


def test_prize_is_paid_in_the_last_second_of_the_claim_period(
    client, session, clock, terminal, ticket
):
    clock.time = session.scalar(select(Prize.expires_at))

    assert post_claim(client, terminal, ticket).status_code == 200


def test_prize_is_refused_after_the_claim_period(client, session, clock, terminal, ticket):
    clock.time = session.scalar(select(Prize.expires_at))
    clock.advance(seconds=1)

    assert get_refusal(post_claim(client, terminal, ticket)) == (409, "claim_expired")


def test_losing_ticket_is_refused(client, terminal):
    ticket = create_drawn_ticket(terminal, factories.LOSING_LINE)

    assert get_refusal(post_claim(client, terminal, ticket)) == (409, "no_prize")


def test_cancelled_ticket_is_refused(client, terminal):
    ticket = factories.create_paper_ticket(terminal)
    client.post(f"/terminal/tickets/{ticket.serial}/cancel", headers=terminal.headers)

    assert get_refusal(post_claim(client, terminal, ticket)) == (409, "ticket_cancelled")


def test_online_ticket_is_not_recognised(client, terminal, player):
    ticket = factories.create_online_ticket(player)

    response = post_claim(client, terminal, ticket, "00000000")

    assert get_refusal(response) == (404, "ticket_not_recognised")


@pytest.mark.parametrize("statement_number", range(1, 7))
def test_claim_during_settlement_is_paid_or_told_to_wait(client, terminal, statement_number):
    ticket = factories.create_paper_ticket(terminal, [factories.THREE_MATCH_LINE])
    publish_result(close_draw(GameCode.MAIN).id, factories.MAIN_RESULT)

    with run_after_statement(statement_number, settle_draws):
        response = post_claim(client, terminal, ticket)

    assert response.status_code == 200 or response.json["code"] == "not_drawn"
