"""Card top-ups, in committed phases: record as pending, call the gateway, apply the outcome."""

from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import delete, exists, select, update

from fantail.database import get_session
from fantail.errors import InvalidFieldsError
from fantail.games.schedule import NEW_ZEALAND
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.live_events import queue_refresh
from fantail.location.service import LocationFix, validate_location_fix
from fantail.money import format_cents
from fantail.notifications.models import NotificationKind
from fantail.notifications.service import add_notification
from fantail.services import get_current_time, get_services, get_settings
from fantail.subscriptions.purchases import buy_player_tickets, wake_subscriptions
from fantail.wallet.gateway import Card, PaymentStatus
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType
from fantail.wallet.payment_models import PendingTopUp
from fantail.wallet.payments import (
    FINAL_STATUSES,
    add_pending_transaction,
    call_gateway,
    get_payment_gateway,
)
from fantail.wallet.service import get_transaction_by_key, lock_wallet, validate_eligibility

# Well above the gateway's timeout, so that a charge in flight is not resolved as never received.
RECONCILE_INTERVAL = timedelta(minutes=1)
# Without a pause, every tick would add a worker that waits on a gateway that is timing out.
GATEWAY_BACKOFF = timedelta(seconds=30)


def top_up_wallet(
    player_id: int, amount_cents: int, card: Card, location: LocationFix, idempotency_key: str
) -> Transaction:
    """Charge `card` at most once for `idempotency_key`. Commits."""
    session = get_session()
    card_ending = card.number[-4:]
    request_values = (amount_cents, card_ending)
    if not reserve_key(
        KeyOwner.PLAYER, player_id, idempotency_key, Operation.TOPUP, request_values
    ):
        return get_transaction_by_key(player_id, idempotency_key)

    gateway = get_payment_gateway()
    _validate_amount(amount_cents)
    validate_location_fix(location)
    _, player = lock_wallet(player_id)
    now = get_current_time()
    validate_eligibility(player, now)
    _validate_expiry(card, now)

    details = {"source": "card", "card_ending": card_ending}
    transaction = add_pending_transaction(
        player_id, TransactionType.TOPUP, amount_cents, details, idempotency_key
    )
    session.add(PendingTopUp(transaction=transaction, reconcile_at=now + RECONCILE_INTERVAL))
    session.commit()

    reference = transaction.ref
    status = call_gateway(reference, partial(gateway.charge_card, reference, amount_cents, card))
    _apply_charge_status(transaction, status)
    session.commit()
    if transaction.status == TransactionStatus.DONE:
        buy_player_tickets(player_id)
    return transaction


def reconcile_top_ups() -> None:
    """Ask the gateway about each top-up that is due now, until a call fails. Commits."""
    session, gateway = get_session(), get_services().payment_gateway
    start_time = get_current_time()
    has_recent_failure = exists().where(
        PendingTopUp.gateway_failed_at > start_time - GATEWAY_BACKOFF
    )
    if gateway is None or session.scalar(select(has_recent_failure)):
        return
    while (transaction := _claim_due_top_up(start_time)) is not None:
        status = call_gateway(transaction.ref, partial(gateway.resolve_charge, transaction.ref))
        if status is None:
            _record_gateway_failure(transaction)
            session.commit()
            return
        if _apply_charge_status(transaction, status):
            _notify_outcome(transaction)
        session.commit()


def _validate_amount(amount_cents: int) -> None:
    minimum, maximum = get_settings().min_top_up_cents, get_settings().max_top_up_cents
    if not minimum <= amount_cents <= maximum:
        raise InvalidFieldsError({"amountCents": [f"Must be from {minimum} to {maximum}."]})


def _validate_expiry(card: Card, now: datetime) -> None:
    today = now.astimezone(NEW_ZEALAND)
    if (card.expiry_year, card.expiry_month) < (today.year, today.month):
        raise InvalidFieldsError({"card.expiryYear": ["The card has expired."]})


def _claim_due_top_up(due_time: datetime) -> Transaction | None:
    """Postpone and return one due top-up, so that no other worker asks about it meanwhile."""
    session = get_session()
    pending = session.scalar(
        select(PendingTopUp)
        .where(PendingTopUp.reconcile_at <= due_time)
        .order_by(PendingTopUp.reconcile_at)
        .limit(1)
        .with_for_update(of=PendingTopUp, skip_locked=True)
    )
    if pending is None:
        return None
    pending.reconcile_at = get_current_time() + RECONCILE_INTERVAL
    session.commit()
    return pending.transaction


def _record_gateway_failure(transaction: Transaction) -> None:
    get_session().execute(
        update(PendingTopUp)
        .filter_by(transaction_id=transaction.id)
        .values(gateway_failed_at=get_current_time())
    )


def _apply_charge_status(transaction: Transaction, status: PaymentStatus | None) -> bool:
    """Return whether `transaction` changed. A late approval overrides an earlier failure."""
    if status not in FINAL_STATUSES:
        return False
    session = get_session()
    wallet, _ = lock_wallet(transaction.player_id)
    session.refresh(transaction)
    is_approved = status == PaymentStatus.APPROVED
    new_status = TransactionStatus.DONE if is_approved else TransactionStatus.FAILED
    if transaction.status in (TransactionStatus.DONE, new_status):
        return False

    transaction.status = new_status
    if is_approved:
        wallet.balance_cents += transaction.amount_cents
        wake_subscriptions(transaction.player_id)
    session.execute(delete(PendingTopUp).filter_by(transaction_id=transaction.id))
    queue_refresh(["wallet"], transaction.player_id)
    return True


def _notify_outcome(transaction: Transaction) -> None:
    amount = format_cents(transaction.amount_cents)
    if transaction.status == TransactionStatus.DONE:
        title, body = "Your top-up has arrived", f"{amount} is now in your wallet."
    else:
        title = "Your top-up didn’t go through"
        body = f"The {amount} payment was declined, and your card wasn’t charged."
    add_notification(transaction.player_id, NotificationKind.TOPUP, title, body)
