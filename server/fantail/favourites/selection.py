"""What a favourite holds, a store code carries and a paper ticket prints."""

from collections.abc import Sequence
from dataclasses import dataclass

from fantail.favourites.print_names import normalise_print_name
from fantail.games.lines import Line, validate_lines
from fantail.games.rules import GameCode, GameRuleError

PRINT_NAME_GAME_CODES = (GameCode.MAIN, GameCode.ORDER)


@dataclass(frozen=True, slots=True)
class Selection:
    game: GameCode
    lines: tuple[Line, ...]
    with_bonus: bool = False
    print_name: str | None = None


def build_selection(
    game: GameCode, lines: Sequence[Line], with_bonus: bool = False, print_name: str | None = None
) -> Selection:
    """Return a valid selection with a normalised name, or raise GameRuleError or PrintNameError."""
    validate_lines(game, lines, with_bonus)
    normalised_name = normalise_print_name(print_name)
    if normalised_name is not None and game not in PRINT_NAME_GAME_CODES:
        raise GameRuleError("printName", f"Tickets for game {game} do not print a name.")
    return Selection(game, tuple(lines), with_bonus, normalised_name)
