from datetime import timedelta

import pytest

from fantail.audit import AuditEntry
from fantail.notifications.models import Notification
from fantail.wallet.gateway import PaymentStatus
from fantail.wallet.queries import find_wallet_differences
from tests.concurrency import run_concurrently
from tests.factories import build_purchase, count_rows, create_player, update_player
from tests.wallet.factories import (
    create_bank_account,
    get_transaction_status,
    get_wallet,
    post_withdrawal,
    run_withdrawals_command,
)


@pytest.fixture
def withdrawal(client, player, bank_account_id):
    return post_withdrawal(client, player, bank_account_id, 40_00).json


def get_amounts(client, player):
    wallet = get_wallet(client, player)
    return wallet["balanceCents"], wallet["pendingWithdrawCents"]


def test_request_reserves_the_amount(client, player, withdrawal):
    assert (withdrawal["status"], withdrawal["amountCents"]) == ("pending", -40_00)
    assert get_amounts(client, player) == (100_00, 40_00)


def test_withdrawal_above_available_balance_is_rejected(client):
    player = create_player(50_00)
    account_id = create_bank_account(player)
    post_withdrawal(client, player, account_id, 40_00)

    response = post_withdrawal(client, player, account_id, 20_00)

    assert (response.status_code, response.json["details"]["availableCents"]) == (402, 10_00)


@pytest.mark.parametrize(
    ("amount_cents", "expected_status"), [(9_99, 422), (10_00, 201), (100_00, 201), (100_01, 402)]
)
def test_amount_is_from_10_dollars_to_the_balance(
    client, player, bank_account_id, amount_cents, expected_status
):
    response = post_withdrawal(client, player, bank_account_id, amount_cents)

    assert response.status_code == expected_status


def test_reserved_funds_cannot_be_spent(client, player, bank_account_id):
    post_withdrawal(client, player, bank_account_id, 100_00)

    response = client.post("/tickets", json=build_purchase(), headers=player.build_headers())

    assert response.json["code"] == "insufficient_funds"


def test_self_excluded_player_can_withdraw(client, player, bank_account_id, clock):
    update_player(player, self_excluded_until=clock.time + timedelta(days=30))

    assert post_withdrawal(client, player, bank_account_id, 10_00).status_code == 201


def test_another_players_bank_account_is_not_found(client, bank_account_id):
    assert post_withdrawal(client, create_player(), bank_account_id, 10_00).status_code == 404


def test_withdrawal_without_a_gateway_is_refused(client, player, bank_account_id, without_gateway):
    response = post_withdrawal(client, player, bank_account_id, 10_00)

    assert (response.status_code, response.json["code"]) == (503, "payments_unavailable")


def test_concurrent_requests_with_one_key_reserve_once(client, player, bank_account_id):
    run_concurrently([lambda: post_withdrawal(client, player, bank_account_id, 10_00, "key")] * 10)

    assert get_amounts(client, player) == (100_00, 10_00)


def test_concurrent_withdrawals_and_purchases_never_overdraw(client, player, bank_account_id):
    purchase = build_purchase(line_count=20)

    def buy_ticket():
        return client.post("/tickets", json=purchase, headers=player.build_headers())

    def withdraw_funds():
        return post_withdrawal(client, player, bank_account_id, 14_00)

    responses = run_concurrently([buy_ticket, withdraw_funds] * 10)

    # $100 covers seven requests of $14.
    assert sorted(response.status_code for response in responses) == [201] * 7 + [402] * 13
    assert get_wallet(client, player)["availableCents"] == 2_00
    assert find_wallet_differences() == []


def test_list_shows_the_amount_and_account(cli, withdrawal):
    output = cli.invoke(args=["withdrawals", "list"]).output

    assert "$40.00" in output
    assert "01-0242-0100194-000" in output


@pytest.mark.parametrize(
    ("payout_status", "expected_status", "expected_amounts"),
    [
        (PaymentStatus.APPROVED, "done", (60_00, 0)),
        (PaymentStatus.DECLINED, "failed", (100_00, 0)),
        (PaymentStatus.PENDING, "pending", (100_00, 40_00)),
    ],
)
def test_processing_applies_the_payout_status(
    client, cli, player, gateway, withdrawal, payout_status, expected_status, expected_amounts
):
    gateway.payout_status = payout_status

    run_withdrawals_command(cli, "process", "--all")

    assert get_transaction_status(client, player, withdrawal["id"]) == expected_status
    assert get_amounts(client, player) == expected_amounts


def test_processing_is_audited(cli, withdrawal):
    run_withdrawals_command(cli, "process", withdrawal["id"])

    assert count_rows(AuditEntry, operator="mere", action="withdrawals.process") == 1


def test_processing_notifies_the_player(cli, withdrawal):
    run_withdrawals_command(cli, "process", withdrawal["id"])

    assert count_rows(Notification, kind="withdrawal") == 1


def test_payout_timeout_exits_with_an_error(cli, gateway, withdrawal):
    gateway.error = TimeoutError()

    assert run_withdrawals_command(cli, "process", "--all").exit_code == 1


def test_retry_after_a_timeout_repeats_the_reference(cli, gateway, withdrawal):
    gateway.error = TimeoutError()
    run_withdrawals_command(cli, "process", "--all")
    gateway.error = None

    run_withdrawals_command(cli, "process", "--all")

    assert gateway.payouts == {withdrawal["ref"]: 40_00}


def test_second_operator_during_a_payout_does_not_debit_twice(
    client, cli, player, gateway, withdrawal, monkeypatch
):
    def send_payout(*_):
        monkeypatch.undo()
        run_withdrawals_command(cli, "process", "--all")
        return PaymentStatus.APPROVED

    monkeypatch.setattr(gateway, "send_payout", send_payout)

    result = run_withdrawals_command(cli, "process", "--all")

    assert (result.exit_code, get_amounts(client, player)) == (0, (60_00, 0))


def test_rejection_releases_the_funds(client, cli, player, withdrawal):
    run_withdrawals_command(cli, "reject", withdrawal["id"], "--reason", "Player asked")

    assert get_amounts(client, player) == (100_00, 0)


def test_withdrawal_sent_to_the_gateway_cannot_be_rejected(cli, gateway, withdrawal):
    gateway.error = TimeoutError()
    run_withdrawals_command(cli, "process", "--all")

    result = run_withdrawals_command(cli, "reject", withdrawal["id"], "--reason", "Too slow")

    assert (result.exit_code, "may have been paid" in result.output) == (1, True)


def test_rejected_withdrawal_cannot_be_paid(cli, gateway, withdrawal):
    run_withdrawals_command(cli, "reject", withdrawal["id"], "--reason", "Player asked")

    result = run_withdrawals_command(cli, "process", withdrawal["id"])

    assert (result.exit_code, gateway.payouts) == (1, {})


def test_account_rejected_after_the_request_is_not_paid(
    client, cli, player, gateway, bank_account_id, withdrawal
):
    run_withdrawals_command(cli, "reject-account", bank_account_id)

    run_withdrawals_command(cli, "process", "--all")

    assert (gateway.payouts, get_amounts(client, player)) == ({}, (100_00, 0))


def test_withdrawal_that_another_operator_rejects_does_not_stop_the_rest(
    client, cli, player, bank_account_id, gateway, monkeypatch
):
    ids = [post_withdrawal(client, player, bank_account_id, 10_00).json["id"] for _ in range(3)]

    def send_payout(*_):
        run_withdrawals_command(cli, "reject", ids[1], "--reason", "Requested by the player")
        return PaymentStatus.APPROVED

    monkeypatch.setattr(gateway, "send_payout", send_payout)

    run_withdrawals_command(cli, "process", "--all")

    assert get_amounts(client, player) == (80_00, 0)
