from datetime import UTC, datetime

import pytest

from dev.draws import run_draw
from fantail.games.rules import GameCode
from fantail.subscriptions.models import Subscription, SubscriptionStatus
from tests.accounts.helpers import buy_ticket, close_account, get_profile, register, sign_in
from tests.factories import (
    MAIN_RESULT,
    THREE_MATCH_LINE,
    count_rows,
    create_online_ticket,
    create_player,
    get_balance_cents,
    get_refusal,
)
from tests.subscriptions.factories import create_subscription


def set_limit(client, player, amount_cents):
    body = {"amountCents": amount_cents}
    return client.put("/me/weekly-limit", json=body, headers=player.headers)


def exclude_player(client, player, month_count=1):
    return client.post("/me/self-exclusion", json={"months": month_count}, headers=player.headers)


def get_limits(client, player):
    """Return the limit in force and the pending one."""
    profile = get_profile(client, player.token).json
    pending = profile["pendingWeeklySpendLimit"]
    return profile["weeklySpendLimit"], pending and pending["amountCents"]


def test_decrease_applies_to_the_next_purchase(client, player):
    set_limit(client, player, 0)

    assert get_refusal(buy_ticket(client, player)) == (403, "weekly_limit_exceeded")


def test_increase_is_pending_for_24_hours(client, player, clock):
    set_limit(client, player, 300_00)

    clock.advance(hours=24, seconds=-1)

    assert get_limits(client, player) == (150_00, 300_00)


def test_increase_applies_after_24_hours(client, clock):
    player = create_player(weekly_limit_cents=0)
    set_limit(client, player, 300_00)

    clock.advance(hours=24)

    assert get_limits(client, player) == (300_00, None)
    assert buy_ticket(client, player).status_code == 201


@pytest.mark.parametrize("amount_cents", [50_00, 150_00])
def test_lower_or_equal_limit_cancels_a_pending_increase(client, player, clock, amount_cents):
    set_limit(client, player, 300_00)
    set_limit(client, player, amount_cents)

    clock.advance(hours=24)

    assert get_limits(client, player) == (amount_cents, None)


def test_different_increase_restarts_the_delay(client, player, clock):
    set_limit(client, player, 200_00)
    clock.advance(hours=23)
    set_limit(client, player, 500_00)

    clock.advance(hours=23)

    assert get_limits(client, player) == (150_00, 500_00)


def test_repeated_increase_keeps_its_time(client, player, clock):
    set_limit(client, player, 200_00)
    clock.advance(hours=23)
    set_limit(client, player, 200_00)

    clock.advance(hours=1)

    assert get_limits(client, player) == (200_00, None)


def test_second_increase_keeps_the_first_in_force(client, player, clock):
    set_limit(client, player, 200_00)
    clock.advance(hours=24)

    set_limit(client, player, 300_00)

    assert get_limits(client, player) == (200_00, 300_00)


@pytest.mark.parametrize("amount_cents", [-1, 500_01, 20.5, "2000", None])
def test_limit_outside_the_range_is_named(client, player, amount_cents):
    assert list(set_limit(client, player, amount_cents).json["details"]["fields"]) == [
        "amountCents"
    ]


@pytest.mark.parametrize(
    ("month_count", "expected_end"),
    [
        (1, datetime(2027, 2, 10, 20, tzinfo=UTC)),
        (6, datetime(2027, 7, 10, 21, tzinfo=UTC)),
        (12, datetime(2028, 1, 10, 20, tzinfo=UTC)),
        (60, datetime(2032, 1, 10, 20, tzinfo=UTC)),
    ],
)
def test_exclusion_ends_at_the_same_new_zealand_time(client, player, month_count, expected_end):
    profile = exclude_player(client, player, month_count).json

    assert datetime.fromisoformat(profile["selfExcludedUntil"]) == expected_end


def test_exclusion_of_another_length_is_named(client, player):
    assert list(exclude_player(client, player, 2).json["details"]["fields"]) == ["months"]


def test_exclusion_blocks_the_next_purchase(client, player):
    exclude_player(client, player)

    assert get_refusal(buy_ticket(client, player)) == (403, "self_excluded")


def test_exclusion_pauses_subscriptions_at_once(client, player):
    create_subscription(player)

    exclude_player(client, player)

    assert count_rows(Subscription, status=SubscriptionStatus.PAUSED) == 1


def test_excluded_player_still_receives_prizes(client, player):
    create_online_ticket(player, [THREE_MATCH_LINE])
    exclude_player(client, player)

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_balance_cents(player) == 100_00 - 70 + 2_80


def test_exclusion_cannot_be_shortened(client, player):
    exclude_player(client, player, 12)

    assert get_refusal(exclude_player(client, player, 6)) == (409, "exclusion_not_extended")


def test_exclusion_can_be_extended(client, player):
    exclude_player(client, player, 1)

    assert exclude_player(client, player, 12).json["selfExcludedUntil"].startswith("2028-01-10")


def test_exclusion_cancels_a_pending_increase(client, player):
    set_limit(client, player, 300_00)

    exclude_player(client, player)

    assert get_limits(client, player) == (150_00, None)


def test_player_is_active_when_the_exclusion_ends(client, player, clock):
    clock.time = datetime.fromisoformat(exclude_player(client, player).json["selfExcludedUntil"])

    assert sign_in(client, player.email).json["player"]["status"] == "active"


def test_exclusion_survives_closing_and_registering_again(client):
    player = create_player(balance_cents=0)
    exclude_player(client, player)
    close_account(client, player)

    assert register(client, email=player.email).json["player"]["status"] == "selfExcluded"
