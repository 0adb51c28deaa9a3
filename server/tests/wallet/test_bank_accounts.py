import pytest

from tests.factories import PASSWORD, create_player
from tests.wallet.factories import post_withdrawal, run_withdrawals_command


def post_bank_account(client, player, **overrides):
    body = {"accountName": "A Ngata", "accountNumber": "01-0242-0100194-00", "password": PASSWORD}
    return client.post("/wallet/bank-accounts", json=body | overrides, headers=player.headers)


def list_bank_accounts(client, player):
    return client.get("/wallet/bank-accounts", headers=player.headers).json["items"]


def delete_bank_account(client, player, account_id):
    return client.delete(f"/wallet/bank-accounts/{account_id}", headers=player.headers)


@pytest.mark.parametrize(
    "number", ["01-0242-0100194-00", "01 0242 0100194 000", "010242010019400", "01-242-100194-0"]
)
def test_new_account_is_pending_and_shows_only_its_ending(client, player, number):
    account = post_bank_account(client, player, accountNumber=number).json

    assert account == {
        "id": account["id"],
        "accountName": "A Ngata",
        "accountEnding": "94-00",
        "bankName": "ANZ Bank New Zealand",
        "status": "pending",
    }


@pytest.mark.parametrize("number", ["01-0242-0100195-00", "01-9999-0100197-00", "12345", ""])
def test_invalid_number_names_the_field(client, player, number):
    response = post_bank_account(client, player, accountNumber=number)

    assert list(response.json["details"]["fields"]) == ["accountNumber"]


def test_name_with_a_terminal_escape_is_refused(client, player):
    assert post_bank_account(client, player, accountName="A\x1b[2J").status_code == 422


def test_wrong_password_adds_nothing(client, player):
    response = post_bank_account(client, player, password="not the password")

    assert (response.json["code"], list_bank_accounts(client, player)) == ("wrong_password", [])


def test_repeated_account_is_refused(client, player, bank_account_id):
    assert post_bank_account(client, player).json["code"] == "bank_account_exists"


def test_fourth_account_is_refused(client, player):
    responses = [
        post_bank_account(client, player, accountNumber=f"01-0242-0100194-0{suffix}")
        for suffix in range(4)
    ]

    assert [response.status_code for response in responses] == [201, 201, 201, 409]


def test_unverified_account_cannot_be_paid(client, player):
    account_id = post_bank_account(client, player).json["id"]

    response = post_withdrawal(client, player, account_id, 10_00)

    assert response.json["code"] == "bank_account_unverified"


def test_operator_sees_the_account_beside_its_player(client, cli, player):
    post_bank_account(client, player)

    row = cli.invoke(args=["withdrawals", "list-accounts"]).output.splitlines()[-1]

    assert player.email in row
    assert "01-0242-0100194-000" in row


@pytest.mark.parametrize(
    ("command", "expected_status"), [("verify-account", 201), ("reject-account", 403)]
)
def test_review_decides_whether_the_account_can_be_paid(
    client, cli, player, command, expected_status
):
    account_id = post_bank_account(client, player).json["id"]

    result = run_withdrawals_command(cli, command, account_id)

    assert result.exit_code == 0
    assert post_withdrawal(client, player, account_id, 10_00).status_code == expected_status


def test_removed_account_must_be_verified_again(client, player, bank_account_id):
    delete_bank_account(client, player, bank_account_id)

    post_bank_account(client, player)

    assert [account["status"] for account in list_bank_accounts(client, player)] == ["pending"]


def test_account_with_a_pending_withdrawal_cannot_be_removed(client, player, bank_account_id):
    post_withdrawal(client, player, bank_account_id, 10_00)

    response = delete_bank_account(client, player, bank_account_id)

    assert response.json["code"] == "bank_account_in_use"


def test_another_player_cannot_remove_an_account(client, bank_account_id):
    assert delete_bank_account(client, create_player(), bank_account_id).status_code == 404
