from functools import partial

import pytest

from dev.draws import close_draw, run_draw
from fantail.draws.models import SalesSuspension
from fantail.draws.queries import find_draw_on_sale
from fantail.favourites.selection import Selection
from fantail.favourites.store_codes import encode_store_code
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.settlement.models import Prize
from fantail.tickets.models import Ticket
from tests import factories
from tests.concurrency import run_concurrently
from tests.factories import get_refusal

LINE = Line((3, 9, 14, 22, 27, 35), 7)
STORE_CODE = encode_store_code(Selection(GameCode.MAIN, (LINE,), True, "Nan's Whānau"))


def build_sale(**overrides):
    return {"storeCode": STORE_CODE, "drawId": find_draw_on_sale(GameCode.MAIN).id} | overrides


def post_sale(client, terminal, body, idempotency_key=None):
    headers = terminal.build_headers(idempotency_key)
    return client.post("/terminal/tickets", json=body, headers=headers)


def post_quote(client, terminal, **body):
    return client.post("/terminal/quotes", json=body, headers=terminal.headers)


def post_cancellation(client, terminal, ticket):
    return client.post(f"/terminal/tickets/{ticket.serial}/cancel", headers=terminal.headers)


def get_receipt(client, terminal, serial):
    return client.get(f"/terminal/tickets/{serial}/receipt", headers=terminal.headers)


def suspend_sales(session, game):
    session.add(SalesSuspension(game=game))
    session.commit()


def test_quote_prices_a_store_code_from_the_draw_on_sale(client, terminal):
    quote = post_quote(client, terminal, storeCode=STORE_CODE, drawCount=3).json

    assert (quote["printName"], quote["drawId"], quote["costCents"]) == (
        "Nan's Whānau",
        find_draw_on_sale(GameCode.MAIN).id,
        4_50,
    )


def test_quote_sells_nothing(client, terminal):
    post_quote(client, terminal, storeCode=STORE_CODE)

    assert factories.count_rows(Ticket) == 0


def test_quote_is_refused_while_its_add_on_is_suspended(client, session, terminal):
    suspend_sales(session, GameCode.BONUS)

    response = post_quote(client, terminal, storeCode=STORE_CODE)

    assert get_refusal(response) == (409, "sales_suspended")


@pytest.mark.parametrize(
    "body", [{}, {"game": "main"}, {"storeCode": STORE_CODE, "withBonus": False}]
)
def test_request_needs_exactly_one_source_of_numbers(client, terminal, body):
    assert list(post_quote(client, terminal, **body).json["details"]["fields"]) == ["storeCode"]


def test_sale_has_the_name_and_numbers_of_the_store_code(client, terminal):
    ticket = post_sale(client, terminal, build_sale()).json

    assert (ticket["printName"], ticket["lines"], ticket["costCents"]) == (
        "Nan's Whānau",
        [{"numbers": [3, 9, 14, 22, 27, 35], "bonus": 7}],
        1_50,
    )


def test_sale_from_typed_numbers_has_no_name(client, terminal):
    draw_id = find_draw_on_sale(GameCode.KENO).id
    body = {"game": "keno", "lines": [{"numbers": [5, 9]}], "drawId": draw_id}

    response = post_sale(client, terminal, body)

    assert (response.status_code, response.json["printName"]) == (201, None)


def test_damaged_store_code_is_refused(client, terminal):
    response = post_sale(client, terminal, build_sale(storeCode=STORE_CODE[:-1]))

    assert get_refusal(response) == (422, "store_code_damaged")


def test_sale_after_close_is_refused(client, terminal, clock):
    body = build_sale()
    clock.time = find_draw_on_sale(GameCode.MAIN).closes_at

    assert get_refusal(post_sale(client, terminal, body)) == (409, "draw_closed")


def test_repeated_key_returns_the_first_ticket_even_after_close(client, terminal):
    body = build_sale()
    first_ticket = post_sale(client, terminal, body, "sale-1").json
    close_draw(GameCode.MAIN)

    assert post_sale(client, terminal, body, "sale-1").json == first_ticket


def test_concurrent_repeats_sell_one_ticket(app, terminal):
    body = build_sale()

    responses = run_concurrently(
        [partial(post_sale, app.test_client(), terminal, body, "sale-1") for _ in range(8)]
    )

    assert len({response.json["serial"] for response in responses}) == 1


def test_key_reused_for_another_name_is_refused(client, terminal):
    post_sale(client, terminal, build_sale(), "sale-1")
    renamed_code = encode_store_code(Selection(GameCode.MAIN, (LINE,), True, "Koro"))

    response = post_sale(client, terminal, build_sale(storeCode=renamed_code), "sale-1")

    assert get_refusal(response) == (409, "idempotency_key_reused")


def test_player_token_cannot_sell(client, player):
    assert post_sale(client, player, build_sale()).status_code == 401


def test_receipt_is_an_svg_with_the_name_and_the_store(client, terminal):
    ticket = post_sale(client, terminal, build_sale()).json

    response = get_receipt(client, terminal, ticket["serial"])

    assert response.content_type == "image/svg+xml; charset=utf-8"
    assert "Nan's Whānau" in response.text
    assert "Harbour Books, Dunedin" in response.text


def test_another_terminal_cannot_print_the_receipt(client, terminal):
    ticket = factories.create_paper_ticket(terminal)

    response = get_receipt(client, factories.create_terminal(), ticket.serial)

    assert get_refusal(response) == (403, "not_selling_terminal")


def test_online_ticket_has_no_receipt(client, terminal, player):
    ticket = factories.create_online_ticket(player)

    response = get_receipt(client, terminal, ticket.serial)

    assert get_refusal(response) == (404, "ticket_not_recognised")


def test_cancelled_ticket_wins_nothing(client, terminal):
    ticket = factories.create_paper_ticket(terminal, [factories.THREE_MATCH_LINE])

    post_cancellation(client, terminal, ticket)
    run_draw(GameCode.MAIN, factories.MAIN_RESULT)

    assert factories.count_rows(Prize) == 0


def test_repeated_cancellation_returns_the_first_outcome(client, terminal):
    ticket = factories.create_paper_ticket(terminal)
    first_outcome = post_cancellation(client, terminal, ticket).json
    close_draw(GameCode.MAIN)

    assert post_cancellation(client, terminal, ticket).json == first_outcome


def test_cancellation_is_refused_from_the_first_draws_close_time(client, terminal, clock):
    ticket = factories.create_paper_ticket(terminal, draw_count=3)
    clock.time = find_draw_on_sale(GameCode.MAIN).closes_at

    assert get_refusal(post_cancellation(client, terminal, ticket)) == (409, "draw_closed")


def test_cancellation_is_allowed_while_sales_are_suspended(client, session, terminal):
    ticket = factories.create_paper_ticket(terminal)
    suspend_sales(session, GameCode.MAIN)

    assert post_cancellation(client, terminal, ticket).status_code == 200


def test_another_terminal_cannot_cancel(client, terminal):
    ticket = factories.create_paper_ticket(terminal)

    response = post_cancellation(client, factories.create_terminal(), ticket)

    assert get_refusal(response) == (403, "not_selling_terminal")
