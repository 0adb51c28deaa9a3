from dev.draws import close_draw
from dev.players import add_funds
from fantail.games.rules import GameCode
from fantail.tickets.models import Ticket
from tests.concurrency import run_concurrently
from tests.factories import build_location, build_purchase, count_rows, create_player


def post_purchase(client, player, body, key="key-1"):
    return client.post("/tickets", json=body, headers=player.build_headers(key))


def resolve_key(client, player, key="key-1"):
    return client.post(f"/idempotency-keys/{key}/resolve", headers=player.headers)


def test_repeat_returns_the_first_ticket_before_any_other_check(client):
    player = create_player(balance_cents=70)
    body = build_purchase()
    first_response = post_purchase(client, player, body)
    close_draw(GameCode.MAIN)

    response = post_purchase(client, player, body | {"location": build_location(lat=0)})

    assert response.json["id"] == first_response.json["id"]


def test_same_key_with_a_different_order_is_refused(client, player):
    post_purchase(client, player, build_purchase(1))

    response = post_purchase(client, player, build_purchase(2))

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_refusal_does_not_use_up_the_key(client, session):
    player = create_player(balance_cents=0)
    post_purchase(client, player, build_purchase())
    add_funds(player.id, 70)
    session.commit()

    assert post_purchase(client, player, build_purchase()).status_code == 201


def test_two_players_can_use_the_same_key(client, player):
    post_purchase(client, player, build_purchase())
    post_purchase(client, create_player(), build_purchase())

    assert count_rows(Ticket) == 2


def test_missing_key_names_the_header(client, player):
    response = client.post("/tickets", json=build_purchase(), headers=player.headers)

    assert list(response.json["details"]["fields"]) == ["Idempotency-Key"]


def test_resolving_a_used_key_returns_its_ticket(client, player):
    ticket = post_purchase(client, player, build_purchase()).json

    assert resolve_key(client, player).json["ticket"] == ticket


def test_resolving_an_unused_key_stops_a_late_request(client, player):
    assert resolve_key(client, player).json == {"status": "void"}

    response = post_purchase(client, player, build_purchase())

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_void")


def test_resolution_that_races_a_purchase_reports_what_happened(client, player):
    body = build_purchase()
    keys = [f"key-{index}" for index in range(10)]

    responses = run_concurrently(
        [lambda key=key: post_purchase(client, player, body, key) for key in keys]
        + [lambda key=key: resolve_key(client, player, key) for key in keys]
    )

    is_purchased = [response.status_code == 201 for response in responses[:10]]
    assert [response.json["status"] == "completed" for response in responses[10:]] == is_purchased
