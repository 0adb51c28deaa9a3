"""Closing an account."""

from dataclasses import astuple, dataclass

from sqlalchemy import func, select

from fantail.accounts.identity import delete_document
from fantail.accounts.service import lock_open_player
from fantail.accounts.sessions import revoke_player_sessions
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.instant.models import InstantPlay
from fantail.instant.queries import match_unrevealed_plays, select_unrevealed_prize_sum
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
    """An unfinished instant play counts only as a play, so that its prize is not given away."""

    balance_cents: int
    active_ticket_count: int
    pending_transaction_count: int
    unclaimed_prize_count: int
    unfinished_play_count: int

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
    unclaimed_instant_prizes = count_rows.where(
        InstantPlay.player_id == player_id,
        InstantPlay.revealed_at.is_not(None),
        InstantPlay.paid_at.is_(None),
        InstantPlay.claim_by >= get_current_time(),
    )
    # One statement, so that a ticket that settles meanwhile counts as a ticket or as a prize.
    counts = select(
        select_unrevealed_prize_sum(player_id),
        active_tickets.scalar_subquery(),
        pending_transactions.scalar_subquery(),
        unclaimed_prizes.scalar_subquery() + unclaimed_instant_prizes.scalar_subquery(),
        count_rows.where(match_unrevealed_plays(player_id)).scalar_subquery(),
    )
    unrevealed_cents, *blocker_counts = get_session().execute(counts).one()
    balance_cents = max(0, get_wallet(player_id).balance_cents - int(unrevealed_cents))
    return ClosureBlockers(balance_cents, *blocker_counts)


def close_account(player_id: int) -> None:
    player = lock_open_player(player_id)
    blockers = find_closure_blockers(player_id)
    if not blockers.can_close:
        raise ServiceError(
            409,
            "account_not_closable",
            "The account has a balance, active ticket, pending transaction, unclaimed prize "
            "or unfinished instant play.",
            {
                "balanceCents": blockers.balance_cents,
                "activeTicketCount": blockers.active_ticket_count,
                "pendingTransactionCount": blockers.pending_transaction_count,
                "unclaimedPrizeCount": blockers.unclaimed_prize_count,
                "unfinishedPlayCount": blockers.unfinished_play_count,
            },
        )
    player.closed_at = get_current_time()
    cancel_player_subscriptions(player_id)
    revoke_player_sessions(player_id)
    delete_document(player)
