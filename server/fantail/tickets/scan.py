"""Checks a paper ticket by its serial."""

from collections.abc import Sequence
from enum import StrEnum
from typing import Any

from sqlalchemy import Row, Select, bindparam, select
from sqlalchemy.orm import load_only

from fantail.database import get_session
from fantail.draws.models import DrawStatus
from fantail.errors import ServiceError
from fantail.settlement.models import Prize
from fantail.tickets.models import Ticket
from fantail.tickets.results import (
    PrizeMismatchError,
    TicketResult,
    evaluate_ticket,
    index_prizes,
    load_prizes,
    load_ticket_draws,
)
from fantail.tickets.serials import parse_serial

_SELECT_PAPER_TICKET = select(Ticket).where(
    Ticket.serial == bindparam("serial"), Ticket.terminal_id.is_not(None)
)
_SELECT_TICKET_AND_PRIZES = (
    _SELECT_PAPER_TICKET.add_columns(Prize)
    .outerjoin(Prize)
    .options(
        load_only(
            Ticket.serial,
            Ticket.game,
            Ticket.lines,
            Ticket.with_bonus,
            Ticket.first_draw_number,
            Ticket.last_draw_number,
            Ticket.cost_cents,
            Ticket.cancelled_at,
            raiseload=True,
        )
    )
)


class ScanOutcome(StrEnum):
    WINNER = "winner"
    NOT_WINNER = "not_winner"
    NOT_DRAWN = "not_drawn"
    SETTLING = "settling"
    IN_PROGRESS = "in_progress"
    CLAIMED = "claimed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class TicketNotRecognisedError(ServiceError):
    def __init__(self) -> None:
        super().__init__(404, "ticket_not_recognised", "No paper ticket has this serial.")


def get_paper_ticket(serial_text: str) -> Ticket:
    return _select_by_serial(_SELECT_PAPER_TICKET, serial_text)[0][0]


def check_paper_ticket(serial_text: str) -> TicketResult:
    """Evaluate a ticket with one statement if its draws are cached, and at most three."""
    rows = _select_by_serial(_SELECT_TICKET_AND_PRIZES, serial_text)
    ticket = rows[0][0]
    draws = load_ticket_draws([ticket])
    try:
        return evaluate_ticket(ticket, draws, index_prizes(prize for _, prize in rows if prize))
    except PrizeMismatchError:
        # A draw settled after the prizes were read.
        return evaluate_ticket(ticket, draws, load_prizes([ticket]))


def _select_by_serial(
    statement: Select[Ticket, *tuple[Any, ...]], serial_text: str
) -> Sequence[Row[Ticket, *tuple[Any, ...]]]:
    """An online ticket's serial is refused exactly as an unknown one is."""
    serial = parse_serial(serial_text)
    rows = get_session().execute(statement, {"serial": serial}).all() if serial else []
    if not rows:
        raise TicketNotRecognisedError
    return rows


def find_scan_outcome(result: TicketResult) -> ScanOutcome:
    if result.ticket.cancelled_at is not None:
        return ScanOutcome.CANCELLED

    statuses = {entry.draw.status for entry in result.draws}
    if DrawStatus.SETTLED not in statuses:
        return ScanOutcome.SETTLING if DrawStatus.DRAWN in statuses else ScanOutcome.NOT_DRAWN
    if statuses != {DrawStatus.SETTLED}:
        return ScanOutcome.IN_PROGRESS

    if result.prize_cents == 0:
        return ScanOutcome.NOT_WINNER
    if result.claimable_cents or result.claim_in_person_cents:
        return ScanOutcome.WINNER
    return ScanOutcome.CLAIMED if result.paid_cents == result.prize_cents else ScanOutcome.EXPIRED
