"""Prize payments at a store's counter."""

from dataclasses import dataclass

from fantail.database import get_session
from fantail.draws.models import DrawStatus
from fantail.errors import ServiceError
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.services import get_current_time
from fantail.settlement.models import PrizeStatus
from fantail.terminal.models import Claim, Terminal
from fantail.terminal.service import lock_ticket
from fantail.tickets.models import Ticket
from fantail.tickets.results import TicketResult, load_ticket_results
from fantail.tickets.scan import get_paper_ticket
from fantail.tickets.validation_codes import verify_validation_code


@dataclass(frozen=True)
class ClaimResult:
    claim: Claim
    claim_in_person_cents: int
    remaining_draw_count: int


def claim_prizes(
    terminal: Terminal, serial: str, validation_code: str, idempotency_key: str
) -> ClaimResult:
    """Pay every prize on the ticket that a store may pay now. Later draws are unaffected."""
    ticket = get_paper_ticket(serial)
    verify_validation_code(ticket, validation_code)
    if reserve_key(
        KeyOwner.TERMINAL, terminal.id, idempotency_key, Operation.TERMINAL_CLAIM, ticket.id
    ):
        claim = _pay_prizes(terminal, ticket, idempotency_key)
    else:
        claim = get_session().get_one(Claim, (terminal.id, idempotency_key))

    (result,) = load_ticket_results([ticket])
    return ClaimResult(claim, result.claim_in_person_cents, _count_remaining_draws(result))


def _pay_prizes(terminal: Terminal, ticket: Ticket, idempotency_key: str) -> Claim:
    # The lock makes each prize pay once. One reading decides both the payment and the refusal,
    # so that a draw that settles meanwhile cannot turn a new prize into a wrong refusal.
    lock_ticket(ticket)
    (result,) = load_ticket_results([ticket])
    prizes = [
        entry.prize
        for entry in result.draws
        if entry.prize is not None and entry.prize_status == PrizeStatus.CLAIMABLE
    ]
    if not prizes:
        raise _build_refusal(result)
    now = get_current_time()
    for prize in prizes:
        prize.paid_at = now
    claim = Claim(
        terminal_id=terminal.id,
        idempotency_key=idempotency_key,
        ticket_id=ticket.id,
        draw_ids=[prize.draw_id for prize in prizes],
        paid_cents=result.claimable_cents,
        created_at=now,
    )
    get_session().add(claim)
    return claim


def _build_refusal(result: TicketResult) -> ServiceError:
    remaining_draw_count = _count_remaining_draws(result)
    if result.ticket.cancelled_at is not None:
        return ServiceError(409, "ticket_cancelled", "The ticket was cancelled.")
    if result.claim_in_person_cents:
        code, message = "claim_in_person", "The unpaid prize is above the limit for a store."
    elif result.paid_cents:
        code, message = "already_claimed", "Every payable prize on the ticket has been paid."
    elif result.prize_cents:
        code, message = "claim_expired", "The claim period has ended."
    elif remaining_draw_count:
        code, message = "not_drawn", "The ticket has no prize yet, and has unsettled draws."
    else:
        code, message = "no_prize", "The ticket won no prize."
    details = {
        "claimInPersonCents": result.claim_in_person_cents,
        "remainingDrawCount": remaining_draw_count,
    }
    return ServiceError(409, code, message, details)


def _count_remaining_draws(result: TicketResult) -> int:
    return sum(entry.draw.status != DrawStatus.SETTLED for entry in result.draws)
