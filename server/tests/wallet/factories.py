from dev.players import add_verified_bank_account
from fantail.database import get_session
from fantail.services import get_current_time
from tests.factories import build_location

CARD_NUMBER = "4111111111111111"


def build_card(**overrides):
    return {
        "number": CARD_NUMBER,
        "expiryMonth": 12,
        "expiryYear": get_current_time().year + 2,
        "securityCode": "737",
        "holderName": "Aroha Ngata",
    } | overrides


def build_top_up(amount_cents=20_00, **overrides):
    body = {"amountCents": amount_cents, "card": build_card(), "location": build_location()}
    return body | overrides


def create_bank_account(player):
    """Return the id of a verified account, as the API gives it."""
    account = add_verified_bank_account(player.id)
    get_session().commit()
    return str(account.id)


def post_top_up(client, player, amount_cents=20_00, idempotency_key=None, **overrides):
    body = build_top_up(amount_cents, **overrides)
    return client.post("/wallet/topup", json=body, headers=player.build_headers(idempotency_key))


def post_withdrawal(client, player, bank_account_id, amount_cents, idempotency_key=None):
    body = {"amountCents": amount_cents, "bankAccountId": bank_account_id}
    return client.post("/wallet/withdraw", json=body, headers=player.build_headers(idempotency_key))


def get_wallet(client, player):
    return client.get("/wallet", headers=player.headers).json


def get_transaction_status(client, player, transaction_id):
    response = client.get(f"/wallet/transactions/{transaction_id}", headers=player.headers)
    return response.json["status"]


def run_withdrawals_command(cli, *arguments):
    return cli.invoke(args=["withdrawals", *arguments, "--operator", "mere"])
