"""The published price and prize table of each instant game."""

from collections import Counter
from dataclasses import dataclass
from enum import StrEnum
from fractions import Fraction


class InstantGameId(StrEnum):
    SOUTHERN_CROSS = "southern-cross"
    PAUA_SHELLS = "paua-shells"
    GOLDEN_BAY = "golden-bay"


class Mechanic(StrEnum):
    WHEEL = "wheel"
    MATCH = "match"
    SCRATCH = "scratch"


@dataclass(frozen=True)
class PrizeTier:
    """`prize_cents` is paid by `winning_count` of a game's equally likely outcomes."""

    prize_cents: int
    winning_count: int


@dataclass(frozen=True)
class Wheels:
    """Prizes in cents of equal segments, clockwise. Stopping on `star_index` spins `star`."""

    main: tuple[int, ...]
    star_index: int
    star: tuple[int, ...]

    def list_spins(self) -> list[tuple[list[int], int]]:
        """Return the stops and the prize of every equally likely pair of segments."""
        return [
            ([main_index, star_index], star_cents)
            if main_index == self.star_index
            else ([main_index], main_cents)
            for main_index, main_cents in enumerate(self.main)
            for star_index, star_cents in enumerate(self.star)
        ]


@dataclass(frozen=True)
class InstantGame:
    id: InstantGameId
    name: str
    mechanic: Mechanic
    price_cents: int
    outcome_count: int
    prize_table: tuple[PrizeTier, ...]
    wheels: Wheels | None = None

    @property
    def prize_amounts(self) -> list[int]:
        return [tier.prize_cents for tier in self.prize_table]

    @property
    def top_prize_cents(self) -> int:
        return max(self.prize_amounts)

    @property
    def overall_odds(self) -> Fraction:
        """The N of "1 in N plays wins a prize"."""
        return Fraction(self.outcome_count, sum(tier.winning_count for tier in self.prize_table))

    @property
    def return_to_player(self) -> Fraction:
        total_cents = sum(tier.prize_cents * tier.winning_count for tier in self.prize_table)
        return Fraction(total_cents, self.price_cents * self.outcome_count)


def _convert_to_cents(*dollar_amounts: int) -> tuple[int, ...]:
    return tuple(dollars * 100 for dollars in dollar_amounts)


def _build_wheel_table(wheels: Wheels) -> tuple[PrizeTier, ...]:
    """Derive the table from the segments, so that the drawn wheel cannot misstate the odds."""
    counts = Counter(prize_cents for _, prize_cents in wheels.list_spins() if prize_cents > 0)
    return tuple(PrizeTier(*entry) for entry in sorted(counts.items(), reverse=True))


_WHEELS = Wheels(
    main=_convert_to_cents(0, 0, 1, 0, 0, 0, 2, 0, 0, 0, 1, 0, 0, 0, 2, 0, 0, 0, 1, 0, 0, 0, 0, 0),
    star_index=22,
    star=_convert_to_cents(100, 3, 4, 5, 4, 3, 4, 5, 4, 3, 10, 3, 4, 5, 4, 3, 4, 5, 4, 3),
)

_GAMES = (
    InstantGame(
        id=InstantGameId.PAUA_SHELLS,
        name="Pāua Shells",
        mechanic=Mechanic.MATCH,
        price_cents=2_00,
        outcome_count=1_000_000,
        prize_table=(
            PrizeTier(5_000_00, 4),
            PrizeTier(500_00, 100),
            PrizeTier(100_00, 500),
            PrizeTier(50_00, 2_000),
            PrizeTier(20_00, 8_000),
            PrizeTier(10_00, 20_000),
            PrizeTier(5_00, 40_000),
            PrizeTier(4_00, 80_000),
            PrizeTier(2_00, 99_396),
        ),
    ),
    InstantGame(
        id=InstantGameId.GOLDEN_BAY,
        name="Golden Bay",
        mechanic=Mechanic.SCRATCH,
        price_cents=5_00,
        outcome_count=1_000_000,
        prize_table=(
            PrizeTier(25_000_00, 2),
            PrizeTier(1_000_00, 100),
            PrizeTier(250_00, 500),
            PrizeTier(100_00, 2_500),
            PrizeTier(50_00, 8_000),
            PrizeTier(20_00, 40_000),
            PrizeTier(10_00, 80_000),
            PrizeTier(5_00, 181_398),
        ),
    ),
    InstantGame(
        id=InstantGameId.SOUTHERN_CROSS,
        name="Southern Cross",
        mechanic=Mechanic.WHEEL,
        price_cents=1_00,
        outcome_count=len(_WHEELS.list_spins()),
        prize_table=_build_wheel_table(_WHEELS),
        wheels=_WHEELS,
    ),
)

INSTANT_GAMES = {game.id: game for game in _GAMES}
