"""Players for the seed data, the /dev routes and the tests."""

from datetime import date
from functools import cache

from fantail.accounts.hashing import hash_password
from fantail.accounts.models import Player
from fantail.accounts.service import register_player
from fantail.wallet.bank_accounts import add_bank_account
from fantail.wallet.models import TransactionType
from fantail.wallet.payment_models import BankAccount, BankAccountStatus
from fantail.wallet.service import post_transaction

_hash_password = cache(hash_password)


def create_player(
    email: str, password: str, *, name: str = "Aroha Ngata", verified: bool = True
) -> Player:
    player = register_player(
        email, _hash_password(password), name, date(1988, 3, 14), "+64211234567"
    )
    player.verified = verified
    return player


def add_verified_bank_account(player_id: int) -> BankAccount:
    account = add_bank_account(player_id, "Aroha Ngata", "0102420100194000")
    account.status = BankAccountStatus.VERIFIED
    return account


def add_funds(player_id: int, amount_cents: int) -> None:
    if amount_cents:
        post_transaction(
            player_id,
            TransactionType.TOPUP,
            amount_cents,
            ref="",
            details={"source": "card", "card_ending": "4242"},
        )
