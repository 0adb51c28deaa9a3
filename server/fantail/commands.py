"""Parts that every back-office command shares."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import Any

import click
from flask.cli import AppGroup
from sqlalchemy.exc import OperationalError
from tabulate import tabulate

from fantail.errors import ServiceError
from fantail.games.rules import GameRuleError
from fantail.games.schedule import NEW_ZEALAND


class BackOfficeGroup(AppGroup):
    """Prints a service's refusal or a database outage as one line and exits with status 1."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except (ServiceError, GameRuleError) as error:
            raise click.ClickException(str(error)) from error
        except OperationalError as error:
            raise click.ClickException(f"PostgreSQL failed: {error.orig}") from error


def normalise_operator(value: str) -> str:
    # Case and spacing must not turn one person into the two that a result needs.
    operator = " ".join(value.casefold().split())
    if not operator:
        raise click.BadParameter("must not be blank")
    return operator


operator_option = click.option(
    "--operator",
    required=True,
    envvar="FANTAIL_OPERATOR",
    show_envvar=True,
    type=normalise_operator,
    metavar="NAME",
    help="Your name, for the audit log.",
)


def format_time(value: datetime) -> str:
    return value.astimezone(NEW_ZEALAND).strftime("%a %Y-%m-%d %H:%M")


def print_table(headers: Sequence[str], rows: Iterable[Sequence[object]]) -> None:
    click.echo(tabulate(rows, headers, disable_numparse=True))
