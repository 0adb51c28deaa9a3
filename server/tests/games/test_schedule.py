from datetime import datetime
from itertools import islice

import pytest

from fantail.games.rules import GameCode
from fantail.games.schedule import calculate_claim_deadline, generate_close_times


def list_close_times(game, after, count):
    close_times = generate_close_times(game, datetime.fromisoformat(after))
    return [close_time.strftime("%Y-%m-%dT%H:%MZ") for close_time in islice(close_times, count)]


def test_main_close_follows_the_end_of_daylight_saving():
    close_times = list_close_times(GameCode.MAIN, "2027-04-02T00:00Z", 2)

    assert close_times == ["2027-04-03T06:30Z", "2027-04-07T07:30Z"]


def test_main_close_follows_the_start_of_daylight_saving():
    close_times = list_close_times(GameCode.MAIN, "2027-09-24T00:00Z", 2)

    assert close_times == ["2027-09-25T07:30Z", "2027-09-29T06:30Z"]


@pytest.mark.parametrize(
    ("after", "expected_times"),
    [
        ("2027-04-03T04:00Z", ["2027-04-03T05:00Z", "2027-04-03T22:00Z"]),
        ("2027-09-25T05:00Z", ["2027-09-25T06:00Z", "2027-09-25T21:00Z"]),
    ],
)
def test_keno_keeps_its_local_times_over_the_night_of_a_clock_change(after, expected_times):
    assert list_close_times(GameCode.KENO, after, 2) == expected_times


def test_keno_closes_four_times_a_day():
    close_times = list_close_times(GameCode.KENO, "2027-06-01T00:00+12:00", 5)

    assert [text[11:16] for text in close_times] == ["22:00", "01:00", "03:00", "06:00", "22:00"]


def test_close_time_equal_to_after_is_excluded():
    assert list_close_times(GameCode.TARGET, "2027-06-01T06:00Z", 1) == ["2027-06-02T06:00Z"]


@pytest.mark.parametrize(
    ("draw_at", "expected_deadline"),
    [
        ("2027-01-09T20:00+13:00", "2028-01-09T23:59:59+13:00"),
        ("2027-01-09T10:05+13:00", "2028-01-09T23:59:59+13:00"),
        ("2028-02-29T18:05+13:00", "2029-02-28T23:59:59+13:00"),
        ("2027-04-03T20:00+13:00", "2028-04-03T23:59:59+12:00"),
    ],
)
def test_claim_deadline_ends_the_local_day_twelve_months_later(draw_at, expected_deadline):
    deadline = calculate_claim_deadline(datetime.fromisoformat(draw_at), 12)

    assert deadline == datetime.fromisoformat(expected_deadline)
