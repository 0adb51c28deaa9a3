"""`flask audit`: reads the log of back-office changes."""

import json

import click
from sqlalchemy import Text, cast, select

from fantail.audit import AuditEntry
from fantail.commands import BackOfficeGroup, format_time, normalise_operator, print_table
from fantail.database import get_session

commands = BackOfficeGroup("audit", help="The log of back-office changes.")


@commands.command("list")
@click.option("--operator", type=normalise_operator, metavar="NAME", help="Only this operator.")
@click.option("--action", help="Only actions that start with this, such as draws or prizes.claim.")
@click.option("--search", help="Only entries whose details contain this, such as a draw id.")
@click.option("--limit", type=click.IntRange(1, 10_000), default=50, show_default=True)
def list_entries(operator: str | None, action: str | None, search: str | None, limit: int) -> None:
    """List the latest entries, oldest first. Times are New Zealand time."""
    statement = select(AuditEntry).order_by(AuditEntry.id.desc()).limit(limit)
    if operator:
        statement = statement.where(AuditEntry.operator == operator)
    if action:
        statement = statement.where(AuditEntry.action.istartswith(action, autoescape=True))
    if search:
        details_text = cast(AuditEntry.details, Text)
        statement = statement.where(details_text.icontains(search, autoescape=True))

    print_table(
        ("Time", "Operator", "Action", "Details"),
        [
            (
                format_time(entry.at),
                entry.operator,
                entry.action,
                json.dumps(entry.details, ensure_ascii=False),
            )
            for entry in reversed(get_session().scalars(statement).all())
        ],
    )
