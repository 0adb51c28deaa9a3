"""Comparison of a line with a result. `game` is always a ticket's game, never `bonus`."""

from collections.abc import Callable, Iterator, Sequence
from operator import eq

from fantail.games import divisions
from fantail.games.lines import Line, iterate_packed_lines
from fantail.games.results import DrawResult
from fantail.games.rules import GAME_RULES, GameCode

_MAIN_DIVISION_NUMBERS = {(d.match_count, d.with_extra): d.number for d in divisions.MAIN_DIVISIONS}
_ORDER_DIVISION_NUMBERS = {d.match_count: d.number for d in divisions.ORDER_DIVISIONS}
_KENO_DIVISION_NUMBERS = {(d.spots, d.match_count): d.number for d in divisions.KENO_DIVISIONS}


def find_prize_division(game: GameCode, line: Line, result: DrawResult) -> int | None:
    """Return the best division that `line` wins, or None."""
    return _DIVISION_FINDERS[game](line.numbers, result)


def find_winning_lines(
    game: GameCode, packed_lines: bytes, result: DrawResult
) -> Iterator[tuple[int, int, bool]]:
    """Yield the index, the division and `is_bonus_matched` of each line that wins."""
    find_division = _DIVISION_FINDERS[game]
    for line_index, (numbers, bonus) in enumerate(iterate_packed_lines(packed_lines)):
        division = find_division(numbers, result)
        if division is not None:
            yield line_index, division, is_bonus_matched(bonus, result)


def is_bonus_matched(bonus: int | None, result: DrawResult) -> bool:
    """A winning `main` line whose bonus matches also wins the same division of `bonus`."""
    return bonus is not None and bonus == result.bonus_ball


def find_matched_indexes(game: GameCode, line: Line, result: DrawResult) -> list[int]:
    """Return the indexes in `line.numbers` that match: by position in an ordered game."""
    if GAME_RULES[game].is_ordered:
        return [i for i, number in enumerate(line.numbers) if number == result.numbers[i]]
    return [i for i, number in enumerate(line.numbers) if number in result.number_set]


def calculate_target_distance(digits: Sequence[int], result: DrawResult) -> int:
    """Return the distance on a ring of numbers, where 999999 and 000000 are 1 apart."""
    difference = abs(_join_digits(digits) - _join_digits(result.numbers))
    return min(difference, divisions.TARGET_NUMBER_COUNT - difference)


def _join_digits(digits: Sequence[int]) -> int:
    value = 0
    for digit in digits:
        value = value * 10 + digit
    return value


def _find_main_division(numbers: Sequence[int], result: DrawResult) -> int | None:
    match_count = len(result.number_set.intersection(numbers))
    return _MAIN_DIVISION_NUMBERS.get((match_count, result.extra_ball in numbers))


def _find_order_division(numbers: Sequence[int], result: DrawResult) -> int | None:
    return _ORDER_DIVISION_NUMBERS.get(sum(map(eq, numbers, result.numbers)))


def _find_keno_division(numbers: Sequence[int], result: DrawResult) -> int | None:
    match_count = len(result.number_set.intersection(numbers))
    return _KENO_DIVISION_NUMBERS.get((len(numbers), match_count))


def _find_target_division(numbers: Sequence[int], result: DrawResult) -> int | None:
    distance = calculate_target_distance(numbers, result)
    for division in divisions.TARGET_DIVISIONS:
        if division.max_distance is not None and distance <= division.max_distance:
            return division.number
    return None


_DIVISION_FINDERS: dict[GameCode, Callable[[Sequence[int], DrawResult], int | None]] = {
    GameCode.MAIN: _find_main_division,
    GameCode.ORDER: _find_order_division,
    GameCode.KENO: _find_keno_division,
    GameCode.TARGET: _find_target_division,
}
