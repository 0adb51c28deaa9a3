import requests

from dev.draws import close_draw, publish_result
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    create_online_ticket,
    create_paper_ticket,
    create_player,
    create_terminal,
)
from tests.faults.buyers import Buyers
from tests.faults.queries import list_transaction_refs, wait_until_settled


def test_buying_continues(deployment):
    deployment.start_api()

    with Buyers(deployment.api_url) as buyers:
        buyers.wait_for_tickets(20)
        deployment.stop_redis()
        buyers.wait_for_tickets(50)

    assert buyers.retried_statuses == []


def test_scanning_continues(deployment):
    serials = [create_paper_ticket(create_terminal()).serial, "48210937551826047773"]
    deployment.start_api(worker_count=1)
    deployment.stop_redis()

    responses = [
        requests.post(f"{deployment.api_url}/tickets/scan", json={"serial": serial}, timeout=30)
        for serial in serials
    ]

    assert [response.status_code for response in responses] == [200, 404]


def test_sign_in_stays_rate_limited(deployment):
    deployment.settings["password_rate_limit"] = "3/hour"
    deployment.start_api(worker_count=1)
    deployment.stop_redis()
    credentials = {"email": "player-1@fantail.test", "password": "incorrect password"}

    responses = [
        requests.post(f"{deployment.api_url}/auth/login", json=credentials, timeout=30)
        for _ in range(4)
    ]

    assert [response.status_code for response in responses] == [401, 401, 401, 429]


def test_settlement_catches_up_when_redis_returns(deployment):
    ticket = create_online_ticket(create_player(), [THREE_MATCH_LINE])
    deployment.start_worker()
    publish_result(close_draw(GameCode.TARGET).id, DrawResult((1, 2, 3, 4, 5, 6)))
    wait_until_settled("target-1")
    deployment.stop_redis()
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    deployment.start_redis()
    wait_until_settled("main-1")

    assert list_transaction_refs("prize") == [str(ticket.id)]
