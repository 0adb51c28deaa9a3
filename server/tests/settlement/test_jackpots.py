from dev.draws import close_draw, publish_result, run_draw
from fantail.draws.controls import set_jackpot
from fantail.draws.queries import get_draw
from fantail.games.rules import GameCode
from fantail.settlement.service import advance_settlement
from tests.factories import MAIN_RESULT, create_online_ticket
from tests.settlement.factories import JACKPOT_LINE


def get_jackpots(*draw_ids):
    return [get_draw(draw_id).jackpot_cents for draw_id in draw_ids]


def test_jackpots_without_winners_roll_over(app):
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_jackpots("main-2", "bonus-2", "order-2") == [1_000_000_00, 5_000_000_00, 300_000_00]


def test_rollover_stops_at_the_cap(app):
    set_jackpot("bonus-1", 49_500_000_00, "aroha")

    for _ in range(2):
        run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_jackpots("bonus-2", "bonus-3") == [50_000_000_00, 50_000_000_00]


def test_won_jackpot_restarts(player):
    set_jackpot("bonus-1", 17_000_000_00, "aroha")
    create_online_ticket(player, [JACKPOT_LINE._replace(bonus=7)])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_jackpots("bonus-2") == [4_000_000_00]


def test_bonus_jackpot_rolls_over_when_only_main_is_won(player):
    create_online_ticket(player, [JACKPOT_LINE._replace(bonus=1)])

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_jackpots("bonus-2") == [5_000_000_00]


def test_rollover_keeps_a_jackpot_that_an_operator_set(app):
    set_jackpot("bonus-2", 20_000_000_00, "aroha")

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert get_jackpots("bonus-2") == [20_000_000_00]


def test_draw_does_not_settle_before_the_previous_one(app):
    close_draw(GameCode.MAIN)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    assert advance_settlement("main-2") == 0
    assert get_draw("main-2").status == "drawn"
