"""Reads that see other processes' latest commits."""

from sqlalchemy import text

from dev.processes import wait_until
from fantail.database import get_session


def fetch_column(statement, **parameters):
    values = get_session().scalars(text(statement), parameters).all()
    get_session().commit()
    return values


def list_ticket_ids():
    return sorted(fetch_column("SELECT id::text FROM tickets"))


def list_transaction_refs(transaction_type):
    statement = "SELECT ref FROM transactions WHERE type = :type"
    return sorted(fetch_column(statement, type=transaction_type))


def wait_until_settled(draw_id):
    statement = "SELECT status FROM draws WHERE id = :id"
    wait_until(lambda: fetch_column(statement, id=draw_id) == ["settled"], interval_seconds=0.1)
