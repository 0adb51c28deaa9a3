"""A player's online tickets."""

from sqlalchemy import ColumnElement, and_, case, func, select

from fantail.database import get_session
from fantail.draws.models import Draw, DrawStatus
from fantail.errors import NotFoundError
from fantail.games.rules import TICKET_GAME_CODES
from fantail.pagination import Page, paginate
from fantail.tickets.models import Ticket
from fantail.tickets.results import TicketResult, TicketStatus, load_ticket_results

_last_settled_number = case(
    {
        game.value: select(func.coalesce(func.max(Draw.number), 0))
        .where(Draw.game == game, Draw.status == DrawStatus.SETTLED)
        .scalar_subquery()
        for game in TICKET_GAME_CODES
    },
    value=Ticket.game,
)

STATUS_CONDITIONS: dict[TicketStatus, ColumnElement[bool]] = {
    TicketStatus.ACTIVE: and_(
        Ticket.cancelled_at.is_(None), Ticket.last_draw_number > _last_settled_number
    ),
    TicketStatus.SETTLED: and_(
        Ticket.cancelled_at.is_(None), Ticket.last_draw_number <= _last_settled_number
    ),
    TicketStatus.CANCELLED: Ticket.cancelled_at.is_not(None),
}


def get_ticket(player_id: int, ticket_id: int) -> TicketResult:
    ticket = get_session().scalar(select(Ticket).filter_by(id=ticket_id, player_id=player_id))
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return load_ticket_results([ticket])[0]


def list_tickets(
    player_id: int, status: TicketStatus | None, cursor: int | None, limit: int
) -> Page[TicketResult]:
    statement = select(Ticket).filter_by(player_id=player_id)
    if status is not None:
        statement = statement.where(STATUS_CONDITIONS[status])
    page = paginate(statement, Ticket.id, cursor, limit)
    return Page(load_ticket_results(page.items), page.next_cursor)
