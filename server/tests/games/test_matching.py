import pytest

from fantail.games.lines import Line
from fantail.games.matching import (
    calculate_target_distance,
    find_matched_indexes,
    find_prize_division,
    is_bonus_matched,
)
from fantail.games.results import DrawResult
from fantail.games.rules import GAME_RULES, GameCode
from tests.factories import MAIN_RESULT, split_digits

ORDER_RESULT = DrawResult((22, 3, 40, 14))
KENO_RESULT = DrawResult(tuple(range(1, 21)))
# spots -> match_count -> prize in dollars, as docs/game-rules.md publishes it.
KENO_PRIZE_DOLLARS = {
    1: {1: 2},
    2: {2: 10},
    3: {2: 2, 3: 20},
    4: {3: 3, 4: 150},
    5: {3: 2, 4: 20, 5: 300},
    6: {3: 2, 4: 3, 5: 40, 6: 1_000},
    7: {4: 2, 5: 4, 6: 500, 7: 4_000},
    8: {4: 2, 5: 4, 6: 100, 7: 500, 8: 10_000},
    9: {4: 2, 5: 3, 6: 10, 7: 200, 8: 2_000, 9: 50_000},
    10: {0: 3, 5: 2, 6: 5, 7: 50, 8: 500, 9: 20_000, 10: 250_000},
}


def find_keno_prize_cents(spots, match_count):
    line = Line((*range(1, match_count + 1), *range(21, 21 + spots - match_count)))
    division = find_prize_division(GameCode.KENO, line, KENO_RESULT)
    return 0 if division is None else GAME_RULES[GameCode.KENO].divisions[division - 1].prize_cents


@pytest.mark.parametrize(
    ("numbers", "expected_division"),
    [
        ((3, 9, 14, 22, 31, 40), 1),
        ((3, 9, 14, 22, 31, 18), 2),
        ((3, 9, 14, 22, 31, 1), 3),
        ((3, 9, 14, 22, 18, 1), 4),
        ((3, 9, 14, 22, 2, 1), 5),
        ((3, 9, 14, 18, 2, 1), 6),
        ((3, 9, 14, 4, 2, 1), 7),
        ((3, 9, 18, 4, 2, 1), None),
    ],
)
def test_main_division(numbers, expected_division):
    assert find_prize_division(GameCode.MAIN, Line(numbers), MAIN_RESULT) == expected_division


def test_bonus_ball_is_not_the_extra_ball():
    line = Line((3, 9, 14, 7, 2, 1), bonus=7)

    assert find_prize_division(GameCode.MAIN, line, MAIN_RESULT) == 7


@pytest.mark.parametrize(("bonus", "expected"), [(7, True), (8, False), (None, False)])
def test_bonus_match(bonus, expected):
    assert is_bonus_matched(bonus, MAIN_RESULT) is expected


@pytest.mark.parametrize(
    ("numbers", "expected_division"),
    [
        ((22, 3, 40, 14), 1),
        ((1, 3, 40, 14), 2),
        ((22, 40, 3, 14), 3),
        ((1, 2, 4, 14), 4),
        ((14, 40, 3, 22), None),
    ],
)
def test_order_division_counts_positions(numbers, expected_division):
    assert find_prize_division(GameCode.ORDER, Line(numbers), ORDER_RESULT) == expected_division


def test_main_indexes_ignore_order():
    line = Line((3, 11, 14, 18, 33, 40))

    assert find_matched_indexes(GameCode.MAIN, line, MAIN_RESULT) == [0, 2, 5]


def test_order_indexes_need_the_position():
    assert find_matched_indexes(GameCode.ORDER, Line((22, 40, 3, 14)), ORDER_RESULT) == [0, 3]


@pytest.mark.parametrize(("spots", "prize_dollars"), KENO_PRIZE_DOLLARS.items())
def test_keno_prize_for_each_match_count(spots, prize_dollars):
    prizes = [find_keno_prize_cents(spots, match_count) for match_count in range(spots + 1)]

    assert prizes == [prize_dollars.get(count, 0) * 100 for count in range(spots + 1)]


@pytest.mark.parametrize(
    ("pick", "result", "expected_distance"),
    [
        ("999999", "000000", 1),
        ("000000", "999999", 1),
        ("999950", "000050", 100),
        ("000042", "000042", 0),
        ("000042", "420000", 419_958),
        ("000000", "500000", 500_000),
    ],
)
def test_target_distance_is_measured_on_a_ring(pick, result, expected_distance):
    distance = calculate_target_distance(split_digits(pick), DrawResult(split_digits(result)))

    assert distance == expected_distance


@pytest.mark.parametrize(
    ("distance", "expected_division"),
    [(0, 1), (1, 2), (5, 2), (6, 3), (50, 3), (51, 4), (500, 4), (501, 5), (5_000, 5)]
    + [(5_001, 6), (50_000, 6), (50_001, None)],
)
def test_target_division_boundaries(distance, expected_division):
    line, result = Line(split_digits(f"{distance:06}")), DrawResult(split_digits("000000"))

    assert find_prize_division(GameCode.TARGET, line, result) == expected_division
