"""What top-ups and withdrawals share: the gateway, and transactions that start as pending."""

import logging
from collections.abc import Callable
from typing import Any
from uuid import uuid4

from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.live_events import queue_refresh
from fantail.services import get_current_time, get_services
from fantail.wallet.gateway import PaymentGateway, PaymentStatus
from fantail.wallet.models import Transaction, TransactionStatus, TransactionType

FINAL_STATUSES = (PaymentStatus.APPROVED, PaymentStatus.DECLINED)

logger = logging.getLogger(__name__)


def get_payment_gateway() -> PaymentGateway:
    gateway = get_services().payment_gateway
    if gateway is None:
        raise ServiceError(503, "payments_unavailable", "PAYMENT_GATEWAY_CLASS is not set.")
    return gateway


def call_gateway(reference: str, send_request: Callable[[], PaymentStatus]) -> PaymentStatus | None:
    """Return the result of `send_request`, or None if it raises. Commit before calling."""
    try:
        return PaymentStatus(send_request())
    except Exception as error:
        # A provider's error message can quote the request, so only the type is logged.
        logger.warning("Payment %s has no outcome after %s", reference, type(error).__name__)
        return None


def add_pending_transaction(
    player_id: int,
    transaction_type: TransactionType,
    amount_cents: int,
    details: dict[str, Any],
    idempotency_key: str | None,
) -> Transaction:
    """Record a payment that has not changed the balance. Its `ref` is the gateway's reference."""
    transaction = Transaction(
        player_id=player_id,
        type=transaction_type,
        amount_cents=amount_cents,
        status=TransactionStatus.PENDING,
        ref=uuid4().hex,
        details=details,
        idempotency_key=idempotency_key,
        at=get_current_time(),
    )
    get_session().add(transaction)
    queue_refresh(["wallet"], player_id)
    return transaction
