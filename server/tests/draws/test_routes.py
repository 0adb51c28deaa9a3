from dev.draws import close_draw, publish_result, run_draw
from fantail.games.rules import GameCode
from tests.factories import MAIN_RESULT, THREE_MATCH_LINE, create_online_ticket


def list_ids(page):
    return [item["id"] for item in page["items"]]


def test_results_are_paged_newest_first(client):
    for _ in range(3):
        run_draw(GameCode.MAIN, MAIN_RESULT)

    first_page = client.get("/draws?game=order&limit=2").json
    second_page = client.get(f"/draws?game=order&limit=2&cursor={first_page['nextCursor']}").json

    assert (list_ids(first_page), list_ids(second_page)) == (["order-3", "order-2"], ["order-1"])


def test_results_omit_a_draw_without_a_result(client):
    close_draw(GameCode.MAIN)

    assert client.get("/draws?game=main").json["items"] == []


def test_dividends_are_empty_until_settlement(client):
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    assert client.get("/draws/main-1").json["dividends"] == []


def test_settled_draw_lists_winners_for_each_division(client, player):
    create_online_ticket(player, [THREE_MATCH_LINE] * 2)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    dividends = client.get("/draws/main-1").json["dividends"]

    assert dividends[-1] == {"division": 7, "amountCents": 2_80, "winners": 2}


def test_unknown_draw_is_not_found(client):
    assert client.get("/draws/main-9999").status_code == 404
