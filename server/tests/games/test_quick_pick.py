import pytest

from fantail.games.lines import Line
from fantail.games.quick_pick import complete_lines
from fantail.games.rules import GameCode, GameRuleError

EMPTY_LINES = [Line(())] * 20
# With 2,000 lines, the chance that a fair source omits a number of any pool is below 1e-80.
TICKET_COUNT = 100


def generate_lines(game, with_bonus=False):
    return [
        line for _ in range(TICKET_COUNT) for line in complete_lines(game, EMPTY_LINES, with_bonus)
    ]


@pytest.mark.parametrize(
    ("game", "expected_count"), [(GameCode.MAIN, 6), (GameCode.ORDER, 4), (GameCode.KENO, 10)]
)
def test_lines_are_full_and_have_no_repeats(game, expected_count):
    assert {len(set(line.numbers)) for line in generate_lines(game)} == {expected_count}


@pytest.mark.parametrize(
    ("game", "expected_pool"),
    [
        (GameCode.MAIN, range(1, 41)),
        (GameCode.ORDER, range(1, 41)),
        (GameCode.KENO, range(1, 81)),
        (GameCode.TARGET, range(10)),
    ],
)
def test_numbers_cover_the_pool_exactly(game, expected_pool):
    numbers = {number for line in generate_lines(game) for number in line.numbers}

    assert numbers == set(expected_pool)


def test_bonus_covers_its_pool_exactly():
    lines = generate_lines(GameCode.MAIN, with_bonus=True)

    assert {line.bonus for line in lines} == set(range(1, 11))


def test_target_can_start_with_zero():
    assert any(line.numbers[0] == 0 for line in generate_lines(GameCode.TARGET))


def test_picked_numbers_and_bonus_are_kept():
    (line,) = complete_lines(GameCode.MAIN, [Line((40, 7), 3)], with_bonus=True)

    assert {7, 40} < set(line.numbers)
    assert line.bonus == 3


def test_order_picks_keep_their_positions():
    (line,) = complete_lines(GameCode.ORDER, [Line((40, 7))], with_bonus=False)

    assert line.numbers[:2] == (40, 7)


def test_keno_line_is_filled_to_spots():
    (line,) = complete_lines(GameCode.KENO, [Line((5,))], with_bonus=False, spots=4)

    assert len(line.numbers) == 4


def test_spots_of_a_fixed_length_game_are_refused():
    with pytest.raises(GameRuleError, match="spots"):
        complete_lines(GameCode.MAIN, [Line(())], with_bonus=False, spots=4)


def test_invalid_picks_are_refused():
    with pytest.raises(GameRuleError, match="unique"):
        complete_lines(GameCode.MAIN, [Line((7, 7))], with_bonus=False)
