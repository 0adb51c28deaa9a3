import click

from fantail.audit import append_audit_entry
from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.terminal import keys

commands = BackOfficeGroup("terminals", help="Issue and revoke store terminal keys.")


@commands.command("create")
@click.argument("store_code", metavar="STORE")
@operator_option
def create_terminal(store_code: str, operator: str) -> None:
    """Add a terminal to STORE, given by its code in the store list, and print its key once."""
    key = keys.generate_key()
    store = keys.get_active_store(store_code)
    terminal = keys.create_terminal(store.id, key)
    append_audit_entry(operator, "terminals.create", terminal_id=terminal.id, store_code=store.code)
    get_session().commit()
    click.echo(f"Created terminal {terminal.id} at {store.name}. Its key is not shown again:")
    click.echo(key)


@commands.command("rotate")
@click.argument("terminal_id", type=int)
@operator_option
def rotate_key(terminal_id: int, operator: str) -> None:
    """Replace a terminal's key. The terminal keeps its tickets, and the old key stops working."""
    key = keys.generate_key()
    keys.replace_key(terminal_id, key)
    append_audit_entry(operator, "terminals.rotate", terminal_id=terminal_id)
    get_session().commit()
    click.echo(f"Replaced the key of terminal {terminal_id}. The new key is not shown again:")
    click.echo(key)


@commands.command("revoke")
@click.argument("terminal_id", type=int)
@operator_option
def revoke_terminal(terminal_id: int, operator: str) -> None:
    """Disable a terminal permanently. The tickets that it sold stay valid."""
    keys.revoke_terminal(terminal_id)
    append_audit_entry(operator, "terminals.revoke", terminal_id=terminal_id)
    get_session().commit()
    click.echo(f"Revoked terminal {terminal_id}.")


@commands.command("list")
@click.option("--store", "store_code", metavar="STORE", help="Only the terminals of this store.")
def list_terminals(store_code: str | None) -> None:
    """List terminals."""
    print_table(
        ("Terminal", "Store", "Name", "Created", "Revoked"),
        (
            (
                terminal.id,
                terminal.store.code,
                terminal.store.name,
                format_time(terminal.created_at),
                format_time(terminal.revoked_at) if terminal.revoked_at else "",
            )
            for terminal in keys.list_terminals(store_code)
        ),
    )
