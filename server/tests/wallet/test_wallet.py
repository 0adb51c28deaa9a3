import pytest
from sqlalchemy import update

from fantail.wallet.gateway import PaymentStatus
from fantail.wallet.models import Wallet
from tests.factories import create_online_ticket, create_player
from tests.wallet.factories import get_wallet, post_top_up, post_withdrawal


def list_transactions(client, player, **query):
    return client.get("/wallet/transactions", query_string=query, headers=player.headers).json


def test_wallet_reports_weekly_spend_against_the_limit(client, player):
    create_online_ticket(player)

    wallet = get_wallet(client, player)

    assert (wallet["weeklySpendCents"], wallet["weeklyLimitCents"]) == (70, 150_00)


def test_wallet_reports_a_missing_gateway(client, player, without_gateway):
    assert get_wallet(client, player)["paymentsAvailable"] is False


def test_transactions_are_paged_newest_first(client, player):
    post_top_up(client, player, 5_00)
    create_online_ticket(player)

    first_page = list_transactions(client, player, limit=2)
    last_page = list_transactions(client, player, limit=2, cursor=first_page["nextCursor"])

    items = first_page["items"] + last_page["items"]
    assert [item["amountCents"] for item in items] == [-70, 5_00, 100_00]
    assert last_page["nextCursor"] is None


def test_transactions_exclude_other_players(client, player):
    assert list_transactions(client, create_player(0))["items"] == []


def test_another_players_transaction_is_not_found(client, player):
    path = f"/wallet/transactions/{post_top_up(client, player).json['id']}"

    assert client.get(path, headers=create_player().headers).status_code == 404


def test_reconcile_accepts_pending_and_failed_payments(
    client, cli, player, gateway, bank_account_id
):
    create_player(0)
    post_withdrawal(client, player, bank_account_id, 10_00)
    for status in PaymentStatus:
        gateway.charge_status = status
        post_top_up(client, player)

    assert cli.invoke(args=["wallets", "reconcile"]).exit_code == 0


@pytest.mark.parametrize(
    ("balance_cents", "columns"),
    [
        (100_00, {"balance_cents": 123_45}),
        (200_00, {"pending_withdraw_cents": 123_45}),
        (0, {"balance_cents": 123_45}),
    ],
)
def test_reconcile_reports_a_difference(cli, session, balance_cents, columns):
    create_player(balance_cents)
    session.execute(update(Wallet).values(**columns))
    session.commit()

    result = cli.invoke(args=["wallets", "reconcile"])

    assert (result.exit_code, "$123.45" in result.output) == (1, True)
