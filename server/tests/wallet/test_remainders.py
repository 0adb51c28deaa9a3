import pytest

from fantail.accounts.service import get_player
from tests.factories import create_player
from tests.wallet.factories import create_bank_account, get_wallet, run_withdrawals_command


def request_remainder(cli, player):
    return run_withdrawals_command(cli, "request-remainder", get_player(player.id).email.upper())


def test_account_can_close_after_its_remainder_is_paid(client, cli):
    player = create_player(4_20)
    create_bank_account(player)

    request_remainder(cli, player)
    run_withdrawals_command(cli, "process", "--all")

    assert client.get("/me/closure", headers=player.headers).json["canClose"]


def test_repeated_request_reserves_the_remainder_once(client, cli):
    player = create_player(4_20)
    create_bank_account(player)
    request_remainder(cli, player)

    result = request_remainder(cli, player)

    assert (result.exit_code, get_wallet(client, player)["pendingWithdrawCents"]) == (1, 4_20)


@pytest.mark.parametrize(("balance_cents", "expected_exit_code"), [(9_99, 0), (10_00, 1)])
def test_remainder_is_below_the_minimum_withdrawal(cli, balance_cents, expected_exit_code):
    player = create_player(balance_cents)
    create_bank_account(player)

    assert request_remainder(cli, player).exit_code == expected_exit_code


def test_remainder_needs_a_verified_bank_account(cli):
    result = request_remainder(cli, create_player(4_20))

    assert (result.exit_code, "no verified bank account" in result.output) == (1, True)


def test_remainder_of_an_unknown_email_is_refused(cli):
    result = run_withdrawals_command(cli, "request-remainder", "nobody@example.com")

    assert (result.exit_code, "No open account" in result.output) == (1, True)
