"""`flask stores`."""

from pathlib import Path

import click

from fantail.commands import BackOfficeGroup, operator_option, print_table
from fantail.database import get_session
from fantail.stores import service
from fantail.stores.store_csv import StoreFileError, parse_store_csv

MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_PRINTED_PROBLEM_COUNT = 20

commands = BackOfficeGroup("stores", help="Keep the store list.")


@commands.command("list")
def list_stores() -> None:
    """List the active stores."""
    print_table(
        ["Code", "Name", "Street", "Town", "Hours"],
        (
            [store.code, store.name, store.street, store.town, store.hours]
            for store in service.list_active_stores()
        ),
    )


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--encoding", default="utf-8-sig", help="For a file that is not UTF-8.")
@click.option("--dry-run", is_flag=True, help="Check FILE and count its changes, but save nothing.")
@operator_option
def import_stores(file: Path, encoding: str, dry_run: bool, operator: str) -> None:
    """Replace the store list with the CSV in FILE. Any error leaves the list unchanged."""
    try:
        records = parse_store_csv(_read_text(file, encoding))
    except StoreFileError as error:
        heading = f"Nothing was imported. Problems in {file.name}: {len(error.problems)}"
        lines = [heading, *error.problems[:MAX_PRINTED_PROBLEM_COUNT]]
        raise click.ClickException("\n".join(lines)) from error

    changes = service.import_stores(records, operator)
    summary = ", ".join(f"{changes[change]} {change}" for change in service.StoreChange)
    if dry_run:
        click.echo(f"Dry run: {summary}.")
        return
    get_session().commit()
    click.echo(f"Stores: {summary}.")


def _read_text(file: Path, encoding: str) -> str:
    if file.stat().st_size > MAX_FILE_BYTES:
        raise click.ClickException(f"{file.name} exceeds the limit of {MAX_FILE_BYTES} bytes.")
    try:
        return file.read_text(encoding=encoding)
    except (UnicodeError, LookupError) as error:
        raise click.ClickException(
            f'{file.name} cannot be read as {encoding}. Save it as "CSV UTF-8", '
            "or give its --encoding, such as cp1252 or utf-16."
        ) from error
