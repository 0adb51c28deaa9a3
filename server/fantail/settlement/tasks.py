from celery import shared_task

from fantail.settlement.service import advance_settlement, list_unsettled_draw_ids

# Each task queues its successor, so this many run at once and other work interleaves with them.
MAX_PARALLEL_STEP_COUNT = 16


@shared_task(name="settlement.start")
def start_settlements_task() -> None:
    """Start each published draw's settlement, and resume one whose tasks were lost."""
    for draw_id in list_unsettled_draw_ids():
        advance_settlement_task.delay(draw_id)


@shared_task(name="settlement.advance")
def advance_settlement_task(draw_id: str) -> None:
    for _ in range(min(advance_settlement(draw_id), MAX_PARALLEL_STEP_COUNT)):
        advance_settlement_task.delay(draw_id)
