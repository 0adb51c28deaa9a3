"""Every player route in openapi.json, so that a new route is covered without a new test.

A route that takes a new kind of id fails here until ID_FACTORIES can create one.
"""

import json
from dataclasses import dataclass
from pathlib import Path

import pytest
from sqlalchemy import select

from fantail.database import get_session
from fantail.favourites.selection import build_selection
from fantail.favourites.service import create_favourite
from fantail.games.rules import GameCode
from fantail.wallet.models import Transaction
from tests.factories import (
    LOSING_LINE,
    build_purchase,
    create_online_ticket,
    create_player,
    get_refusal,
)
from tests.instant.factories import create_play
from tests.notifications.factories import create_notification
from tests.subscriptions.factories import create_subscription
from tests.wallet.factories import create_bank_account

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
HTTP_METHODS = ("get", "post", "put", "patch", "delete")

PUBLIC_ROUTES = {
    "GET /draws",
    "GET /draws/{draw_id}",
    "GET /games",
    "GET /health",
    "GET /instant/games",
    "GET /ready",
    "GET /stores",
    "GET /subscription-draws",
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "POST /auth/register",
    "POST /games/{code}/quick-pick",
    "POST /location/check",
    "POST /tickets/scan",
}


def create_favourite_id(player):
    favourite = create_favourite(player.id, build_selection(GameCode.MAIN, [LOSING_LINE]))
    get_session().commit()
    return favourite.id


def find_transaction_id(player):
    return get_session().scalar(select(Transaction.id).filter_by(player_id=player.id))


# Keyed by path parameter or body field.
ID_FACTORIES = {
    "bank_account_id": create_bank_account,
    "bankAccountId": create_bank_account,
    "favourite_id": create_favourite_id,
    "notification_id": lambda player: create_notification(player).id,
    "play_id": lambda player: create_play(player).id,
    "subscription_id": lambda player: create_subscription(player).id,
    "ticket_id": lambda player: create_online_ticket(player).id,
    "transaction_id": find_transaction_id,
}
# Ids of shared resources, a bound on the caller's own ids, and a key that is scoped to the caller.
UNOWNED_IDS = {"drawId", "gameId", "throughId", "key"}


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    security_schemes: tuple[str, ...]
    path_ids: tuple[str, ...]
    body_fields: tuple[str, ...]

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def owned_ids(self):
        body_ids = [name for name in self.body_fields if name.endswith("Id")]
        return [name for name in (*self.path_ids, *body_ids) if name not in UNOWNED_IDS]


def list_required_body_fields(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    if content is None:
        return ()
    schema_name = content["schema"]["$ref"].split("/")[-1]
    return tuple(DOCUMENT["components"]["schemas"][schema_name].get("required", ()))


ROUTES = [
    Route(
        method.upper(),
        path,
        tuple(scheme for option in operation.get("security", ()) for scheme in option),
        tuple(parameter["name"] for parameter in path_item.get("parameters", ())),
        list_required_body_fields(operation),
    )
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
    if method in HTTP_METHODS
]
PLAYER_ROUTES = [route for route in ROUTES if "playerToken" in route.security_schemes]


def send_request(client, route, headers, ids):
    values = build_purchase() | {"amountCents": 10_00} | ids
    return client.open(
        route.path.format(**{name: ids.get(name, "1") for name in route.path_ids}),
        method=route.method,
        headers=headers,
        json={name: values[name] for name in route.body_fields if name in values},
    )


def send_without_token(client, route, player):
    return send_request(client, route, {}, {})


def send_with_revoked_token(client, route, player):
    client.post("/auth/logout", headers=player.headers)
    return send_request(client, route, player.build_headers(), {})


def send_with_ids_of_another_player(client, route, player):
    owner = create_player()
    ids = {name: str(ID_FACTORIES[name](owner)) for name in route.owned_ids}
    response = send_request(client, route, player.build_headers(), ids)
    # The owner's success shows that ownership was the only fault, and that the resource survived.
    assert send_request(client, route, owner.build_headers(), ids).status_code < 300
    return response


CASES = [
    *[(route, send_without_token, (401, "unauthorized")) for route in PLAYER_ROUTES],
    *[(route, send_with_revoked_token, (401, "unauthorized")) for route in PLAYER_ROUTES],
    *[
        (route, send_with_ids_of_another_player, (404, "not_found"))
        for route in PLAYER_ROUTES
        if route.owned_ids
    ],
]


@pytest.mark.parametrize(
    ("route", "send", "expected_refusal"),
    CASES,
    ids=[f"{route} {send.__name__}" for route, send, _ in CASES],
)
def test_player_route_refuses_a_missing_or_revoked_token_and_another_players_ids(
    client, player, route, send, expected_refusal
):
    assert get_refusal(send(client, route, player)) == expected_refusal


def test_only_the_listed_routes_need_no_token():
    assert {str(route) for route in ROUTES if not route.security_schemes} == PUBLIC_ROUTES


def test_idempotency_key_of_another_player_reveals_no_outcome(client, player):
    headers = create_player().build_headers()
    client.post("/tickets", json=build_purchase(), headers=headers)

    path = f"/idempotency-keys/{headers['Idempotency-Key']}/resolve"

    assert client.post(path, headers=player.headers).json == {"status": "void"}
