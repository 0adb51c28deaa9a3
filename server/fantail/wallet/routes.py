from typing import Any

from fantail.accounts.reauthentication import reauthenticate_player
from fantail.api.auth import require_player
from fantail.api.blueprint import Blueprint
from fantail.api.idempotency import require_idempotency_key
from fantail.api.rate_limits import get_player_key, limit_spending, limiter
from fantail.database import get_session
from fantail.pagination import Page
from fantail.services import get_settings
from fantail.wallet import bank_accounts, queries, top_ups, withdrawals
from fantail.wallet.models import Transaction
from fantail.wallet.payment_models import BankAccount
from fantail.wallet.payment_schemas import (
    BankAccountPageSchema,
    BankAccountSchema,
    NewBankAccountSchema,
    TopUpSchema,
    WithdrawalSchema,
)
from fantail.wallet.schemas import (
    TransactionPageSchema,
    TransactionQuerySchema,
    TransactionSchema,
    WalletSchema,
)

blueprint = Blueprint("wallet", __name__, description="The balance and its transactions")


@blueprint.get("/wallet")
@require_player
@blueprint.response(200, WalletSchema)
def get_wallet(player_id: int) -> queries.WalletSummary:
    """Get the balance, pending amounts, weekly spend and payment limits."""
    return queries.get_wallet_summary(player_id)


@blueprint.get("/wallet/transactions")
@require_player
@blueprint.arguments(TransactionQuerySchema, location="query")
@blueprint.response(200, TransactionPageSchema)
def list_transactions(query: dict[str, Any], player_id: int) -> Page[Transaction]:
    """List the player's transactions, newest first."""
    return queries.list_transactions(player_id, **query)


@blueprint.get("/wallet/transactions/<id:transaction_id>")
@require_player
@blueprint.response(200, TransactionSchema)
def get_transaction(transaction_id: int, player_id: int) -> Transaction:
    """Get a transaction."""
    return queries.get_transaction(player_id, transaction_id)


@blueprint.post("/wallet/topup")
@require_player
@limiter.limit(lambda: get_settings().top_up_rate_limit, key_func=get_player_key)
@require_idempotency_key
@blueprint.arguments(TopUpSchema)
@blueprint.response(201, TransactionSchema)
def top_up_wallet(body: dict[str, Any], player_id: int, idempotency_key: str) -> Transaction:
    """Charge a card. The transaction is `done`, `pending`, or `failed` for a declined card.

    Refused with 403 `unverified`, `self_excluded` or a location reason, or with 503
    `payments_unavailable`.
    """
    return top_ups.top_up_wallet(player_id, **body, idempotency_key=idempotency_key)


@blueprint.post("/wallet/withdraw")
@require_player
@limit_spending
@require_idempotency_key
@blueprint.arguments(WithdrawalSchema)
@blueprint.response(201, TransactionSchema)
def request_withdrawal(body: dict[str, Any], player_id: int, idempotency_key: str) -> Transaction:
    """Reserve funds for a payout. The transaction is `pending` until the operator processes it.

    Refused with 402 `insufficient_funds`, 403 `bank_account_unverified` or 503
    `payments_unavailable`.
    """
    transaction = withdrawals.request_withdrawal(player_id, **body, idempotency_key=idempotency_key)
    get_session().commit()
    return transaction


@blueprint.get("/wallet/bank-accounts")
@require_player
@blueprint.response(200, BankAccountPageSchema)
def list_bank_accounts(player_id: int) -> Page[BankAccount]:
    """List the player's bank accounts."""
    return Page(bank_accounts.list_bank_accounts(player_id))


@blueprint.post("/wallet/bank-accounts")
@require_player
@limiter.limit(lambda: get_settings().bank_account_rate_limit, key_func=get_player_key)
@blueprint.arguments(NewBankAccountSchema)
@blueprint.response(201, BankAccountSchema)
def add_bank_account(body: dict[str, Any], player_id: int) -> BankAccount:
    """Add a bank account, for the operator to verify.

    Refused with 403 `wrong_password`, or 409 `bank_account_exists` or `bank_account_limit`.
    """
    reauthenticate_player(player_id, body.pop("password"))
    account = bank_accounts.add_bank_account(player_id, **body)
    get_session().commit()
    return account


@blueprint.delete("/wallet/bank-accounts/<id:bank_account_id>")
@require_player
@blueprint.response(204)
def remove_bank_account(bank_account_id: int, player_id: int) -> None:
    """Remove a bank account. Refused with 409 `bank_account_in_use` during a withdrawal."""
    bank_accounts.remove_bank_account(player_id, bank_account_id)
    get_session().commit()
