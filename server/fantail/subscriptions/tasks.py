from celery import shared_task

from fantail.subscriptions.purchases import buy_next_batch
from fantail.task_batches import run_batches

PARALLEL_CHAIN_COUNT = 4


@shared_task(name="subscriptions.start")
def start_subscriptions_task() -> None:
    if buy_next_batch():
        for _ in range(PARALLEL_CHAIN_COUNT):
            buy_subscriptions_task.delay()


@shared_task(name="subscriptions.buy")
def buy_subscriptions_task(deadline: float | None = None) -> None:
    run_batches(buy_subscriptions_task, buy_next_batch, deadline)
