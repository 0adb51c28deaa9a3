import pytest

from fantail.games.dividends import calculate_dividends, calculate_next_jackpot
from fantail.games.rules import GAME_RULES, GameCode

# Keno's division 1 is 10 of 10, at $250,000, and its division 2 is 9 of 10, at $20,000.
KENO_TOP_DIVISION = 1


def calculate_amounts(game, winner_counts, jackpot_cents=None, official_cents=None):
    dividends = calculate_dividends(game, jackpot_cents, winner_counts, official_cents or {})
    return [dividend["amount_cents"] for dividend in dividends]


@pytest.mark.parametrize(
    ("game", "expected_cents"),
    [
        (GameCode.MAIN, [20_000_00, 600_00, 55_00, 30_00, 22_00, 2_80]),
        (GameCode.BONUS, [14_000_00, 650_00, 55_00, 28_00, 18_00, 15_00]),
        (GameCode.ORDER, [700_00, 70_00, 1_00]),
        (GameCode.TARGET, [10_000_00, 500_00, 100_00, 25_00, 2_00]),
    ],
)
def test_fixed_divisions_pay_the_prize_table(game, expected_cents):
    assert calculate_amounts(game, {}, jackpot_cents=1)[1:] == expected_cents


def test_shared_jackpot_is_rounded_down():
    assert calculate_amounts(GameCode.MAIN, {1: 6}, jackpot_cents=1_000_000_00)[0] == 166_666_66


def test_jackpot_without_winners_shows_its_full_amount():
    assert calculate_amounts(GameCode.MAIN, {}, jackpot_cents=1_000_000_00)[0] == 1_000_000_00


def test_official_dividend_replaces_only_its_division():
    amounts = calculate_amounts(GameCode.ORDER, {}, jackpot_cents=1, official_cents={2: 612_50})

    assert amounts[1:] == [612_50, 70_00, 1_00]


@pytest.mark.parametrize(
    ("winner_count", "expected_cents"), [(4, 250_000_00), (5, 200_000_00), (7, 142_857_14)]
)
def test_keno_division_pays_at_most_one_million(winner_count, expected_cents):
    assert calculate_amounts(GameCode.KENO, {KENO_TOP_DIVISION: winner_count})[0] == expected_cents


def test_keno_cap_leaves_other_divisions_unchanged():
    assert calculate_amounts(GameCode.KENO, {KENO_TOP_DIVISION: 7, 2: 3})[1] == 20_000_00


def test_keno_cap_applies_to_an_official_dividend():
    amounts = calculate_amounts(GameCode.KENO, {1: 3}, official_cents={1: 600_000_00})

    assert amounts[0] == 333_333_33


def test_other_games_have_no_division_cap():
    assert calculate_amounts(GameCode.MAIN, {2: 100}, jackpot_cents=1)[1] == 20_000_00


@pytest.mark.parametrize(
    ("game", "jackpot_cents", "expected_cents"),
    [
        (GameCode.MAIN, 1_000_000_00, 1_000_000_00),
        (GameCode.BONUS, 4_000_000_00, 5_000_000_00),
        (GameCode.BONUS, 49_500_000_00, 50_000_000_00),
        (GameCode.ORDER, 200_000_00, 300_000_00),
        (GameCode.ORDER, 1_500_000_00, 1_500_000_00),
        (GameCode.TARGET, 100_000_00, 110_000_00),
        (GameCode.TARGET, 400_000_00, 400_000_00),
    ],
)
def test_jackpot_without_winners_rolls_over_up_to_its_cap(game, jackpot_cents, expected_cents):
    assert calculate_next_jackpot(GAME_RULES[game].jackpot, jackpot_cents, 0) == expected_cents
