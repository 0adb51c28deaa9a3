"""`flask prizes`: in-person claims."""

import click

from fantail.accounts.models import Player
from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.draws.operator_input import parse_draw_id
from fantail.money import format_cents
from fantail.settlement import claims
from fantail.settlement.models import PrizeStatus
from fantail.tickets.results import load_ticket_results

LISTED_STATUSES = {
    "unclaimed": PrizeStatus.CLAIM_IN_PERSON,
    "paid": PrizeStatus.PAID,
    "expired": PrizeStatus.EXPIRED,
}

commands = BackOfficeGroup("prizes", help="Prizes that are claimed in person.")


def _format_holder(player: Player | None) -> str:
    return "paper ticket" if player is None else f"{player.name} <{player.email}>"


def _parse_claimant(text: str) -> str:
    if not text.strip():
        raise click.BadParameter("must not be blank")
    return " ".join(text.split())


@commands.command("list")
@click.option(
    "--status",
    type=click.Choice(list(LISTED_STATUSES), case_sensitive=False),
    default="unclaimed",
    show_default=True,
)
@click.option("--limit", type=click.IntRange(1, 10_000), default=100, show_default=True)
def list_prizes(status: str, limit: int) -> None:
    """List prizes above the automatic limit."""
    print_table(
        ("Serial", "Draw", "Prize", "Paid" if status == "paid" else "Claim by", "Holder"),
        [
            (
                ticket.serial,
                prize.draw_id,
                format_cents(prize.amount_cents),
                format_time(prize.paid_at or prize.expires_at),
                _format_holder(player),
            )
            for prize, ticket, player in claims.list_in_person_prizes(
                LISTED_STATUSES[status], limit
            )
        ],
    )


@commands.command("show")
@click.argument("serial_parts", metavar="SERIAL", nargs=-1, required=True)
def show_prizes(serial_parts: tuple[str, ...]) -> None:
    """Show a ticket's holder and its prize in each draw."""
    ticket = claims.get_ticket_by_serial(" ".join(serial_parts))
    player = get_session().get(Player, ticket.player_id) if ticket.player_id else None
    (result,) = load_ticket_results([ticket])

    click.echo(f"Ticket {ticket.serial}: {ticket.game}, {result.status}")
    click.echo(f"Holder: {_format_holder(player)}" + (f", born {player.dob}" if player else ""))
    print_table(
        ("Draw", "Draw status", "Prize", "Prize status", "Claim by"),
        [
            (
                entry.draw.id,
                entry.draw.status,
                "" if entry.prize_cents is None else format_cents(entry.prize_cents),
                entry.prize_status or "",
                format_time(entry.prize.expires_at) if entry.prize else "",
            )
            for entry in result.draws
        ],
    )


@commands.command("claim")
@click.argument("serial_parts", metavar="SERIAL", nargs=-1, required=True)
@click.option("--draw", "draw_id", type=parse_draw_id, metavar="DRAW_ID", required=True)
@click.option("--validation-code", help="Printed on a paper ticket, and required for one.")
@click.option(
    "--claimant",
    type=_parse_claimant,
    metavar="NAME",
    required=True,
    help="The name on the claimant's photo ID.",
)
@operator_option
def claim_prize(
    serial_parts: tuple[str, ...],
    draw_id: str,
    validation_code: str | None,
    claimant: str,
    operator: str,
) -> None:
    """Record an in-person claim for one ticket in one draw.

    It moves no money: pay the claimant after it succeeds. A prize can be claimed once.

    \b
    flask prizes claim 4821 0937 5518 2604 7773 --draw main-2201 \\
        --validation-code "6204 9183" --claimant "Mere Tipene"
    """
    ticket = claims.get_ticket_by_serial(" ".join(serial_parts))
    prize = claims.record_claim(ticket, draw_id, validation_code, claimant, operator)
    get_session().commit()
    click.echo(f"Claim recorded. Pay {format_cents(prize.amount_cents)} to {claimant}.")
