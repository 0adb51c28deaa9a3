from datetime import timedelta

import pytest

from fantail.games.lines import Line
from fantail.subscriptions.service import MAX_SUBSCRIPTION_COUNT
from tests.factories import build_location, create_player, get_balance_cents, update_player
from tests.subscriptions.factories import build_subscription_body, create_subscription

SYDNEY = {"lat": -33.87, "lng": 151.21}
KENO_FIELDS = {"game": "keno", "lines": [{"numbers": [6, 21, 44]}]}


def post_subscription(client, player, **overrides):
    body = build_subscription_body(**overrides)
    return client.post("/subscriptions", json=body, headers=player.headers)


def post_action(client, player, subscription, action, **location):
    body = {"location": build_location(**location)} if action == "resume" else None
    path = f"/subscriptions/{subscription.id}/{action}"
    return client.post(path, json=body, headers=player.headers)


def test_new_subscription_starts_with_the_next_draw_to_open(client, player):
    response = post_subscription(client, player)

    assert (response.status_code, response.json["status"]) == (201, "active")
    assert response.json["nextDraw"] == {
        "id": "main-2",
        "number": 2,
        "opensAt": "2027-01-13T06:30:00+00:00",
        "closesAt": "2027-01-16T06:30:00+00:00",
        "weekday": "Sat",
        "closeTime": "19:30",
    }


def test_starting_draws_are_the_next_week_to_open(client):
    draws = client.get("/subscription-draws?game=main").json["items"]

    assert [(draw["id"], draw["weekday"]) for draw in draws] == [
        ("main-2", "Sat"),
        ("main-3", "Wed"),
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_cents"),
    [({}, 1_40), ({"frequency": "weekly", "weekday": "Sat"}, 70), (KENO_FIELDS, 28_00)],
)
def test_weekly_cost_counts_a_week_of_draws(client, player, overrides, expected_cents):
    assert post_subscription(client, player, **overrides).json["weeklyCostCents"] == expected_cents


def test_creation_moves_no_money(client, player, scheduler):
    post_subscription(client, player)
    scheduler.run_tick()

    assert get_balance_cents(player) == 100_00


def test_cost_includes_the_bonus_ball(client, player):
    lines = [{"numbers": [1, 2, 3, 4, 5, 6], "bonus": 7}] * 4

    assert post_subscription(client, player, lines=lines, withBonus=True).json["costCents"] == 6_00


def test_weekly_subscription_skips_its_draw_that_is_already_on_sale(client, player):
    response = post_subscription(client, player, frequency="weekly", weekday="Wed")

    assert response.json["nextDraw"]["closesAt"] == "2027-01-20T06:30:00+00:00"


def test_weekly_keno_draw_can_lie_beyond_the_stored_schedule(client, player):
    response = post_subscription(
        client, player, **KENO_FIELDS, frequency="weekly", weekday="Sun", closeTime="18:00"
    )

    assert response.json["nextDrawId"] == "keno-28"
    assert response.json["nextDraw"]["closesAt"] == "2027-01-17T05:00:00+00:00"


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"frequency": "weekly"}, "weekday"),
        ({"frequency": "weekly", "weekday": "Mon"}, "weekday"),
        ({"frequency": "weekly", "weekday": "Sat", "closeTime": "10:00"}, "closeTime"),
        ({**KENO_FIELDS, "frequency": "weekly", "weekday": "Mon"}, "closeTime"),
        ({"weekday": "Sat"}, "frequency"),
        ({"lines": [{"numbers": [1, 2, 3]}]}, "lines.0.numbers"),
        ({"game": "bonus"}, "game"),
    ],
)
def test_invalid_plan_names_its_field(client, player, overrides, expected_field):
    response = post_subscription(client, player, **overrides)

    assert list(response.json["details"]["fields"]) == [expected_field]


def test_creation_outside_new_zealand_is_refused(client, player):
    response = post_subscription(client, player, location=build_location(**SYDNEY))

    assert response.json["code"] == "outside_new_zealand"


def test_unverified_player_cannot_subscribe(client):
    assert post_subscription(client, create_player(verified=False)).json["code"] == "unverified"


def test_repeated_creation_points_to_the_first_subscription(client, player):
    first_id = post_subscription(client, player).json["id"]

    response = post_subscription(client, player)

    assert (response.status_code, response.json["details"]) == (409, {"subscriptionId": first_id})


def test_subscription_count_is_limited(client, player):
    for index in range(MAX_SUBSCRIPTION_COUNT):
        create_subscription(player, [Line((1, 2, 3, 4, 5, 10 + index))])

    assert post_subscription(client, player).json["code"] == "subscription_limit_reached"


def test_paused_subscription_has_no_next_draw(client, player):
    response = post_action(client, player, create_subscription(player), "pause")

    assert (response.json["status"], response.json["nextDrawId"]) == ("paused", None)


def test_resuming_outside_new_zealand_is_refused(client, player):
    subscription = create_subscription(player)
    post_action(client, player, subscription, "pause")

    response = post_action(client, player, subscription, "resume", **SYDNEY)

    assert response.json["code"] == "outside_new_zealand"


def test_self_excluded_player_cannot_resume(client, player, clock):
    subscription = create_subscription(player)
    post_action(client, player, subscription, "pause")
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    assert post_action(client, player, subscription, "resume").json["code"] == "self_excluded"


@pytest.mark.parametrize("action", ["pause", "resume"])
def test_cancellation_is_final(client, player, action):
    subscription = create_subscription(player)
    post_action(client, player, subscription, "cancel")

    assert post_action(client, player, subscription, action).json["code"] == (
        "subscription_cancelled"
    )


@pytest.mark.parametrize("action", ["pause", "resume", "cancel"])
def test_another_players_subscription_cannot_be_changed(client, player, action):
    subscription = create_subscription(create_player())

    assert post_action(client, player, subscription, action).status_code == 404


@pytest.mark.parametrize("suffix", ["", "/tickets"])
def test_another_players_subscription_cannot_be_read(client, player, suffix):
    subscription = create_subscription(create_player())

    response = client.get(f"/subscriptions/{subscription.id}{suffix}", headers=player.headers)

    assert response.status_code == 404


def test_cancelled_subscriptions_are_listed_separately(client, player):
    subscription = create_subscription(player)
    post_action(client, player, subscription, "cancel")

    current = client.get("/subscriptions", headers=player.headers).json["items"]
    cancelled = client.get("/subscriptions?cancelled=true", headers=player.headers).json["items"]

    assert (current, [item["id"] for item in cancelled]) == ([], [str(subscription.id)])


def test_bought_tickets_are_listed_newest_first(client, player, scheduler):
    subscription = create_subscription(player)
    scheduler.open_next_draw()
    scheduler.open_next_draw()

    response = client.get(f"/subscriptions/{subscription.id}/tickets", headers=player.headers)

    assert [ticket["drawIds"] for ticket in response.json["items"]] == [["main-3"], ["main-2"]]
