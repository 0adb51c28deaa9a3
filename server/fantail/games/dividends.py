"""What each winning line is paid, and the next jackpot."""

from collections.abc import Mapping
from typing import TypedDict

from fantail.games.divisions import Division
from fantail.games.rules import GAME_RULES, GameCode, GameRuleError, JackpotRules
from fantail.money import format_cents

MAX_DIVIDEND_CENTS = 1_000_000_00


class Dividend(TypedDict):
    division: int
    amount_cents: int
    winners: int


def validate_official_dividends(game: GameCode, official_cents: Mapping[int, int]) -> None:
    fixed_divisions = [d.number for d in GAME_RULES[game].divisions if d.prize_cents is not None]
    for division, amount_cents in official_cents.items():
        if division not in fixed_divisions:
            raise GameRuleError(
                "dividends",
                f"Game {game} takes official dividends for divisions {fixed_divisions[0]} to "
                f"{fixed_divisions[-1]}, received {division}.",
            )
        if not 1 <= amount_cents <= MAX_DIVIDEND_CENTS:
            raise GameRuleError(
                "dividends",
                f"Expected $0.01 to {format_cents(MAX_DIVIDEND_CENTS)} for {game} division "
                f"{division}, received {format_cents(amount_cents)}.",
            )


def validate_jackpot(game: GameCode, jackpot_cents: int) -> None:
    rules = GAME_RULES[game].jackpot
    if rules is None:
        raise GameRuleError("jackpot", f"Game {game} has no jackpot.")
    if not rules.start_cents <= jackpot_cents <= rules.cap_cents:
        raise GameRuleError(
            "jackpot",
            f"Expected {format_cents(rules.start_cents)} to {format_cents(rules.cap_cents)} "
            f"for game {game}, received {format_cents(jackpot_cents)}.",
        )


def calculate_dividends(
    game: GameCode,
    jackpot_cents: int | None,
    winner_counts: Mapping[int, int],
    official_cents: Mapping[int, int],
) -> list[Dividend]:
    """Return each division's prize for one line. Both mappings are keyed by division number."""
    rules = GAME_RULES[game]
    dividends = []
    for division in rules.divisions:
        winner_count = winner_counts.get(division.number, 0)
        amount_cents = _calculate_amount(division, jackpot_cents, winner_count, official_cents)
        if rules.division_cap_cents and amount_cents * winner_count > rules.division_cap_cents:
            amount_cents = rules.division_cap_cents // winner_count
        dividends.append(
            Dividend(division=division.number, amount_cents=amount_cents, winners=winner_count)
        )
    return dividends


def _calculate_amount(
    division: Division,
    jackpot_cents: int | None,
    winner_count: int,
    official_cents: Mapping[int, int],
) -> int:
    if division.prize_cents is not None:
        return official_cents.get(division.number, division.prize_cents)
    if jackpot_cents is None:
        raise ValueError(f"jackpot_cents is required for division {division.number}.")
    return jackpot_cents // max(winner_count, 1)


def calculate_next_jackpot(rules: JackpotRules, jackpot_cents: int, winner_count: int) -> int:
    if winner_count:
        return rules.start_cents
    return min(jackpot_cents + rules.rollover_cents, rules.cap_cents)
