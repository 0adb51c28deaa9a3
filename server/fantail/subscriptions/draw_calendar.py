"""Which draws a subscription enters. A week of Keno is longer than the stored schedule."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, time
from itertools import islice

from fantail.draws.models import Draw, format_draw_id
from fantail.draws.queries import load_upcoming_draws
from fantail.errors import ServiceError
from fantail.games.rules import GAME_RULES, WEEKDAYS, GameCode
from fantail.games.schedule import NEW_ZEALAND, generate_close_times
from fantail.subscriptions.models import Frequency


@dataclass(frozen=True)
class CalendarDraw:
    """`opens_at` is None for the draw on sale."""

    id: str
    number: int
    opens_at: datetime | None
    closes_at: datetime

    @property
    def weekday(self) -> str:
        return WEEKDAYS[self.closes_at.astimezone(NEW_ZEALAND).weekday()]

    @property
    def close_time(self) -> time:
        return self.closes_at.astimezone(NEW_ZEALAND).time()


def count_weekly_draws(game: GameCode) -> int:
    schedule = GAME_RULES[game].schedule
    return len(schedule.draw_days) * len(schedule.close_times)


def get_draw_interval(game: GameCode, frequency: Frequency) -> int:
    """Return the difference between the numbers of a subscription's consecutive draws."""
    return count_weekly_draws(game) if frequency == Frequency.WEEKLY else 1


def load_calendars(games: Collection[GameCode]) -> dict[GameCode, list[CalendarDraw]]:
    """Return each game's draw on sale and one week of draws after it."""
    return {
        game: _build_calendar(game, draws) for game, draws in load_upcoming_draws(games).items()
    }


def _build_calendar(game: GameCode, stored_draws: Sequence[Draw]) -> list[CalendarDraw]:
    draw_count = count_weekly_draws(game) + 1
    if not stored_draws:
        raise ServiceError(503, "service_unavailable", f"Game {game} has no scheduled draw.")
    close_times = [draw.closes_at for draw in stored_draws[:draw_count]]
    close_times += islice(
        generate_close_times(game, close_times[-1]), draw_count - len(close_times)
    )
    return [
        CalendarDraw(format_draw_id(game, number), number, opens_at, closes_at)
        for number, (opens_at, closes_at) in enumerate(
            zip([None, *close_times], close_times, strict=False), stored_draws[0].number
        )
    ]


def list_starting_draws(game: GameCode) -> list[CalendarDraw]:
    """Return the next week of draws to open. A subscription starts with one of them."""
    return load_calendars([game])[game][1:]


def find_first_draw(game: GameCode, weekday: str | None, close_time: time | None) -> CalendarDraw:
    """Return the next draw to open, on `weekday` at `close_time` if those are given."""
    return next(
        draw
        for draw in list_starting_draws(game)
        if weekday is None or (draw.weekday, draw.close_time) == (weekday, close_time)
    )


def advance_draw_number(draw_number: int, interval: int, min_number: int) -> int:
    """Return the first of `draw_number`, `draw_number + interval`, ... from `min_number` on."""
    if draw_number >= min_number:
        return draw_number
    return min_number + (draw_number - min_number) % interval
