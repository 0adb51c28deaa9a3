"""A purchase that races the close is either settled in that draw or refused without a debit."""

from sqlalchemy import select

from dev.draws import publish_result, run_draw, settle_draws
from dev.seed.context import build_order
from fantail.app import create_app
from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus
from fantail.draws.queries import get_draw
from fantail.draws.schedule import advance_draws
from fantail.games.rules import GameCode
from fantail.settlement.models import Prize
from fantail.tickets.models import Ticket
from fantail.tickets.purchases import issue_online_ticket
from tests.concurrency import TIMEOUT_SECONDS, run_concurrently, wait_until_blocking
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    build_purchase,
    count_rows,
    create_player,
    get_balance_cents,
)


def test_close_waits_for_a_purchase_in_flight(app, session, clock, player, executor):
    def close_and_settle():
        with app.app_context():
            advance_draws()
            publish_result("main-1", MAIN_RESULT)
            settle_draws()

    issue_online_ticket(player.id, build_order(GameCode.MAIN, [THREE_MATCH_LINE]), None)
    clock.time = get_draw("main-1").draw_at
    closing = executor.submit(close_and_settle)
    wait_until_blocking(session)

    session.commit()
    closing.result(TIMEOUT_SECONDS)

    assert get_balance_cents(player) == 100_00 - 70 + 2_80


def test_purchase_that_waits_for_the_close_is_refused(client, session, player, executor):
    body = build_purchase()
    draw = get_draw("main-1")
    session.refresh(draw, with_for_update=True)
    draw.status = DrawStatus.CLOSED
    purchase = executor.submit(client.post, "/tickets", json=body, headers=player.build_headers())
    wait_until_blocking(session)

    session.commit()

    assert purchase.result(TIMEOUT_SECONDS).json["code"] == "draw_closed"
    assert get_balance_cents(player) == 100_00


def test_every_ticket_sold_during_the_close_is_settled(client):
    body = build_purchase(lines=[{"numbers": list(THREE_MATCH_LINE.numbers)}])
    players = [create_player() for _ in range(8)]

    def purchase_repeatedly(player):
        for _ in range(5):
            client.post("/tickets", json=body, headers=player.build_headers())

    purchase_repeatedly(players[0])
    run_concurrently(
        [lambda player=player: purchase_repeatedly(player) for player in players]
        + [lambda: run_draw(GameCode.MAIN, MAIN_RESULT)]
    )
    get_session().commit()

    assert count_rows(Prize) == count_rows(Ticket) >= 5


def test_stalled_purchase_does_not_keep_its_draw_open(settings, services, clock):
    settings.idle_transaction_timeout_seconds = 0.2
    stalled_app = create_app(settings, services)
    stalled_connection = stalled_app.extensions["engine"].connect()
    stalled_connection.execute(select(Draw.id).with_for_update(read=True, key_share=True))
    clock.time = get_draw("main-1").closes_at

    advance_draws()

    stalled_connection.invalidate()
    assert get_draw("main-1").status == DrawStatus.CLOSED
