"""Hypothesis strategies that generate every valid selection."""

from hypothesis import assume
from hypothesis import strategies as st

from fantail.favourites.print_names import MAX_PRINT_NAME_LENGTH, PrintNameError
from fantail.favourites.selection import PRINT_NAME_GAME_CODES, build_selection
from fantail.games.lines import Line
from fantail.games.rules import GAME_RULES, MAX_LINE_COUNT, TICKET_GAME_CODES, GameCode

NAME_PARTS = st.one_of(
    st.characters(categories=["L", "Nd", "P"]),
    st.sampled_from([" ", "&", "<", "'", "a\u0304", "\u0915\u093f"]),
)
TYPED_NAMES = st.lists(NAME_PARTS, max_size=MAX_PRINT_NAME_LENGTH).map("".join)


def generate_lines(game, with_bonus):
    rules = GAME_RULES[game]
    numbers = st.lists(
        st.integers(rules.pool_min, rules.pool_max),
        min_size=rules.min_pick_count,
        max_size=rules.pick_count,
        unique=not rules.allows_repeats,
    )
    bonus = st.integers(1, GAME_RULES[GameCode.BONUS].pool_max) if with_bonus else st.none()
    return st.builds(Line, numbers.map(tuple), bonus)


@st.composite
def generate_selections(draw):
    game = draw(st.sampled_from(TICKET_GAME_CODES))
    with_bonus = game == GameCode.MAIN and draw(st.booleans())
    line_count = draw(st.integers(1, MAX_LINE_COUNT))
    lines = [draw(generate_lines(game, with_bonus)) for _ in range(line_count)]
    print_name = draw(TYPED_NAMES) if game in PRINT_NAME_GAME_CODES else None
    try:
        return build_selection(game, lines, with_bonus, print_name)
    except PrintNameError:
        return assume(False)
