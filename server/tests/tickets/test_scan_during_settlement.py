"""A winning ticket is never `not_winner`, whenever it is scanned."""

from concurrent.futures import ThreadPoolExecutor
from itertools import groupby
from threading import Event

import pytest
from sqlalchemy import delete

from dev.draws import close_draw, publish_result, run_draw, settle_draws
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from fantail.settlement.models import Prize
from fantail.settlement.service import advance_settlement, list_unsettled_draw_ids
from tests.concurrency import run_after_statement
from tests.factories import MAIN_RESULT, THREE_MATCH_LINE, create_paper_ticket
from tests.tickets.scan_helpers import post_scan

KENO_RESULT = DrawResult(tuple(range(1, 21)))
TARGET_RESULT = DrawResult((0, 4, 2, 1, 0, 5))
OTHER_MAIN_RESULT = DrawResult((10, 12, 13, 15, 16, 17), extra_ball=19, bonus_ball=1)


@pytest.fixture(autouse=True)
def one_ticket_batches(settings):
    settings.settlement_batch_size = 1


def scan_outcome(client, serial):
    return post_scan(client, serial).json["outcome"]


def remove_repeats(values):
    return [value for value, _ in groupby(values)]


def run_draw_in_steps(leading_game, result):
    """Yield before the draw closes and after each commit from then until it is settled."""
    yield
    draw_id = close_draw(leading_game).id
    yield
    publish_result(draw_id, result)
    yield
    while draw_ids := list_unsettled_draw_ids():
        advance_settlement(draw_ids[0])
        yield


@pytest.mark.parametrize(
    ("game", "line", "leading_game", "result"),
    [
        (GameCode.MAIN, THREE_MATCH_LINE, GameCode.MAIN, MAIN_RESULT),
        (GameCode.MAIN, Line(MAIN_RESULT.numbers, 7), GameCode.MAIN, MAIN_RESULT),
        (GameCode.ORDER, Line((22, 1, 2, 4)), GameCode.MAIN, MAIN_RESULT),
        (GameCode.KENO, Line((1, 2)), GameCode.KENO, KENO_RESULT),
        (GameCode.TARGET, Line((0, 4, 2, 1, 0, 6)), GameCode.TARGET, TARGET_RESULT),
    ],
)
def test_scan_after_each_settlement_step(client, terminal, game, line, leading_game, result):
    serials = [create_paper_ticket(terminal, [line], game).serial for _ in range(3)]

    outcomes = [
        {scan_outcome(client, serial) for serial in serials}
        for _ in run_draw_in_steps(leading_game, result)
    ]

    assert remove_repeats(outcomes) == [{"not_drawn"}, {"settling"}, {"winner"}]


def test_ticket_that_wins_only_its_last_draw_stays_in_progress_until_then(client, terminal):
    serial = create_paper_ticket(terminal, [THREE_MATCH_LINE], draw_count=2).serial
    run_draw(GameCode.MAIN, OTHER_MAIN_RESULT)

    outcomes = [scan_outcome(client, serial) for _ in run_draw_in_steps(GameCode.MAIN, MAIN_RESULT)]

    assert remove_repeats(outcomes) == ["in_progress", "winner"]


@pytest.mark.parametrize(("statement_number", "expected_outcome"), [(1, "winner"), (2, "settling")])
def test_settlement_that_commits_between_the_statements_of_a_scan(
    client, terminal, statement_number, expected_outcome
):
    serial = create_paper_ticket(terminal, [THREE_MATCH_LINE]).serial
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    with run_after_statement(statement_number, settle_draws):
        outcome = scan_outcome(client, serial)

    assert (outcome, list_unsettled_draw_ids()) == (expected_outcome, [])


def test_scans_that_run_in_parallel_with_a_settlement(app, terminal):
    serials = [create_paper_ticket(terminal, [THREE_MATCH_LINE]).serial for _ in range(10)]
    is_settled = Event()

    def scan_until_settled(serial):
        client = app.test_client()
        outcomes = set()
        while not is_settled.is_set():
            outcomes.add(scan_outcome(client, serial))
        return outcomes | {scan_outcome(client, serial)}

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(scan_until_settled, s) for s in (serials[0], serials[-1])]
        try:
            run_draw(GameCode.MAIN, MAIN_RESULT)
        finally:
            is_settled.set()

    outcomes = set.union(*(future.result() for future in futures))
    assert outcomes - {"not_drawn", "settling"} == {"winner"}


def test_prize_missing_from_the_settlement_is_an_error_and_not_a_loss(client, terminal, session):
    serial = create_paper_ticket(terminal, [THREE_MATCH_LINE]).serial
    run_draw(GameCode.MAIN, MAIN_RESULT)
    session.execute(delete(Prize))
    session.commit()

    response = post_scan(client, serial)

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
