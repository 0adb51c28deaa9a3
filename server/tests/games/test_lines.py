import pytest
from hypothesis import given
from hypothesis import strategies as st

from fantail.games.lines import Line, pack_lines, unpack_lines, validate_lines
from fantail.games.rules import GameCode, GameRuleError

MAIN_NUMBERS = (1, 2, 3, 4, 5, 40)


def find_refused_field(game, lines, with_bonus=False):
    try:
        validate_lines(game, lines, with_bonus)
    except GameRuleError as error:
        return error.field
    return None


@pytest.mark.parametrize(
    ("game", "numbers"),
    [
        (GameCode.MAIN, MAIN_NUMBERS),
        (GameCode.ORDER, (40, 1, 7, 3)),
        (GameCode.KENO, (80,)),
        (GameCode.KENO, tuple(range(1, 11))),
        (GameCode.TARGET, (0, 0, 0, 0, 0, 0)),
        (GameCode.TARGET, (9, 9, 9, 9, 9, 9)),
    ],
)
def test_valid_line_is_accepted(game, numbers):
    assert find_refused_field(game, [Line(numbers)]) is None


@pytest.mark.parametrize(
    ("game", "numbers"),
    [
        (GameCode.MAIN, (1, 2, 3, 4, 5)),
        (GameCode.MAIN, (1, 2, 3, 4, 5, 6, 7)),
        (GameCode.MAIN, (0, 2, 3, 4, 5, 6)),
        (GameCode.MAIN, (1, 2, 3, 4, 5, 41)),
        (GameCode.MAIN, (1, 1, 3, 4, 5, 6)),
        (GameCode.ORDER, (1, 2, 3)),
        (GameCode.ORDER, (1, 2, 3, 1)),
        (GameCode.KENO, ()),
        (GameCode.KENO, (81,)),
        (GameCode.KENO, tuple(range(1, 12))),
        (GameCode.TARGET, (1, 2, 3, 4, 5)),
        (GameCode.TARGET, (1, 2, 3, 4, 5, 10)),
    ],
)
def test_invalid_numbers_are_refused(game, numbers):
    assert find_refused_field(game, [Line(numbers)]) == "lines.0.numbers"


def test_refusal_names_the_index_of_the_line():
    assert find_refused_field(GameCode.MAIN, [Line(MAIN_NUMBERS), Line((1,))]) == "lines.1.numbers"


@pytest.mark.parametrize(
    ("line_count", "expected_field"), [(0, "lines"), (1, None), (20, None), (21, "lines")]
)
def test_ticket_holds_one_to_twenty_lines(line_count, expected_field):
    assert find_refused_field(GameCode.MAIN, [Line(MAIN_NUMBERS)] * line_count) == expected_field


@pytest.mark.parametrize("bonus", [None, 0, 11])
def test_add_on_needs_a_bonus_from_one_to_ten(bonus):
    lines = [Line(MAIN_NUMBERS, bonus)]

    assert find_refused_field(GameCode.MAIN, lines, with_bonus=True) == "lines.0.bonus"


def test_bonus_without_the_add_on_is_refused():
    assert find_refused_field(GameCode.MAIN, [Line(MAIN_NUMBERS, 7)]) == "lines.0.bonus"


def test_only_main_has_the_add_on():
    assert find_refused_field(GameCode.KENO, [Line((1,), 7)], with_bonus=True) == "withBonus"


def test_bonus_has_no_ticket_of_its_own():
    assert find_refused_field(GameCode.BONUS, [Line((7,))]) == "game"


@given(
    st.lists(
        st.builds(
            Line,
            st.lists(st.integers(0, 80), min_size=1, max_size=10).map(tuple),
            st.none() | st.integers(1, 10),
        ),
        max_size=20,
    )
)
def test_packed_lines_unpack_unchanged(lines):
    assert unpack_lines(pack_lines(lines)) == lines
