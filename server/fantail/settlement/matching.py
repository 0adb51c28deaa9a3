"""Splits a draw's tickets into batches and appends each batch's winning lines."""

from collections.abc import Iterator
from typing import Any, cast

from psycopg import Connection
from sqlalchemy import BigInteger, ColumnElement, LargeBinary, and_, func, select, type_coerce

from fantail.database import get_session
from fantail.draws.models import Draw, format_draw_id
from fantail.games.matching import find_winning_lines
from fantail.games.rules import GameCode
from fantail.settlement.models import SettlementBatch
from fantail.tickets.models import Ticket

_COPY_WINNING_LINES = (
    "COPY winning_lines (ticket_id, line_index, draw_id, division, player_id, batch_index) "
    "FROM STDIN"
)


def build_entry_condition(draw: Draw) -> ColumnElement[bool]:
    """Return the condition that a ticket takes part in `draw`."""
    return and_(
        Ticket.game == draw.game,
        Ticket.first_draw_number <= draw.number,
        Ticket.last_draw_number >= draw.number,
        Ticket.cancelled_at.is_(None),
    )


def list_ticket_id_ranges(draw: Draw, batch_size: int) -> list[tuple[int, int]]:
    """Return the first and last id of each run of `batch_size` tickets in `draw`."""
    batch_index = (func.row_number(type_=BigInteger).over(order_by=Ticket.id) - 1) // batch_size
    entries = (
        select(Ticket.id, batch_index.label("batch_index"))
        .where(build_entry_condition(draw))
        .subquery()
    )
    statement = (
        select(func.min(entries.c.id), func.max(entries.c.id))
        .group_by(entries.c.batch_index)
        .order_by(entries.c.batch_index)
    )
    return [(first_id, last_id) for first_id, last_id in get_session().execute(statement)]


def match_batch(draw: Draw, batch: SettlementBatch, batch_count: int) -> None:
    rows = list(_generate_winning_rows(draw, batch, batch_count))
    connection = cast(Connection[Any], get_session().connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy(_COPY_WINNING_LINES) as copy:
        for row in rows:
            copy.write_row(row)


def _generate_winning_rows(
    draw: Draw, batch: SettlementBatch, batch_count: int
) -> Iterator[tuple[object, ...]]:
    game, draw_id, result = draw.game, draw.id, draw.get_result()
    bonus_draw_id = format_draw_id(GameCode.BONUS, draw.number)
    tickets = get_session().execute(
        select(Ticket.id, Ticket.player_id, type_coerce(Ticket.lines, LargeBinary)).where(
            build_entry_condition(draw),
            Ticket.id.between(batch.first_ticket_id, batch.last_ticket_id),
        )
    )
    for ticket_id, player_id, packed_lines in tickets:
        # One batch pays all of a player's prizes, so parallel batches never wait for a wallet.
        paying_index = (player_id or ticket_id) % batch_count
        for line_index, division, wins_bonus in find_winning_lines(game, packed_lines, result):
            yield ticket_id, line_index, draw_id, division, player_id, paying_index
            if wins_bonus:
                yield ticket_id, line_index, bonus_draw_id, division, player_id, paying_index
