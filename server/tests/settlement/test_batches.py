from dev.draws import close_draw, publish_result, run_draw
from fantail.games.rules import GameCode
from fantail.settlement.models import SettlementBatch
from fantail.settlement.service import advance_settlement
from fantail.settlement.tasks import start_settlements_task
from fantail.wallet.models import Transaction
from tests.concurrency import run_concurrently
from tests.factories import MAIN_RESULT, THREE_MATCH_LINE, count_rows, create_online_ticket


def create_winning_tickets(player, ticket_count):
    for _ in range(ticket_count):
        create_online_ticket(player, [THREE_MATCH_LINE])


def test_tickets_are_split_into_batches_of_the_configured_size(player, settings):
    settings.settlement_batch_size = 3
    create_winning_tickets(player, 7)

    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert count_rows(SettlementBatch) == 3


def test_celery_tasks_pay_every_batch(player, settings):
    settings.settlement_batch_size = 3
    create_winning_tickets(player, 7)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    start_settlements_task.delay()

    assert count_rows(Transaction, type="prize") == 7


def test_concurrent_steps_pay_each_prize_once(player, settings):
    settings.settlement_batch_size = 2
    create_winning_tickets(player, 7)
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    def settle_until_idle():
        while advance_settlement("main-1"):
            pass

    run_concurrently([settle_until_idle] * 6)

    assert count_rows(Transaction, type="prize") == 7
