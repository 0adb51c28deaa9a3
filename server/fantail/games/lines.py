"""Lines and their validation."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from fantail.games.rules import (
    GAME_RULES,
    MAX_LINE_COUNT,
    TICKET_GAME_CODES,
    GameCode,
    GameRuleError,
    GameRules,
)


class Line(NamedTuple):
    numbers: tuple[int, ...]
    bonus: int | None = None


def validate_numbers(
    rules: GameRules, numbers: Sequence[int], min_count: int, max_count: int, field: str
) -> None:
    if not min_count <= len(numbers) <= max_count:
        expected = max_count if min_count == max_count else f"{min_count} to {max_count}"
        raise GameRuleError(field, f"Expected {expected} numbers, received {len(numbers)}.")
    for number in numbers:
        if not rules.pool_min <= number <= rules.pool_max:
            raise GameRuleError(
                field, f"Number {number} is outside {rules.pool_min} to {rules.pool_max}."
            )
    if not rules.allows_repeats and len(set(numbers)) != len(numbers):
        raise GameRuleError(field, f"Numbers must be unique, received {list(numbers)}.")


def validate_lines(
    game: GameCode, lines: Sequence[Line], with_bonus: bool, *, allow_partial: bool = False
) -> None:
    """Raise GameRuleError unless `lines` make a ticket, or the start of one if `allow_partial`."""
    if game not in TICKET_GAME_CODES:
        raise GameRuleError("game", f"Game {game} is sold as game main with withBonus true.")
    if with_bonus and game != GameCode.MAIN:
        raise GameRuleError("withBonus", f"Game {game} has no add-on.")
    if not 1 <= len(lines) <= MAX_LINE_COUNT:
        raise GameRuleError(
            "lines", f"Expected 1 to {MAX_LINE_COUNT} lines, received {len(lines)}."
        )

    rules = GAME_RULES[game]
    min_count = 0 if allow_partial else rules.min_pick_count
    for index, line in enumerate(lines):
        validate_numbers(rules, line.numbers, min_count, rules.pick_count, f"lines.{index}.numbers")
        if line.bonus is not None or not allow_partial:
            _validate_bonus(line.bonus, with_bonus, f"lines.{index}.bonus")


def _validate_bonus(bonus: int | None, with_bonus: bool, field: str) -> None:
    if with_bonus and bonus is None:
        raise GameRuleError(field, "Required when withBonus is true.")
    if not with_bonus and bonus is not None:
        raise GameRuleError(field, "Not allowed when withBonus is false.")
    if bonus is not None:
        validate_numbers(GAME_RULES[GameCode.BONUS], (bonus,), 1, 1, field)


def pack_lines(lines: Sequence[Line]) -> bytes:
    """Return the stored form: for each line, its number count, its numbers, and its bonus or 0."""
    return b"".join(bytes((len(line.numbers), *line.numbers, line.bonus or 0)) for line in lines)


def unpack_lines(data: bytes) -> list[Line]:
    return [Line(tuple(numbers), bonus or None) for numbers, bonus in iterate_packed_lines(data)]


def iterate_packed_lines(data: bytes) -> Iterator[tuple[bytes, int]]:
    """Yield each line's numbers and its bonus or 0, without the cost of building a Line."""
    offset = 0
    length = len(data)
    while offset < length:
        bonus_offset = offset + 1 + data[offset]
        yield data[offset + 1 : bonus_offset], data[bonus_offset]
        offset = bonus_offset + 1
