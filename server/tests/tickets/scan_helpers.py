from uuid import uuid4

from fantail.games.lines import Line
from tests.factories import MAIN_RESULT

UNKNOWN_SERIAL = "48210937551826047773"
# Against MAIN_RESULT: division 2, $20,000, which is above the store limit.
FIVE_AND_EXTRA_LINE = Line((*MAIN_RESULT.numbers[:5], MAIN_RESULT.extra_ball))


def post_scan(client, serial, address="127.0.0.1", **fields):
    return client.post(
        "/tickets/scan", json={"serial": serial, **fields}, environ_base={"REMOTE_ADDR": address}
    )


def scan_ticket(client, ticket):
    response = post_scan(client, ticket.serial)
    assert response.status_code == 200, response.json
    return response.json


def claim_ticket(client, terminal, ticket):
    response = client.post(
        f"/terminal/tickets/{ticket.serial}/claim",
        json={"validationCode": ticket.validation_code},
        headers=terminal.build_headers(str(uuid4())),
    )
    assert response.status_code == 200, response.json
