from functools import partial

import pytest

from fantail.favourites import service
from fantail.favourites.models import Favourite
from fantail.favourites.selection import build_selection
from fantail.favourites.store_codes import decode_store_code
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from tests import factories
from tests.concurrency import run_concurrently

BODY = {
    "game": "main",
    "lines": [{"numbers": [35, 3, 9, 14, 22, 27], "bonus": 7}],
    "withBonus": True,
    "printName": "Nan's Whānau",
}
KENO_BODY = {"game": "keno", "lines": [{"numbers": [80, 1], "spots": 2}], "withBonus": False}


def post_favourite(client, player, body=BODY, **overrides):
    return client.post("/favourites", json=body | overrides, headers=player.headers)


def list_favourites(client, player):
    return client.get("/favourites", headers=player.headers).json["items"]


def fill_favourites(session, player, count):
    for _ in range(count):
        service.create_favourite(player.id, build_selection(GameCode.KENO, [Line((1,))]))
    session.commit()


@pytest.fixture
def favourite(client, player):
    return post_favourite(client, player).json


@pytest.fixture
def path(favourite):
    return f"/favourites/{favourite['id']}"


@pytest.mark.parametrize(
    "body",
    [
        BODY,
        KENO_BODY,
        {"game": "order", "lines": [{"numbers": [12, 4, 29, 7]}], "printName": "Birthdays"},
        {"game": "target", "lines": [{"numbers": [0, 0, 7, 9, 9, 1]}], "printName": None},
    ],
    ids=lambda body: body["game"],
)
def test_favourite_keeps_its_numbers_in_order(client, player, body):
    post_favourite(client, player, body)

    (saved,) = list_favourites(client, player)
    assert {key: saved[key] for key in body} == body


def test_favourite_has_the_price_of_one_draw(favourite):
    assert favourite["costCents"] == 1_50


def test_store_code_holds_the_normalised_name(client, player):
    favourite = post_favourite(client, player, printName=" Nan\u2019s  Wha\u0304nau").json

    assert decode_store_code(favourite["storeCode"]).print_name == "Nan's Whānau"


def test_store_code_does_not_depend_on_the_player(client, favourite):
    other_favourite = post_favourite(client, factories.create_player()).json

    assert other_favourite["storeCode"] == favourite["storeCode"]


@pytest.mark.parametrize(
    ("print_name", "expected_code"),
    [
        ("a" * 21, "print_name_too_long"),
        ("Lucky \U0001f340", "print_name_unprintable"),
        ("Jo\0", "print_name_unprintable"),
    ],
)
def test_invalid_name_is_refused_with_its_cause(client, player, print_name, expected_code):
    response = post_favourite(client, player, printName=print_name)

    assert (response.status_code, response.json["code"]) == (422, expected_code)


def test_name_is_refused_for_a_game_that_prints_none(client, player):
    response = post_favourite(client, player, KENO_BODY, printName="Jo")

    assert list(response.json["details"]["fields"]) == ["printName"]


def test_line_that_breaks_the_rules_is_refused(client, player):
    response = post_favourite(client, player, lines=[{"numbers": [1, 1, 2, 3, 4, 5], "bonus": 7}])

    assert list(response.json["details"]["fields"]) == ["lines.0.numbers"]


def test_edit_changes_the_store_code(client, player, path):
    edited = client.put(path, json=BODY | {"printName": "Koro"}, headers=player.headers).json

    assert decode_store_code(edited["storeCode"]).print_name == "Koro"


def test_edit_leaves_a_ticket_with_the_same_lines_unchanged(client, player, favourite, path):
    purchase = factories.build_purchase(lines=favourite["lines"], withBonus=True)
    ticket = client.post("/tickets", json=purchase, headers=player.build_headers()).json

    client.put(path, json=KENO_BODY, headers=player.headers)

    stored_ticket = client.get(f"/tickets/{ticket['id']}", headers=player.headers).json
    assert stored_ticket["lines"] == BODY["lines"]


def test_change_tells_the_players_other_devices_to_refetch(client, player, services):
    services.event_publisher.events.clear()

    post_favourite(client, player)

    assert len(services.event_publisher.events) == 1


def test_deleted_favourite_leaves_the_list(client, player, path):
    client.delete(path, headers=player.headers)

    assert list_favourites(client, player) == []


def test_deleted_favourite_cannot_be_edited(client, player, path):
    client.delete(path, headers=player.headers)

    assert client.put(path, json=BODY, headers=player.headers).status_code == 404


def test_restored_favourite_returns_to_its_position(client, player, favourite, path):
    newer_favourite = post_favourite(client, player, KENO_BODY).json
    client.delete(path, headers=player.headers)

    client.post(f"{path}/restore", headers=player.headers)

    assert list_favourites(client, player) == [newer_favourite, favourite]


def test_next_deletion_erases_the_previous_one(client, player, favourite, path):
    newer_favourite = post_favourite(client, player).json
    client.delete(path, headers=player.headers)

    client.delete(f"/favourites/{newer_favourite['id']}", headers=player.headers)

    assert factories.count_rows(Favourite, id=int(favourite["id"])) == 0


def test_favourite_beyond_the_limit_is_refused(client, session, player):
    fill_favourites(session, player, 100)

    response = post_favourite(client, player)

    assert (response.status_code, response.json["code"]) == (409, "favourite_limit_reached")


def test_concurrent_requests_cannot_exceed_the_limit(app, session, player):
    fill_favourites(session, player, 99)

    responses = run_concurrently(
        [partial(post_favourite, app.test_client(), player) for _ in range(8)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7


def test_restore_cannot_exceed_the_limit(client, session, player, path):
    client.delete(path, headers=player.headers)
    fill_favourites(session, player, 100)

    assert client.post(f"{path}/restore", headers=player.headers).status_code == 409


def test_list_omits_another_players_favourite(client, favourite):
    assert list_favourites(client, factories.create_player()) == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("POST", "/restore")]
)
def test_another_player_cannot_read_or_change_a_favourite(
    client, player, favourite, path, method, suffix
):
    headers = factories.create_player().headers

    response = client.open(path + suffix, method=method, json=KENO_BODY, headers=headers)

    assert response.status_code == 404
    assert list_favourites(client, player) == [favourite]


def test_guest_cannot_list_favourites(client):
    assert client.get("/favourites").status_code == 401
