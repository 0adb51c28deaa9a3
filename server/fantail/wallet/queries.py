"""Read-only views of wallets and their transactions."""

from dataclasses import dataclass

from sqlalchemy import func, or_, select

from fantail.accounts.models import Player
from fantail.database import get_session
from fantail.errors import NotFoundError
from fantail.instant.queries import match_unrevealed_prize_transactions, select_unrevealed_prize_sum
from fantail.pagination import Page, paginate
from fantail.services import get_current_time, get_services, get_settings
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType, Wallet
from fantail.wallet.payment_models import PendingTopUp
from fantail.wallet.service import sum_weekly_spend


@dataclass(frozen=True)
class WalletSummary:
    balance_cents: int
    pending_withdraw_cents: int
    available_cents: int
    pending_top_up_cents: int
    unrevealed_prize_cents: int
    weekly_spend_cents: int
    weekly_limit_cents: int
    payments_available: bool
    min_top_up_cents: int
    max_top_up_cents: int
    min_withdrawal_cents: int


@dataclass(frozen=True)
class WalletDifference:
    player_id: int
    balance_cents: int
    expected_balance_cents: int
    pending_withdraw_cents: int
    expected_pending_withdraw_cents: int


def get_wallet_summary(player_id: int) -> WalletSummary:
    pending_top_up_sum = (
        select(func.coalesce(func.sum(Transaction.amount_cents), 0))
        .join_from(PendingTopUp, Transaction)
        .where(Transaction.player_id == player_id)
        .scalar_subquery()
    )
    # One statement, so that a completing top-up is counted as pending or in the balance, not both.
    statement = (
        select(Wallet, Player, pending_top_up_sum, select_unrevealed_prize_sum(player_id))
        .join_from(Wallet, Player)
        .where(Wallet.player_id == player_id)
    )
    wallet, player, pending_top_up_cents, unrevealed_cents = get_session().execute(statement).one()
    now, settings = get_current_time(), get_settings()
    return WalletSummary(
        balance_cents=wallet.balance_cents,
        pending_withdraw_cents=wallet.pending_withdraw_cents,
        available_cents=wallet.available_cents,
        pending_top_up_cents=int(pending_top_up_cents),
        unrevealed_prize_cents=int(unrevealed_cents),
        weekly_spend_cents=sum_weekly_spend(player_id, now),
        weekly_limit_cents=player.get_weekly_limit_cents(now),
        payments_available=get_services().payment_gateway is not None,
        min_top_up_cents=settings.min_top_up_cents,
        max_top_up_cents=settings.max_top_up_cents,
        min_withdrawal_cents=settings.min_withdrawal_cents,
    )


def list_transactions(
    player_id: int, cursor: int | None, limit: int, hide_unrevealed: bool = False
) -> Page[Transaction]:
    statement = select(Transaction).filter_by(player_id=player_id)
    if hide_unrevealed:
        statement = statement.where(~match_unrevealed_prize_transactions(player_id))
    return paginate(statement, Transaction.id, cursor, limit)


def get_transaction(player_id: int, transaction_id: int) -> Transaction:
    statement = select(Transaction).filter_by(id=transaction_id, player_id=player_id)
    transaction = get_session().scalar(statement)
    if transaction is None:
        raise NotFoundError("transaction", transaction_id)
    return transaction


def find_wallet_differences() -> list[WalletDifference]:
    """Compare every wallet with its transactions, in one snapshot, so that play can continue."""
    amount_sum = func.sum(Transaction.amount_cents)
    done_sum = amount_sum.filter(Transaction.status == TransactionStatus.DONE)
    reserved_sum = amount_sum.filter(
        Transaction.status == TransactionStatus.PENDING,
        Transaction.type == TransactionType.WITHDRAW,
    )
    expected_balance = func.coalesce(done_sum, 0)
    expected_pending = -func.coalesce(reserved_sum, 0)
    statement = (
        select(
            Wallet.player_id,
            Wallet.balance_cents,
            expected_balance,
            Wallet.pending_withdraw_cents,
            expected_pending,
        )
        .outerjoin_from(Wallet, Transaction)
        .group_by(Wallet.player_id)
        .having(
            or_(
                Wallet.balance_cents != expected_balance,
                Wallet.pending_withdraw_cents != expected_pending,
            )
        )
        .order_by(Wallet.player_id)
    )
    return [WalletDifference(*map(int, row)) for row in get_session().execute(statement)]
