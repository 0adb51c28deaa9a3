import pytest

from dev.draws import close_draw, publish_result, run_draw
from fantail.audit import AuditEntry
from fantail.draws.queries import get_draw
from fantail.games.rules import GameCode
from fantail.settlement.service import advance_settlement
from tests.factories import (
    LOSING_LINE,
    MAIN_RESULT,
    THREE_MATCH_LINE,
    build_purchase,
    count_rows,
    create_online_ticket,
)


def run_command(cli, arguments):
    """Return the output with each run of whitespace as one space."""
    result = cli.invoke(args=arguments, env={"FANTAIL_OPERATOR": "aroha"}, catch_exceptions=False)
    return " ".join(result.output.split())


def purchase_ticket(client, player, **overrides):
    return client.post("/tickets", json=build_purchase(**overrides), headers=player.build_headers())


def test_list_shows_the_open_draw_in_new_zealand_time(cli):
    assert "bonus-1 open Wed 2027-01-13 19:30 $4,000,000.00" in run_command(cli, "draws list")


def test_list_filters_by_game_name(cli):
    output = run_command(cli, "draws list --game 'exact four'")

    assert "order-1" in output
    assert "main-1" not in output


def test_list_of_settled_draws_shows_results(cli):
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert "22 3 40 14 31 9, extra 18, bonus 7" in run_command(cli, "draws list --status settled")


def test_show_lists_each_division_with_its_winners(cli, player):
    create_online_ticket(player, [THREE_MATCH_LINE] * 2)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert "6 3 + extra $22.00 0 7 3 $2.80 2" in run_command(cli, "draws show main-1")


def test_jackpot_is_shown_to_players(cli, client):
    run_command(cli, "draws set-jackpot bonus-1 17m")

    assert client.get("/draws/bonus-1").json["jackpotCents"] == 17_000_000_00


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        ("bonus-1 17", "Expected $4,000,000.00 to $50,000,000.00 for game bonus, received $17.00"),
        ("bonus-1 51m", "received $51,000,000.00"),
        ("keno-1 1m", "keno has no jackpot"),
    ],
)
def test_invalid_jackpot_is_refused(cli, arguments, expected_message):
    assert expected_message in run_command(cli, f"draws set-jackpot {arguments}")


def test_jackpot_is_fixed_once_sales_close(cli, clock):
    clock.time = get_draw("bonus-1").closes_at

    assert "its jackpot is fixed" in run_command(cli, "draws set-jackpot bonus-1 17m")


def test_suspension_stops_sales(cli, client, player):
    run_command(cli, "draws suspend main --reason 'Draw machine fault'")

    assert purchase_ticket(client, player).json["code"] == "sales_suspended"


@pytest.mark.parametrize(("bonus", "expected_status"), [(7, 409), (None, 201)])
def test_bonus_suspension_stops_only_the_add_on(cli, client, player, bonus, expected_status):
    run_command(cli, "draws suspend bonus --reason Audit")
    line = {"numbers": list(LOSING_LINE.numbers)} | ({"bonus": bonus} if bonus else {})

    response = purchase_ticket(client, player, lines=[line], withBonus=bool(bonus))

    assert response.status_code == expected_status


def test_resumption_restarts_sales(cli, client, player):
    run_command(cli, "draws suspend main --reason Audit")

    run_command(cli, "draws resume main")

    assert purchase_ticket(client, player).status_code == 201


def test_second_suspension_is_refused(cli):
    run_command(cli, "draws suspend keno --reason Audit")

    assert "already suspended" in run_command(cli, "draws suspend keno --reason Audit")


def test_resuming_a_game_on_sale_is_refused(cli):
    assert "not suspended" in run_command(cli, "draws resume keno")


def test_change_without_an_operator_is_refused(cli):
    result = cli.invoke(args="draws set-jackpot bonus-1 17m", env={"FANTAIL_OPERATOR": None})

    assert "Missing option '--operator'" in result.output
    assert count_rows(AuditEntry) == 0


def test_progress_counts_matched_batches(cli, player, settings):
    settings.settlement_batch_size = 1
    for _ in range(3):
        create_online_ticket(player)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)
    advance_settlement("main-1")
    advance_settlement("main-1")

    assert "main-1 matching 1/3 0/3" in run_command(cli, "draws progress")


def test_progress_names_the_earlier_draw_that_blocks_settlement(cli):
    close_draw(GameCode.MAIN)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    assert "main-2 waiting for main-1" in run_command(cli, "draws progress")


def test_progress_of_a_settled_draw_totals_its_prizes(cli, player):
    create_online_ticket(player, [THREE_MATCH_LINE] * 2)
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert "main-1 done 1/1 1/1 1 $5.60" in run_command(cli, "draws progress bonus-1")


def test_audit_log_names_the_operator_and_the_change(cli):
    run_command(cli, "draws set-jackpot bonus-1 17m")

    output = run_command(cli, "audit list")

    assert "aroha draws.set_jackpot" in output
    assert '"previous_cents": 400000000' in output


@pytest.mark.parametrize("options", ["--operator BEN", "--action draws.sus", "--search 100%"])
def test_audit_log_is_filtered(cli, options):
    run_command(cli, "draws set-jackpot bonus-1 10m")
    run_command(cli, "draws suspend keno --reason '100% down' --operator Ben")

    output = run_command(cli, f"audit list {options}")

    assert "draws.suspend" in output
    assert "draws.set_jackpot" not in output
