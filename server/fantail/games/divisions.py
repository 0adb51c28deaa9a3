"""Prize tables."""

from dataclasses import dataclass
from math import comb, perm


@dataclass(frozen=True, slots=True)
class Division:
    """One row of a prize table. `prize_cents` is None for a jackpot."""

    number: int
    prize_cents: int | None
    winning_line_count: int
    possible_line_count: int
    match_count: int | None = None
    with_extra: bool = False
    spots: int | None = None
    min_distance: int | None = None
    max_distance: int | None = None

    @property
    def odds(self) -> float:
        """The N of "1 in N" for one line."""
        return round(self.possible_line_count / self.winning_line_count, 1)


# (match_count, with_extra, winning_line_count, main prize_cents, bonus prize_cents)
_MAIN_ROWS = (
    (6, False, 1, None, None),
    (5, True, 6, 20_000_00, 14_000_00),
    (5, False, 198, 600_00, 650_00),
    (4, True, 495, 55_00, 55_00),
    (4, False, 7_920, 30_00, 28_00),
    (3, True, 10_560, 22_00, 18_00),
    (3, False, 109_120, 2_80, 15_00),
)

MAIN_DIVISIONS = tuple(
    Division(number, prize_cents, line_count, comb(40, 6), match_count, with_extra)
    for number, (match_count, with_extra, line_count, prize_cents, _) in enumerate(_MAIN_ROWS, 1)
)

BONUS_DIVISIONS = tuple(
    Division(number, prize_cents, line_count, comb(40, 6) * 10, match_count, with_extra)
    for number, (match_count, with_extra, line_count, _, prize_cents) in enumerate(_MAIN_ROWS, 1)
)

ORDER_DIVISIONS = (
    Division(1, None, 1, perm(40, 4), match_count=4),
    Division(2, 700_00, 144, perm(40, 4), match_count=3),
    Division(3, 70_00, 7_998, perm(40, 4), match_count=2),
    Division(4, 1_00, 202_904, perm(40, 4), match_count=1),
)

TARGET_NUMBER_COUNT = 1_000_000

TARGET_DIVISIONS = (
    Division(1, None, 1, TARGET_NUMBER_COUNT, min_distance=0, max_distance=0),
    Division(2, 10_000_00, 10, TARGET_NUMBER_COUNT, min_distance=1, max_distance=5),
    Division(3, 500_00, 90, TARGET_NUMBER_COUNT, min_distance=6, max_distance=50),
    Division(4, 100_00, 900, TARGET_NUMBER_COUNT, min_distance=51, max_distance=500),
    Division(5, 25_00, 9_000, TARGET_NUMBER_COUNT, min_distance=501, max_distance=5_000),
    Division(6, 2_00, 90_000, TARGET_NUMBER_COUNT, min_distance=5_001, max_distance=50_000),
)

# spots -> match_count -> prize in dollars. Stored draws refer to these rows by position.
_KENO_PRIZE_DOLLARS = {
    10: {10: 250_000, 9: 20_000, 8: 500, 7: 50, 6: 5, 5: 2, 0: 3},
    9: {9: 50_000, 8: 2_000, 7: 200, 6: 10, 5: 3, 4: 2},
    8: {8: 10_000, 7: 500, 6: 100, 5: 4, 4: 2},
    7: {7: 4_000, 6: 500, 5: 4, 4: 2},
    6: {6: 1_000, 5: 40, 4: 3, 3: 2},
    5: {5: 300, 4: 20, 3: 2},
    4: {4: 150, 3: 3},
    3: {3: 20, 2: 2},
    2: {2: 10},
    1: {1: 2},
}
_KENO_ROWS = [
    (spots, match_count, dollars)
    for spots, prizes in _KENO_PRIZE_DOLLARS.items()
    for match_count, dollars in prizes.items()
]

KENO_DIVISIONS = tuple(
    Division(
        number,
        dollars * 100,
        comb(20, match_count) * comb(60, spots - match_count),
        comb(80, spots),
        match_count,
        spots=spots,
    )
    for number, (spots, match_count, dollars) in enumerate(_KENO_ROWS, 1)
)
