"""The store terminal simulator: a page that calls the real terminal API with the dev key."""

from typing import Any

from flask import Blueprint, Response, send_file
from sqlalchemy import select

from dev.settings import SERVER_DIRECTORY, load_dev_accounts
from fantail.database import get_session
from fantail.errors import NotFoundError, ServiceError
from fantail.favourites.selection import build_selection
from fantail.favourites.store_codes import encode_store_code
from fantail.games.lines import Line
from fantail.games.rules import GameCode
from fantail.terminal.keys import find_terminal
from fantail.terminal.receipts import format_game_name
from fantail.terminal.schemas import PaperTicketSchema
from fantail.tickets.models import Ticket
from fantail.tickets.results import TicketResult, load_ticket_results
from fantail.tickets.scan import find_scan_outcome

MAX_LISTED_TICKET_COUNT = 40
SAMPLE_LINES = (Line((2, 7, 16, 21, 30, 34), 5), Line((4, 11, 13, 24, 29, 39), 8))
SAMPLE_SELECTION = build_selection(GameCode.MAIN, SAMPLE_LINES, True, "Koro's Rōpū")

# The app's npm packages supply the barcode reader and the font, so the page needs no internet.
PACKAGE_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules"
PACKAGE_FILES = {
    "zxing-reader.js": "zxing-wasm/dist/iife/reader/index.js",
    "zxing-reader.wasm": "zxing-wasm/dist/reader/zxing_reader.wasm",
    "saira-400.ttf": "@expo-google-fonts/saira/400Regular/Saira_400Regular.ttf",
    "saira-600.ttf": "@expo-google-fonts/saira/600SemiBold/Saira_600SemiBold.ttf",
}

blueprint = Blueprint("simulator", __name__, url_prefix="/dev/terminal", static_folder="static")


@blueprint.get("")
def get_page() -> Response:
    return blueprint.send_static_file("index.html")


@blueprint.get("/packages/<name>")
def get_package_file(name: str) -> Response:
    if name not in PACKAGE_FILES:
        raise NotFoundError("package file", name)
    return send_file(PACKAGE_DIRECTORY / PACKAGE_FILES[name])


@blueprint.get("/setup")
def get_setup() -> dict[str, Any]:
    key = load_dev_accounts()["terminalKey"]
    terminal = find_terminal(key)
    if terminal is None:
        message = "terminalKey in dev/accounts.json is revoked. Start the server with --reset."
        raise ServiceError(401, "unauthorized", message)
    tickets = get_session().scalars(
        select(Ticket)
        .filter_by(terminal_id=terminal.id)
        .order_by(Ticket.id.desc())
        .limit(MAX_LISTED_TICKET_COUNT)
    )
    return {
        "terminalKey": key,
        "storeName": f"{terminal.store.name}, {terminal.store.town}",
        "sampleStoreCode": encode_store_code(SAMPLE_SELECTION),
        "tickets": [_format_ticket(result) for result in load_ticket_results(tickets.all())],
    }


def _format_ticket(result: TicketResult) -> dict[str, Any]:
    ticket = result.ticket
    return PaperTicketSchema().dump(ticket) | {
        "gameName": format_game_name(ticket.game, ticket.with_bonus),
        "outcome": find_scan_outcome(result),
        "prizeCents": result.prize_cents,
    }
