"""The bank accounts that withdrawals are paid to. The player adds one; the operator verifies it."""

from sqlalchemy import select

from fantail.accounts.models import Player
from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.live_events import queue_refresh
from fantail.notifications.models import NotificationKind
from fantail.notifications.service import add_notification
from fantail.services import get_current_time
from fantail.wallet.models import Transaction, TransactionStatus
from fantail.wallet.payment_models import BankAccount, BankAccountStatus, Withdrawal
from fantail.wallet.service import lock_wallet

MAX_BANK_ACCOUNT_COUNT = 3


def list_bank_accounts(player_id: int) -> list[BankAccount]:
    statement = select(BankAccount).filter_by(player_id=player_id, removed_at=None)
    return list(get_session().scalars(statement.order_by(BankAccount.id)))


def get_bank_account(player_id: int, bank_account_id: int) -> BankAccount:
    account = get_session().scalar(
        select(BankAccount).filter_by(id=bank_account_id, player_id=player_id, removed_at=None)
    )
    if account is None:
        raise NotFoundError("bank account", bank_account_id)
    return account


def add_bank_account(player_id: int, account_name: str, account_number: str) -> BankAccount:
    """Add an unverified account. `account_number` is the 16 digits that stdnum returns."""
    lock_wallet(player_id)
    accounts = list_bank_accounts(player_id)
    if any(account.account_number == account_number for account in accounts):
        raise ServiceError(409, "bank_account_exists", "accountNumber is already on the account.")
    if len(accounts) >= MAX_BANK_ACCOUNT_COUNT:
        raise ServiceError(
            409,
            "bank_account_limit",
            f"A player has at most {MAX_BANK_ACCOUNT_COUNT} bank accounts.",
            {"maxCount": MAX_BANK_ACCOUNT_COUNT},
        )
    account = BankAccount(
        player_id=player_id,
        account_name=account_name,
        account_number=account_number,
        status=BankAccountStatus.PENDING,
        created_at=get_current_time(),
    )
    get_session().add(account)
    get_session().flush()
    queue_refresh(["wallet"], player_id)
    return account


def remove_bank_account(player_id: int, bank_account_id: int) -> None:
    lock_wallet(player_id)
    account = get_bank_account(player_id, bank_account_id)
    pending_withdrawals = (
        select(Withdrawal.transaction_id)
        .join(Withdrawal.transaction)
        .where(Withdrawal.bank_account_id == account.id)
        .where(Transaction.status == TransactionStatus.PENDING)
    )
    if get_session().scalar(select(pending_withdrawals.exists())):
        message = f"Bank account {bank_account_id} has a pending withdrawal."
        raise ServiceError(409, "bank_account_in_use", message)
    account.removed_at = get_current_time()
    queue_refresh(["wallet"], player_id)


def list_unreviewed_bank_accounts() -> list[tuple[BankAccount, Player]]:
    statement = (
        select(BankAccount, Player)
        .join(Player)
        .where(BankAccount.status == BankAccountStatus.PENDING, BankAccount.removed_at.is_(None))
        .order_by(BankAccount.id)
    )
    return [(account, player) for account, player in get_session().execute(statement)]


def review_bank_account(bank_account_id: int, status: BankAccountStatus, operator: str) -> None:
    account = get_session().get(BankAccount, bank_account_id, with_for_update=True)
    if account is None or account.removed_at is not None:
        raise NotFoundError("bank account", bank_account_id)
    if account.status == status:
        message = f"Bank account {bank_account_id} is already {status}."
        raise ServiceError(409, "bank_account_reviewed", message)

    account.status = status
    ending = account.account_ending
    if status == BankAccountStatus.VERIFIED:
        title = "Your bank account is verified"
        body = f"You can now withdraw to your account ending {ending}."
    else:
        title = "We couldn’t verify your bank account"
        body = f"Check that the account ending {ending} is in your name, or add another."
    add_notification(account.player_id, NotificationKind.BANK_ACCOUNT, title, body)
    append_audit_entry(operator, "withdrawals.review_account", id=account.id, status=status)
    queue_refresh(["wallet"], account.player_id)
