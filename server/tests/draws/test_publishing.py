from datetime import timedelta

import pytest

from fantail.audit import AuditEntry
from fantail.database import get_session
from fantail.draws import publishing
from fantail.draws.models import ResultEntry
from fantail.draws.queries import get_draw
from fantail.draws.schedule import advance_draws
from tests.concurrency import run_concurrently
from tests.factories import MAIN_RESULT, count_rows

MAIN_ENTRY = "main-1 22 3 40 14 31 9 --extra 18 --bonus 7"
MISTYPED_ENTRY = "main-1 22 3 40 14 13 9 --extra 18 --bonus 7"


def enter_result(cli, operator, arguments=MAIN_ENTRY):
    return cli.invoke(args=f"draws publish {arguments} --operator '{operator}'")


def publish_result(cli, arguments=MAIN_ENTRY):
    enter_result(cli, "aroha", arguments)
    return enter_result(cli, "ben", arguments)


@pytest.mark.usefixtures("held_draws")
class TestAfterTheDraw:
    def test_first_entry_publishes_nothing(self, cli, client):
        outcome = enter_result(cli, "aroha")

        assert "a second operator must enter" in outcome.output
        assert client.get("/draws/main-1").json["result"] is None

    def test_second_equal_entry_publishes_in_drawn_order(self, cli, client):
        publish_result(cli)

        draw = client.get("/draws/main-1").json
        assert (draw["status"], draw["result"]) == ("drawn", [22, 3, 40, 14, 31, 9])

    def test_bonus_and_order_are_published_with_main(self, cli):
        publish_result(cli)

        assert (get_draw("bonus-1").result, get_draw("order-1").result) == ([7], [22, 3, 40, 14])

    @pytest.mark.parametrize("second_operator", ["aroha", "AROHA", " Aroha "])
    def test_one_operator_cannot_publish_alone(self, cli, second_operator):
        enter_result(cli, "aroha")
        enter_result(cli, second_operator)

        assert get_draw("main-1").status == "closed"

    @pytest.mark.parametrize(
        "second_entry",
        [
            MISTYPED_ENTRY,
            "main-1 3 22 40 14 31 9 --extra 18 --bonus 7",
            "main-1 22 3 40 14 31 9 --extra 19 --bonus 7",
            "main-1 22 3 40 14 31 9 --extra 18 --bonus 8",
            f"{MAIN_ENTRY} --dividend 2=21000",
        ],
    )
    def test_different_entry_is_reported_and_not_published(self, cli, second_entry):
        enter_result(cli, "aroha")

        outcome = enter_result(cli, "ben", second_entry)

        assert outcome.exit_code == 1
        assert "differs from the entry of aroha" in outcome.output
        assert get_draw("main-1").status == "closed"

    def test_corrected_entry_publishes(self, cli):
        enter_result(cli, "aroha", MISTYPED_ENTRY)
        enter_result(cli, "ben")

        enter_result(cli, "aroha")

        assert get_draw("main-1").result == [22, 3, 40, 14, 31, 9]

    def test_replaced_entry_no_longer_counts(self, cli):
        enter_result(cli, "aroha", MISTYPED_ENTRY)
        enter_result(cli, "aroha")

        enter_result(cli, "ben", MISTYPED_ENTRY)

        assert get_draw("main-1").status == "closed"

    def test_simultaneous_entries_publish_once(self):
        def enter_as(operator):
            publishing.enter_result("main-1", operator, MAIN_RESULT, {})
            get_session().commit()

        run_concurrently([lambda: enter_as("aroha"), lambda: enter_as("ben")])

        assert count_rows(AuditEntry, action="draws.publish") == 1

    def test_published_result_cannot_be_replaced(self, cli):
        publish_result(cli)

        outcome = publish_result(cli, MISTYPED_ENTRY)

        assert "already published" in outcome.output
        assert get_draw("main-1").result == [22, 3, 40, 14, 31, 9]

    def test_entries_typed_differently_are_equal(self, cli):
        enter_result(cli, "aroha", f"{MAIN_ENTRY} --dividend 2=21000 --dividend bonus:3=640.5")

        enter_result(
            cli,
            "ben",
            "MAIN-1 22,03,40,14,31,09 --bonus 07 --extra 18 "
            "--dividend 'Bonus Ball:3=$640.50' --dividend main:2=21,000",
        )

        assert get_draw("bonus-1").official_dividends == [[3, 640_50]]

    def test_target_keeps_leading_zeros(self, cli):
        outcome = publish_result(cli, "target-1 004198")

        assert "Entered for target-1: 004198" in outcome.output
        assert get_draw("target-1").result == [0, 0, 4, 1, 9, 8]

    def test_publication_refreshes_every_app(self, cli, services):
        publish_result(cli)

        assert services.event_publisher.events[-1] == (["games", "draws", "tickets", "scans"], None)

    @pytest.mark.parametrize(
        ("arguments", "expected_message"),
        [
            ("main-1 22 3 40 14 31 --extra 18 --bonus 7", "Expected 6 numbers, received 5"),
            ("main-1 22 3 41 14 31 9 --extra 18 --bonus 7", "41 is outside 1 to 40"),
            ("main-1 22 3 22 14 31 9 --extra 18 --bonus 7", "must be unique"),
            ("main-1 22 3 4O 14 31 9 --extra 18 --bonus 7", "Expected a number, received '4O'"),
            ("main-1 22 3 40 14 31 9 --bonus 7", "extraBall: Required"),
            ("main-1 22 3 40 14 31 9 --extra 18", "bonusBall: Required"),
            ("main-1 22 3 40 14 31 9 --extra 9 --bonus 7", "9 is already in the result"),
            ("main-1 22 3 40 14 31 9 --extra 18 --bonus 11", "11 is outside 1 to 10"),
            ("keno-1 1 2 3", "Expected 20 numbers, received 3"),
            ("target-1 4198", "Expected 6 numbers, received 4"),
            ("target-1 004198 --bonus 7", "has no extra ball and no bonus ball"),
            ("order-1 22 3 40 14", "order-1 is published with main-1"),
            ("main-9999 22 3 40 14 31 9", "No draw has id main-9999"),
            (f"{MAIN_ENTRY} --dividend 1=500", "divisions 2 to 7, received 1"),
            (f"{MAIN_ENTRY} --dividend 2=0", "Expected $0.01 to $1,000,000.00"),
            (f"{MAIN_ENTRY} --dividend keno:2=5", "keno is not drawn with main"),
            (f"{MAIN_ENTRY} --dividend 2=5 --dividend 2=6", "already given as $5.00"),
            (f"{MAIN_ENTRY} --dividend 21000", "Expected [GAME:]DIVISION=DOLLARS"),
        ],
    )
    def test_invalid_entry_is_refused_with_its_cause(self, cli, arguments, expected_message):
        outcome = enter_result(cli, "aroha", arguments)

        assert outcome.exit_code != 0
        assert expected_message in outcome.output
        assert count_rows(ResultEntry) == 0


def test_entry_while_sales_are_open_is_refused(cli):
    assert "not held until 20:00 on 2027-01-13" in enter_result(cli, "aroha").output


def test_entry_between_the_close_and_the_draw_is_refused(cli, clock):
    clock.time = get_draw("main-1").draw_at - timedelta(seconds=1)
    advance_draws()

    assert "not held until" in enter_result(cli, "aroha").output


def test_entry_for_a_draw_that_the_scheduler_has_not_closed_is_refused(cli, clock):
    clock.time = get_draw("main-1").draw_at

    assert "still open. Check that Celery is running" in enter_result(cli, "aroha").output
