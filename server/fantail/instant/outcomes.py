"""Picks a prize, then a layout that shows it. No layout is preferred for being close to a win."""

from collections import Counter
from enum import StrEnum
from random import Random
from typing import TypedDict

from fantail.instant.games import InstantGame, Mechanic, Wheels

CELL_COUNT = 9
MATCH_COUNT = 3


class Symbol(StrEnum):
    AMOUNT = "amount"
    COIN = "coin"
    JANDAL = "jandal"
    STARFISH = "starfish"
    SCALLOP = "scallop"
    KINA = "kina"
    CRAB = "crab"


LOSING_SYMBOLS = (Symbol.JANDAL, Symbol.STARFISH, Symbol.SCALLOP, Symbol.KINA, Symbol.CRAB)


class Cell(TypedDict):
    symbol: Symbol
    amount_cents: int | None
    is_winning: bool


class Outcome(TypedDict):
    """A wheel game has a stop for each spin and no cells; the other games have only cells."""

    cells: list[Cell]
    stops: list[int]


def pick_prize(game: InstantGame, random: Random) -> int:
    """Return the prize in cents of one uniformly chosen outcome, or 0 if it loses."""
    outcome_index = random.randrange(game.outcome_count)
    for tier in game.prize_table:
        if outcome_index < tier.winning_count:
            return tier.prize_cents
        outcome_index -= tier.winning_count
    return 0


def generate_outcome(game: InstantGame, prize_cents: int, random: Random) -> Outcome:
    if prize_cents != 0 and prize_cents not in game.prize_amounts:
        raise ValueError(f"prize_cents {prize_cents} is not in the prize table of {game.id}.")
    if game.wheels is not None:
        return {"cells": [], "stops": _generate_stops(game.wheels, prize_cents, random)}

    if game.mechanic == Mechanic.MATCH:
        cells = _generate_match_cells(game, prize_cents, random)
    else:
        cells = _generate_scratch_cells(game, prize_cents, random)
    random.shuffle(cells)
    return {"cells": cells, "stops": []}


def _generate_stops(wheels: Wheels, prize_cents: int, random: Random) -> list[int]:
    return random.choice([stops for stops, cents in wheels.list_spins() if cents == prize_cents])


def _generate_match_cells(game: InstantGame, prize_cents: int, random: Random) -> list[Cell]:
    winning_amounts = [prize_cents] * MATCH_COUNT if prize_cents else []
    other_amounts = [cents for cents in game.prize_amounts if cents != prize_cents]
    # Rejection sampling is uniform over the layouts that have no further match.
    while True:
        amounts = [random.choice(other_amounts) for _ in range(CELL_COUNT - len(winning_amounts))]
        if max(Counter(amounts).values()) < MATCH_COUNT:
            break
    return [
        Cell(symbol=Symbol.AMOUNT, amount_cents=cents, is_winning=cents == prize_cents)
        for cents in winning_amounts + amounts
    ]


def _generate_scratch_cells(game: InstantGame, prize_cents: int, random: Random) -> list[Cell]:
    """A losing cell has no amount, so the card never shows a prize that was not won."""
    coin_amounts = [prize_cents] if prize_cents else []
    if prize_cents // 2 in game.prize_amounts:
        coin_amounts = random.choice([coin_amounts, [prize_cents // 2] * 2])
    coins = [
        Cell(symbol=Symbol.COIN, amount_cents=cents, is_winning=True) for cents in coin_amounts
    ]
    # At most two of each symbol, since three alike would read as a match.
    symbols = random.sample(LOSING_SYMBOLS * 2, CELL_COUNT - len(coins))
    return coins + [Cell(symbol=symbol, amount_cents=None, is_winning=False) for symbol in symbols]
