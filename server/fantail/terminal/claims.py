"""Prize payments at a store's counter."""

from dataclasses import dataclass

from sqlalchemy import select, update

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus
from fantail.errors import ServiceError
from fantail.idempotency.models import KeyOwner, Operation
from fantail.idempotency.service import reserve_key
from fantail.services import get_current_time
from fantail.settlement.models import Prize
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
    session = get_session()
    now = get_current_time()
    lock_ticket(ticket)
    settled_draw_ids = select(Draw.id).where(
        Draw.id.in_(ticket.draw_ids), Draw.status == DrawStatus.SETTLED
    )
    # The paid_at condition is what makes each prize pay once, whoever else is paying it.
    prizes = session.scalars(
        update(Prize)
        .where(
            Prize.ticket_id == ticket.id,
            Prize.draw_id.in_(settled_draw_ids),
            Prize.paid_at.is_(None),
            Prize.expires_at >= now,
            ~Prize.in_person,
        )
        .values(paid_at=now)
        .returning(Prize)
    ).all()
    if not prizes:
        raise _build_refusal(load_ticket_results([ticket])[0])

    claim = Claim(
        terminal_id=terminal.id,
        idempotency_key=idempotency_key,
        ticket_id=ticket.id,
        draw_ids=sorted((prize.draw_id for prize in prizes), key=ticket.draw_ids.index),
        paid_cents=sum(prize.amount_cents for prize in prizes),
        created_at=now,
    )
    session.add(claim)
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
