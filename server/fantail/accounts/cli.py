"""`flask players`. PLAYER is a player's id, or the email of an open account."""

import re

import click

from fantail.accounts import identity
from fantail.accounts.models import Player, RejectionReason
from fantail.accounts.schemas import normalise_email
from fantail.accounts.service import find_open_player
from fantail.api.schemas import ID_PATTERN
from fantail.audit import append_audit_entry
from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.services import get_current_time

commands = BackOfficeGroup("players", help="Review identities. PLAYER is an id or an email.")

player_argument = click.argument("reference", metavar="PLAYER")


def _get_player(reference: str) -> Player:
    if re.fullmatch(ID_PATTERN, reference):
        player = get_session().get(Player, int(reference))
    else:
        player = find_open_player(normalise_email(reference))
    if player is None:
        raise click.ClickException(f"No player has the id or email {reference!r}.")
    return player


def _describe_status(player: Player) -> str:
    now = get_current_time()
    status = "closed" if player.closed_at else "open"
    if player.self_excluded_until is not None and now < player.self_excluded_until:
        return f"{status}, self-excluded until {format_time(player.self_excluded_until)}"
    return status


@commands.command("pending")
def list_pending_reviews() -> None:
    """List the documents that await review, oldest first."""
    rows = [
        (player.id, player.name, player.email, format_time(player.identity_submitted_at))
        for player in identity.list_players_in_review()
        if player.identity_submitted_at is not None
    ]
    print_table(("Id", "Name", "Email", "Sent"), rows)


@commands.command("show")
@player_argument
def show_player(reference: str) -> None:
    """Print the details to compare with the ID, the photo's path and any similar accounts."""
    player = _get_player(reference)
    rows: list[tuple[str, object]] = [
        ("Id", player.id),
        ("Name", player.name),
        ("Date of birth", player.dob),
        ("Email", player.email),
        ("Mobile", player.mobile),
        ("Account", _describe_status(player)),
        ("Identity", player.identity_status),
    ]
    if player.identity_document_name is not None:
        rows.append(("Document", identity.get_document_path(player.identity_document_name)))
    for other in identity.list_possible_duplicates(player):
        rows.append(("Possible duplicate", f"{other.id}, {other.name}, {_describe_status(other)}"))
    print_table(("Field", "Value"), rows)


@commands.command("verify")
@player_argument
@click.option("--without-document", is_flag=True, help="The ID was checked outside the app.")
@operator_option
def verify_player(reference: str, without_document: bool, operator: str) -> None:
    """Verify the player's identity and delete their document."""
    player = _get_player(reference)
    identity.verify_identity(player.id, require_document=not without_document)
    append_audit_entry(
        operator, "players.verify", player_id=player.id, without_document=without_document
    )
    get_session().commit()
    click.echo(f"Verified player {player.id}.")


@commands.command("reject")
@player_argument
@click.option("--reason", required=True, type=click.Choice(RejectionReason, case_sensitive=False))
@operator_option
def reject_player(reference: str, reason: RejectionReason, operator: str) -> None:
    """Reject and delete the player's document, or revoke their verification."""
    player = _get_player(reference)
    identity.reject_identity(player.id, reason)
    append_audit_entry(operator, "players.reject", player_id=player.id, reason=reason)
    get_session().commit()
    click.echo(f"Rejected player {player.id}: {reason}.")
