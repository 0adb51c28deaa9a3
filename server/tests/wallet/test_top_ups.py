from datetime import timedelta

import pytest
from sqlalchemy import select, text

from fantail.database import Base
from fantail.notifications.models import Notification
from fantail.scheduler import run_tick
from fantail.subscriptions.models import Subscription, SubscriptionStatus
from fantail.tickets.models import Ticket
from fantail.wallet.gateway import PaymentStatus
from fantail.wallet.models import Transaction, Wallet
from fantail.wallet.top_ups import RECONCILE_INTERVAL, reconcile_top_ups
from tests.concurrency import run_concurrently
from tests.factories import (
    build_location,
    count_rows,
    create_player,
    get_balance_cents,
    update_player,
)
from tests.fakes.scheduler import FakeScheduler
from tests.subscriptions.factories import create_subscription
from tests.wallet.factories import (
    CARD_NUMBER,
    build_card,
    get_transaction_status,
    get_wallet,
    post_top_up,
)


@pytest.fixture
def pending_top_up(client, player, gateway):
    gateway.charge_status = PaymentStatus.PENDING
    return post_top_up(client, player, 20_00).json


@pytest.fixture
def short_subscriber(clock):
    player = create_player(balance_cents=0)
    create_subscription(player)
    FakeScheduler(clock).open_next_draw()
    assert count_rows(Subscription, status=SubscriptionStatus.INSUFFICIENT_FUNDS) == 1
    return player


def test_approved_top_up_is_credited(client, player):
    response = post_top_up(client, player, 20_50)

    assert (response.json["status"], get_balance_cents(player)) == ("done", 120_50)


def test_declined_top_up_leaves_the_balance(client, player, gateway):
    gateway.charge_status = PaymentStatus.DECLINED

    response = post_top_up(client, player)

    assert (response.json["status"], get_balance_cents(player)) == ("failed", 100_00)


def test_pending_top_up_is_shown_but_not_available(client, player, pending_top_up):
    wallet = get_wallet(client, player)

    assert (wallet["pendingTopUpCents"], wallet["availableCents"]) == (20_00, 100_00)


def test_gateway_timeout_leaves_the_top_up_pending(client, player, gateway):
    gateway.error = TimeoutError()

    assert post_top_up(client, player).json["status"] == "pending"


def test_gateway_is_called_after_the_commit_and_with_no_lock(
    client, player, gateway, session, monkeypatch
):
    observed = []

    def charge_card(reference, _amount_cents, _card):
        session.execute(select(Wallet).with_for_update(nowait=True))
        observed.append(session.scalar(select(Transaction.status).filter_by(ref=reference)))
        session.rollback()
        return PaymentStatus.APPROVED

    monkeypatch.setattr(gateway, "charge_card", charge_card)

    post_top_up(client, player)

    assert observed == ["pending"]


def test_only_the_last_four_digits_are_stored(client, player, session):
    response = post_top_up(client, player)

    rows = [
        session.scalars(text(f"SELECT stored::text FROM {table.name} AS stored")).all()
        for table in Base.metadata.sorted_tables
    ]
    assert response.json["details"] == {"source": "card", "cardEnding": "1111"}
    assert CARD_NUMBER not in str(rows)


def test_repeated_key_returns_the_first_outcome_before_the_location_check(client, player):
    first = post_top_up(client, player, idempotency_key="key")

    repeat = post_top_up(client, player, idempotency_key="key", location=build_location(lat=0))

    assert repeat.json == first.json


def test_key_with_another_amount_is_refused(client, player):
    post_top_up(client, player, 20_00, "key")

    assert post_top_up(client, player, 30_00, "key").json["code"] == "idempotency_key_reused"


def test_concurrent_requests_with_one_key_charge_once(client, player, gateway):
    run_concurrently([lambda: post_top_up(client, player, 20_00, "key")] * 10)

    assert (len(gateway.charges), get_balance_cents(player)) == (1, 120_00)


@pytest.mark.parametrize(
    ("amount_cents", "expected_status"), [(4_99, 422), (5_00, 201), (500_00, 201), (500_01, 422)]
)
def test_amount_is_from_5_to_500_dollars(client, player, amount_cents, expected_status):
    assert post_top_up(client, player, amount_cents).status_code == expected_status


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"number": "4111111111111112"}, "card.number"),
        ({"number": "4111 abcd 1111 1111"}, "card.number"),
        ({"expiryYear": 2020}, "card.expiryYear"),
        ({"securityCode": "12"}, "card.securityCode"),
        ({"holderName": "  "}, "card.holderName"),
    ],
)
def test_invalid_card_names_the_field(client, player, overrides, expected_field):
    response = post_top_up(client, player, card=build_card(**overrides))

    assert list(response.json["details"]["fields"]) == [expected_field]


def test_unverified_player_is_not_charged(client, player, gateway):
    update_player(player, verified=False)

    assert (post_top_up(client, player).json["code"], gateway.charges) == ("unverified", [])


def test_self_excluded_player_is_not_charged(client, player, gateway, clock):
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    assert (post_top_up(client, player).json["code"], gateway.charges) == ("self_excluded", [])


def test_player_outside_new_zealand_is_not_charged(client, player, gateway):
    response = post_top_up(client, player, location=build_location(lat=-33.87, lng=151.21))

    assert (response.json["code"], gateway.charges) == ("outside_new_zealand", [])


def test_top_up_without_a_gateway_is_refused(client, player, without_gateway):
    response = post_top_up(client, player)

    assert (response.status_code, response.json["code"]) == (503, "payments_unavailable")


@pytest.mark.parametrize(
    ("resolved_status", "expected_status", "expected_balance_cents"),
    [
        (PaymentStatus.APPROVED, "done", 120_00),
        (PaymentStatus.DECLINED, "failed", 100_00),
        (PaymentStatus.PENDING, "pending", 100_00),
    ],
)
def test_scheduler_tick_reconciles_a_pending_top_up(
    client,
    player,
    gateway,
    clock,
    pending_top_up,
    resolved_status,
    expected_status,
    expected_balance_cents,
):
    gateway.resolved_status = resolved_status
    clock.time += RECONCILE_INTERVAL

    run_tick()

    assert get_transaction_status(client, player, pending_top_up["id"]) == expected_status
    assert get_balance_cents(player) == expected_balance_cents


def test_charge_that_may_be_in_flight_is_not_reconciled(client, player, clock, pending_top_up):
    clock.time += RECONCILE_INTERVAL - timedelta(seconds=1)

    reconcile_top_ups()

    assert get_transaction_status(client, player, pending_top_up["id"]) == "pending"


def test_reconciliation_retries_after_a_gateway_error(player, gateway, clock, pending_top_up):
    gateway.error = ConnectionError()
    clock.time += RECONCILE_INTERVAL
    reconcile_top_ups()
    gateway.error = None
    clock.time += RECONCILE_INTERVAL

    reconcile_top_ups()

    assert get_balance_cents(player) == 120_00


def test_concurrent_reconciliation_credits_and_notifies_once(player, clock, pending_top_up):
    clock.time += RECONCILE_INTERVAL

    run_concurrently([reconcile_top_ups] * 4)

    assert (get_balance_cents(player), count_rows(Notification)) == (120_00, 1)


@pytest.mark.parametrize("resolved_status", [PaymentStatus.APPROVED, PaymentStatus.DECLINED])
def test_approval_that_arrives_after_reconciliation_is_credited_once(
    client, player, gateway, clock, monkeypatch, resolved_status
):
    def charge_card(*_):
        clock.time += RECONCILE_INTERVAL
        run_concurrently([reconcile_top_ups])
        return PaymentStatus.APPROVED

    gateway.resolved_status = resolved_status
    monkeypatch.setattr(gateway, "charge_card", charge_card)

    response = post_top_up(client, player)

    assert (response.json["status"], get_balance_cents(player)) == ("done", 120_00)


def test_top_up_buys_a_short_subscriptions_ticket_at_once(client, short_subscriber):
    post_top_up(client, short_subscriber)

    assert count_rows(Ticket, player_id=short_subscriber.id) == 1


def test_gateway_outage_does_not_occupy_the_workers(client, player, gateway, clock, monkeypatch):
    references = []

    def resolve_charge(reference):
        references.append(reference)
        if len(references) > 20:
            return PaymentStatus.DECLINED
        clock.advance(seconds=10)
        raise TimeoutError

    gateway.charge_status = PaymentStatus.PENDING
    for _ in range(10):
        post_top_up(client, player)
    monkeypatch.setattr(gateway, "resolve_charge", resolve_charge)
    clock.time += RECONCILE_INTERVAL

    reconcile_top_ups()
    reconcile_top_ups()

    assert len(references) == 1


def test_top_up_that_the_gateway_always_fails_on_does_not_block_the_next(
    client, player, gateway, clock, monkeypatch, pending_top_up
):
    def resolve_charge(reference):
        if reference == pending_top_up["ref"]:
            raise ValueError
        return PaymentStatus.APPROVED

    clock.advance(seconds=1)
    post_top_up(client, player, 30_00)
    monkeypatch.setattr(gateway, "resolve_charge", resolve_charge)

    for _ in range(2):
        clock.time += RECONCILE_INTERVAL
        reconcile_top_ups()

    assert get_balance_cents(player) == 130_00
