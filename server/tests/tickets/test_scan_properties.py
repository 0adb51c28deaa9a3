"""Sells, draws, settles and scans generated tickets, and compares with `naive_prizes`."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.draws import run_draw
from fantail.draws.queries import find_draw_on_sale
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode, get_draw_group
from tests.factories import create_paper_ticket
from tests.tickets.naive_prizes import calculate_line_prizes
from tests.tickets.scan_helpers import scan_ticket

BAND_EDGES = (0, 1, 5, 6, 50, 51, 500, 501, 5_000, 5_001, 50_000, 50_001, 500_000)


def split_digits(number):
    return tuple(map(int, f"{number % 1_000_000:06}"))


def generate_result(game, random):
    if game == GameCode.KENO:
        return DrawResult(tuple(random.sample(range(1, 81), 20)))
    if game == GameCode.TARGET:
        # Numbers near zero exercise the wrap from 999999 to 000000.
        return DrawResult(
            split_digits(random.choice((random.randint(-9, 9), random.getrandbits(20))))
        )
    *numbers, extra_ball = random.sample(range(1, 41), 7)
    return DrawResult(tuple(numbers), extra_ball, random.randint(1, 10))


def pick_numbers(random, drawn_numbers, pool_max, pick_count):
    """Every number of matches is equally likely; a uniform pick would rarely win."""
    matches = random.sample(drawn_numbers, random.randint(0, pick_count))
    other_numbers = [number for number in range(1, pool_max + 1) if number not in drawn_numbers]
    return tuple(matches + random.sample(other_numbers, pick_count - len(matches)))


def generate_line(game, result, with_bonus, random):
    if game == GameCode.MAIN:
        bonus = random.choice((result.bonus_ball, random.randint(1, 10))) if with_bonus else None
        return Line(pick_numbers(random, (*result.numbers, result.extra_ball), 40, 6), bonus)
    if game == GameCode.KENO:
        return Line(pick_numbers(random, result.numbers, 80, random.randint(1, 10)))
    if game == GameCode.TARGET:
        target = int("".join(map(str, result.numbers)))
        return Line(split_digits(target + random.choice(BAND_EDGES) * random.choice((-1, 1))))
    # The positions that are not kept take the other drawn numbers, mostly in a wrong position.
    kept = {index: result.numbers[index] for index in random.sample(range(4), random.randint(0, 4))}
    others = random.sample([n for n in result.numbers if n not in kept.values()], 4 - len(kept))
    return Line(tuple(kept.get(index) or others.pop() for index in range(4)))


def generate_lines(game, results, with_bonus, random):
    line_count = random.randint(1, 20)
    return [
        generate_line(game, random.choice(results), with_bonus, random) for _ in range(line_count)
    ]


@pytest.mark.parametrize(
    ("game", "with_bonus"),
    [
        (GameCode.MAIN, False),
        (GameCode.MAIN, True),
        (GameCode.ORDER, False),
        (GameCode.KENO, False),
        (GameCode.TARGET, False),
    ],
)
# Each example plays its own draws, so examples can share the database.
@settings(max_examples=10, deadline=None, suppress_health_check=list(HealthCheck))
@given(draw_count=st.integers(1, 2), random=st.randoms(use_true_random=True))
def test_scan_prizes_equal_the_naive_calculation(
    client, terminal, game, with_bonus, draw_count, random
):
    results = [generate_result(game, random) for _ in range(draw_count)]
    tickets = [
        create_paper_ticket(
            terminal, generate_lines(game, results, with_bonus, random), game, draw_count
        )
        for _ in range(3)
    ]
    lines = [line for ticket in tickets for line in ticket.lines]
    expected_prizes = []
    for result in results:
        games = get_draw_group(game)
        jackpots = {code.value: find_draw_on_sale(code).jackpot_cents for code in games}
        expected_prizes.append(calculate_line_prizes(game.value, lines, result, jackpots))
        run_draw(games[0], result)

    scans = [scan_ticket(client, ticket) for ticket in tickets]

    assert [
        [line["prizeCents"] for scan in scans for line in scan["draws"][draw_index]["lines"]]
        for draw_index in range(draw_count)
    ] == expected_prizes
    for scan in scans:
        total_cents = sum(line["prizeCents"] for draw in scan["draws"] for line in draw["lines"])
        expected_outcome = "winner" if total_cents else "not_winner"
        assert (scan["outcome"], scan["prizeCents"]) == (expected_outcome, total_cents)
