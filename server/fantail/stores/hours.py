"""Parses a store's `hours` text, such as "Mon-Fri 8am-6pm; Sat 9:00-13:00; Sun closed"."""

import re
from collections import defaultdict
from dataclasses import dataclass

MINUTES_PER_DAY = 24 * 60
DAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
EVERY_DAY = (1, 2, 3, 4, 5, 6, 7)
DAY_GROUPS = {"daily": EVERY_DAY, "weekdays": (1, 2, 3, 4, 5), "weekends": (6, 7)}

# Applied in order, to reduce the spellings that people use to the one that the parser reads.
SPELLING_REPLACEMENTS = (
    (r"\s*(?:[-\u2010-\u2015\u2212]|\bto\b)\s*", "-"),
    (r"\s*(?:&|\band\b)\s*", ","),
    (r"\b(?:every ?day|7 days)\b", "daily"),
    (r"\bopen\b", ""),
    (r"\b24/7\b|\b24 ?(?:hours|hrs|h)\b", "00:00-24:00"),
    (r"\b(?:12 ?)?(?:noon|midday)\b", "12pm"),
    (r"\b(?:12 ?)?midnight\b", "12am"),
    (r"(?<=\d) ?([ap])\.?m\b\.?", r"\1m"),
    (r"(\d|[ap]m|closed)[\s,]+(?=(?!closed)[a-z])", r"\1;"),
)
RULE_PATTERN = re.compile(r"(?P<days>[a-z\s,-]*?)[\s:]*(?P<times>closed|\d.*)")
TIME_PATTERN = re.compile(r"(?P<hour>\d{1,2})(?:[:.](?P<minute>[0-5]\d))?(?P<meridiem>[ap]m)?")


class HoursError(ValueError):
    pass


@dataclass(frozen=True)
class OpeningPeriod:
    """Minutes count from local midnight. `closes_minute` exceeds 1440 for an overnight period."""

    days: tuple[int, ...]  # ISO weekdays: Monday is 1.
    opens_minute: int
    closes_minute: int


def parse_hours(text: str) -> tuple[OpeningPeriod, ...]:
    """Return the periods of `text`. A later rule replaces an earlier one for the days it names."""
    ranges_by_day: dict[int, list[tuple[int, int]]] = {}
    for rule in _split_rules(text):
        match = RULE_PATTERN.fullmatch(rule)
        if match is None:
            raise HoursError(f"{rule!r} is not days followed by times, as in 'Mon-Fri 8am-6pm'")
        ranges_by_day |= dict.fromkeys(_parse_days(match["days"]), _parse_ranges(match["times"]))

    days_by_range: dict[tuple[int, int], list[int]] = defaultdict(list)
    for day, time_ranges in sorted(ranges_by_day.items()):
        for time_range in time_ranges:
            days_by_range[time_range].append(day)
    if not days_by_range:
        raise HoursError(f"{text!r} has no opening time")
    return tuple(OpeningPeriod(tuple(days), *minutes) for minutes, days in days_by_range.items())


def _split_rules(text: str) -> list[str]:
    text = text.lower()
    for pattern, replacement in SPELLING_REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    return [rule.strip() for rule in re.split(r"[;\n]", text) if rule.strip()]


def _parse_days(text: str) -> list[int]:
    days: list[int] = []
    for part in re.findall(r"[^\s,]+", text) or ["daily"]:
        if part in DAY_GROUPS:
            days.extend(DAY_GROUPS[part])
            continue
        first_name, _, last_name = part.partition("-")
        first_day = _parse_day(first_name)
        day_count = (_parse_day(last_name or first_name) - first_day) % 7 + 1
        days.extend((first_day + offset - 1) % 7 + 1 for offset in range(day_count))
    return days


def _parse_day(text: str) -> int:
    for day, name in enumerate(DAY_NAMES, start=1):
        if len(text) >= 2 and f"{name}s".startswith(text):
            return day
    raise HoursError(f"{text!r} is not a day of the week")


def _parse_ranges(text: str) -> list[tuple[int, int]]:
    if text == "closed":
        return []
    return sorted({_parse_range(part.strip()) for part in text.split(",")})


def _parse_range(text: str) -> tuple[int, int]:
    opens_text, separator, closes_text = text.partition("-")
    if not separator:
        raise HoursError(f"{text!r} is not a time range, as in '8am-6pm' or '08:00-18:00'")
    opens_minute = _parse_time(opens_text) % MINUTES_PER_DAY
    closes_minute = _parse_time(closes_text)
    is_overnight = closes_minute <= opens_minute

    # "9:00-5:30" would otherwise be read as closing at 5:30 the next morning.
    has_ambiguous_close = is_overnight and not closes_text.endswith("m") and closes_text[0] != "0"
    if has_ambiguous_close or opens_text.endswith("m") != closes_text.endswith("m"):
        raise HoursError(f"{text!r} is ambiguous; add am or pm to both times")
    return opens_minute, closes_minute + (MINUTES_PER_DAY if is_overnight else 0)


def _parse_time(text: str) -> int:
    match = TIME_PATTERN.fullmatch(text)
    if match is not None:
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["meridiem"] and 1 <= hour <= 12:
            return (hour % 12 + (12 if match["meridiem"] == "pm" else 0)) * 60 + minute
        is_24_hour_time = match["minute"] and not match["meridiem"]
        if is_24_hour_time and hour * 60 + minute <= MINUTES_PER_DAY:
            return hour * 60 + minute
    raise HoursError(f"{text!r} is not a time, as in '8am', '5:30pm' or '17:30'")
