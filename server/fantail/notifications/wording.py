"""Amounts and times as messages show them."""

from datetime import datetime

from fantail.games.schedule import NEW_ZEALAND

MILLION_CENTS = 1_000_000_00


def format_jackpot(cents: int) -> str:
    """Return "$17 million", "$17.5 million" or, where that would round, "$17,250,001"."""
    if cents >= MILLION_CENTS and cents % (MILLION_CENTS // 100) == 0:
        return f"${cents / MILLION_CENTS:g} million"
    return f"${cents // 100:,}"


def format_day(time: datetime) -> str:
    """Return the New Zealand day, as in "Wed 13 Jan"."""
    local_time = time.astimezone(NEW_ZEALAND)
    return f"{local_time:%a} {local_time.day} {local_time:%b}"


def format_close_time(time: datetime) -> str:
    """Return the New Zealand time, as in "7:30 pm on Wed 13 Jan"."""
    local_time = time.astimezone(NEW_ZEALAND)
    period = "am" if local_time.hour < 12 else "pm"
    return f"{local_time.hour % 12 or 12}:{local_time:%M} {period} on {format_day(time)}"
