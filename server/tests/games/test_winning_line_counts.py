"""Enumerates every line against one result and compares with the published counts."""

from collections import Counter
from itertools import combinations, permutations, product

import pytest

from fantail.games.lines import Line
from fantail.games.matching import find_prize_division
from fantail.games.results import DrawResult
from fantail.games.rules import GAME_RULES, GameCode

pytestmark = pytest.mark.exhaustive


def count_divisions(game, all_numbers, result):
    counts = Counter(find_prize_division(game, Line(numbers), result) for numbers in all_numbers)
    return [counts[division.number] for division in GAME_RULES[game].divisions]


def test_main_counts():
    result = DrawResult((22, 3, 40, 14, 31, 9), extra_ball=18, bonus_ball=7)

    counts = count_divisions(GameCode.MAIN, combinations(range(1, 41), 6), result)

    assert counts == [1, 6, 198, 495, 7_920, 10_560, 109_120]


def test_order_counts():
    result = DrawResult((22, 3, 40, 14))

    counts = count_divisions(GameCode.ORDER, permutations(range(1, 41), 4), result)

    assert counts == [1, 144, 7_998, 202_904]


def test_target_counts():
    result = DrawResult((0, 0, 0, 0, 0, 2))

    counts = count_divisions(GameCode.TARGET, product(range(10), repeat=6), result)

    assert counts == [1, 10, 90, 900, 9_000, 90_000]
