"""Random lines from the operating system's secure source."""

from collections.abc import Sequence
from secrets import SystemRandom

from fantail.games.lines import Line, validate_lines
from fantail.games.rules import GAME_RULES, GameCode, GameRuleError, GameRules

_secure_random = SystemRandom()


def complete_lines(
    game: GameCode, lines: Sequence[Line], with_bonus: bool, spots: int | None = None
) -> list[Line]:
    """Keep each line's picks and fill the rest. `spots` is a keno line's length, 10 by default."""
    validate_lines(game, lines, with_bonus, allow_partial=True)
    rules = GAME_RULES[game]
    if spots is not None and not rules.min_pick_count <= spots <= rules.pick_count:
        raise GameRuleError("spots", f"A {game} line cannot hold {spots} numbers.")

    pick_count = spots or rules.pick_count
    return [
        Line(
            _complete_numbers(rules, line.numbers, pick_count),
            (line.bonus or _pick_bonus()) if with_bonus else None,
        )
        for line in lines
    ]


def _complete_numbers(rules: GameRules, picks: tuple[int, ...], pick_count: int) -> tuple[int, ...]:
    missing_count = pick_count - len(picks)
    if missing_count <= 0:
        return picks
    pool = range(rules.pool_min, rules.pool_max + 1)
    if rules.allows_repeats:
        added = [_secure_random.choice(pool) for _ in range(missing_count)]
    else:
        added = _secure_random.sample([n for n in pool if n not in picks], missing_count)
    numbers = (*picks, *added)
    return numbers if rules.is_ordered else tuple(sorted(numbers))


def _pick_bonus() -> int:
    rules = GAME_RULES[GameCode.BONUS]
    return _secure_random.randint(rules.pool_min, rules.pool_max)
