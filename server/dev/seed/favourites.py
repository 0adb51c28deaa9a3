"""The player's favourites, and paper tickets that a store has paid or cancelled."""

from uuid import uuid4

from dev.seed.context import FAMILY_LINES, SeedContext
from dev.seed.tickets import KENO_LINES, LOSING_LINES, TARGET_LINES
from fantail.favourites.selection import build_selection
from fantail.favourites.service import create_favourite
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.terminal.claims import claim_prizes
from fantail.terminal.service import cancel_ticket
from fantail.tickets.models import Ticket

# Oldest first.
SELECTIONS = (
    build_selection(GameCode.TARGET, TARGET_LINES),
    build_selection(GameCode.KENO, KENO_LINES[:1]),
    build_selection(GameCode.ORDER, [Line((12, 4, 29, 7))], print_name="Birthdays"),
    build_selection(GameCode.MAIN, FAMILY_LINES, with_bonus=True, print_name="Nan's Whānau"),
)


def create_favourites(context: SeedContext) -> None:
    for selection in SELECTIONS:
        create_favourite(context.player_id, selection)


def sell_ticket_to_claim(context: SeedContext) -> Ticket:
    return context.sell_paper(GameCode.MAIN, FAMILY_LINES[:1], print_name="Jo & Sam's #2")


def claim_ticket(context: SeedContext, ticket: Ticket) -> None:
    claim_prizes(context.terminal, ticket.serial, ticket.validation_code, str(uuid4()))


def sell_cancelled_ticket(context: SeedContext) -> None:
    cancel_ticket(context.terminal, context.sell_paper(GameCode.MAIN, LOSING_LINES).serial)
