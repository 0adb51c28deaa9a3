from dev.draws import close_draw, publish_result
from dev.processes import kill_process_group
from fantail.games.rules import GameCode
from tests.factories import MAIN_RESULT
from tests.faults.buyers import Buyers
from tests.faults.queries import (
    fetch_column,
    list_ticket_ids,
    list_transaction_refs,
    wait_until_settled,
)

TERMINATE_API_CONNECTIONS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
      AND backend_type = 'client backend'
"""


def assert_only_acknowledged_tickets_exist(buyers):
    acknowledged_ids = sorted(ticket["id"] for ticket in buyers.tickets)
    assert list_ticket_ids() == acknowledged_ids
    assert list_transaction_refs("purchase") == acknowledged_ids


def test_killing_the_api_loses_and_repeats_no_purchase(deployment):
    api = deployment.start_api()

    with Buyers(deployment.api_url) as buyers:
        buyers.wait_for_tickets(50)
        kill_process_group(api)
        deployment.start_api()
        buyers.wait_for_tickets(50)

    assert buyers.retried_statuses
    assert_only_acknowledged_tickets_exist(buyers)


def test_dropping_database_connections_loses_and_repeats_no_purchase(deployment):
    deployment.start_api()

    with Buyers(deployment.api_url) as buyers:
        for _ in range(5):
            buyers.wait_for_tickets(30)
            fetch_column(TERMINATE_API_CONNECTIONS)
        buyers.wait_for_tickets(30)

    assert 503 in buyers.retried_statuses
    assert_only_acknowledged_tickets_exist(buyers)


def test_no_ticket_misses_a_draw_that_closes_and_settles_during_sales(deployment):
    deployment.start_worker()
    deployment.start_api()

    with Buyers(deployment.api_url) as buyers:
        buyers.wait_for_tickets(250)
        publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)
        wait_until_settled("main-1")
        buyers.wait_for_tickets(10)

    entered_ids = [ticket["id"] for ticket in buyers.tickets if ticket["drawIds"] == ["main-1"]]
    assert list_transaction_refs("prize") == sorted(entered_ids)
    # A deadlock would have been answered with a 503.
    assert buyers.retried_statuses == []
