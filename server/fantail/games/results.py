"""Official results and their validation."""

from dataclasses import dataclass
from functools import cached_property

from fantail.games.lines import validate_numbers
from fantail.games.rules import GAME_RULES, GameCode, GameRuleError


@dataclass(frozen=True)
class DrawResult:
    """`numbers` is in drawn order. Only a `main` result has `extra_ball` and `bonus_ball`."""

    numbers: tuple[int, ...]
    extra_ball: int | None = None
    bonus_ball: int | None = None

    @cached_property
    def number_set(self) -> frozenset[int]:
        return frozenset(self.numbers)


def derive_group_results(game: GameCode, result: DrawResult) -> dict[GameCode, DrawResult]:
    """Validate the result of a leading game and return the result of each game in its group."""
    rules = GAME_RULES[game]
    validate_numbers(rules, result.numbers, rules.result_count, rules.result_count, "result")
    if game != GameCode.MAIN:
        if result.extra_ball is not None or result.bonus_ball is not None:
            raise GameRuleError("result", f"Game {game} has no extra ball and no bonus ball.")
        return {game: result}

    if result.extra_ball is None:
        raise GameRuleError("extraBall", "Required for game main.")
    if result.bonus_ball is None:
        raise GameRuleError("bonusBall", "Required for game main.")
    if result.extra_ball in result.numbers:
        raise GameRuleError("extraBall", f"Number {result.extra_ball} is already in the result.")
    validate_numbers(rules, (result.extra_ball,), 1, 1, "extraBall")
    validate_numbers(GAME_RULES[GameCode.BONUS], (result.bonus_ball,), 1, 1, "bonusBall")
    return {
        GameCode.MAIN: result,
        GameCode.BONUS: DrawResult((result.bonus_ball,)),
        GameCode.ORDER: DrawResult(result.numbers[: GAME_RULES[GameCode.ORDER].result_count]),
    }
