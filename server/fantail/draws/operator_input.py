"""Parsers for draws, results and amounts as operators type them. Each raises click.BadParameter."""

import re
from collections.abc import Sequence
from decimal import Decimal

import click

from fantail.draws.models import format_draw_id
from fantail.games.rules import GAME_RULES, GameCode
from fantail.money import format_cents

_AMOUNT_PATTERN = re.compile(
    r"(?:nz)?\$?\s*(?P<dollars>(?:\d{1,3}(?:,\d{3}){1,3}|\d{1,12})(?:\.\d{1,6})?)"
    r"\s*(?P<million>m|million)?",
    re.ASCII,
)
_DRAW_ID_PATTERN = re.compile(r"(?P<game>[a-z][a-z -]*?)[ -]*(?P<number>\d{1,9})", re.ASCII)
_DIVIDEND_PATTERN = re.compile(
    r"(?:(?P<game>[^:]+):)?\s*(?P<division>\d{1,2})\s*=(?P<amount>.*)", re.ASCII
)
_SEPARATOR_PATTERN = re.compile(r"[\s,\u2010-\u2015-]+")


def parse_game(text: str) -> GameCode:
    """Accept a game's code or name in any case, such as `main` or `Big Six`."""
    name = " ".join(text.casefold().replace("-", " ").split())
    for game, rules in GAME_RULES.items():
        if name in (game, rules.name.casefold()):
            return game
    raise click.BadParameter(f"Expected one of {', '.join(GameCode)}, received {text!r}.")


def parse_draw_id(text: str) -> str:
    match = _DRAW_ID_PATTERN.fullmatch(text.strip().casefold())
    if match is None:
        raise click.BadParameter(f"Expected a draw id such as main-2201, received {text!r}.")
    return format_draw_id(parse_game(match["game"]), int(match["number"]))


def parse_amount(text: str) -> int:
    """Return the cents in a dollar amount such as `612.50`, `$1,200,000` or `17.5m`."""
    match = _AMOUNT_PATTERN.fullmatch(text.strip().casefold())
    if match is None:
        raise click.BadParameter(
            f"Expected dollars such as 612.50, 1,200,000 or 17.5m, received {text!r}."
        )
    cents = Decimal(match["dollars"].replace(",", "")) * (1_000_000_00 if match["million"] else 100)
    if cents != int(cents):
        raise click.BadParameter(f"Expected at most two decimal places, received {text!r}.")
    return int(cents)


def parse_result_numbers(game: GameCode, arguments: Sequence[str]) -> tuple[int, ...]:
    """Split on spaces, commas and dashes. Each digit of a `target` result is one number."""
    tokens = _SEPARATOR_PATTERN.sub(" ", " ".join(arguments)).split()
    for token in tokens:
        if not re.fullmatch(r"[0-9]{1,9}", token):
            raise click.BadParameter(
                f"Expected a number, received {token!r}.", param_hint="NUMBERS"
            )
    if game == GameCode.TARGET:
        return tuple(int(digit) for digit in "".join(tokens))
    return tuple(int(token) for token in tokens)


def parse_dividends(default_game: GameCode, texts: Sequence[str]) -> dict[GameCode, dict[int, int]]:
    """Parse `[GAME:]DIVISION=DOLLARS` values into game -> division -> amount_cents."""
    dividends: dict[GameCode, dict[int, int]] = {}
    for text in texts:
        match = _DIVIDEND_PATTERN.fullmatch(text.strip())
        if match is None:
            raise click.BadParameter(
                f"Expected [GAME:]DIVISION=DOLLARS such as bonus:2=14500, received {text!r}.",
                param_hint="--dividend",
            )
        game = parse_game(match["game"]) if match["game"] else default_game
        division = int(match["division"])
        official_cents = dividends.setdefault(game, {})
        if division in official_cents:
            raise click.BadParameter(
                f"Division {division} of {game} is already given as "
                f"{format_cents(official_cents[division])}.",
                param_hint="--dividend",
            )
        official_cents[division] = parse_amount(match["amount"])
    return dividends
