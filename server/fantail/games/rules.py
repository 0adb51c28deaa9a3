"""The rules of the five draw games."""

from dataclasses import dataclass
from datetime import time, timedelta
from enum import StrEnum

from fantail.games import divisions
from fantail.games.divisions import Division

MAX_LINE_COUNT = 20
MAX_DRAW_COUNT = 10
WEEKDAYS = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")


class GameCode(StrEnum):
    MAIN = "main"
    BONUS = "bonus"
    ORDER = "order"
    KENO = "keno"
    TARGET = "target"


# `bonus` is sold only as the add-on of a `main` ticket.
TICKET_GAME_CODES = (GameCode.MAIN, GameCode.ORDER, GameCode.KENO, GameCode.TARGET)


class GameRuleError(ValueError):
    """A value that a game's rules refuse. `field` is its path in the API's terms."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(f"{field}: {message}")
        self.field = field
        self.message = message


@dataclass(frozen=True, slots=True)
class Schedule:
    """Closing days and times in New Zealand time."""

    draw_days: tuple[str, ...]
    close_times: tuple[time, ...]
    draw_delay: timedelta


@dataclass(frozen=True, slots=True)
class JackpotRules:
    start_cents: int
    rollover_cents: int
    cap_cents: int


@dataclass(frozen=True, slots=True, kw_only=True)
class GameRules:
    code: GameCode
    name: str
    min_pick_count: int
    pick_count: int
    result_count: int
    pool_min: int = 1
    pool_max: int
    is_ordered: bool = False
    allows_repeats: bool = False
    line_price_cents: int
    schedule: Schedule
    divisions: tuple[Division, ...]
    jackpot: JackpotRules | None
    division_cap_cents: int | None = None


_MAIN_SCHEDULE = Schedule(("Wed", "Sat"), (time(19, 30),), timedelta(minutes=30))

GAME_RULES = {
    GameCode.MAIN: GameRules(
        code=GameCode.MAIN,
        name="Big Six",
        min_pick_count=6,
        pick_count=6,
        result_count=6,
        pool_max=40,
        line_price_cents=70,
        schedule=_MAIN_SCHEDULE,
        divisions=divisions.MAIN_DIVISIONS,
        jackpot=JackpotRules(1_000_000_00, 0, 1_000_000_00),
    ),
    GameCode.BONUS: GameRules(
        code=GameCode.BONUS,
        name="Bonus Ball",
        min_pick_count=1,
        pick_count=1,
        result_count=1,
        pool_max=10,
        line_price_cents=80,
        schedule=_MAIN_SCHEDULE,
        divisions=divisions.BONUS_DIVISIONS,
        jackpot=JackpotRules(4_000_000_00, 1_000_000_00, 50_000_000_00),
    ),
    GameCode.ORDER: GameRules(
        code=GameCode.ORDER,
        name="Exact Four",
        min_pick_count=4,
        pick_count=4,
        result_count=4,
        pool_max=40,
        is_ordered=True,
        line_price_cents=1_00,
        schedule=_MAIN_SCHEDULE,
        divisions=divisions.ORDER_DIVISIONS,
        jackpot=JackpotRules(200_000_00, 100_000_00, 1_500_000_00),
    ),
    GameCode.KENO: GameRules(
        code=GameCode.KENO,
        name="Keno",
        min_pick_count=1,
        pick_count=10,
        result_count=20,
        pool_max=80,
        line_price_cents=1_00,
        schedule=Schedule(WEEKDAYS, (time(10), time(13), time(15), time(18)), timedelta(minutes=5)),
        divisions=divisions.KENO_DIVISIONS,
        jackpot=None,
        division_cap_cents=1_000_000_00,
    ),
    GameCode.TARGET: GameRules(
        code=GameCode.TARGET,
        name="Target",
        min_pick_count=6,
        pick_count=6,
        result_count=6,
        pool_min=0,
        pool_max=9,
        is_ordered=True,
        allows_repeats=True,
        line_price_cents=2_00,
        schedule=Schedule(WEEKDAYS, (time(18),), timedelta(minutes=5)),
        divisions=divisions.TARGET_DIVISIONS,
        jackpot=JackpotRules(100_000_00, 10_000_00, 400_000_00),
    ),
}

_MAIN_DRAW_GROUP = (GameCode.MAIN, GameCode.BONUS, GameCode.ORDER)


def get_draw_group(game: GameCode) -> tuple[GameCode, ...]:
    """Return the games that share `game`'s draw numbers and publication, the leading one first."""
    return _MAIN_DRAW_GROUP if game in _MAIN_DRAW_GROUP else (game,)


def get_prize_games(ticket_game: GameCode) -> tuple[GameCode, ...]:
    """Return the games whose prizes a ticket for `ticket_game` can win."""
    return (GameCode.MAIN, GameCode.BONUS) if ticket_game == GameCode.MAIN else (ticket_game,)
