import pytest
from flask import current_app
from sqlalchemy import select, text

from dev import bulk_data
from dev.draws import close_draw, publish_result
from dev.processes import kill_process_group, wait_until
from fantail.database import get_session
from fantail.draws.queries import find_draw_on_sale
from fantail.games.rules import GameCode
from fantail.settlement.tasks import advance_settlement_task
from fantail.tickets.models import Ticket
from tests.factories import MAIN_RESULT
from tests.faults.conftest import PLAYER_COUNT
from tests.faults.queries import fetch_column, list_transaction_refs, wait_until_settled

TICKET_COUNT = 3_000

SELECT_BLOCKED_SESSIONS = """
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def winning_tickets(deployment):
    """Publishes a draw of online tickets and returns those with three or more matches."""
    bulk_data.load_tickets(find_draw_on_sale(GameCode.MAIN), TICKET_COUNT, PLAYER_COUNT, None)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)
    return [
        ticket
        for ticket in get_session().scalars(select(Ticket))
        if any(len(set(line.numbers) & set(MAIN_RESULT.numbers)) >= 3 for line in ticket.lines)
    ]


def assert_each_prize_is_paid_once(winning_tickets):
    in_person_ids = fetch_column("SELECT ticket_id::text FROM prizes WHERE in_person")
    assert sorted(list_transaction_refs("prize") + in_person_ids) == sorted(
        str(ticket.id) for ticket in winning_tickets
    )


def test_killing_a_worker_during_payment_pays_each_prize_once(deployment, winning_tickets):
    # Holding one winner's wallet stops a worker inside a payment batch.
    with current_app.extensions["engine"].begin() as connection:
        connection.execute(
            text("SELECT 1 FROM wallets WHERE player_id = :id FOR UPDATE"),
            {"id": winning_tickets[0].player_id},
        )
        worker = deployment.start_worker()
        wait_until(lambda: fetch_column(SELECT_BLOCKED_SESSIONS) and list_transaction_refs("prize"))
        kill_process_group(worker)

    deployment.start_worker()
    wait_until_settled("main-1")

    assert_each_prize_is_paid_once(winning_tickets)


def test_repeated_tasks_pay_each_prize_once(deployment, winning_tickets):
    for _ in range(50):
        advance_settlement_task.delay("main-1")

    deployment.start_worker(concurrency=4)
    wait_until_settled("main-1")

    assert_each_prize_is_paid_once(winning_tickets)
