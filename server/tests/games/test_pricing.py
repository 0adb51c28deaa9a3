import pytest

from fantail.games.pricing import calculate_ticket_cost
from fantail.games.rules import GameCode


@pytest.mark.parametrize(
    ("game", "expected_cents"),
    [(GameCode.MAIN, 70), (GameCode.ORDER, 1_00), (GameCode.KENO, 1_00), (GameCode.TARGET, 2_00)],
)
def test_price_of_one_line(game, expected_cents):
    assert calculate_ticket_cost(game, line_count=1, with_bonus=False) == expected_cents


def test_cost_is_lines_times_draws():
    assert calculate_ticket_cost(GameCode.MAIN, 3, with_bonus=False, draw_count=5) == 10_50


def test_add_on_is_charged_for_each_line_and_draw():
    assert calculate_ticket_cost(GameCode.MAIN, 20, with_bonus=True, draw_count=10) == 300_00
