"""What each winning line is paid, and the next jackpot."""

from collections.abc import Mapping
from typing import TypedDict

from fantail.games.divisions import Division
from fantail.games.rules import GAME_RULES, GameCode, GameRuleError, JackpotRules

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
                f"Expected 1 to {MAX_DIVIDEND_CENTS} cents for {game} division {division}, "
                f"received {amount_cents}.",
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
