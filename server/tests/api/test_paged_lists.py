"""Every paged route in openapi.json. A new one fails here until ITEM_FACTORIES can fill it."""

import json

import pytest

from dev.draws import run_draw
from dev.players import add_funds
from dev.settings import SERVER_DIRECTORY
from fantail.database import get_session
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.subscriptions.purchases import buy_next_batch
from tests.factories import MAIN_RESULT, THREE_MATCH_LINE, create_online_ticket
from tests.instant.factories import create_play
from tests.notifications.factories import create_notification
from tests.subscriptions.factories import KENO_LINE, create_subscription

ITEM_COUNT = 3
LINES_BY_GAME = {
    GameCode.MAIN: THREE_MATCH_LINE,
    GameCode.ORDER: Line((22, 1, 2, 4)),
    GameCode.KENO: KENO_LINE,
}
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text("utf-8"))
PAGED_PATHS = [
    path
    for path, path_item in DOCUMENT["paths"].items()
    if any(item["name"] == "cursor" for item in path_item.get("get", {}).get("parameters", ()))
]


def create_draws(_player):
    for _ in range(ITEM_COUNT):
        run_draw(GameCode.MAIN, MAIN_RESULT)


def create_plays(player):
    for _ in range(ITEM_COUNT):
        create_play(player, 2_00)


def create_notifications(player):
    for _ in range(ITEM_COUNT):
        create_notification(player)


def create_subscriptions(player):
    for game, line in LINES_BY_GAME.items():
        create_subscription(player, [line], game)


def create_subscription_tickets(player):
    subscription = create_subscription(player, [THREE_MATCH_LINE])
    for _ in range(ITEM_COUNT):
        run_draw(GameCode.MAIN, MAIN_RESULT)
        buy_next_batch()
    return {"subscription_id": subscription.id}


def create_tickets(player):
    for game, line in LINES_BY_GAME.items():
        create_online_ticket(player, [line], game)
    run_draw(GameCode.MAIN, MAIN_RESULT)


def create_transactions(player):
    for _ in range(ITEM_COUNT):
        add_funds(player.id, 5_00)
    get_session().commit()


# Each creates at least ITEM_COUNT items, and returns the route's path parameters if it has any.
ITEM_FACTORIES = {
    "/draws": create_draws,
    "/instant/plays": create_plays,
    "/notifications": create_notifications,
    "/subscriptions": create_subscriptions,
    "/subscriptions/{subscription_id}/tickets": create_subscription_tickets,
    "/tickets": create_tickets,
    "/wallet/transactions": create_transactions,
}


@pytest.mark.parametrize("path", PAGED_PATHS)
def test_statement_count_is_independent_of_page_size(client, player, statements, path):
    url = path.format_map(ITEM_FACTORIES[path](player) or {})

    def count_statements(limit):
        statements.clear()
        response = client.get(url, query_string={"limit": limit}, headers=player.headers)
        assert len(response.json["items"]) == limit
        return len(statements)

    assert count_statements(ITEM_COUNT) == count_statements(1)
