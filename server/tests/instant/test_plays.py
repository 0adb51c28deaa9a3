from uuid import uuid4

import pytest

from fantail.errors import ServiceError
from fantail.instant.models import InstantPlay
from fantail.wallet.models import Transaction
from tests.concurrency import run_concurrently
from tests.factories import build_location, count_rows, create_player, get_balance_cents
from tests.instant.factories import GOLDEN_BAY, create_play, post_play


def post_reveal(client, player, play):
    return client.post(f"/instant/plays/{play.id}/reveal", headers=player.headers)


def fetch_transactions(client, player, query=""):
    return client.get(f"/wallet/transactions{query}", headers=player.headers).json["items"]


def test_play_debits_the_price_and_credits_the_prize(client, player):
    play = post_play(client, player).json

    credited_cents = play["prizeCents"] if play["prizeStatus"] == "paid" else 0
    assert get_balance_cents(player) == 98_00 + credited_cents


def test_prize_at_the_automatic_limit_is_credited_before_the_reveal(player):
    create_play(player, 1_000_00, GOLDEN_BAY)

    assert get_balance_cents(player) == 1_095_00


def test_transactions_name_the_game_and_the_play(client, player):
    play = create_play(player, 10_00)

    prize, purchase = fetch_transactions(client, player)[:2]

    expected = (str(play.id), {"source": "instant", "gameName": "Pāua Shells"})
    assert (prize["ref"], prize["details"]) == (purchase["ref"], purchase["details"]) == expected


def test_repeated_key_returns_the_first_play_without_a_location_check(client, player):
    key = str(uuid4())
    first = post_play(client, player, key)

    second = post_play(client, player, key, location=build_location(lat=-33.9, lng=151.2))

    assert second.json == first.json


def test_concurrent_requests_with_one_key_debit_once(app, player):
    key = str(uuid4())

    responses = run_concurrently([lambda: post_play(app.test_client(), player, key)] * 6)

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(Transaction, type="purchase") == 1


def test_key_of_another_game_is_rejected(client, player):
    key = str(uuid4())
    post_play(client, player, key)

    response = post_play(client, player, key, gameId="golden-bay")

    assert response.json["code"] == "idempotency_key_reused"


def test_resolving_the_key_returns_the_play(client, player):
    key = str(uuid4())
    play = post_play(client, player, key).json

    response = client.post(f"/idempotency-keys/{key}/resolve", headers=player.headers)

    assert response.json["instantPlay"] == play


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({"balance_cents": 1_99}, "insufficient_funds"),
        ({"weekly_limit_cents": 1_00}, "weekly_limit_exceeded"),
    ],
)
def test_refused_play_is_not_recorded(client, columns, expected_code):
    response = post_play(client, create_player(**columns))

    assert response.json["code"] == expected_code
    assert count_rows(InstantPlay) == 0


def test_play_outside_new_zealand_is_rejected(client, player):
    response = post_play(client, player, location=build_location(lat=-33.9, lng=151.2))

    assert response.json["code"] == "outside_new_zealand"


def test_unknown_game_is_rejected(client, player):
    assert post_play(client, player, gameId="roulette").status_code == 422


def test_prize_cannot_fund_its_own_play(app):
    with pytest.raises(ServiceError, match="exceeds the available"):
        create_play(create_player(balance_cents=1_00), 10_00)


def test_play_is_fetched_with_the_same_outcome(client, player):
    play = post_play(client, player).json

    assert client.get(f"/instant/plays/{play['id']}", headers=player.headers).json == play


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/reveal")])
def test_play_of_another_player_is_not_found(client, player, method, suffix):
    path = f"/instant/plays/{create_play(create_player()).id}{suffix}"

    assert client.open(path, method=method, headers=player.headers).status_code == 404


def test_repeated_reveal_changes_nothing(client, player, clock):
    play = create_play(player, 10_00)
    first = post_reveal(client, player, play)
    clock.advance(minutes=1)

    second = post_reveal(client, player, play)

    assert second.json == first.json
    assert get_balance_cents(player) == 108_00


@pytest.mark.parametrize(("revealed", "expected_index"), [("false", 0), ("true", 1)])
def test_list_filters_by_reveal(client, player, revealed, expected_index):
    plays = [create_play(player), create_play(player, revealed=True)]

    page = client.get(f"/instant/plays?revealed={revealed}", headers=player.headers).json

    assert [play["id"] for play in page["items"]] == [str(plays[expected_index].id)]


def test_wallet_reports_only_credited_prizes_of_unrevealed_plays(client, player):
    create_play(player, 10_00)
    create_play(player, 20_00, revealed=True)
    create_play(player, 5_000_00)

    assert client.get("/wallet", headers=player.headers).json["unrevealedPrizeCents"] == 10_00


def test_transaction_list_can_hide_an_unrevealed_prize(client, player):
    create_play(player, 20_00, revealed=True)
    create_play(player, 10_00)

    transactions = fetch_transactions(client, player, "?hideUnrevealed=true")

    assert [item["amountCents"] for item in transactions] == [-2_00, 20_00, -2_00, 100_00]
