from datetime import datetime, timedelta

import pytest

from fantail.draws.models import Draw, DrawStatus
from fantail.draws.queries import find_draw_on_sale, get_draw, load_upcoming_draws
from fantail.draws.schedule import advance_draws
from fantail.games.rules import GameCode
from tests.factories import count_rows


def advance_to(clock, time):
    clock.time = time
    advance_draws()


def get_statuses(*draw_ids):
    return [get_draw(draw_id).status for draw_id in draw_ids]


@pytest.mark.parametrize("game", GameCode)
def test_one_draw_of_each_game_is_open(app, game):
    assert count_rows(Draw, game=game, status=DrawStatus.OPEN) == 1


def test_draw_stays_open_until_its_close_time(clock):
    advance_to(clock, get_draw("main-1").closes_at - timedelta(seconds=1))

    assert get_statuses("main-1", "main-2") == ["open", "scheduled"]


def test_next_draw_opens_at_the_close_time(clock):
    advance_to(clock, get_draw("main-1").closes_at)

    assert get_statuses("main-1", "main-2", "main-3") == ["closed", "open", "scheduled"]


def test_bonus_and_order_close_with_main(clock):
    advance_to(clock, get_draw("main-1").closes_at)

    assert get_statuses("bonus-1", "order-1") == ["closed", "closed"]


@pytest.mark.parametrize(
    ("draw_id", "expected_minutes"), [("main-1", 30), ("keno-1", 5), ("target-1", 5)]
)
def test_draw_time_follows_the_close_time(app, draw_id, expected_minutes):
    draw = get_draw(draw_id)

    assert draw.draw_at - draw.closes_at == timedelta(minutes=expected_minutes)


def test_repeated_tick_adds_no_draws(app):
    expected_count = count_rows(Draw)

    advance_draws()

    assert count_rows(Draw) == expected_count


def test_numbering_has_no_gap_after_a_long_outage(clock):
    advance_to(clock, clock.time + timedelta(days=30))

    numbers = [draw.number for draw in load_upcoming_draws([GameCode.KENO])[GameCode.KENO][:10]]
    assert numbers == list(range(121, 131))


def test_only_the_first_draw_has_a_jackpot(app):
    assert [get_draw(f"bonus-{number}").jackpot_cents for number in (1, 2)] == [4_000_000_00, None]


def test_opening_a_draw_refreshes_games(clock, services):
    advance_to(clock, get_draw("keno-1").closes_at)

    assert services.event_publisher.events == [(["games"], None)]


@pytest.mark.parametrize(
    ("saturday_close", "wednesday_close"),
    [("2027-04-03T06:30Z", "2027-04-07T07:30Z"), ("2027-09-25T07:30Z", "2027-09-29T06:30Z")],
)
def test_sales_move_across_a_daylight_saving_change(clock, saturday_close, wednesday_close):
    advance_to(clock, datetime.fromisoformat(saturday_close))

    assert find_draw_on_sale(GameCode.MAIN).closes_at == datetime.fromisoformat(wednesday_close)
