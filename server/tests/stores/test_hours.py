import pytest

from fantail.stores.hours import EVERY_DAY, HoursError, OpeningPeriod, parse_hours

WEEKDAYS = (1, 2, 3, 4, 5)


@pytest.mark.parametrize(
    "text",
    [
        "Mon-Fri 8am-5:30pm",
        "Monday to Friday: 8 a.m. to 5.30 p.m.",
        "MON \u2013 FRI 08:00 \u2013 17:30",
        "Mo-Fr 8:00-17:30",
        "Weekdays 8am-5:30pm, weekends closed",
        "Mon, Tues, Wed, Thurs & Fri 8am-5:30pm",
        "Open daily 8am-5:30pm\nSat-Sun closed",
    ],
)
def test_spellings_of_the_same_hours_give_the_same_period(text):
    assert parse_hours(text) == (OpeningPeriod(WEEKDAYS, 480, 1050),)


def test_each_rule_applies_to_its_own_days():
    assert parse_hours("Mon-Fri 8am-6pm; Sat 9am-noon; Sun closed") == (
        OpeningPeriod(WEEKDAYS, 480, 1080),
        OpeningPeriod((6,), 540, 720),
    )


@pytest.mark.parametrize("text", ["24/7", "Open 24 hours", "7 days 24 hrs"])
def test_always_open_covers_every_minute(text):
    assert parse_hours(text) == (OpeningPeriod(EVERY_DAY, 0, 1440),)


def test_closing_after_midnight_extends_past_the_end_of_the_day():
    assert parse_hours("Fri 6pm-2am") == (OpeningPeriod((5,), 1080, 1560),)


def test_closing_at_midnight_is_the_end_of_the_day():
    assert parse_hours("Fri 6am-midnight") == (OpeningPeriod((5,), 360, 1440),)


def test_day_range_wraps_around_the_week():
    assert parse_hours("Sat-Mon 9am-5pm") == (OpeningPeriod((1, 6, 7), 540, 1020),)


def test_day_can_have_two_periods():
    assert parse_hours("Mon 9am-12pm, 1pm-5pm") == (
        OpeningPeriod((1,), 540, 720),
        OpeningPeriod((1,), 780, 1020),
    )


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("Mon-Fri 9:00-5:30", "ambiguous"),
        ("Mon-Fri 1:00-5pm", "ambiguous"),
        ("Mon-Fri 9-5", "'9' is not a time"),
        ("Mon-Fri 9am-25:00", "'25:00' is not a time"),
        ("Mon-Fri 9am-13pm", "'13pm' is not a time"),
        ("Mon-Fry 9am-5pm", "'fry' is not a day"),
        ("Mon 9am", "not a time range"),
        ("Ask in store", "not days followed by times"),
        ("Daily closed", "no opening time"),
    ],
)
def test_unreadable_hours_name_the_cause(text, expected_message):
    with pytest.raises(HoursError, match=expected_message):
        parse_hours(text)
