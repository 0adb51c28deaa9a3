"""Wallet locking, eligibility, the one debit function, and credits."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Subquery, bindparam, func, insert, literal, literal_column, select, update
from sqlalchemy.dialects.postgresql import JSONB

from fantail.accounts.models import Player, PlayerStatus
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.services import get_current_time
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType, Wallet

SPEND_LIMIT_WINDOW = timedelta(days=7)

# The player row is locked too, so that a request that waited sees a new self-exclusion or limit.
_LOCK_WALLET = (
    select(Wallet, Player)
    .join(Player)
    .where(Wallet.player_id == bindparam("player_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
# The type is a literal, since a prepared plan cannot match a partial index to a parameter.
_SUM_PURCHASES = select(func.coalesce(-func.sum(Transaction.amount_cents), 0)).where(
    Transaction.player_id == bindparam("player_id"),
    Transaction.type == literal_column("'purchase'"),
    Transaction.at > bindparam("since"),
)
_new_transaction = (
    insert(Transaction)
    .values(
        player_id=bindparam("new_player_id"),
        type=bindparam("type"),
        amount_cents=bindparam("amount_cents"),
        status=TransactionStatus.DONE,
        ref=bindparam("ref"),
        details=bindparam("details"),
        idempotency_key=bindparam("idempotency_key"),
        at=bindparam("at"),
    )
    .returning(Transaction.player_id, Transaction.amount_cents)
    .cte()
)
_POST_TRANSACTION = (
    update(Wallet)
    .where(Wallet.player_id == _new_transaction.c.player_id)
    .values(balance_cents=Wallet.balance_cents + _new_transaction.c.amount_cents)
)


def get_wallet(player_id: int) -> Wallet:
    return get_session().get_one(Wallet, player_id, populate_existing=True)


def lock_wallet(player_id: int) -> tuple[Wallet, Player]:
    """Serialise changes to a player's money and eligibility until the transaction ends."""
    wallet, player = get_session().execute(_LOCK_WALLET, {"player_id": player_id}).one()
    return wallet, player


def validate_eligibility(player: Player, now: datetime) -> None:
    """Raise a 403 unless `player` may spend or top up. Registration has checked the age."""
    status = player.get_status(now)
    if status == PlayerStatus.CLOSED:
        raise ServiceError(403, "account_closed", "The account is closed.")
    if status == PlayerStatus.SELF_EXCLUDED:
        details = {"selfExcludedUntil": player.self_excluded_until}
        raise ServiceError(403, "self_excluded", "The player is self-excluded.", details)
    if not player.verified:
        raise ServiceError(403, "unverified", "The player's identity is not verified.")


def sum_weekly_spend(player_id: int, now: datetime) -> int:
    parameters = {"player_id": player_id, "since": now - SPEND_LIMIT_WINDOW}
    return int(get_session().connection().execute(_SUM_PURCHASES, parameters).scalar_one())


def validate_available_funds(wallet: Wallet, amount_cents: int) -> None:
    if amount_cents > wallet.available_cents:
        raise ServiceError(
            402,
            "insufficient_funds",
            f"{amount_cents} cents exceeds the available {wallet.available_cents} cents.",
            {
                "costCents": amount_cents,
                "availableCents": wallet.available_cents,
                "shortfallCents": amount_cents - wallet.available_cents,
            },
        )


def debit_wallet(
    player_id: int,
    cost_cents: int,
    *,
    ref: str,
    details: dict[str, Any],
    idempotency_key: str | None,
) -> None:
    """Check eligibility, funds and the weekly limit, then debit. Every spend goes through here."""
    wallet, player = lock_wallet(player_id)
    now = get_current_time()
    validate_eligibility(player, now)
    validate_available_funds(wallet, cost_cents)

    # A separate statement after the lock, so that it sees the previous holder's purchase.
    spent_cents = sum_weekly_spend(player_id, now)
    limit_cents = player.get_weekly_limit_cents(now)
    if spent_cents + cost_cents > limit_cents:
        raise ServiceError(
            403,
            "weekly_limit_exceeded",
            f"{cost_cents} cents on top of {spent_cents} exceeds the limit of {limit_cents}.",
            {"costCents": cost_cents, "spentCents": spent_cents, "limitCents": limit_cents},
        )
    post_transaction(
        player_id,
        TransactionType.PURCHASE,
        -cost_cents,
        ref=ref,
        details=details,
        idempotency_key=idempotency_key,
    )


def post_transaction(
    player_id: int,
    transaction_type: TransactionType,
    amount_cents: int,
    *,
    ref: str,
    details: dict[str, Any],
    idempotency_key: str | None = None,
) -> None:
    """Record a `done` transaction and add its signed amount to the balance.

    A Wallet object that was loaded earlier keeps its old balance.
    """
    get_session().connection().execute(
        _POST_TRANSACTION,
        {
            "new_player_id": player_id,
            "type": transaction_type,
            "amount_cents": amount_cents,
            "ref": ref,
            "details": details,
            "idempotency_key": idempotency_key,
            "at": get_current_time(),
        },
    )


def credit_prizes(credits: Subquery, details: dict[str, Any]) -> None:
    """Post a prize transaction for each `player_id`, `amount_cents` and `ref` row of `credits`."""
    connection = get_session().connection()
    # Sorted locking prevents a deadlock with the settlement of another game.
    connection.execute(
        select(Wallet.player_id)
        .where(Wallet.player_id.in_(select(credits.c.player_id)))
        .order_by(Wallet.player_id)
        .with_for_update(key_share=True)
    )
    posted = (
        insert(Transaction)
        .from_select(
            ["player_id", "amount_cents", "ref", "type", "status", "details", "at"],
            select(
                credits.c.player_id,
                credits.c.amount_cents,
                credits.c.ref,
                literal(TransactionType.PRIZE.value),
                literal(TransactionStatus.DONE.value),
                literal(details, JSONB),
                literal(get_current_time()),
            ),
        )
        .returning(Transaction.player_id, Transaction.amount_cents)
        .cte()
    )
    totals = (
        select(posted.c.player_id, func.sum(posted.c.amount_cents).label("amount_cents"))
        .group_by(posted.c.player_id)
        .subquery()
    )
    connection.execute(
        update(Wallet)
        .where(Wallet.player_id == totals.c.player_id)
        .values(balance_cents=Wallet.balance_cents + totals.c.amount_cents)
    )


def get_transaction_by_key(player_id: int, idempotency_key: str) -> Transaction:
    statement = select(Transaction).filter_by(player_id=player_id, idempotency_key=idempotency_key)
    return get_session().scalars(statement).one()
