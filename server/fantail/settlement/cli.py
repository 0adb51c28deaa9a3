"""`flask prizes`: in-person claims."""

import re

import click

from fantail.accounts.models import Player
from fantail.api.schemas import ID_PATTERN
from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.draws.operator_input import parse_draw_id
from fantail.instant import claims as instant_claims
from fantail.money import format_cents
from fantail.services import get_current_time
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


def _parse_play_id(text: str) -> int:
    match = re.fullmatch(f"(?:instant-?)?({ID_PATTERN})", text.strip(), re.IGNORECASE)
    if match is None:
        raise click.BadParameter(f"{text!r} is not a play reference such as instant-12")
    return int(match[1])


play_argument = click.argument("play_id", type=_parse_play_id, metavar="PLAY")
claimant_option = click.option(
    "--claimant",
    type=_parse_claimant,
    metavar="NAME",
    required=True,
    help="The name on the claimant's photo ID.",
)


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
    prize_status = LISTED_STATUSES[status]
    ticket_rows = [
        (
            prize.paid_at or prize.expires_at,
            ticket.serial,
            prize.draw_id,
            prize.amount_cents,
            player,
        )
        for prize, ticket, player in claims.list_in_person_prizes(prize_status, limit)
    ]
    play_rows = [
        (listed_at, f"instant-{play.id}", play.game_id.value, play.prize_cents, player)
        for play, player in instant_claims.list_in_person_plays(prize_status, limit)
        if (listed_at := play.paid_at or play.claim_by)
    ]
    rows = sorted(ticket_rows + play_rows, key=lambda row: row[0], reverse=status != "unclaimed")
    print_table(
        ("Serial", "Draw or game", "Prize", "Paid" if status == "paid" else "Claim by", "Holder"),
        [
            (serial, source, format_cents(cents), format_time(listed_at), _format_holder(player))
            for listed_at, serial, source, cents, player in rows[:limit]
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
@claimant_option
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


@commands.command("show-instant")
@play_argument
def show_instant_prize(play_id: int) -> None:
    """Show an instant play's holder and prize. PLAY is a reference such as instant-12."""
    play = instant_claims.get_any_play(play_id)
    player = get_session().get_one(Player, play.player_id)
    status = play.get_prize_status(get_current_time()) or "no prize"
    click.echo(f"Play instant-{play.id}: {play.game_name}, {format_time(play.at)}")
    click.echo(f"Holder: {_format_holder(player)}, born {player.dob}")
    click.echo(f"Prize: {format_cents(play.prize_cents)}, {status}")


@commands.command("claim-instant")
@play_argument
@claimant_option
@operator_option
def claim_instant_prize(play_id: int, claimant: str, operator: str) -> None:
    """Record an in-person claim for an instant play.

    It moves no money: pay the claimant after it succeeds. A prize can be claimed once.

    \b
    flask prizes claim-instant instant-12 --claimant "Mere Tipene"
    """
    play = instant_claims.record_play_claim(play_id, claimant, operator)
    get_session().commit()
    click.echo(f"Claim recorded. Pay {format_cents(play.prize_cents)} to {claimant}.")
