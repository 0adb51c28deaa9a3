"""Closing times and claim deadlines in New Zealand time."""

from collections.abc import Iterator
from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from fantail.games.rules import GAME_RULES, WEEKDAYS, GameCode

NEW_ZEALAND = ZoneInfo("Pacific/Auckland")


def generate_close_times(game: GameCode, after: datetime) -> Iterator[datetime]:
    """Yield every closing time of `game` later than `after`, in UTC."""
    schedule = GAME_RULES[game].schedule
    day = after.astimezone(NEW_ZEALAND).date()
    while True:
        if WEEKDAYS[day.weekday()] in schedule.draw_days:
            for close_time in schedule.close_times:
                closes_at = datetime.combine(day, close_time, NEW_ZEALAND).astimezone(UTC)
                if closes_at > after:
                    yield closes_at
        day += timedelta(days=1)


def calculate_claim_deadline(draw_at: datetime, claim_period_months: int) -> datetime:
    """Return the last second of the New Zealand day on which the claim period ends."""
    last_day = draw_at.astimezone(NEW_ZEALAND).date() + relativedelta(months=claim_period_months)
    return datetime.combine(last_day, time(23, 59, 59), NEW_ZEALAND).astimezone(UTC)
