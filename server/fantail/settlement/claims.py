"""Prizes above the automatic limit, which the operator pays in person and outside the wallet."""

from collections.abc import Sequence

from sqlalchemy import Row, select

from fantail.accounts.models import Player
from fantail.audit import append_audit_entry
from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus
from fantail.draws.queries import get_draw
from fantail.errors import ServiceError
from fantail.live_events import queue_refresh
from fantail.money import format_cents
from fantail.services import get_current_time
from fantail.settlement.claim_rules import filter_by_prize_status, validate_unclaimed
from fantail.settlement.models import Prize, PrizeStatus
from fantail.tickets.models import Ticket, TicketChannel
from fantail.tickets.serials import parse_serial
from fantail.tickets.validation_codes import verify_validation_code


def get_ticket_by_serial(typed_serial: str) -> Ticket:
    serial = parse_serial(typed_serial)
    if serial is None:
        raise ServiceError(
            422,
            "invalid_serial",
            f"{typed_serial!r} is not a serial: expected 20 digits with matching check digits.",
        )
    ticket = get_session().scalar(select(Ticket).filter_by(serial=serial))
    if ticket is None:
        raise ServiceError(404, "ticket_not_recognised", f"No ticket has serial {serial}.")
    return ticket


def list_in_person_prizes(status: PrizeStatus, limit: int) -> Sequence[Row[Prize, Ticket, Player]]:
    """Return prizes of settled draws with their ticket and, for an online ticket, its player."""
    statement = (
        select(Prize, Ticket, Player)
        .join(Ticket, Ticket.id == Prize.ticket_id)
        .join(Draw, Draw.id == Prize.draw_id)
        .outerjoin(Player, Player.id == Ticket.player_id)
        .where(Prize.in_person, Draw.status == DrawStatus.SETTLED)
    )
    statement = filter_by_prize_status(statement, status, Prize.paid_at, Prize.expires_at)
    return get_session().execute(statement.order_by(Prize.ticket_id).limit(limit)).all()


def record_claim(
    ticket: Ticket, draw_id: str, validation_code: str | None, claimant: str, operator: str
) -> Prize:
    """Mark the in-person prize of `ticket` in `draw_id` as paid to `claimant`."""
    _verify_holder(ticket, validation_code)
    prize = _lock_unclaimed_prize(ticket, draw_id)
    prize.paid_at = get_current_time()
    append_audit_entry(
        operator,
        "prizes.claim",
        serial=ticket.serial,
        draw_id=draw_id,
        amount_cents=prize.amount_cents,
        claimant=claimant,
    )
    if ticket.player_id is not None:
        queue_refresh(["tickets"], ticket.player_id)
    return prize


def _verify_holder(ticket: Ticket, validation_code: str | None) -> None:
    if ticket.channel == TicketChannel.ONLINE:
        if validation_code is not None:
            raise ServiceError(
                422,
                "online_ticket",
                f"Ticket {ticket.serial} is online and has no validation code.",
            )
    elif validation_code is None:
        raise ServiceError(
            422, "validation_code_required", "A paper ticket's claim needs its validation code."
        )
    else:
        verify_validation_code(ticket, validation_code)


def _lock_unclaimed_prize(ticket: Ticket, draw_id: str) -> Prize:
    if draw_id not in ticket.draw_ids:
        raise ServiceError(
            404, "not_in_draw", f"The ticket is in {', '.join(ticket.draw_ids)}, not in {draw_id}."
        )
    if get_draw(draw_id).status != DrawStatus.SETTLED:
        raise ServiceError(409, "draw_not_settled", f"Draw {draw_id} is not settled.")
    prize = get_session().get(
        Prize, (ticket.id, draw_id), with_for_update=True, populate_existing=True
    )
    if prize is None:
        raise ServiceError(404, "no_prize", f"The ticket won no prize in {draw_id}.")

    description = f"The prize of {format_cents(prize.amount_cents)} in {draw_id}"
    validate_unclaimed(description, prize.paid_at, prize.expires_at)
    if not prize.in_person:
        raise ServiceError(409, "payable_in_store", f"{description} is paid by any store.")
    return prize
