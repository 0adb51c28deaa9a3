"""Withdrawals. A request reserves funds; the operator's command pays or releases them."""

from functools import partial

from sqlalchemy import select

from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.errors import InvalidFieldsError, NotFoundError, ServiceError
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.live_events import queue_refresh
from fantail.money import format_cents
from fantail.notifications.models import NotificationKind
from fantail.notifications.service import add_notification
from fantail.services import get_current_time, get_settings
from fantail.wallet.bank_accounts import get_bank_account, list_bank_accounts
from fantail.wallet.gateway import Payee, PaymentStatus
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType, Wallet
from fantail.wallet.payment_models import BankAccount, BankAccountStatus, Withdrawal
from fantail.wallet.payments import (
    FINAL_STATUSES,
    add_pending_transaction,
    call_gateway,
    get_payment_gateway,
)
from fantail.wallet.service import get_transaction_by_key, lock_wallet, validate_available_funds


class WithdrawalNotPendingError(ServiceError):
    def __init__(self, transaction: Transaction) -> None:
        message = f"Withdrawal {transaction.id} is already {transaction.status}."
        super().__init__(409, "withdrawal_not_pending", message)


def request_withdrawal(
    player_id: int, amount_cents: int, bank_account_id: int, idempotency_key: str
) -> Transaction:
    """Reserve `amount_cents`. Neither location nor self-exclusion restricts a withdrawal."""
    request_values = (amount_cents, bank_account_id)
    if not reserve_key(
        KeyOwner.PLAYER, player_id, idempotency_key, Operation.WITHDRAW, request_values
    ):
        return get_transaction_by_key(player_id, idempotency_key)

    get_payment_gateway()
    minimum_cents = get_settings().min_withdrawal_cents
    if amount_cents < minimum_cents:
        raise InvalidFieldsError({"amountCents": [f"Must be at least {minimum_cents}."]})
    wallet, _ = lock_wallet(player_id)
    account = get_bank_account(player_id, bank_account_id)
    if account.status != BankAccountStatus.VERIFIED:
        message = f"Bank account {bank_account_id} is {account.status}."
        raise ServiceError(403, "bank_account_unverified", message)
    validate_available_funds(wallet, amount_cents)
    return _reserve_funds(wallet, amount_cents, account, idempotency_key)


def request_remainder(player_id: int, operator: str) -> Transaction:
    """Reserve a balance below the minimum withdrawal, which would prevent closing the account."""
    get_payment_gateway()
    wallet, _ = lock_wallet(player_id)
    amount_cents, minimum_cents = wallet.available_cents, get_settings().min_withdrawal_cents
    if not 0 < amount_cents < minimum_cents:
        message = (
            f"The available balance is {format_cents(amount_cents)}; "
            f"it must be above zero and below {format_cents(minimum_cents)}."
        )
        raise ServiceError(409, "no_remainder", message)
    verified_accounts = [
        account
        for account in list_bank_accounts(player_id)
        if account.status == BankAccountStatus.VERIFIED
    ]
    if not verified_accounts:
        message = f"Player {player_id} has no verified bank account."
        raise ServiceError(403, "bank_account_unverified", message)

    transaction = _reserve_funds(wallet, amount_cents, verified_accounts[-1], idempotency_key=None)
    get_session().flush()
    append_audit_entry(operator, "withdrawals.request_remainder", transaction_id=transaction.id)
    return transaction


def _reserve_funds(
    wallet: Wallet, amount_cents: int, account: BankAccount, idempotency_key: str | None
) -> Transaction:
    wallet.pending_withdraw_cents += amount_cents
    details = {"source": "bank", "account_ending": account.account_ending}
    transaction = add_pending_transaction(
        wallet.player_id, TransactionType.WITHDRAW, -amount_cents, details, idempotency_key
    )
    get_session().add(Withdrawal(transaction=transaction, bank_account=account))
    return transaction


def list_pending_withdrawals() -> list[Withdrawal]:
    statement = (
        select(Withdrawal)
        .join(Withdrawal.transaction)
        .where(Transaction.status == TransactionStatus.PENDING)
        .order_by(Withdrawal.transaction_id)
    )
    return list(get_session().scalars(statement))


def process_withdrawal(transaction_id: int, operator: str) -> TransactionStatus:
    """Send the payout and apply its outcome. Safe to repeat while it stays pending. Commits."""
    session = get_session()
    gateway = get_payment_gateway()
    wallet, withdrawal = _lock_withdrawal(transaction_id)
    transaction, account = withdrawal.transaction, withdrawal.bank_account
    _validate_pending(transaction)
    append_audit_entry(operator, "withdrawals.process", transaction_id=transaction_id)
    if withdrawal.submitted_at is None and account.status != BankAccountStatus.VERIFIED:
        # The operator has rejected the account since the request.
        _finish_withdrawal(wallet, withdrawal, is_paid=False)
        session.commit()
        return transaction.status
    withdrawal.submitted_at = withdrawal.submitted_at or get_current_time()
    session.commit()

    payee = Payee(account.account_name, account.account_number)
    send_payout = partial(gateway.send_payout, transaction.ref, -transaction.amount_cents, payee)
    status = call_gateway(transaction.ref, send_payout)

    wallet, withdrawal = _lock_withdrawal(transaction_id)
    if status in FINAL_STATUSES and transaction.status == TransactionStatus.PENDING:
        _finish_withdrawal(wallet, withdrawal, is_paid=status == PaymentStatus.APPROVED)
    session.commit()
    return transaction.status


def reject_withdrawal(transaction_id: int, reason: str, operator: str) -> None:
    """Release the funds of a withdrawal that was never sent to the gateway."""
    wallet, withdrawal = _lock_withdrawal(transaction_id)
    _validate_pending(withdrawal.transaction)
    if withdrawal.submitted_at is not None:
        message = f"Withdrawal {transaction_id} may have been paid; process it to get its outcome."
        raise ServiceError(409, "withdrawal_submitted", message)
    _finish_withdrawal(wallet, withdrawal, is_paid=False)
    append_audit_entry(operator, "withdrawals.reject", transaction_id=transaction_id, reason=reason)


def _lock_withdrawal(transaction_id: int) -> tuple[Wallet, Withdrawal]:
    """Lock the withdrawal's wallet, then reload the withdrawal under that lock."""
    session = get_session()
    withdrawal = session.get(Withdrawal, transaction_id)
    if withdrawal is None:
        raise NotFoundError("withdrawal", transaction_id)
    wallet, _ = lock_wallet(withdrawal.transaction.player_id)
    return wallet, session.get_one(Withdrawal, transaction_id, populate_existing=True)


def _validate_pending(transaction: Transaction) -> None:
    if transaction.status != TransactionStatus.PENDING:
        raise WithdrawalNotPendingError(transaction)


def _finish_withdrawal(wallet: Wallet, withdrawal: Withdrawal, *, is_paid: bool) -> None:
    transaction = withdrawal.transaction
    amount_cents = -transaction.amount_cents
    amount, ending = format_cents(amount_cents), withdrawal.bank_account.account_ending
    wallet.pending_withdraw_cents -= amount_cents
    if is_paid:
        wallet.balance_cents -= amount_cents
        transaction.status = TransactionStatus.DONE
        title = "Your withdrawal is on its way"
        body = f"We’ve sent {amount} to your account ending {ending}."
    else:
        transaction.status = TransactionStatus.FAILED
        title = "Your withdrawal didn’t go through"
        body = f"We couldn’t pay your account ending {ending}. {amount} is back in your wallet."
    add_notification(wallet.player_id, NotificationKind.WITHDRAWAL, title, body)
    queue_refresh(["wallet"], wallet.player_id)
