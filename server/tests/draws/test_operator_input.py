import click
import pytest

from fantail.draws.operator_input import parse_amount, parse_draw_id, parse_result_numbers
from fantail.games.rules import GameCode


@pytest.mark.parametrize(
    ("text", "expected_cents"),
    [
        ("612", 612_00),
        ("612.5", 612_50),
        ("0.29", 29),
        (" $1,200,000 ", 1_200_000_00),
        ("NZ$20", 20_00),
        ("17m", 17_000_000_00),
        ("$17.25 Million", 17_250_000_00),
    ],
)
def test_amount_is_parsed(text, expected_cents):
    assert parse_amount(text) == expected_cents


@pytest.mark.parametrize("text", ["", "$", "-5", "1e6", "NaN", "12,50", "1.000.000", "2.805", "٣"])
def test_ambiguous_amount_is_refused(text):
    with pytest.raises(click.BadParameter):
        parse_amount(text)


@pytest.mark.parametrize("text", ["main-2201", " MAIN 2201", "main2201", "Big Six 2201"])
def test_draw_id_is_normalised(text):
    assert parse_draw_id(text) == "main-2201"


@pytest.mark.parametrize("text", ["2201", "main", "bingo-1", "main-99999999999"])
def test_malformed_draw_id_is_refused(text):
    with pytest.raises(click.BadParameter):
        parse_draw_id(text)


@pytest.mark.parametrize("arguments", [["22", "3", "40"], ["22,", "03,", "40"], ["22-3-40"]])
def test_numbers_are_split_on_any_separator(arguments):
    assert parse_result_numbers(GameCode.MAIN, arguments) == (22, 3, 40)


@pytest.mark.parametrize("arguments", [["004198"], ["004", "198"], ["0,0,4,1,9,8"]])
def test_target_is_split_into_digits(arguments):
    assert parse_result_numbers(GameCode.TARGET, arguments) == (0, 0, 4, 1, 9, 8)
