"""Checks a paper ticket by its serial."""

from enum import StrEnum

from sqlalchemy import bindparam, select

from fantail.database import get_session
from fantail.draws.models import DrawStatus
from fantail.errors import ServiceError
from fantail.tickets.models import Ticket
from fantail.tickets.results import TicketResult
from fantail.tickets.serials import parse_serial

_SELECT_PAPER_TICKET = select(Ticket).where(
    Ticket.serial == bindparam("serial"), Ticket.terminal_id.is_not(None)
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
    """An online ticket's serial is refused exactly as an unknown one is."""
    serial = parse_serial(serial_text)
    ticket = get_session().scalar(_SELECT_PAPER_TICKET, {"serial": serial}) if serial else None
    if ticket is None:
        raise TicketNotRecognisedError
    return ticket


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
