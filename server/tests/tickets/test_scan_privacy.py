import json
from uuid import uuid4

import pytest

from dev.draws import run_draw
from fantail.games.rules import GameCode
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    create_online_ticket,
    create_paper_ticket,
)
from tests.tickets.scan_helpers import UNKNOWN_SERIAL, post_scan, scan_ticket


@pytest.fixture
def winning_ticket(terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE], print_name="Aroha")
    run_draw(GameCode.MAIN, MAIN_RESULT)
    return ticket


@pytest.fixture
def low_limits(settings):
    settings.unknown_serial_rate_limit = "2/minute"
    settings.unknown_serial_address_rate_limit = "4/minute"


def scan_unknown_serials(client, scan_count, **options):
    return [post_scan(client, UNKNOWN_SERIAL, **options).status_code for _ in range(scan_count)]


def test_response_has_only_the_public_fields(client, winning_ticket):
    body = scan_ticket(client, winning_ticket)

    assert set(body) == {
        *("serial", "outcome", "game", "lines", "withBonus", "costCents", "draws"),
        *("prizeCents", "paidCents", "claimableCents", "claimInPersonCents"),
    }
    assert set(body["draws"][0]) == {
        *("id", "number", "status", "closesAt", "drawAt", "result", "extraBall", "bonusBall"),
        *("lines", "prizeCents", "prizeStatus", "claimInPerson", "claimBy"),
    }


def test_response_holds_no_print_name_validation_code_or_store(client, winning_ticket):
    text = post_scan(client, winning_ticket.serial).text

    private_values = ("Aroha", winning_ticket.validation_code, "Harbour")
    assert [value for value in private_values if value in text] == []


def test_scan_only_reads(client, winning_ticket, statements):
    serial = winning_ticket.serial
    statements.clear()

    post_scan(client, serial)

    assert {statement.split()[0] for statement in statements} == {"SELECT"}


def test_unknown_serial_is_not_recognised(client):
    response = post_scan(client, UNKNOWN_SERIAL)

    assert (response.status_code, response.json["code"]) == (404, "ticket_not_recognised")


def test_online_serial_answers_its_owner_exactly_as_an_unknown_one(client, player):
    serial = create_online_ticket(player).serial

    online = client.post("/tickets/scan", json={"serial": serial}, headers=player.headers)
    unknown = post_scan(client, UNKNOWN_SERIAL)

    assert (online.status_code, online.data) == (unknown.status_code, unknown.data)


@pytest.mark.parametrize("separator", [" ", "-", "\u2013", "\u00a0"])
def test_serial_may_be_grouped(client, winning_ticket, separator):
    groups = [winning_ticket.serial[index : index + 4] for index in range(0, 20, 4)]

    response = post_scan(client, separator.join(groups))

    assert response.json["serial"] == winning_ticket.serial


@pytest.mark.parametrize("serial", ["48210937551826047774", "4821", "FANTAIL", "\u0664" * 20])
def test_invalid_serial_is_not_recognised_without_a_statement(client, statements, serial):
    response = post_scan(client, serial)

    assert (response.status_code, statements) == (404, [])


@pytest.mark.parametrize("serial", [int(UNKNOWN_SERIAL), None, "1" * 65])
def test_malformed_serial_names_the_field(client, serial):
    body = json.dumps({"serial": serial})

    response = client.post("/tickets/scan", data=body, content_type="application/json")

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["serial"])


@pytest.mark.usefixtures("low_limits")
class TestRateLimit:
    def test_unknown_serials_past_the_limit_are_refused(self, client):
        assert scan_unknown_serials(client, 3) == [404, 404, 429]

    def test_online_serials_count_as_unknown_ones(self, client, player):
        serial = create_online_ticket(player).serial

        assert [post_scan(client, serial).status_code for _ in range(3)] == [404, 404, 429]

    def test_real_ticket_scans_at_an_address_past_both_limits(self, client, winning_ticket):
        for _ in range(5):
            scan_unknown_serials(client, 1, clientId=str(uuid4()))
        scan_unknown_serials(client, 3)

        assert scan_ticket(client, winning_ticket)["outcome"] == "winner"

    def test_real_tickets_are_not_counted(self, client, winning_ticket):
        for _ in range(5):
            scan_ticket(client, winning_ticket)

        assert scan_unknown_serials(client, 1) == [404]

    def test_one_client_does_not_use_up_the_limit_of_its_neighbour(self, client):
        scan_unknown_serials(client, 10, clientId=str(uuid4()))

        assert scan_unknown_serials(client, 2, clientId=str(uuid4())) == [404, 404]

    def test_changing_client_id_is_bounded_by_the_address_limit(self, client):
        responses = [post_scan(client, UNKNOWN_SERIAL, clientId=str(uuid4())) for _ in range(5)]

        assert [response.status_code for response in responses] == [404, 404, 404, 404, 429]

    def test_each_address_has_its_own_limit(self, client):
        scan_unknown_serials(client, 3, address="127.0.0.2")

        assert scan_unknown_serials(client, 1, address="127.0.0.3") == [404]
