"""Closing an account."""

from dataclasses import astuple, dataclass

from sqlalchemy import func, select

from fantail.accounts.identity import delete_document
from fantail.accounts.service import lock_open_player
from fantail.accounts.sessions import revoke_player_sessions
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.services import get_current_time
from fantail.settlement.models import Prize
from fantail.subscriptions.service import cancel_player_subscriptions
from fantail.tickets.models import Ticket
from fantail.tickets.queries import STATUS_CONDITIONS
from fantail.tickets.results import TicketStatus
from fantail.wallet.models import Transaction, TransactionStatus
from fantail.wallet.service import get_wallet


@dataclass(frozen=True)
class ClosureBlockers:
    balance_cents: int
    active_ticket_count: int
    pending_transaction_count: int
    unclaimed_prize_count: int

    @property
    def can_close(self) -> bool:
        return not any(astuple(self))


def find_closure_blockers(player_id: int) -> ClosureBlockers:
    count_rows = select(func.count())
    active_tickets = count_rows.where(
        Ticket.player_id == player_id, STATUS_CONDITIONS[TicketStatus.ACTIVE]
    )
    pending_transactions = count_rows.where(
        Transaction.player_id == player_id, Transaction.status == TransactionStatus.PENDING
    )
    unclaimed_prizes = count_rows.where(
        Ticket.player_id == player_id,
        Prize.ticket_id == Ticket.id,
        Prize.in_person,
        Prize.paid_at.is_(None),
        Prize.expires_at >= get_current_time(),
    )
    # One statement, so that a ticket that settles meanwhile counts as a ticket or as a prize.
    counts = select(
        active_tickets.scalar_subquery(),
        pending_transactions.scalar_subquery(),
        unclaimed_prizes.scalar_subquery(),
    )
    return ClosureBlockers(
        get_wallet(player_id).balance_cents, *get_session().execute(counts).one()
    )


def close_account(player_id: int) -> None:
    player = lock_open_player(player_id)
    blockers = find_closure_blockers(player_id)
    if not blockers.can_close:
        raise ServiceError(
            409,
            "account_not_closable",
            "The account has a balance, active ticket, pending transaction or unclaimed prize.",
            {
                "balanceCents": blockers.balance_cents,
                "activeTicketCount": blockers.active_ticket_count,
                "pendingTransactionCount": blockers.pending_transaction_count,
                "unclaimedPrizeCount": blockers.unclaimed_prize_count,
            },
        )
    player.closed_at = get_current_time()
    cancel_player_subscriptions(player_id)
    revoke_player_sessions(player_id)
    delete_document(player)
